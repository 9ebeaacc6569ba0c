import type { ReactNode } from "react";
import { View } from "react-native";
import type { Amenity } from "@/contract/api/properties.contract";
import { AppText } from "@/presentation/components/AppText";
import { Icon } from "@/presentation/components/Icon";
import { Section } from "@/presentation/components/layout/Section";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { AMENITY_LOOKS } from "../amenities";
import { listingTexts } from "../stays.texts";

export function AmenityList({
  amenities,
}: {
  amenities: Amenity[];
}): ReactNode {
  const t = useTexts(listingTexts);
  const language = useLanguage();
  if (amenities.length === 0) return null;
  return (
    <Section title={t.amenities}>
      <View role="list" className="flex-row flex-wrap gap-y-3">
        {amenities.map((amenity) => (
          <View
            key={amenity}
            role="listitem"
            className="w-1/2 flex-row items-center gap-2 pr-1"
          >
            <Icon name={AMENITY_LOOKS[amenity].icon} color="body" size={20} />
            <AppText variant="caption" color="body" className="flex-1">
              {AMENITY_LOOKS[amenity][language]}
            </AppText>
          </View>
        ))}
      </View>
    </Section>
  );
}
