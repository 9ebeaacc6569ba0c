import { randomUUID } from "node:crypto";
import { afterAll, expect, test, vi } from "vitest";
import { createWavePayments } from "@/server/adapters/wave/wave-payments";
import { isSignedByWave } from "@/server/adapters/wave/wave-signature";
import { sql } from "@/server/platform/sql";
import { ok, times } from "../support/api-client";
import { deliver } from "../support/loopback/loopback-server";
import { OUTAGES, patiently, signalFor } from "../support/loopback/outages";
import { startWave } from "../support/loopback/wave";
import { serveTests } from "../support/serve-tests";

const clock = { now: () => server.clock.now() };
const wave = await startWave({ clock, wantsSignedRequests: true });
afterAll(wave.close);
const adapter = createWavePayments(wave.settings, clock);
const server = await serveTests({
  publicUrl: "https://somogo.test",
  replace: () => ({ paymentProviders: { wave: adapter } }),
});

/** The supplier refuses an amount that ends in 44. */
async function startTopUp(amount = 1000) {
  const user = await server.signUp();
  const { id } = await ok(
    user.post("/topups", { kind: "airtime", target: "0700000000", amount }),
  );
  const payment = await user.startPayment(id, "wave");
  return {
    user,
    payment,
    session: payment.providerRef,
    async status() {
      await server.untilIdle();
      return (await ok(user.get(`/payments/${payment.id}`))).status;
    },
    refund: () =>
      server.db.first(
        sql`select status from refunds where payment_id = ${payment.id}`,
      ),
  };
}

test("the signature is over the time and the exact bytes", () => {
  // printf '1800000000{"nom": "Aïcha"}' | openssl dgst -sha256 -hmac wave_ci_WHS_somogo
  const header =
    "t=1800000000,v1=d751e672958b028a90022837d1c88ea9a5bdbb80dd972f66f2e326df9df9abce";
  const check = (body: string) =>
    isSignedByWave(
      header,
      Buffer.from(body),
      ["wave_ci_WHS_somogo"],
      new Date(1_800_000_000_000),
    );
  expect(check('{"nom": "Aïcha"}')).toBe(true);
  expect(check('{"nom":"Aïcha"}')).toBe(false);
});

test("a load is credited once, by its webhook alone, and returns to the app", async () => {
  const user = await server.signUp();
  const { id } = await ok(user.post("/wallet/loads", { amount: 27_000 }));
  const payment = await ok(
    user.post("/payments", {
      method: "wave",
      amount: 27_000,
      purpose: "wallet",
      targetId: id,
      returnTo: "app",
    }),
  );
  expect(wave.sessions.get(payment.providerRef)).toMatchObject({
    amount: "27000",
    client_reference: payment.id,
    wave_launch_url: payment.checkoutUrl,
    success_url: `https://somogo.test/open-app/checkout/wallet/${id}`,
  });

  const completed = wave.pay(payment.providerRef);
  const page = await fetch(`${server.url}/open-app/checkout/wallet/${id}`);
  expect(await page.text()).toContain(`somogo://checkout/wallet/${id}`);
  await server.advance({ minutes: 1 });
  expect(await user.balance()).toBe(0);

  expect(await times(3, () => deliver(server.url, completed))).toEqual([
    200, 200, 200,
  ]);
  expect(await user.balance()).toBe(27_000);
});

