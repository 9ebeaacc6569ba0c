import { differenceInMinutes } from "date-fns/differenceInMinutes";
import {
  STUCK_MINUTES,
  type deskEndpoints,
  type PurchaseFile,
} from "@/contract/api/desk.contract";
import type { InputOf } from "@/contract/endpoint";
import type { Connection } from "@/server/platform/database";
import type { Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import { fulfil } from "../purchases/fulfilment.service";
import {
  findPurchase,
  lockPurchase,
  type PurchaseRow,
} from "../purchases/purchases.queries";
import type { Purchases } from "../purchases/purchases.service";
import { findTopUp } from "../topups/topups.queries";
import { codesNeeded, conflict } from "./desk.texts";
import { unlessOwn } from "./own-money";
import { insertVerdict } from "./purchase-file.queries";

export function possibleVerdicts(
  { state, sentAt, purpose }: PurchaseRow,
  now: Date,
): PurchaseFile["verdicts"] {
  if (
    state !== "sending" ||
    differenceInMinutes(now, sentAt ?? now) < STUCK_MINUTES
  )
    return [];
  // A ticket or an eSIM profile can only come from the supplier's API.
  return purpose === "topup" ? ["undelivered", "delivered"] : ["undelivered"];
}

export async function deliversCodes(
  connection: Connection,
  purchaseId: string,
): Promise<boolean> {
  return (await findTopUp(connection, purchaseId))?.kind === "electricity";
}

/** Settles a stuck delivery as the supplier told staff, unless its API now gives an outcome. */
export async function applyVerdict(
  platform: Platform,
  purchases: Purchases,
  staffId: string,
  { id, outcome, reference, codes }: InputOf<typeof deskEndpoints.verdict>,
): Promise<void> {
  const { db, clock } = platform;
  const stuck = unlessOwn(staffId, found(await findPurchase(db, id)));
  if (!possibleVerdicts(stuck, clock.now()).includes(outcome))
    throw conflict("not_stuck");
  const needsCodes = outcome === "delivered" && (await deliversCodes(db, id));
  if (needsCodes && codes.length === 0) throw codesNeeded();

  await fulfil(platform, purchases, id);
  await db.transaction(async (tx) => {
    const purchase = found(await lockPurchase(tx, id));
    if (purchase.state !== "sending") throw conflict("supplier_answered");
    insertVerdict(tx, id, reference);
    if (outcome === "delivered")
      await purchases.deliver(tx, purchase, needsCodes ? { codes } : {});
    else await purchases.refund(tx, purchase, "undeliverable");
  });
}
