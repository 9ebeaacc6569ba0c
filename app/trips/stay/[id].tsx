import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { StayBookingScreen } from "@/presentation/stays/screens/StayBookingScreen";

export default function StayBookingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StayBookingScreen id={id} />;
}
