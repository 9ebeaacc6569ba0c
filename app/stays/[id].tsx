import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import type { TripParams } from "@/core/stays/search-criteria";
import { serviceScreen } from "@/presentation/sections/on-demand";

const StayScreen = serviceScreen("StayScreen");

export default function StayRoute(): ReactNode {
  const params = useLocalSearchParams<TripParams & { id: string }>();
  return <StayScreen {...params} />;
}
