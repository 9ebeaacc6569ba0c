import { router } from "expo-router";
import type { ReactNode } from "react";
import type { Purchase } from "@/contract/api/purchases.contract";
import {
  checkoutRoute,
  productRoute,
  receiptRoute,
} from "@/contract/rules/routes";
import { repeatPurchase } from "@/core/purchases/purchases.actions";
import { useReserve } from "@/presentation/checkout/hooks/useReserve";
import { Button } from "@/presentation/components/Button";
import { WriteButton } from "@/presentation/components/WriteButton";
import { ReceiptOffers } from "@/presentation/family/components/ReceiptOffers";
import { useTexts } from "@/presentation/hooks/useTexts";
import { receiptTexts } from "../receipts.texts";
import { PurchaseMenu } from "./PurchaseMenu";

/** What can be done next with a purchase. */
export function ReceiptActions({
  purchase,
}: {
  purchase: Purchase;
}): ReactNode {
  const t = useTexts(receiptTexts);
  const { id, purpose, state, deliveredAt, endedAt } = purchase;
  const repeat = useReserve(purpose, repeatPurchase);
  const product = productRoute(purpose, id);

  return (
    <>
      {state === "awaiting_payment" && (
        <Button
          label={t.finishPayment}
          onPress={() => router.push(checkoutRoute(purpose, id))}
        />
      )}
      {deliveredAt && product !== receiptRoute(id) && (
        <Button
          variant="secondary"
          label={t.open[purpose]}
          onPress={() => router.push(product)}
        />
      )}
      {purpose === "topup" && state === "delivered" && (
        <ReceiptOffers topUpId={id} />
      )}
      {purpose === "topup" && (deliveredAt ?? endedAt) && (
        <WriteButton
          write={repeat}
          variant="secondary"
          icon="repeat"
          label={t.buyAgain}
          onPress={() => repeat.run({ id })}
        />
      )}
      <PurchaseMenu id={id} withReceipt={false} />
    </>
  );
}
