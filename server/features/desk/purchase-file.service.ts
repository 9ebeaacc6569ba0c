import type {
  ProviderAnswer,
  PurchaseFile,
} from "@/contract/api/desk.contract";
import type { Language } from "@/contract/language";
import { MAX_PAGE_SIZE } from "@/contract/page";
import { enqueue } from "@/server/platform/jobs";
import type { Transaction } from "@/server/platform/database";
import { tryOutside } from "@/server/platform/outside-call";
import type { Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import type { PaymentProviders } from "../payments/payment-provider.interface";
import { sendRefundJob, watchCheckoutJob } from "../payments/payments.jobs";
import { findCheckout } from "../payments/payments.queries";
import { sendPayoutJob } from "../payouts/payouts.service";
import { fulfil } from "../purchases/fulfilment.service";
import { findPurchase } from "../purchases/purchases.queries";
import { presentPurchase } from "../purchases/purchases.routes";
import type { Purchases } from "../purchases/purchases.service";
import { listHelpRequests } from "./help.queries";
import {
  findPayoutOf,
  findVerdict,
  getCustomer,
  listPaymentsOf,
  listStaffActions,
} from "./purchase-file.queries";
import { listTransfersOf } from "./transfers.queries";
import { deliversCodes, possibleVerdicts } from "./verdict.service";

export async function readFile(
  tx: Transaction,
  purchases: Purchases,
  reader: { id: string; language: Language },
  id: string,
): Promise<PurchaseFile> {
  const purchase = found(await findPurchase(tx, id));
  const [
    customer,
    payments,
    payout,
    transfers,
    help,
    actions,
    verdict,
    needsCodes,
  ] = await Promise.all([
    getCustomer(tx, purchase.userId),
    listPaymentsOf(tx, id),
    findPayoutOf(tx, id),
    listTransfersOf(tx, reader.id, id),
    listHelpRequests(tx, id, { limit: MAX_PAGE_SIZE }),
    listStaffActions(tx, id),
    findVerdict(tx, id),
    deliversCodes(tx, id),
  ]);
  return {
    purchase: presentPurchase(purchase, reader.language),
    customer,
    payments,
    payout,
    transfers,
    help: help.items,
    actions,
    isOwn: purchase.userId === reader.id,
    isRefundable: purchases.isRefundable(purchase),
    verdicts: possibleVerdicts(purchase, tx.now),
    verdictReference: verdict?.reference,
    needsCodes,
  };
}

/** Does now what the sweeps would do later, and gives what each provider says of its payment. */
export async function recheck(
  platform: Platform,
  purchases: Purchases,
  providers: PaymentProviders,
  purchaseId: string,
): Promise<ProviderAnswer[]> {
  const { db, log } = platform;

  async function askProvider(paymentId: string): Promise<ProviderAnswer> {
    const checkout = found(await findCheckout(db, paymentId));
    const result = await tryOutside(log, "reading a checkout", async (signal) =>
      providers[checkout.method]?.readCheckout(checkout, signal),
    );
    return { paymentId, status: result?.status ?? "unknown" };
  }

  const payments = (await listPaymentsOf(db, purchaseId)).filter(
    ({ method }) => method !== "balance",
  );
  await db.transaction(async (tx) => {
    const payout = await findPayoutOf(tx, purchaseId);
    if (payout?.state === "sending")
      enqueue(tx, sendPayoutJob, { id: payout.id });
    for (const { id, status, refundStatus } of payments) {
      if (refundStatus === "pending") enqueue(tx, sendRefundJob, { id });
      else if (status === "failed") enqueue(tx, watchCheckoutJob, { id });
    }
  });
  const [answers] = await Promise.all([
    Promise.all(payments.map(({ id }) => askProvider(id))),
    fulfil(platform, purchases, purchaseId),
  ]);
  return answers;
}
