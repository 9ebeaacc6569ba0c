import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../components/AppText";
import { Icon } from "../components/Icon";

export function PinMark({
  label,
  selected,
}: {
  label?: string;
  selected: boolean;
}): ReactNode {
  if (!label) {
    return (
      <View className="h-10 w-10 items-center justify-center rounded-full border-2 border-main bg-brand">
        <Icon name="home" size={18} />
      </View>
    );
  }
  return (
    <View
      className={`rounded-full border-2 px-2 py-1 ${selected ? "border-main bg-brand" : "border-page bg-main"}`}
    >
      <AppText
        variant="small"
        color={selected ? "main" : "ink"}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </View>
  );
}
