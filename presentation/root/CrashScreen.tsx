import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { commonTexts } from "../components/common.texts";
import { EmptyState } from "../components/feedback/EmptyState";
import { useTexts } from "../hooks/useTexts";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useTexts(commonTexts);
  return (
    <View className="flex-1 justify-center bg-page">
      <EmptyState
        icon="alert-circle-outline"
        color="failure"
        title={t.loadFailed}
        detail={t.unexpected}
        action={{ label: t.retry, onPress: retry }}
      />
    </View>
  );
}
