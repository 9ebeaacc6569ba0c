import { router } from "expo-router";
import type { ReactNode } from "react";
import { ordersQuery } from "@/core/shop/shop.actions";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { usePagedRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { cartTexts } from "@/presentation/shop/cart.texts";
import { OrderRow } from "../components/OrderRow";
import { orderTexts } from "../orders.texts";

export function MyOrdersScreen(): ReactNode {
  const t = useTexts(orderTexts);
  const { browse } = useTexts(cartTexts);
  return (
    <ListScreen
      title={t.myOrders}
      list={usePagedRead(ordersQuery)}
      renderItem={(order) => <OrderRow order={order} />}
      empty={{
        icon: "cube-outline",
        title: t.empty,
        detail: t.emptyDetail,
        action: { label: browse, onPress: () => router.dismissTo("/shop") },
      }}
    />
  );
}
