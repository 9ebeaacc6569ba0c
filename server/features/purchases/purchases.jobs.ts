import { enqueueClaimed, handleJob } from "@/server/platform/jobs";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import { fulfil } from "./fulfilment.service";
import { fulfilJob, type LifeCycle } from "./life-cycle";
import {
  claimUndelivered,
  listLapsed,
  lockPurchase,
} from "./purchases.queries";

export function purchaseJobs(
  platform: Platform,
  purchases: LifeCycle,
): Pick<Feature, "jobs" | "sweeps"> {
  const { db, clock, log } = platform;

  async function expireLapsed(): Promise<void> {
    for (const { id } of await listLapsed(db, clock.now())) {
      await db
        .transaction(async (tx) => {
          const purchase = found(await lockPurchase(tx, id));
          // A first payment may have moved the deadline since the list was read.
          if (new Date(purchase.deadline) <= tx.now)
            await purchases.fail(tx, purchase, "expired");
        })
        .catch((err: unknown) =>
          log.error({ err, id }, "a purchase could not be expired"),
        );
    }
  }

  return {
    jobs: [handleJob(fulfilJob, ({ id }) => fulfil(platform, purchases, id))],
    sweeps: [
      { name: "lapsed reservations", everySeconds: 2, run: expireLapsed },
      {
        name: "undelivered purchases",
        everySeconds: 5,
        run: () => enqueueClaimed(db, fulfilJob, claimUndelivered),
      },
    ],
  };
}
