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
  const { data, ...state } = bothOf(
    useRead(dropsQuery, freshness),
    useRead(shopperQuery, freshness),
  );
  if (!data) return { ...state, data };
  const [drops, shopper] = data;
  return {
    ...state,
    data: { lines: reviewCart(lines, drops.items, shopper), shopper },
  };
}
