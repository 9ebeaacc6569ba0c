import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { serviceScreen } from "@/presentation/sections/on-demand";

const FlightOffersScreen = serviceScreen("FlightOffersScreen");

export default function FlightOffersRoute(): ReactNode {
  const search =
    useLocalSearchParams<Record<"from" | "to" | "departDate", string>>();
  return <FlightOffersScreen search={{ ...search }} />;
}
