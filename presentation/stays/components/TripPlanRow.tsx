import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import {
  describeDates,
  describeParty,
  stayWords,
} from "@/contract/rules/stay-words";
import type { TripPlan } from "@/core/stays/search-criteria";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { Stepper } from "@/presentation/components/forms/Stepper";
import { Icon } from "@/presentation/components/Icon";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { datesTexts } from "../stays.texts";

interface Props {
  plan: TripPlan;
  maxGuests: number;
  onChange(plan: TripPlan): void;
  onPressDates(): void;
}

export function TripPlanRow({
  plan,
  maxGuests,
  onChange,
  onPressDates,
}: Props): ReactNode {
  const t = useTexts(datesTexts);
  const words = useTexts(stayWords);
  const language = useLanguage();
  const dates = describeDates(plan, language, "dayMonth");
  const counts = describeParty(plan, language);
  return (
    <Card className="flex-row items-center pr-2">
      <Pressable
        role="button"
        aria-label={`${words.dates}, ${dates}, ${counts}`}
        onPress={() => onPressDates()}
        className="min-h-16 flex-1 flex-row items-center gap-2.5 py-2 pl-3 active:opacity-70"
      >
        <Icon name="calendar-outline" color="accent" size={22} />
        <View className="flex-1">
          <AppText variant="label">{dates}</AppText>
          <AppText variant="caption">{counts}</AppText>
        </View>
      </Pressable>
      <Stepper
        label={t.guests}
        value={plan.guests}
        min={1}
        max={maxGuests}
        onChange={(guests) => onChange({ ...plan, guests })}
      />
    </Card>
  );
}
