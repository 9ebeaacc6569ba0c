import { expect, test } from "vitest";
import { sql } from "@/server/platform/sql";
import { ok } from "../support/api-client";
import { serveTests } from "../support/serve-tests";
import { buyTopUp } from "../support/topups";

const server = await serveTests();
const staff = await server.signUp({ role: "staff" });
const user = await server.signUp({ balance: 5000 });
const [load] = (await ok(user.get("/purchases"))).items;
const delivered = await buyTopUp(user);
const refunding = await buyTopUp(user, { amount: 1044 }, "orange_money");

const setState = (id) => (state) =>
  sql`update purchases set state = ${state} where id = ${id}`;
const setBalance = (amount) =>
  sql`update users set balance_xof = ${amount} where id = ${user.id}`;

test.each([
  [
    "a balance moved outside the ledger",
    setBalance,
    5001,
    5000,
    { balance: [5000, 5001] },
  ],
  [
    "a purchase that failed with its money kept",
    setState(delivered.id),
    "failed",
    "delivered",
    { purchase: [0, 1000] },
  ],
  [
    "a purchase both delivered and refunded",
    setState(refunding.id),
    "delivered",
    "refunding",
    { purchase: [1044, 0] },
  ],
  [
    "a failed load that was credited",
    setState(load.id),
    "failed",
    "delivered",
    { load: [0, 5000], purchase: [0, 5000] },
  ],
  [
    "money booked for a failed payment",
    (status) =>
      sql`update payments set status = ${status} where id = ${delivered.paymentId}`,
    "failed",
    "succeeded",
    { payment: [0, 1000] },
  ],
  [
    "a refund marked done and never booked",
    (status) => sql`update refunds set status = ${status}`,
    "done",
    "manual",
    { refund: [1044, 0], account: [0, 1044] },
  ],
  [
    "a deleted account's balance that nobody owes",
    (when) => sql`update users set deleted_at = ${when} where id = ${user.id}`,
    new Date(),
    null,
    { closed_balance: [5000, 0] },
  ],
])("the check finds %s", async (_name, write, wrong, right, expected) => {
  await server.db.run(write(wrong));
  const { differences } = await ok(staff.post("/admin/desk/reconciliation"));
  await server.db.run(write(right));
  expect(
    Object.fromEntries(
      differences.map((item) => [item.kind, [item.expected, item.found]]),
    ),
  ).toEqual(expected);
});

test("the check runs by itself each day, and the desk shows its count", async () => {
  const shown = async () => (await ok(staff.get("/admin/desk"))).differences;
  await server.advance({ days: 1 });
  await server.db.run(setBalance(1));
  expect(await shown()).toBe(0);
  await server.advance({ days: 1 });
  await server.db.run(setBalance(5000));
  expect(await shown()).toBe(1);
});
