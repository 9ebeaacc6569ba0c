import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { enqueueClaimed, handleJob, type Job } from "@/server/platform/jobs";
import { tryOutside } from "@/server/platform/outside-call";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import type { PaymentProviders } from "./payment-provider.interface";
import {
  claimDueWatches,
  findCheckout,
  setWatchTime,
} from "./payments.queries";
import {
  claimDueRefunds,
  findPendingRefund,
  handRefundToStaff,
} from "./refunds.queries";
import type { Settlement } from "./settlement.interface";

export const watchCheckoutJob: Job<{ id: string }> = {
  name: "payments_watch_checkout",
};
export const sendRefundJob: Job<{ id: string }> = {
  name: "payments_send_refund",
};

/** Every few minutes while the provider could take money, then once more a day later. */
function nextWatch(now: Date, expiresAt: Date): Date | null {
  if (now < expiresAt) return addMinutes(now, 3);
  const lastLook = addDays(expiresAt, 1);
  return now < lastLook ? lastLook : null;
}

export function paymentJobs(
  { db, clock, log }: Platform,
  providers: PaymentProviders,
  settlement: Settlement,
): Pick<Feature, "jobs" | "sweeps"> {
  /** Only failed payments are polled, so a poll can cause a refund but never a sale. */
  async function watchCheckout({ id }: { id: string }): Promise<void> {
    const checkout = await findCheckout(db, id);
    const provider = checkout && providers[checkout.method];
    if (!provider || checkout.status !== "failed") return;

    const now = clock.now();
    const expiresAt = new Date(checkout.expiresAt);
    if (now < expiresAt) {
      await tryOutside(log, "closing a checkout", async (signal) =>
        provider.closeCheckout?.(checkout, signal),
      );
    }
    const result = await tryOutside(log, "reading a checkout", (signal) =>
      provider.readCheckout(checkout, signal),
    );
    if (!result) return;
    if (result.status === "paid") {
      await settlement.settle(checkout.method, {
        ...result,
        providerRef: checkout.providerRef,
      });
    }
    await setWatchTime(
      db,
      id,
      result.status === "paid" ? null : nextWatch(now, expiresAt),
    );
  }

  async function sendRefund({ id }: { id: string }): Promise<void> {
    const checkout =
      (await findPendingRefund(db, id)) && (await findCheckout(db, id));
    if (!checkout) return;
    const outcome = await tryOutside(
      log,
      "sending a refund",
      async (signal) =>
        providers[checkout.method]?.refund?.(checkout, signal) ?? "refused",
    );
    // An unknown outcome stays pending: handing it to staff could pay the user twice.
    if (outcome === "refunded")
      await db.transaction((tx) => settlement.completeRefund(tx, id));
    if (outcome === "refused") await handRefundToStaff(db, id);
  }

  return {
    jobs: [
      handleJob(watchCheckoutJob, watchCheckout),
      handleJob(sendRefundJob, sendRefund),
    ],
    sweeps: [
      {
        name: "failed checkouts",
        everySeconds: 30,
        run: () => enqueueClaimed(db, watchCheckoutJob, claimDueWatches),
      },
      {
        name: "unsent refunds",
        everySeconds: 30,
        run: () => enqueueClaimed(db, sendRefundJob, claimDueRefunds),
      },
    ],
  };
}
