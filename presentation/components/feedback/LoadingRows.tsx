import type { ReactNode } from "react";
import { View } from "react-native";
import { useTexts } from "../../hooks/useTexts";
import { Card } from "../Card";
import { commonTexts } from "../common.texts";

export function LoadingRows(): ReactNode {
  return (
    <View
      role="progressbar"
      aria-label={useTexts(commonTexts).loading}
      className="gap-3"
    >
      {[1, 0.7, 0.4].map((opacity) => (
        <View key={opacity} style={{ opacity }}>
          <Card className="flex-row items-center gap-3 p-3">
            <View className="h-11 w-11 rounded-full bg-line" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-2/3 rounded-full bg-line" />
              <View className="h-3 w-1/3 rounded-full bg-line" />
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}
