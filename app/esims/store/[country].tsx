import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { serviceScreen } from "@/presentation/sections/on-demand";

const EsimPlansScreen = serviceScreen("EsimPlansScreen");

export default function EsimPlansRoute(): ReactNode {
  const { country, days } = useLocalSearchParams<{
    country: string;
    days?: string;
  }>();
  return (
    <EsimPlansScreen
      country={country.toUpperCase()}
      tripDays={Number(days) || 1}
    />
  );
}
