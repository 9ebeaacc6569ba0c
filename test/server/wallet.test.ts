import { expect, test } from "vitest";
import { sql } from "@/server/platform/sql";
import { ok, times } from "../support/api-client";
import { serveTests } from "../support/serve-tests";

const server = await serveTests();

test("parallel loads cannot pass the ceiling, and abandoning one frees its room", async () => {
  const user = await server.signUp({ balance: 500_000 });
  const replies = await times(5, () =>
    user.post("/wallet/loads", { amount: 600_000 }),
  );
  const accepted = replies.filter(({ body }) => body.id);
  expect(accepted).toHaveLength(2);
  await ok(user.post(`/purchases/${accepted[0].body.id}/abandon`));
  expect(
    (await ok(user.post("/wallet/loads", { amount: 900_000 }))).amount,
  ).toBe(900_000);
});

test("the balance cannot fund itself", async () => {
  const user = await server.signUp({ balance: 5000 });
  const { id, amount } = await ok(user.post("/wallet/loads", { amount: 1000 }));
  const { body } = await user.post("/payments", {
    method: "balance",
    amount,
    purpose: "wallet",
    targetId: id,
  });
  expect(body.fields).toHaveProperty("method");
});

test("the history pages through loads, payments and refunds", async () => {
  const user = await server.signUp({ balance: 5000 });
  const { id } = await ok(
    user.post("/topups", {
      kind: "airtime",
      target: "0700000000",
      amount: 1044,
    }),
  );
  await user.pay(id, "balance");
  const first = await ok(user.get("/wallet/entries", { limit: 2 }));
  const second = await ok(
    user.get("/wallet/entries", { limit: 2, cursor: first.nextCursor }),
  );
  expect(
    [...first.items, ...second.items].map(({ kind, amount }) => [kind, amount]),
  ).toEqual([
    ["refund", 1044],
    ["payment", -1044],
    ["load", 5000],
  ]);
  expect(second.nextCursor).toBeNull();
});

test("the ledger refuses to be rewritten", async () => {
  await expect(
    server.db.run(sql`update ledger_entries set amount = 1`),
  ).rejects.toThrow("append-only");
});