const seconds = () => Math.floor(clock.now().getTime() / 1000);
test.each<[string, (body: string) => string]>([
  ["no signature", () => ""],
  ["no digest", () => `t=${seconds()},v1=`],
  ["no time", (body) => wave.sign(body).replace(/^t=\d+,/, "")],
  ["another secret", (body) => wave.sign(body, "wave_ci_WHS_guess")],
  [
    "the API's signing secret",
    (body) => wave.sign(body, wave.settings.signingSecret),
  ],
  ["another body's signature", (body) => wave.sign(`${body} `)],
  [
    "a signature six minutes old",
    (body) => wave.sign(body, undefined, seconds() - 360),
  ],
  [
    "an old digest under a new time",
    (body) => wave.sign(body, undefined, 1).replace("t=1", `t=${seconds()}`),
  ],
])("a webhook with %s changes nothing", async (_name, sign) => {
  const { session, status } = await startTopUp();
  for (const webhook of [wave.decline(session), wave.pay(session)]) {
    const headers = () => ({ "wave-signature": sign(webhook.body) });
    expect(await deliver(server.url, { ...webhook, headers })).toBe(401);
  }
  expect(await status()).toBe("pending");
});

test("any listed secret, under any of several signatures, is enough", async () => {
  const { session, status } = await startTopUp();
  const webhook = wave.pay(session);
  const signature = wave
    .sign(webhook.body, wave.settings.webhookSecrets[1])
    .replace(",", `,v1=${"0".repeat(64)},`);
  await deliver(server.url, {
    ...webhook,
    headers: () => ({ "wave-signature": signature }),
  });
  expect(await status()).toBe("succeeded");
});

test("other events, other people's checkouts and wrong amounts are acknowledged and pay nothing", async () => {
  const { session, status } = await startTopUp();
  const paid = { ...wave.sessions.get(session), payment_status: "succeeded" };
  for (const webhook of [
    wave.webhook("test.test_event", {}),
    wave.webhook("merchant.payment_received", paid),
    wave.decline("cos-unknown"),
    ...[
      { id: "cos-unknown" },
      { amount: "100" },
      { currency: "GMD" },
      { payment_status: "processing" },
    ].map((change) =>
      wave.webhook("checkout.session.completed", { ...paid, ...change }),
    ),
  ]) {
    expect(await deliver(server.url, webhook)).toBe(200);
  }
  expect(await status()).toBe("pending");
});

test("a failed attempt fails the payment and closes Wave's page", async () => {
  const { session, status } = await startTopUp();
  await deliver(server.url, wave.decline(session));
  expect(await status()).toBe("failed");
  expect(wave.pay(session)).toBeUndefined();
});

test.each(["before", "after"])(
  "a failed attempt told %s the success that followed it does no harm",
  async (order) => {
    const { session, status } = await startTopUp();
    const webhooks = [wave.decline(session), wave.pay(session)];
    if (order === "after") webhooks.reverse();
    for (const webhook of webhooks)
      expect(await deliver(server.url, webhook)).toBe(200);
    expect(await status()).toBe("succeeded");
  },
);

test("a failed attempt that Wave cannot confirm is left for Wave to send again", async () => {
  const { session, status } = await startTopUp();
  wave.failNext(new RegExp(session), { status: 503 });
  expect(await deliver(server.url, wave.decline(session))).toBe(503);
  expect(await status()).toBe("pending");
});

test("after 15 minutes the page is closed", async () => {
  const { session, status } = await startTopUp();
  await server.advance({ minutes: 16 });
  expect(await status()).toBe("failed");
  expect(wave.pay(session)).toBeUndefined();
});

test("money paid on a page that could not be closed is refunded", async () => {
  const { session, status } = await startTopUp();
  wave.failNext(new RegExp(`${session}/expire`), { status: 500 });
  await server.advance({ minutes: 16 });
  expect(await status()).toBe("failed");
  await deliver(server.url, wave.pay(session));
  expect(await status()).toBe("refunded");
  expect(wave.refunded).toContain(session);
});

test("money whose webhook never comes is refunded", async () => {
  const { session, status } = await startTopUp();
  wave.pay(session);
  await server.advance({ minutes: 16 });
  expect(await status()).toBe("refunded");
  expect(wave.refunded).toContain(session);
});

