import {
  orderEndpoints,
  shippingEndpoints,
} from "@/contract/api/orders.contract";
import type { Platform } from "@/server/platform/platform.interface";
import { ownedBy } from "@/server/platform/refusal";
import { route, type Route } from "@/server/platform/route";
import type { Purchases } from "../purchases/purchases.service";
import { sellOrders } from "./checkout.service";
import {
  countBought,
  findLastOrder,
  findOrder,
  listOrders,
  listOrdersAt,
} from "./orders.queries";
import { listRemindedDrops } from "./reminders.queries";
import { createShipping } from "./shipping.service";

export function orderRoutes(platform: Platform, purchases: Purchases): Route[] {
  const { db } = platform;
  const placeOrder = sellOrders(platform, purchases);
  const shipping = createShipping(platform, purchases);
  return [
    route(orderEndpoints.shopper, async ({ user }) => {
      // Sent together on one connection, as a whole crowd asks when a drop opens.
      const [remindedDropIds, boughtByDrop, lastOrder, lastPaidOrder] =
        await db.transaction((tx) =>
          Promise.all([
            listRemindedDrops(tx, user.id),
            countBought(tx, user.id),
            findLastOrder(tx, user.id, "any"),
            findLastOrder(tx, user.id, "paid"),
          ]),
        );
      return { remindedDropIds, boughtByDrop, lastOrder, lastPaidOrder };
    }),
    route(orderEndpoints.create, (call) => placeOrder(call, call.input)),
    route(orderEndpoints.list, ({ user, input }) =>
      listOrders(db, user.id, input),
    ),
    route(orderEndpoints.get, async ({ user, input }) =>
      ownedBy(user.id, await findOrder(db, input.id)),
    ),
    route(orderEndpoints.cancel, ({ user, input }) =>
      shipping.cancel(input.id, user.id),
    ),
    route(shippingEndpoints.list, ({ input }) =>
      listOrdersAt(db, input.status, input),
    ),
    route(shippingEndpoints.ship, ({ input }) =>
      shipping.ship(input.id, input.tracking),
    ),
    route(shippingEndpoints.deliver, ({ input }) => shipping.deliver(input.id)),
    route(shippingEndpoints.cancel, ({ input }) => shipping.cancel(input.id)),
  ];
}
