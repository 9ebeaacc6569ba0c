import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { FlightBookingScreen } from "@/presentation/flights/screens/FlightBookingScreen";

export default function FlightBookingRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FlightBookingScreen id={id} />;
}
