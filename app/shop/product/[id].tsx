import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ShopProductScreen } from "@/presentation/shop/screens/ShopProductScreen";

export default function ProductRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ShopProductScreen id={id} />;
}
