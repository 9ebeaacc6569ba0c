import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import type { TripParams } from "@/core/stays/search-criteria";
import { StayScreen } from "@/presentation/stays/screens/StayScreen";

export default function StayRoute(): ReactNode {
  const params = useLocalSearchParams<TripParams & { id: string }>();
  return <StayScreen {...params} />;
}
