import { addMinutes } from "date-fns/addMinutes";
import type { Payment } from "@/contract/api/payments.contract";
import type { Transaction } from "@/server/platform/database";
import { enqueue } from "@/server/platform/jobs";
import { moveMoney, type Account } from "../ledger/ledger.queries";
import { sendRefundJob, watchCheckoutJob } from "./payments.jobs";
import { setPaymentStatus } from "./payments.queries";
import { insertRefund, markRefundDone } from "./refunds.queries";

// Each function here expects the payment's purchase to be locked.

function payerAccount({ method, userId }: Payment): Account {
  return method === "balance" ? { walletOf: userId } : `provider:${method}`;
}

function causedBy(payment: Payment): { sourceId: string; purchaseId: string } {
  return { sourceId: payment.id, purchaseId: payment.targetId };
}

function receiveMoney(tx: Transaction, payment: Payment, amount: number): void {
  moveMoney(tx, {
    ...causedBy(payment),
    kind: "payment",
    from: payerAccount(payment),
    to: `sales:${payment.purpose}`,
    amount,
  });
}

export function capturePayment(tx: Transaction, payment: Payment): void {
  setPaymentStatus(tx, payment.id, "succeeded");
  receiveMoney(tx, payment, payment.amount);
}

/** The provider's page may still take money, so it is closed at once and then watched. */
export function failPayment(tx: Transaction, id: string): void {
  setPaymentStatus(tx, id, "failed", addMinutes(tx.now, 1));
  enqueue(tx, watchCheckoutJob, { id });
}

/** Gives false when the payment's refund had already begun. */
export async function beginRefund(
  tx: Transaction,
  payment: Payment,
  amount = payment.amount,
): Promise<boolean> {
  if (!(await insertRefund(tx, payment.id, amount))) return false;
  moveMoney(tx, {
    ...causedBy(payment),
    kind: "refund_due",
    from: `sales:${payment.purpose}`,
    to: "refunds_due",
    amount,
  });
  if (payment.method !== "balance")
    enqueue(tx, sendRefundJob, { id: payment.id });
  return true;
}

/** Books money that reached a failed payment, and sends it back. Gives false on a repeat. */
export async function returnLateMoney(
  tx: Transaction,
  payment: Payment,
  amount: number,
): Promise<boolean> {
  const begun = await beginRefund(tx, payment, amount);
  if (begun) receiveMoney(tx, payment, amount);
  return begun;
}

/** Gives the amount returned, or undefined when the refund was already done. */
export async function finishRefund(
  tx: Transaction,
  payment: Payment,
  reference?: string,
): Promise<number | undefined> {
  const refund = await markRefundDone(tx, payment.id, reference);
  if (!refund) return undefined;
  setPaymentStatus(tx, payment.id, "refunded");
  moveMoney(tx, {
    ...causedBy(payment),
    kind: "refund",
    from: "refunds_due",
    to: payerAccount(payment),
    amount: refund.amount,
  });
  return refund.amount;
}
