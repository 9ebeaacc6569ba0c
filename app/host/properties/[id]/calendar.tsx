import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { HostCalendarScreen } from "@/presentation/hosting/screens/HostCalendarScreen";

export default function HostCalendarRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HostCalendarScreen id={id} />;
}
