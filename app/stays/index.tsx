import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import type { TripParams } from "@/core/stays/search-criteria";
import { serviceScreen } from "@/presentation/sections/on-demand";

const StaySearchScreen = serviceScreen("StaySearchScreen");

export default function StaySearchRoute(): ReactNode {
  const params = useLocalSearchParams<TripParams & { city?: string }>();
  return <StaySearchScreen key={JSON.stringify(params)} {...params} />;
}
