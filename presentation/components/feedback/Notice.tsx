import type { ReactNode } from "react";
import { View } from "react-native";
import { tintOf, type Tone } from "../../theme/theme";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";

const ICONS: Record<Tone, IconName> = {
  success: "checkmark-circle",
  failure: "alert-circle",
  waiting: "warning",
  progress: "time",
  accent: "information-circle",
  body: "information-circle",
};

export function Notice({
  text,
  tone = "body",
}: {
  text: string;
  tone?: Tone;
}): ReactNode {
  return (
    <View
      role={tone === "failure" ? "alert" : "status"}
      aria-live="polite"
      className="flex-row gap-2 rounded-xl p-3"
      style={tintOf(tone)}
    >
      <Icon name={ICONS[tone]} color={tone} size={20} />
      <AppText variant="caption" color={tone} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
