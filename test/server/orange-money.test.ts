import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import {
  createOrangePayments,
  MAX_PUBLIC_URL_LENGTH,
} from "@/server/adapters/orange-money/orange-payments";
import { sql } from "@/server/platform/sql";
import { ok, times } from "../support/api-client";
import { deliver } from "../support/loopback/loopback-server";
import { startOrangeMoney } from "../support/loopback/orange-money";
import { OUTAGES, patiently, signalFor } from "../support/loopback/outages";
import { serveTests } from "../support/serve-tests";

const LONGEST_PUBLIC_URL = `${"https://".padEnd(MAX_PUBLIC_URL_LENGTH - 5, "s")}.test`;
const STILL_PENDING = { status: 201, body: { status: "PENDING" } };

const clock = { now: () => server.clock.now() };
const orange = await startOrangeMoney({ clock });
afterAll(orange.close);
const server = await serveTests({
  publicUrl: LONGEST_PUBLIC_URL,
  replace: () => ({
    paymentProviders: {
      orange_money: createOrangePayments(orange.settings, clock),
    },
  }),
});

async function startLoad() {
  const user = await server.signUp();
  const { id } = await ok(user.post("/wallet/loads", { amount: 5000 }));
  const payment = await ok(
    user.post(
      "/payments",
      {
        method: "orange_money",
        amount: 5000,
        purpose: "wallet",
        targetId: id,
        returnTo: "app",
      },
      { "accept-language": "en" },
    ),
  );
  return {
    user,
    payment,
    orderId: payment.providerRef,
    order: orange.orders.get(payment.providerRef),
    status: async () => (await ok(user.get(`/payments/${payment.id}`))).status,
  };
}

const open = (adapter, signal = patiently) =>
  adapter.openCheckout(
    {
      paymentId: randomUUID(),
      amount: 100,
      language: "fr",
      returnUrl: "https://somogo.test",
      webhookUrl: "https://somogo.test",
    },
    signal,
  );
const tokenRequests = () =>
  orange.requests.filter((request) => request.endsWith("/token")).length;

test("a notification that the status call confirms credits a load once", async () => {
  const { user, payment, order, orderId } = await startLoad();
  const notification = orange.pay(orderId);
  expect(await times(3, () => deliver(server.url, notification))).toEqual([
    200, 200, 200,
  ]);
  expect(await user.balance()).toBe(5000);

  const stored = await server.db.one(
    sql`select * from payments where id = ${payment.id}`,
  );
  expect(stored.transactionId).toBe(order.txnid);
  expect(JSON.stringify(stored)).not.toContain(order.notif_token);
});

test("a forged notification changes nothing, even for a payment that was made", async () => {
  const [mine, other] = [await startLoad(), await startLoad()];
  const { path, body } = orange.pay(mine.orderId);
  for (const forged of [
    { path, body: "" },
    { path, body: '{"status":"SUCCESS"}' },
    { path, body: '{"status":"SUCCESS","notif_token":""}' },
    { path, body: orange.pay(other.orderId).body },
    { path: "/api/v1/webhooks/orange_money", body },
    { path: `/api/v1/webhooks/orange_money/${randomUUID()}`, body },
  ]) {
    expect(await deliver(server.url, forged)).toBe(401);
  }
  expect([await mine.status(), await other.status()]).toEqual([
    "pending",
    "pending",
  ]);
});

test.each([
  ["decline", "FAILED", "failed"],
  ["pay", "FAILED", "failed"],
  ["pay", "EXPIRED", "failed"],
  ["decline", "SUCCESS", "succeeded"],
])(
  "told of a %s whose status is %s, the payment has %s",
  async (answer, actual, expected) => {
    const { order, orderId, status } = await startLoad();
    const notification = orange[answer](orderId);
    order.status = actual;
    await deliver(server.url, notification);
    expect(await status()).toBe(expected);
  },
);

test("a status call that fails, or lags behind its notification, is tried again", async () => {
  const { orderId, status } = await startLoad();
  for (const fault of [{ cut: true }, STILL_PENDING])
    orange.failNext(/transactionstatus/, fault);
  expect(await deliver(server.url, orange.pay(orderId))).toBe(200);
  expect(await status()).toBe("succeeded");
});

test("a notification that cannot be confirmed pays nothing, logs no secret, and works when repeated", async () => {
  const { order, orderId, status } = await startLoad();
  const notification = orange.pay(orderId);
  for (const fault of [
    STILL_PENDING,
    { status: 429 },
    { status: 201 },
    { status: 201, body: "" },
    { status: 502 },
  ])
    orange.failNext(/transactionstatus/, fault);
  expect(await deliver(server.url, notification)).toBe(503);
  expect(await status()).toBe("pending");
  expect(server.logLines.join()).toContain("Orange Money answered 502");
  expect(server.logLines.join()).not.toMatch(
    new RegExp(`Bearer|${order.pay_token}|${order.notif_token}`),
  );

  await deliver(server.url, notification);
  expect(await status()).toBe("succeeded");
});

test("calls share one token, and a token that Orange refuses is renewed once", async () => {
  const adapter = createOrangePayments(orange.settings, clock);
  const before = tokenRequests();
  await times(5, () => open(adapter));
  expect(tokenRequests()).toBe(before + 1);

  orange.accessTokens.clear();
  await times(5, () => open(adapter));
  expect(tokenRequests()).toBe(before + 2);

  await times(2, async () =>
    orange.failNext(/webpayment/, { status: 401, body: { code: 42 } }),
  );
  await expect(open(adapter)).rejects.toThrow("401 (code 42)");
});

test("a token is renewed before its stated end, and a failed renewal is not remembered", async () => {
  let now = clock.now();
  const adapter = createOrangePayments(orange.settings, { now: () => now });
  await open(adapter);
  now = new Date(now.getTime() + 3_590_000);
  orange.failNext(/token/, { status: 503 });
  await expect(open(adapter)).rejects.toThrow("503");
  expect((await open(adapter)).checkoutUrl).toContain("/pay/");
});

test.each(OUTAGES)("%s opens no checkout", async (_name, fault) => {
  const adapter = createOrangePayments(orange.settings, clock);
  await open(adapter);
  orange.failNext(/webpayment/, fault);
  await expect(open(adapter, signalFor(fault, orange))).rejects.toThrow();
});

test("the sandbox is paid in its own currency", async () => {
  const apiUrl = orange.settings.apiUrl.replace("/ci/", "/dev/");
  const { providerRef } = await open(
    createOrangePayments(
      { ...orange.settings, apiUrl, currency: "OUV" },
      clock,
    ),
  );
  expect(orange.orders.get(providerRef).currency).toBe("OUV");
});

test.each([
  ["whose notification is lost", { minutes: 16 }, async () => null],
  [
    "that follows a failure",
    { days: 2 },
    (orderId) => deliver(server.url, orange.decline(orderId)),
  ],
])("a success %s is refunded by staff", async (_name, wait, before) => {
  const { user, payment, order, orderId } = await startLoad();
  await before(orderId);
  await server.untilIdle();
  order.status = "SUCCESS";
  await server.advance(wait);
  expect(
    await server.db.rows(
      sql`select status, amount from refunds where payment_id = ${payment.id}`,
    ),
  ).toEqual([{ status: "manual", amount: 5000 }]);
  expect(await user.balance()).toBe(0);
});
