import {
  paymentEndpoints,
  type Payment,
} from "@/contract/api/payments.contract";
import {
  purchaseEndpoints,
  type Purchase,
} from "@/contract/api/purchases.contract";
import type { RequestOf } from "@/contract/endpoint";
import { actionFor, callApi } from "../api/call-api";
import {
  liveQuery,
  pagedQuery,
  savedListQuery,
  savedQuery,
  type Read,
} from "../api/queries";
import { queryClient } from "../api/query-client";

export const recentPurchasesQuery = savedQuery(purchaseEndpoints.list, {
  limit: 5,
});
export const purchasesQuery = pagedQuery(purchaseEndpoints.list, {});
export const receiptsQuery = savedListQuery(
  purchaseEndpoints.receipts,
  "newest",
);
export const purchaseQuery = (id: string): Read<Purchase> =>
  liveQuery(purchaseEndpoints.get, { id });
export const fetchPayment = actionFor(paymentEndpoints.get);

export const repeatPurchase = actionFor(purchaseEndpoints.repeat);
export const abandonPurchase = actionFor(purchaseEndpoints.abandon);

/** Moves the Payment screen on at once: on a weak network the next poll can be seconds away. */
export async function startPayment(
  request: RequestOf<typeof paymentEndpoints.create>,
): Promise<Payment> {
  const payment = await callApi(paymentEndpoints.create, request);
  const { id: paymentId, method, status, targetId } = payment;
  queryClient.setQueryData<Purchase>(
    purchaseQuery(targetId).queryKey,
    (purchase) =>
      purchase?.state === "awaiting_payment"
        ? {
            ...purchase,
            paymentId,
            method,
            state: status === "succeeded" ? "paid" : purchase.state,
          }
        : purchase,
  );
  return payment;
}
