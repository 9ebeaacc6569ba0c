import { router } from "expo-router";
import type { ReactNode } from "react";
import type { Order } from "@/contract/api/orders.contract";
import { checkoutRoute } from "@/contract/rules/routes";
import { cancelOrder, orderQuery } from "@/core/shop/shop.actions";
import { HoldCountdown } from "@/presentation/checkout/components/HoldCountdown";
import { Button } from "@/presentation/components/Button";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { Screen } from "@/presentation/components/layout/Screen";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { PurchaseMenu } from "@/presentation/receipts/components/PurchaseMenu";
import { receiptTexts } from "@/presentation/receipts/receipts.texts";
import { AddressCard } from "@/presentation/shop/components/AddressCard";
import { ArticleRow } from "@/presentation/shop/components/ArticleRow";
import { TotalsCard } from "@/presentation/shop/components/TotalsCard";
import { CancelOrderButton } from "../components/CancelOrderButton";
import { OrderProgress } from "../components/OrderProgress";
import { orderTexts } from "../orders.texts";

export function OrderTrackingScreen({ id }: { id: string }): ReactNode {
  const t = useTexts(orderTexts);
  const { finishPayment } = useTexts(receiptTexts);
  const query = useRead(orderQuery(id), { staleTime: 0 });

  const renderOrder = (order: Order): ReactNode => (
    <Screen
      title={t.title}
      onRefresh={query.refetch}
      footer={
        order.status === "pending_payment" && (
          <>
            <HoldCountdown deadline={order.deadline} />
            <Button
              label={finishPayment}
              onPress={() => router.push(checkoutRoute("order", id))}
            />
          </>
        )
      }
    >
      <OrderProgress order={order} />
      {order.items.map((item) => (
        <ArticleRow key={item.productId + item.size} item={item} />
      ))}
      <AddressCard destination={order} />
      <TotalsCard items={order.items} deliveryFee={order.deliveryFee} />
      <PurchaseMenu id={id} withReceipt={Boolean(order.receiptNo)} />
      <CancelOrderButton order={order} cancel={cancelOrder} />
    </Screen>
  );

  return (
    <QueryScreen title={t.title} query={query}>
      {renderOrder}
    </QueryScreen>
  );
}
