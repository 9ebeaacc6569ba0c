import { useState } from "react";
import type { Shopper } from "@/contract/api/orders.contract";
import { reviewCart, type ReviewedLine } from "@/core/shop/cart-rules";
import { useCart } from "@/core/shop/cart.store";
import {
  dropsQuery,
  shopperQuery,
  type FOLLOW_STOCK,
} from "@/core/shop/shop.actions";
import { bothOf, useRead, type Loadable } from "@/presentation/hooks/useRead";

export function useReviewedCart(
  freshness?: typeof FOLLOW_STOCK,
): Loadable<{ lines: ReviewedLine[]; shopper: Shopper }> {
  const lines = useCart((cart) => cart.lines);
  const shopperRead = useRead(shopperQuery, freshness);
  const dropsRead = useRead(dropsQuery, freshness);

  // New stock waits for the buyer's own orders, or their hold on the last unit would look like a sell-out.
  const [drops, setDrops] = useState(dropsRead.data);
  if (drops !== dropsRead.data && !(drops && shopperRead.isFetching))
    setDrops(dropsRead.data);

  const { data, ...state } = bothOf({ ...dropsRead, data: drops }, shopperRead);
  if (!data) return { ...state, data };
  const [{ items }, shopper] = data;
  return {
    ...state,
    data: { lines: reviewCart(lines, items, shopper), shopper },
  };
}
