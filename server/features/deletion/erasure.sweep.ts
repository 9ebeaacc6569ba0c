import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { min } from "date-fns/min";
import { ERASURE_DAYS } from "@/contract/api/deletion.contract";
import type { Transaction } from "@/server/platform/database";
import type {
  AccountHooks,
  Platform,
} from "@/server/platform/platform.interface";
import type { Sweep } from "@/server/platform/sweeps";
import { listOwed } from "./deletion.service";
import {
  endErasure,
  forgetContact,
  hasOpenPurchase,
  listDueErasures,
  lockDueErasure,
  postponeErasure,
} from "./erasures.queries";

const MINUTES_BETWEEN_PASSES = 15;

/** Erases what is no longer needed. Gives true when nothing is left to deliver or pay. */
async function eraseUnneeded(
  tx: Transaction,
  features: AccountHooks[],
  userId: string,
): Promise<boolean> {
  if (await hasOpenPurchase(tx, userId)) return false;
  let isSettled = true;
  for (const { isBusy, erase } of features) {
    if (await isBusy?.(tx, userId)) isSettled = false;
    else await erase?.(tx, userId);
  }
  return isSettled && (await listOwed(tx, features, userId)).length === 0;
}

async function continueErasure(
  tx: Transaction,
  features: AccountHooks[],
  userId: string,
): Promise<void> {
  const erasure = await lockDueErasure(tx, userId);
  if (!erasure) return;

  const deadline = addHours(erasure.createdAt, ERASURE_DAYS * 24);
  if (deadline <= tx.now) {
    for (const { erase } of features) await erase?.(tx, userId);
    return endErasure(tx, userId);
  }

  if (await eraseUnneeded(tx, features, userId)) {
    // An early pass is not the last: a request that was under way at deletion may still write.
    if (addMinutes(erasure.createdAt, MINUTES_BETWEEN_PASSES) <= tx.now)
      return endErasure(tx, userId);
    forgetContact(tx, userId);
  }
  postponeErasure(
    tx,
    userId,
    min([addMinutes(tx.now, MINUTES_BETWEEN_PASSES), deadline]),
  );
}

/** A sweep and not a job, because a killed worker's jobs stay locked for hours. */
export function erasureSweep(
  { db, clock, log }: Platform,
  features: AccountHooks[],
): Sweep {
  return {
    name: "erasures",
    everySeconds: 5,
    async run() {
      for (const { userId } of await listDueErasures(db, clock.now())) {
        await db
          .transaction((tx) => continueErasure(tx, features, userId))
          .catch((err: unknown) =>
            log.error({ err, userId }, "an account could not be erased"),
          );
      }
    },
  };
}
