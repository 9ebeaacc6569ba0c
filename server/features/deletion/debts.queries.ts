import type { ProviderMethod } from "@/contract/api/payments.contract";
import type { Transaction } from "@/server/platform/database";
import { sql } from "@/server/platform/sql";
import { moveMoney } from "../ledger/ledger.queries";

export function insertDebt(
  tx: Transaction,
  userId: string,
  amount: number,
): void {
  tx.queue(
    sql`insert into debts (user_id, amount, created_at) values (${userId}, ${amount}, ${tx.now})`,
  );
}

/** Records the transfer that paid an open debt, and takes it out of the balance. */
export async function settleDebt(
  tx: Transaction,
  id: string,
  reference: string,
  method: ProviderMethod,
): Promise<void> {
  const debt = await tx.one<{ userId: string; amount: number }>(sql`
    update debts set paid_at = ${tx.now}, reference = ${reference}
    where id = ${id} and paid_at is null returning user_id, amount`);
  moveMoney(tx, {
    kind: "debt",
    sourceId: id,
    purchaseId: null,
    from: { walletOf: debt.userId },
    to: `provider:${method}`,
    amount: debt.amount,
  });
}
