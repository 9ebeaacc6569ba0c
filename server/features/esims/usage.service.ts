import { differenceInSeconds } from "date-fns/differenceInSeconds";
import type { EsimOrder } from "@/contract/api/esims.contract";
import { isLowOnData } from "@/contract/rules/esim";
import { productRoute } from "@/contract/rules/routes";
import { tryOutside } from "@/server/platform/outside-call";
import type { Platform } from "@/server/platform/platform.interface";
import { notify } from "../notifications/notifications.service";
import type { EsimSupplier } from "./esim-supplier.interface";
import { lockEsim, saveUsage } from "./esims.queries";
import { lowDataText } from "./esims.texts";

const FRESH_SECONDS = 60;

/** Gives the eSIM with a fresh reading or, when the supplier does not answer, with its last one. */
export async function withFreshUsage(
  platform: Platform,
  supplier: EsimSupplier | undefined,
  esim: EsimOrder,
): Promise<EsimOrder> {
  const { db, clock, log } = platform;
  const { id, iccid, status, usageReadAt } = esim;
  const askedAt = clock.now();
  if (
    !supplier ||
    !iccid ||
    status === "expired" ||
    differenceInSeconds(askedAt, usageReadAt ?? 0) < FRESH_SECONDS
  )
    return esim;

  const usage = await tryOutside(
    log,
    `reading the usage of eSIM ${id}`,
    (signal) => supplier.usage(iccid, signal),
  );
  if (!usage) return esim;

  return db.transaction(async (tx) => {
    const before = await lockEsim(tx, id);
    // While we waited, it may have been refunded or erased, or a later reading saved.
    if (!before.activation || new Date(before.usageReadAt ?? 0) > askedAt)
      return before;
    saveUsage(tx, id, usage, askedAt);
    const hasJustRunLow =
      usage.status === "installed" &&
      isLowOnData(before, usage.remainingMb) &&
      !isLowOnData(before, before.remainingMb ?? 0);
    if (hasJustRunLow) {
      notify(platform, tx, {
        userId: before.userId,
        topic: "trips",
        text: lowDataText(before, usage.remainingMb),
        route: productRoute("esim", id),
      });
    }
    return lockEsim(tx, id);
  });
}
