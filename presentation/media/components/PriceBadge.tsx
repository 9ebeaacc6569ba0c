import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/presentation/components/AppText";

/** Sits in the corner of a `Picture`. */
export function PriceBadge({ label }: { label: string }): ReactNode {
  return (
    <View className="absolute left-2.5 top-2.5 rounded-md bg-badge px-2 py-1">
      <AppText variant="label" color="ink">
        {label}
      </AppText>
    </View>
  );
}
