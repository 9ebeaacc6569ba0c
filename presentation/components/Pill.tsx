import type { ReactNode } from "react";
import { View } from "react-native";
import { tintOf, type Tone } from "../theme/theme";
import { AppText } from "./AppText";

export function Pill({
  label,
  tone,
}: {
  label: string;
  tone: Tone;
}): ReactNode {
  return (
    <View className="flex-row">
      <View className="shrink rounded-full px-2.5 py-1" style={tintOf(tone)}>
        <AppText variant="small" color={tone}>
          {label}
        </AppText>
      </View>
    </View>
  );
}
