import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";
import { AMENITIES, type Amenity } from "@/contract/api/properties.contract";
import { Chip } from "@/presentation/components/forms/Chips";
import {
  FieldFrame,
  type FieldBinding,
} from "@/presentation/components/forms/FieldFrame";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { AMENITY_LOOKS } from "../amenities";
import { listingTexts } from "../stays.texts";

export function AmenitiesField<Values extends FieldValues, Output>(
  binding: Pick<FieldBinding<Values, Output>, "control" | "name">,
): ReactNode {
  const language = useLanguage();
  const { field } = useController(binding);
  const chosen: Amenity[] = field.value;
  return (
    <FieldFrame label={useTexts(listingTexts).amenities}>
      <View className="flex-row flex-wrap gap-2">
        {AMENITIES.map((amenity) => {
          const others = chosen.filter((other) => other !== amenity);
          const selected = others.length < chosen.length;
          return (
            <Chip
              key={amenity}
              label={AMENITY_LOOKS[amenity][language]}
              selected={selected}
              onPress={() =>
                field.onChange(selected ? others : [...others, amenity])
              }
            />
          );
        })}
      </View>
    </FieldFrame>
  );
}
