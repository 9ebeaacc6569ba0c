import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/presentation/components/AppText";
import { Icon } from "@/presentation/components/Icon";

export function Countdown({ text }: { text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="time-outline" color="accent" size={18} />
      <AppText
        role="timer"
        variant="label"
        color="body"
        className="shrink"
        style={{ fontVariant: ["tabular-nums"] }}
      >
        {text}
      </AppText>
    </View>
  );
}
