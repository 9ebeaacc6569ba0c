import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ReceiptScreen } from "@/presentation/receipts/screens/ReceiptScreen";

export default function ReceiptRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReceiptScreen id={id} />;
}
