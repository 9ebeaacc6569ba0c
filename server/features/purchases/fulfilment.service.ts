import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { enqueue } from "@/server/platform/jobs";
import { tryOutside } from "@/server/platform/outside-call";
import type { Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import { fulfilJob, type LifeCycle } from "./life-cycle";
import { advancePurchase, lockPurchase } from "./purchases.queries";
import { announcements } from "./purchases.texts";

/** Far longer than a call may last, so a request that the supplier lacks is no longer on its way. */
export const NEVER_ARRIVED_MINUTES = 5;

/** Sends a paid purchase to its supplier or, if that has begun, asks what became of it. Safe to repeat. */
export async function fulfil(
  { db, clock, log }: Platform,
  purchases: LifeCycle,
  id: string,
): Promise<void> {
  const { before, fulfilment } = await db.transaction(async (tx) => {
    const before = found(await lockPurchase(tx, id));
    const fulfilment = purchases.productFor(before.purpose)?.fulfilment;
    // Committed before the call, so that after a crash we ask rather than send again.
    if (fulfilment && before.state === "paid") {
      advancePurchase(tx, before, {
        state: "sending",
        sentAt: tx.now.toISOString(),
      });
    }
    return { before, fulfilment };
  });
  const isFirstCall = before.state === "paid";
  if (!fulfilment || !(isFirstCall || before.state === "sending")) return;

  const askedAt = clock.now();
  const outcome = await tryOutside(
    log,
    `delivering purchase ${id}`,
    (signal) =>
      isFirstCall
        ? fulfilment.send(before, signal)
        : fulfilment.check(before, signal),
  );
  const neverArrived =
    outcome?.status === "missing" &&
    differenceInMinutes(askedAt, before.sentAt ?? askedAt) >=
      NEVER_ARRIVED_MINUTES;

  await db.transaction(async (tx) => {
    const purchase = found(await lockPurchase(tx, id));
    if (purchase.state !== "sending") return;
    if (outcome?.status === "delivered")
      await purchases.deliver(tx, purchase, outcome);
    else if (outcome?.status === "refused" || neverArrived)
      await purchases.refund(tx, purchase, "undeliverable");
    else if (isFirstCall) {
      purchases.announce(tx, purchase, announcements.inProgress);
      enqueue(tx, fulfilJob, { id }, { delaySeconds: 1 });
    }
  });
}
