import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { backOfficeScreen } from "@/presentation/sections/on-demand";

const PurchaseFileScreen = backOfficeScreen("PurchaseFileScreen");

export default function PurchaseFileRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PurchaseFileScreen id={id} />;
}
