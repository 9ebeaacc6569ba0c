import type { ProviderMethod, Purpose } from "@/contract/api/payments.contract";
import type { Transaction } from "@/server/platform/database";
import { sql } from "@/server/platform/sql";

export const BALANCE_CONSTRAINT = "balance_not_negative";

/** A provider's account is the world outside; only a wallet keeps a running balance. */
export type Account =
  | { walletOf: string }
  | `provider:${ProviderMethod}`
  | `sales:${Purpose}`
  | "refunds_due";

interface Movement {
  kind: "payment" | "load" | "refund_due" | "refund" | "payout" | "debt";
  /** What causes the movement. Each source can cause each kind only once. */
  sourceId: string;
  purchaseId: string | null;
  from: Account;
  to: Account;
  amount: number;
}

const nameOf = (account: Account): string =>
  typeof account === "string" ? account : `wallet:${account.walletOf}`;

/** A deleted account's balance is a debt, so a payment that crosses the deletion finds nothing to spend. */
const spendable = sql`case when deleted_at is null then balance_xof else 0 end`;

/** Overdrawing a wallet fails the transaction on `BALANCE_CONSTRAINT`. */
export function moveMoney(tx: Transaction, movement: Movement): void {
  const { kind, sourceId, purchaseId, from, to, amount } = movement;
  const wallet = [from, to].find((account) => typeof account !== "string");
  if (wallet) {
    const balance = kind === "payment" ? spendable : sql`balance_xof`;
    tx.queue(sql`
      update users set balance_xof = ${balance} + ${wallet === to ? amount : -amount}
      where id = ${wallet.walletOf}`);
  }
  tx.queue(sql`
    insert into ledger_entries
      (kind, source_id, purchase_id, from_account, to_account, amount, wallet_user_id, created_at)
    values (${kind}, ${sourceId}, ${purchaseId}, ${nameOf(from)}, ${nameOf(to)}, ${amount},
      ${wallet?.walletOf}, ${tx.now})`);
}