test("a checkout that can never be read is asked about less and less often", async () => {
  const { session, status } = await startTopUp();
  const read = `GET /v1/checkout/sessions/${session}`;
  const reads = () =>
    wave.requests.filter((request) => request === read).length;
  wave.pay(session);
  for (const wait of [{ minutes: 16 }, { days: 10 }]) {
    wave.failNext(new RegExp(`${session}$`), { status: 500 });
    await server.advance(wait);
  }
  await server.advance({ hours: 12 });
  expect(reads()).toBe(2);
  await server.advance({ hours: 13 });
  expect(await status()).toBe("refunded");
});

test("a payment refunded while its checkout is being read is not watched again", async () => {
  const { user, session, payment } = await startTopUp();
  const stored = () =>
    server.db.one(
      sql`select status, watch_at from payments where id = ${payment.id}`,
    );
  const completed = wave.pay(session);
  const { readCheckout } = adapter;
  vi.spyOn(adapter, "readCheckout").mockImplementation(
    async (checkout, signal) => {
      if (checkout.providerRef !== session)
        return readCheckout(checkout, signal);
      await deliver(server.url, completed);
      await vi.waitUntil(
        async () => (await stored()).status === "refunded",
        10_000,
      );
      return { status: "open" };
    },
  );
  await ok(user.post(`/purchases/${payment.targetId}/abandon`));
  await server.untilIdle();
  expect(await stored()).toEqual({ status: "refunded", watchAt: null });
});

test("staff find a purchase by the transaction number that its payer sees", async () => {
  const { session, payment } = await startTopUp();
  await deliver(server.url, wave.pay(session));
  const transactionId = wave.sessions.get(session).transaction_id;

  const staff = await server.signUp({ role: "staff" });
  const { items } = await ok(
    staff.get("/admin/desk/purchases", { query: transactionId.toLowerCase() }),
  );
  expect(items).toMatchObject([{ id: payment.targetId }]);
  const file = await ok(staff.get(`/admin/desk/purchases/${payment.targetId}`));
  expect(file.payments).toMatchObject([{ transactionId }]);
});

test("a refund whose reply is lost is asked again, and never handed to staff", async () => {
  const { session, status, refund } = await startTopUp(1044);
  wave.failNext(new RegExp(`${session}/refund`), { after: true, cut: true });
  await deliver(server.url, wave.pay(session));
  await server.untilIdle();
  expect(await refund()).toEqual({ status: "pending" });
  await server.advance({ minutes: 2 });
  expect(await status()).toBe("refunded");
});

test("a refund that Wave turns down goes to staff", async () => {
  const { session, refund } = await startTopUp(1044);
  wave.failNext(new RegExp(`${session}/refund`), {
    status: 400,
    body: { code: "checkout-refund-failed" },
  });
  await deliver(server.url, wave.pay(session));
  await server.untilIdle();
  expect(await refund()).toEqual({ status: "manual" });
});

test.each([
  { status: 502 },
  { status: 401 },
  { status: 200 },
  { status: 200, body: "" },
])(
  "when opening gives %o, the buyer can try again and the log holds no key",
  async (fault) => {
    const user = await server.signUp();
    const { id } = await ok(user.post("/wallet/loads", { amount: 5000 }));
    wave.failNext(/sessions$/, fault);
    await expect(user.startPayment(id)).rejects.toThrow("partner_unreachable");
    expect((await user.startPayment(id)).status).toBe("pending");

    const log = server.logLines.join();
    expect(log).toContain(`Wave answered ${fault.status}`);
    expect(log).not.toContain("wave_ci_");
  },
);

test.each(OUTAGES)("%s is never taken for an answer", async (_name, fault) => {
  const checkout = {
    paymentId: randomUUID(),
    providerRef: "cos-outage",
    amount: 1,
    secret: null,
  };
  for (const call of [
    adapter.readCheckout,
    adapter.closeCheckout,
    adapter.refund,
  ]) {
    wave.failNext(/cos-outage/, fault);
    await expect(call(checkout, signalFor(fault, wave))).rejects.toThrow();
  }
  expect(await adapter.readCheckout(checkout, patiently)).toEqual({
    status: "failed",
  });
});
