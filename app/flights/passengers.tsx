import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { serviceScreen } from "@/presentation/sections/on-demand";

const PassengersScreen = serviceScreen("PassengersScreen");

export default function PassengersRoute(): ReactNode {
  const { offerId, total } = useLocalSearchParams<{
    offerId: string;
    total?: string;
  }>();
  return (
    <PassengersScreen
      offerId={offerId}
      listedTotal={Number(total) || undefined}
    />
  );
}
