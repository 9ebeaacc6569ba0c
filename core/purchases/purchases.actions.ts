import { paymentEndpoints } from "@/contract/api/payments.contract";
import {
  purchaseEndpoints,
  type Purchase,
} from "@/contract/api/purchases.contract";
import { actionFor } from "../api/call-api";
import {
  liveQuery,
  pagedQuery,
  savedListQuery,
  savedQuery,
  type Read,
} from "../api/queries";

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

export const startPayment = actionFor(paymentEndpoints.create);
export const repeatPurchase = actionFor(purchaseEndpoints.repeat);
export const abandonPurchase = actionFor(purchaseEndpoints.abandon);
