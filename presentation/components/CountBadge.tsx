import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";

export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View className="h-5 min-w-5 items-center justify-center rounded-full bg-badge px-1">
      <AppText variant="small" color="ink" maxFontSizeMultiplier={1.2}>
        {count > 99 ? "99+" : count}
      </AppText>
    </View>
  );
}
