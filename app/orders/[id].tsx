import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { OrderTrackingScreen } from "@/presentation/orders/screens/OrderTrackingScreen";

export default function OrderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OrderTrackingScreen id={id} />;
}
