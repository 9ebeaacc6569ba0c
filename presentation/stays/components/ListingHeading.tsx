import type { ReactNode } from "react";
import { View } from "react-native";
import { formatPlace, type Place } from "@/contract/rules/towns";
import { AppText } from "@/presentation/components/AppText";

export function ListingHeading({
  home,
  detail,
}: {
  home: Place & { title: string };
  detail: string;
}): ReactNode {
  return (
    <View className="gap-1">
      <AppText role="heading" aria-level={2} variant="section">
        {home.title}
      </AppText>
      <AppText variant="caption">{`${formatPlace(home)} · ${detail}`}</AppText>
    </View>
  );
}
