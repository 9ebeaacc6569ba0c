import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EsimPlansScreen } from "@/presentation/esims/screens/EsimPlansScreen";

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
