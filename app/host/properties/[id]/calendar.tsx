import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { backOfficeScreen } from "@/presentation/sections/on-demand";

const HostCalendarScreen = backOfficeScreen("HostCalendarScreen");

export default function HostCalendarRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HostCalendarScreen id={id} />;
}
