import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CheckoutScreen } from "@/presentation/checkout/screens/CheckoutScreen";

export default function CheckoutRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CheckoutScreen id={id} />;
}
