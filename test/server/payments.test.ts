import { expect, test, vi } from "vitest";
import { ok, times } from "../support/api-client";
import { serveTests } from "../support/serve-tests";

const server = await serveTests();
const airtime = (amount) => ({
  kind: "airtime",
  target: "+2250700000000",
  amount,
});
const reserve = async (user, amount = 1000) =>
  (await ok(user.post("/topups", airtime(amount)))).id;
const paying = (targetId, method, amount = 1000) => ({
  method,
  amount,
  purpose: "topup",
  targetId,
});
const titles = async (user) => (await user.inbox()).map(({ title }) => title);
const statusOf = async (user, payment) =>
  (await ok(user.get(`/payments/${payment.id}`))).status;
const sendsOf = async (id) =>
  (await server.records("topups").list()).find(({ key }) => key === id)
    ?.writes ?? 0;

test("three copies of a webhook at once give one credit and one notification", async () => {
  const user = await server.signUp();
  const payment = await user.startPayment(
    (await ok(user.post("/wallet/loads", { amount: 10_000 }))).id,
  );
  expect(await times(3, () => server.webhook(payment))).toEqual([
    200, 200, 200,
  ]);
  expect(await user.balance()).toBe(10_000);
  expect(await titles(user)).toEqual(["Solde rechargé"]);
});

test("webhooks and polls that coincide send the airtime once", async () => {
  const user = await server.signUp();
  const id = await reserve(user);
  const payment = await user.startPayment(id);
  expect(await statusOf(user, payment)).toBe("pending");
  await times(10, (index) =>
    index % 2 ? server.webhook(payment) : statusOf(user, payment),
  );
  await server.advance({ minutes: 1 });
  expect(await sendsOf(id)).toBe(1);
  expect((await ok(user.get("/receipts"))).items).toHaveLength(1);
});

test("a failed payment has no receipt, tells the user, and can be tried again", async () => {
  const user = await server.signUp();
  const id = await reserve(user);
  const payment = await user.startPayment(id, "orange_money");
  await server.webhook(payment, { status: "failed" });
  expect(await ok(user.get(`/topups/${id}`))).toMatchObject({
    status: "failed",
    receiptNo: null,
  });
  expect(await titles(user)).toEqual(["Paiement échoué"]);

  const again = await ok(user.post(`/purchases/${id}/repeat`));
  expect(await user.pay(again.id, "card")).toMatchObject({
    state: "delivered",
    amount: 1000,
  });
});

test("an unsigned webhook, or one for another amount or currency, pays nothing", async () => {
  const user = await server.signUp();
  const payment = await user.startPayment(await reserve(user));
  const event = {
    providerRef: payment.providerRef,
    status: "paid",
    amount: 1000,
    currency: "XOF",
  };
  expect((await server.api.post("/webhooks/wave", event)).status).toBe(401);
  await server.webhook(payment, { amount: 10 });
  await server.webhook(payment, { currency: "EUR" });
  await server.webhook({ ...payment, method: "card" });
  expect(await statusOf(user, payment)).toBe("pending");
});

test("the server sets the price, and a card is charged in whole XOF", async () => {
  const user = await server.signUp();
  const id = await reserve(user, 27_000);
  expect(await user.post("/payments", paying(id, "card", 270))).toMatchObject({
    status: 409,
    body: { code: "price_changed", amount: 27_000 },
  });
  const opened = vi.spyOn(
    server.services.paymentProviders.card,
    "openCheckout",
  );
  expect(await user.startPayment(id, "card")).toMatchObject({
    amount: 27_000,
    currency: "XOF",
  });
  expect(opened.mock.calls[0][0].amount).toBe(27_000);
});

test("a reservation lapses after 15 minutes, and only its first payment restarts them", async () => {
  const user = await server.signUp();
  const [idle, slow] = [await reserve(user), await reserve(user)];
  await server.advance({ minutes: 10 });
  await user.startPayment(slow, "wave");
  await server.advance({ minutes: 10 });
  expect((await user.post("/payments", paying(idle, "wave"))).body.code).toBe(
    "reservation_over",
  );
  const second = await user.startPayment(slow, "card");
  await server.advance({ minutes: 5 });
  expect(await statusOf(user, second)).toBe("failed");
  expect(
    await server.records("checkouts").get(second.providerRef),
  ).toMatchObject({ status: "failed" });
  expect(await titles(user)).toEqual(["Paiement expiré"]);
});

