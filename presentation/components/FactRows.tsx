import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";

export interface Fact {
  label: string;
  value: string;
}

/** Labels on the left, values on the right, and an optional total under a rule. */
export function FactRows({
  facts,
  total,
}: {
  facts: Fact[];
  total?: Fact;
}): ReactNode {
  return (
    <View className="gap-2.5">
      {facts.map(({ label, value }, index) => (
        <View key={index} className="flex-row justify-between gap-4">
          <AppText variant="caption" className="shrink">
            {label}
          </AppText>
          <AppText
            variant="label"
            className="max-w-[65%] shrink-0 text-right"
            selectable
          >
            {value}
          </AppText>
        </View>
      ))}
      {total && (
        <View className="flex-row items-center justify-between gap-4 border-t border-line pt-3">
          <AppText variant="strong" className="shrink">
            {total.label}
          </AppText>
          <AppText variant="section">{total.value}</AppText>
        </View>
      )}
    </View>
  );
}
