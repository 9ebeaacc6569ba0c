import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { backOfficeScreen } from "@/presentation/sections/on-demand";

const HostBookingScreen = backOfficeScreen("HostBookingScreen");

export default function HostBookingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HostBookingScreen id={id} />;
}
