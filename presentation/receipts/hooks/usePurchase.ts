import type { Purchase } from "@/contract/api/purchases.contract";
import {
  purchaseQuery,
  receiptsQuery,
} from "@/core/purchases/purchases.actions";
import { useSavedItem, type Loadable } from "@/presentation/hooks/useRead";

function pollingInterval(purchase: Purchase | undefined): number | false {
  switch (purchase?.state) {
    case "awaiting_payment":
      return purchase.paymentId ? 2500 : 15_000;
    case "paid":
    case "sending":
      return 1500;
    case "refunding":
      return 10_000;
    default:
      return false;
  }
}

/** Polled until its state is final, so that it settles on screen even with no socket. */
export function usePurchase(id: string): Loadable<Purchase> {
  return useSavedItem(receiptsQuery, purchaseQuery, id, {
    staleTime: 0,
    refetchInterval: ({ state }) => pollingInterval(state.data),
  });
}
