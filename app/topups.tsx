import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { TopUpScreen } from "@/presentation/topups/screens/TopUpScreen";

export default function TopUpRoute(): ReactNode {
  const { tab, relativeId } = useLocalSearchParams<{
    tab?: string;
    relativeId?: string;
  }>();
  return <TopUpScreen tab={tab} relativeId={relativeId} />;
}
