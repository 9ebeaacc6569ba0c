import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { serviceScreen } from "@/presentation/sections/on-demand";

const PurchaseHelpScreen = serviceScreen("PurchaseHelpScreen");

export default function PurchaseHelpRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PurchaseHelpScreen id={id} />;
}
