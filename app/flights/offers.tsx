import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { FlightOffersScreen } from "@/presentation/flights/screens/FlightOffersScreen";

export default function FlightOffersRoute(): ReactNode {
  const search =
    useLocalSearchParams<Record<"from" | "to" | "departDate", string>>();
  return <FlightOffersScreen search={{ ...search }} />;
}
