import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { serviceScreen } from "@/presentation/sections/on-demand";

const ShopProductScreen = serviceScreen("ShopProductScreen");

export default function ProductRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ShopProductScreen id={id} />;
}
