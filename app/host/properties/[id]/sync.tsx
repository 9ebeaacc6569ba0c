import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { backOfficeScreen } from "@/presentation/sections/on-demand";

const CalendarSyncScreen = backOfficeScreen("CalendarSyncScreen");

export default function CalendarSyncRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CalendarSyncScreen id={id} />;
}
