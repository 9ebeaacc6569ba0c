import {
  dropEndpoints,
  type ListedDrop,
  type ProductPage,
} from "@/contract/api/drops.contract";
import {
  orderEndpoints,
  type Order,
  type Shopper,
} from "@/contract/api/orders.contract";
import { zoneEndpoints } from "@/contract/api/zones.contract";
import type { Destination } from "@/contract/delivery-address";
import type { Page } from "@/contract/page";
import { actionFor, callApi } from "../api/call-api";
import { liveQuery, pagedQuery, type Read } from "../api/queries";
import { queryClient } from "../api/query-client";
import type { ReviewedLine } from "./cart-rules";
import { settleCart, takeOutOfCart, useCart } from "./cart.store";

/** While a screen that shows stock is open. */
export const FOLLOW_STOCK = { staleTime: 0, refetchInterval: 10_000 };

export const dropsQuery = liveQuery(dropEndpoints.list, {});
export const productQuery = (id: string): Read<ProductPage> =>
  liveQuery(dropEndpoints.product, { id });
export const zonesQuery = liveQuery(zoneEndpoints.list, {});
export const ordersQuery = pagedQuery(orderEndpoints.list, {});
export const orderQuery = (id: string): Read<Order> =>
  liveQuery(orderEndpoints.get, { id });

const { queryKey, queryFn } = liveQuery(orderEndpoints.shopper, {});
export const shopperQuery: Read<Shopper> = {
  queryKey,
  async queryFn() {
    const shopper = await queryFn();
    settleCart(shopper.lastPaidOrder);
    return shopper;
  },
};

/** What the shop's list already knows of a product, so that its page opens at once. */
export function previewProduct(id: string): ProductPage | undefined {
  const drops =
    queryClient.getQueryData<Page<ListedDrop>>(dropsQuery.queryKey)?.items ??
    [];
  return drops
    .flatMap((drop) =>
      drop.products
        .filter((product) => product.id === id)
        .map((product) => ({ ...product, description: "", drop })),
    )
    .at(0);
}

export const setDropReminder = actionFor(dropEndpoints.setReminder);
export const cancelOrder = actionFor(orderEndpoints.cancel);

export async function reserveCart({
  lines,
  ...destination
}: Destination & { lines: ReviewedLine[] }): Promise<Order> {
  const items = lines
    .filter(({ qty }) => qty > 0)
    .map(({ productId, size, qty }) => ({ productId, size, qty }));
  const order = await callApi(orderEndpoints.create, { ...destination, items });
  // The buyer has seen these named as gone, and went on without them.
  lines.filter(({ qty }) => qty === 0).forEach(takeOutOfCart);
  useCart.setState({ draft: undefined });
  return order;
}
