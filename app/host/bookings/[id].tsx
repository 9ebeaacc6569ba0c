import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { HostBookingScreen } from "@/presentation/hosting/screens/HostBookingScreen";

export default function HostBookingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HostBookingScreen id={id} />;
}
