import { transferEndpoints } from "@/contract/api/transfers.contract";
import type { Transaction } from "@/server/platform/database";
import type { Platform } from "@/server/platform/platform.interface";
import { route, type Route } from "@/server/platform/route";
import { settleDebt } from "../deletion/debts.queries";
import { completePayoutByHand } from "../payouts/payouts.service";
import type { Purchases } from "../purchases/purchases.service";
import { conflict, methodNeeded } from "./desk.texts";
import { unlessOwn } from "./own-money";
import {
  deleteClaim,
  findTransfer,
  listTransfers,
  lockClaim,
  takeClaim,
  type TransferRow,
} from "./transfers.queries";

/** Read with the claim locked, so that it cannot be recorded meanwhile. */
async function dueTransfer(
  tx: Transaction,
  staffId: string,
  id: string,
): Promise<TransferRow> {
  const transfer = await findTransfer(tx, staffId, id);
  if (!transfer) throw conflict("transfer_closed");
  return unlessOwn(staffId, transfer);
}

async function heldTransfer(
  tx: Transaction,
  staffId: string,
  id: string,
): Promise<TransferRow> {
  if (!(await lockClaim(tx, staffId, id)))
    throw conflict("transfer_not_claimed");
  return dueTransfer(tx, staffId, id);
}

export function transferRoutes(
  platform: Platform,
  purchases: Purchases,
): Route[] {
  const { db } = platform;
  return [
    route(transferEndpoints.list, ({ user, input }) =>
      listTransfers(db, user.id, input),
    ),
    route(transferEndpoints.claim, ({ user, input: { id, takeOver } }) =>
      db.transaction(async (tx) => {
        if (!(await takeClaim(tx, user.id, id, takeOver)))
          throw conflict("transfer_taken");
        return dueTransfer(tx, user.id, id);
      }),
    ),
    route(transferEndpoints.release, ({ user, input: { id } }) =>
      db.transaction(async (tx) => {
        await heldTransfer(tx, user.id, id);
        deleteClaim(tx, id);
      }),
    ),
    route(transferEndpoints.record, ({ user, input }) =>
      db.transaction(async (tx) => {
        const { id, reference } = input;
        const transfer = await heldTransfer(tx, user.id, id);
        const method = transfer.method ?? input.method;
        if (!method) throw methodNeeded();
        if (transfer.kind === "refund")
          return purchases.completeRefund(tx, id, reference);
        if (transfer.kind === "debt")
          return settleDebt(tx, id, reference, method);
        if (method === "card") throw methodNeeded();
        await completePayoutByHand(platform, tx, { id, method, reference });
      }),
    ),
  ];
}
