import { randomUUID } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { PayoutAccount } from "@/contract/api/payouts.contract";
import { PAYOUTS_ROUTE } from "@/contract/rules/stay-routes";
import type { Transaction } from "@/server/platform/database";
import { enqueue, type Job } from "@/server/platform/jobs";
import { tryOutside } from "@/server/platform/outside-call";
import type { Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import { moveMoney } from "../ledger/ledger.queries";
import { notify } from "../notifications/notifications.service";
import { hostedBy } from "../properties/properties.service";
import { NEVER_ARRIVED_MINUTES } from "../purchases/fulfilment.service";
import type { PayoutResult, PayoutSenders } from "./payout-sender.interface";
import {
  advancePayout,
  getPayee,
  lockPayout,
  type PayoutRow,
} from "./payouts.queries";
import { payoutNotice, type PayoutNews } from "./payouts.texts";

export const sendPayoutJob: Job<{ id: string }> = { name: "payouts_send" };

type Method = PayoutAccount["method"];

/** A call to make once the transaction that decided on it has committed. */
interface Attempt {
  method: Method;
  reference: string;
  call(signal: AbortSignal): Promise<PayoutResult>;
}

function tellHost(
  platform: Platform,
  tx: Transaction,
  payout: PayoutRow,
  news: PayoutNews,
): void {
  notify(platform, tx, {
    userId: payout.hostId,
    topic: "payments",
    text: payoutNotice(payout, news),
    route: PAYOUTS_ROUTE,
  });
}

function markSent(
  platform: Platform,
  tx: Transaction,
  payout: PayoutRow,
  method: Method,
  providerRef: string,
): void {
  advancePayout(tx, payout, {
    state: "sent",
    method,
    providerRef,
    sentAt: tx.now.toISOString(),
  });
  moveMoney(tx, {
    kind: "payout",
    sourceId: payout.id,
    purchaseId: payout.bookingId,
    from: "sales:stay",
    to: `provider:${method}`,
    amount: payout.amount,
  });
  tellHost(platform, tx, payout, "sent");
}

async function start(
  platform: Platform,
  senders: PayoutSenders,
  tx: Transaction,
  payout: PayoutRow,
): Promise<Attempt | undefined> {
  const { name, account, isDeleted, isSuspended } = await getPayee(
    tx,
    payout.hostId,
  );
  if (!account && !isDeleted) {
    advancePayout(tx, payout, { state: "scheduled" });
    return void tellHost(platform, tx, payout, "noNumber");
  }
  const started = {
    method: account?.method ?? null,
    phone: account?.phone ?? null,
    startedAt: tx.now.toISOString(),
  };
  const sender = account && senders[account.method];
  if (!sender || isSuspended)
    return void advancePayout(tx, payout, { ...started, state: "manual" });

  // Committed before the call, so that after a crash we ask rather than send again.
  const reference = randomUUID();
  advancePayout(tx, payout, {
    ...started,
    state: "sending",
    reference,
    checkAt: addMinutes(tx.now, 1).toISOString(),
  });
  const order = {
    reference,
    name,
    phone: account.phone,
    amount: payout.amount,
  };
  return {
    method: account.method,
    reference,
    call: (signal) => sender.send(order, signal),
  };
}

async function nextAttempt(
  platform: Platform,
  senders: PayoutSenders,
  tx: Transaction,
  id: string,
): Promise<Attempt | undefined> {
  const payout = await lockPayout(tx, id);
  if (payout?.state === "scheduled")
    return start(platform, senders, tx, payout);
  if (payout?.state !== "sending") return undefined;
  const { method, reference } = payout;
  const sender = method && senders[method];
  return sender && reference
    ? { method, reference, call: (signal) => sender.check(reference, signal) }
    : undefined;
}

/** Sends a due payout or, if that has begun, asks what became of it. Safe to repeat. */
export async function sendPayout(
  platform: Platform,
  senders: PayoutSenders,
  id: string,
): Promise<void> {
  const { db, clock, log } = platform;
  const attempt = await db.transaction((tx) =>
    nextAttempt(platform, senders, tx, id),
  );
  const askedAt = clock.now();
  const result =
    attempt && (await tryOutside(log, `sending payout ${id}`, attempt.call));
  if (!attempt || !result) return;

  await db.transaction(async (tx) => {
    const payout = await lockPayout(tx, id);
    if (payout?.state !== "sending" || payout.reference !== attempt.reference)
      return;
    if (result.status === "sent")
      return markSent(platform, tx, payout, attempt.method, result.providerRef);

    const neverArrived =
      result.status === "missing" &&
      differenceInMinutes(askedAt, payout.startedAt ?? askedAt) >=
        NEVER_ARRIVED_MINUTES;
    if (result.status !== "refused" && !neverArrived) return;
    if ((await getPayee(tx, payout.hostId)).isDeleted)
      return advancePayout(tx, payout, { state: "manual" });
    advancePayout(tx, payout, {
      state: "failed",
      failure: result.status === "refused" ? result.cause : "provider",
    });
    tellHost(platform, tx, payout, "failed");
  });
}

export async function retryPayout(
  tx: Transaction,
  id: string,
  hostId: string,
): Promise<PayoutRow> {
  const payout = hostedBy(hostId, await lockPayout(tx, id));
  if (payout.state !== "failed") return payout;
  advancePayout(tx, payout, {
    state: "scheduled",
    checkAt: addMinutes(tx.now, 1).toISOString(),
  });
  enqueue(tx, sendPayoutJob, { id });
  return found(await lockPayout(tx, id));
}

/** Records what staff have sent themselves. Does nothing unless the payout was waiting for them. */
export async function completePayoutByHand(
  platform: Platform,
  tx: Transaction,
  { id, method, reference }: { id: string; method: Method; reference: string },
): Promise<void> {
  const payout = await lockPayout(tx, id);
  if (payout?.state === "manual")
    markSent(platform, tx, payout, method, reference);
}
