import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PurchaseHelpScreen } from "@/presentation/help/screens/PurchaseHelpScreen";

export default function PurchaseHelpRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PurchaseHelpScreen id={id} />;
}
