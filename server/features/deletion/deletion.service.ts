import type { DeletionOutlook } from "@/contract/api/deletion.contract";
import type { User } from "@/contract/api/users.contract";
import type { Transaction } from "@/server/platform/database";
import type { AccountHooks } from "@/server/platform/platform.interface";
import { unauthorized, type Refusal } from "@/server/platform/refusal";
import type { OutcomeListener } from "../purchases/product.interface";
import { closeUser, getUser, lockUser } from "../users/users.queries";
import { insertDebt } from "./debts.queries";
import { insertErasure } from "./erasures.queries";

export async function findBlocker(
  tx: Transaction,
  features: AccountHooks[],
  userId: string,
): Promise<Refusal | undefined> {
  const answers = await Promise.all(
    features.map(({ blocker }) => blocker?.(tx, userId)),
  );
  return answers.find(Boolean);
}

export async function listOwed(
  tx: Transaction,
  features: AccountHooks[],
  userId: string,
): Promise<DeletionOutlook["owed"]> {
  const [user, ...unsent] = await Promise.all([
    getUser(tx, userId),
    ...features.flatMap(({ owed }) => owed?.(tx, userId) ?? []),
  ]);
  return [
    { kind: "balance" as const, amount: user.balanceXof },
    ...unsent,
  ].filter(({ amount }) => amount > 0);
}

export async function deleteAccount(
  tx: Transaction,
  features: AccountHooks[],
  userId: string,
): Promise<User> {
  for (const { close } of features) await close?.(tx, userId);
  // Asked with the unpaid purchases locked, so that no payment can confirm a stay after the answer.
  const blocker = await findBlocker(tx, features, userId);
  if (blocker) throw blocker;

  // Last, since a payment locks its purchase and then its user.
  const user = await lockUser(tx, userId);
  if (user.deletedAt) throw unauthorized();
  insertErasure(tx, user);
  if (user.balanceXof > 0) insertDebt(tx, userId, user.balanceXof);
  return closeUser(tx, userId);
}

/** A refund to the balance of a deleted account can no longer be spent, so it is owed. */
export const oweRefundIfDeleted: OutcomeListener = async (
  tx,
  { userId, method, amount },
  outcome,
) => {
  if (outcome !== "refunding" || method !== "balance") return;
  if ((await lockUser(tx, userId)).deletedAt) insertDebt(tx, userId, amount);
};
