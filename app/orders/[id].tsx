import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { serviceScreen } from "@/presentation/sections/on-demand";

const OrderTrackingScreen = serviceScreen("OrderTrackingScreen");

export default function OrderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OrderTrackingScreen id={id} />;
}
