import type { ReactNode } from "react";
import { View } from "react-native";
import { localClock, localDay, type Journey } from "@/contract/rules/itinerary";
import { countNights } from "@/contract/rules/nights";
import { AppText } from "@/presentation/components/AppText";
import { Icon } from "@/presentation/components/Icon";
import { useLanguage } from "@/presentation/hooks/useTexts";
import { formatSpan, stopsOf } from "../flight-wording";

/** Departure and arrival at the two ends, with the duration and stops between. */
export function JourneyLine({ journey }: { journey: Journey }): ReactNode {
  const { from, to, departAt, arriveAt, segments } = journey;
  const daysLater = countNights({
    checkIn: localDay(departAt),
    checkOut: localDay(arriveAt),
  });
  const via = segments.slice(1).map((segment) => segment.from);
  return (
    <View className="flex-row items-center gap-3">
      <View>
        <AppText variant="section">{localClock(departAt)}</AppText>
        <AppText variant="caption">{from}</AppText>
      </View>
      <View className="flex-1 items-center">
        <AppText variant="small">{formatSpan(departAt, arriveAt)}</AppText>
        <View className="w-full flex-row items-center gap-1">
          <View className="h-0.5 flex-1 rounded-full bg-line" />
          <Icon name="airplane" color="muted" size={14} />
        </View>
        <AppText variant="small" color={via.length > 0 ? "waiting" : "success"}>
          {[stopsOf(journey, useLanguage()), ...via].join(" · ")}
        </AppText>
      </View>
      <View className="flex-row">
        <View className="items-end">
          <AppText variant="section">{localClock(arriveAt)}</AppText>
          <AppText variant="caption">{to}</AppText>
        </View>
        <AppText
          variant="small"
          color="waiting"
          className="-mr-2 min-w-5 pl-0.5"
        >
          {daysLater > 0 ? `+${daysLater}` : ""}
        </AppText>
      </View>
    </View>
  );
}
