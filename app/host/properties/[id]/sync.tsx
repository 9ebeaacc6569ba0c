import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CalendarSyncScreen } from "@/presentation/hosting/screens/CalendarSyncScreen";

export default function CalendarSyncRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CalendarSyncScreen id={id} />;
}