test("money for a replaced payment goes back once, and the purchase stays delivered", async () => {
  const user = await server.signUp();
  const id = await reserve(user);
  const abandoned = await user.startPayment(id, "wave");
  await user.pay(id, "card");
  await times(3, () => server.webhook(abandoned));
  await server.untilIdle();
  expect(await statusOf(user, abandoned)).toBe("refunded");
  expect((await ok(user.get(`/topups/${id}`))).status).toBe("success");
  expect(await titles(user)).toEqual([
    "Remboursement effectué",
    "Paiement arrivé trop tard",
    "Opération réussie",
  ]);
});

test("a webhook racing the expiry either delivers or refunds", async () => {
  const user = await server.signUp();
  const payments = await times(20, async () =>
    user.startPayment(await reserve(user)),
  );
  const expiry = server.advance({ minutes: 15 });
  for (const payment of payments.toReversed()) await server.webhook(payment);
  await expiry;
  await server.untilIdle();
  for (const payment of payments) {
    expect([
      ["succeeded", 1],
      ["refunded", 0],
    ]).toContainEqual([
      await statusOf(user, payment),
      await sendsOf(payment.targetId),
    ]);
  }
});

test("money whose webhook was lost is found, even a day later, and never counts as a sale", async () => {
  const user = await server.signUp();
  const payment = await user.startPayment(await reserve(user), "orange_money");
  await server.advance({ minutes: 15 });
  await server.advance({ minutes: 20 });
  await server
    .records("checkouts")
    .set(payment.providerRef, { status: "paid", amount: 1000 });
  await server.advance({ days: 1 });
  expect(await titles(user)).toEqual([
    "Paiement arrivé trop tard",
    "Paiement expiré",
  ]);
  expect(await sendsOf(payment.targetId)).toBe(0);
});

test("spends that together exceed the balance have one winner", async () => {
  const user = await server.signUp({ balance: 1500 });
  const ids = await times(6, () => reserve(user));
  const replies = await Promise.all(
    ids.map((id) => user.post("/payments", paying(id, "balance"))),
  );
  expect(replies.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    ...Array(5).fill("insufficient_balance"),
    "succeeded",
  ]);
  expect(await user.balance()).toBe(500);
});

test.each(["balance", "wave"])(
  "one key sent many times gives one purchase and one %s payment",
  async (method) => {
    const user = await server.signUp({ balance: 5000 });
    const key = { "Idempotency-Key": "same" };
    const topUps = await times(10, () =>
      ok(user.post("/topups", airtime(1000), key)),
    );
    const payments = await times(10, () =>
      ok(user.post("/payments", paying(topUps[0].id, method), key)),
    );
    expect(new Set([...topUps, ...payments].map(({ id }) => id)).size).toBe(2);
    expect(await user.balance()).toBe(method === "balance" ? 4000 : 5000);
    expect((await user.post("/topups", airtime(2000), key)).body.code).toBe(
      "idempotency_key_reused",
    );
  },
);

test("a provider that is down leaves the reservation payable another way", async () => {
  const user = await server.signUp();
  const id = await reserve(user);
  vi.spyOn(
    server.services.paymentProviders.wave,
    "openCheckout",
  ).mockRejectedValueOnce(new Error("down"));
  expect((await user.post("/payments", paying(id, "wave"))).status).toBe(503);
  expect((await user.pay(id, "card")).state).toBe("delivered");
});

test("a refund whose call fails is sent again, and never handed to staff meanwhile", async () => {
  const user = await server.signUp();
  vi.spyOn(
    server.services.paymentProviders.wave,
    "refund",
  ).mockRejectedValueOnce(new Error("timeout"));
  const { id, state } = await user.pay(await reserve(user, 1044));
  expect(state).toBe("refunding");
  await server.advance({ minutes: 2 });
  expect((await ok(user.get(`/purchases/${id}`))).state).toBe("refunded");
});
