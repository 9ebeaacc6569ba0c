import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { createWavePayouts } from "@/server/adapters/wave/wave-payouts";
import { systemClock } from "@/server/platform/clock";
import { OUTAGES, patiently, signalFor } from "../support/loopback/outages";
import { startWave } from "../support/loopback/wave";

const wave = await startWave({ wantsSignedRequests: true });
afterAll(wave.close);
const sender = createWavePayouts(wave.settings, systemClock);

const newOrder = (changes = {}) => ({
  reference: randomUUID(),
  phone: "+2250700000000",
  name: "Yao N’Guessan",
  amount: 58_200,
  ...changes,
});

test("a payout reaches the host once, however often it is sent", async () => {
  const order = newOrder();
  expect(await sender.check(order.reference, patiently)).toEqual({
    status: "missing",
  });

  const first = await sender.send(order, patiently);
  const payout = wave.payouts.get(order.reference);
  expect(payout).toMatchObject({
    mobile: "+2250700000000",
    name: "Yao N’Guessan",
    receive_amount: "58200",
  });
  expect(first).toEqual({ status: "sent", providerRef: payout.id });
  expect(await sender.send(order, patiently)).toEqual(first);
  expect(await sender.check(order.reference, patiently)).toEqual(first);
});

test.each([
  ...OUTAGES,
  ["an empty 200", { status: 200, body: "" }],
  ["an unknown code", { status: 400, body: { code: "never-seen-before" } }],
])(
  "after %s the outcome is unknown, until a look-up finds it",
  async (_name, fault) => {
    const order = newOrder();
    wave.failNext(/payout$/, { ...fault, after: true });
    await expect(sender.send(order, signalFor(fault, wave))).rejects.toThrow();

    wave.failNext(/search$/, fault);
    await expect(
      sender.check(order.reference, signalFor(fault, wave)),
    ).rejects.toThrow();
    expect((await sender.check(order.reference, patiently)).status).toBe(
      "sent",
    );
  },
);

test("a reference sent again with another number is neither paid nor called refused", async () => {
  const order = newOrder();
  await sender.send(order, patiently);
  await expect(
    sender.send({ ...order, phone: "+2250500000000" }, patiently),
  ).rejects.toThrow("idempotency-mismatch");
});

test("a number abroad is refused, for a cause that the host can mend", async () => {
  expect(
    await sender.send(newOrder({ phone: "+33612345678" }), patiently),
  ).toEqual({ status: "refused", cause: "recipient" });
});

test.each([
  [{ code: "insufficient-funds" }, "provider"],
  [{ error: { code: "recipient-limit-exceeded" } }, "recipient"],
  [{ error: "recipient-minor" }, "recipient"],
  [{ error_code: "recipient-account-blocked" }, "recipient"],
])("the refusal %o is understood", async (body, cause) => {
  wave.failNext(/payout$/, { status: 422, body });
  expect(await sender.send(newOrder(), patiently)).toEqual({
    status: "refused",
    cause,
  });
});

test.each([
  [{ status: "processing" }, { status: "pending" }],
  [{ status: "under-review" }, { status: "pending" }],
  [{ status: "reversed" }, { status: "refused", cause: "provider" }],
  [
    {
      status: "failed",
      payout_error: { error_code: "recipient-account-inactive" },
    },
    { status: "refused", cause: "recipient" },
  ],
])("a 200 that says %o is not a payment", async (payout, result) => {
  wave.failNext(/payout$/, { status: 200, body: { id: "pt-1", ...payout } });
  expect(await sender.send(newOrder(), patiently)).toEqual(result);
});
