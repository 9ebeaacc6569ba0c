import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { PurchaseFileScreen } from "@/presentation/desk/screens/PurchaseFileScreen";

export default function PurchaseFileRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PurchaseFileScreen id={id} />;
}
