import type { ReactNode } from "react";
import { Keyboard, ScrollView, View } from "react-native";
import { MAIN_TOWNS } from "@/contract/rules/towns";
import { completePlace } from "@/core/stays/search-criteria";
import { Notice } from "@/presentation/components/feedback/Notice";
import { Spinner } from "@/presentation/components/feedback/Spinner";
import { Chip } from "@/presentation/components/forms/Chips";
import { SearchBox } from "@/presentation/components/forms/SearchBox";
import { useTexts } from "@/presentation/hooks/useTexts";
import type { DestinationChoice } from "../hooks/useDestination";
import { searchTexts } from "../stays.texts";

export function DestinationPicker({
  choice,
}: {
  choice: DestinationChoice;
}): ReactNode {
  const t = useTexts(searchTexts);
  const { destination, typed } = choice;
  // A town that was just tapped stays where it is in the row.
  const places = new Set([
    ...(MAIN_TOWNS.includes(typed) ? [] : completePlace(typed)),
    ...MAIN_TOWNS,
  ]);

  return (
    <View className="gap-3">
      <SearchBox
        label={t.city}
        value={typed}
        maxLength={60}
        selectTextOnFocus
        onChangeText={choice.type}
        trailing={choice.isLocating && <Spinner />}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
      >
        <View
          role="radiogroup"
          aria-label={t.towns}
          className="flex-row gap-2 px-4"
        >
          <Chip
            role="radio"
            label={t.nearMe}
            selected={destination.near !== undefined}
            onPress={choice.locate}
          />
          {[...places].map((place) => (
            <Chip
              key={place}
              role="radio"
              label={place}
              selected={place === destination.city}
              onPress={() => {
                Keyboard.dismiss();
                choice.choose(place);
              }}
            />
          ))}
        </View>
      </ScrollView>
      {choice.hasNoPosition && <Notice tone="waiting" text={t.noPosition} />}
    </View>
  );
}
