import { router } from "expo-router";
import type { ReactNode } from "react";
import { commonTexts } from "../components/common.texts";
import { EmptyState } from "../components/feedback/EmptyState";
import { Screen } from "../components/layout/Screen";
import { useTexts } from "../hooks/useTexts";

export function NotFoundScreen(): ReactNode {
  const t = useTexts(commonTexts);
  return (
    <Screen place="root">
      <EmptyState
        icon="compass-outline"
        title={t.notFound}
        action={{ label: t.goHome, onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
