import type { Order } from "@/contract/api/orders.contract";
import { productRoute } from "@/contract/rules/routes";
import type { Transaction } from "@/server/platform/database";
import type { Platform } from "@/server/platform/platform.interface";
import { found, ownedBy } from "@/server/platform/refusal";
import { notify } from "../notifications/notifications.service";
import { lockPurchase, type PurchaseRow } from "../purchases/purchases.queries";
import type { Purchases } from "../purchases/purchases.service";
import { findOrder, markDelivered, markShipped } from "./orders.queries";
import { announceStep, wrongStep } from "./orders.texts";

/** What can happen to an order once it is placed. Repeating a step changes nothing. */
interface Shipping {
  ship(id: string, tracking: string): Promise<Order>;
  deliver(id: string): Promise<Order>;
  /** Staff give no `ownerId`. */
  cancel(id: string, ownerId?: string): Promise<Order>;
}

type Step = (
  tx: Transaction,
  order: Order,
  purchase: PurchaseRow,
) => Promise<void> | void;

export function createShipping(
  platform: Platform,
  purchases: Purchases,
): Shipping {
  const advance = (id: string, step: Step): Promise<Order> =>
    platform.db.transaction(async (tx) => {
      const purchase = found(await lockPurchase(tx, id));
      const before = found(await findOrder(tx, id));
      await step(tx, before, purchase);
      const after = found(await findOrder(tx, id));
      // A cancellation is announced with its refund.
      if (
        after.tracking !== before.tracking ||
        after.deliveredAt !== before.deliveredAt
      ) {
        notify(platform, tx, {
          userId: after.userId,
          topic: "shop",
          text: announceStep(after),
          route: productRoute("order", id),
        });
      }
      return after;
    });

  return {
    ship: (id, tracking) =>
      advance(id, (tx, { status }) => {
        if (status !== "paid" && status !== "shipped") throw wrongStep(status);
        markShipped(tx, id, tracking);
      }),
    deliver: (id) =>
      advance(id, (tx, { status }) => {
        if (status === "shipped") markDelivered(tx, id);
        else if (status !== "delivered") throw wrongStep(status);
      }),
    cancel: (id, ownerId) =>
      advance(id, async (tx, order, purchase) => {
        const { status } = ownedBy(ownerId ?? order.userId, order);
        if (status === "pending_payment")
          await purchases.fail(tx, purchase, "abandoned");
        else if (status === "paid") await purchases.cancel(tx, purchase);
        else if (status !== "cancelled") throw wrongStep("shipped");
      }),
  };
}
