import { expect, test } from "vitest";
import { sendPayout } from "@/server/features/payouts/payouts.service";
import { ok, times } from "../support/api-client";
import { deleteAccount, sendByHand } from "../support/desk";
import { serveTests } from "../support/serve-tests";
import { lastCodeSentTo, publishHome, setPayoutNumber } from "../support/stays";

const server = await serveTests();

async function bookedHome(phone?: string, method?: string) {
  const [home, guest] = [
    await publishHome(server),
    await server.signUp({ balance: 66_000 }),
  ];
  if (phone) await setPayoutNumber(server, home.host, phone, method);
  const booking = await home.book(guest, 3, 6, "balance");
  const payout = async () =>
    (await ok(home.host.get("/host/payouts"))).items[0];
  const { id } = await payout();
  return {
    ...home,
    guest,
    payout,
    payoutId: id,
    retry: () => ok(home.host.post(`/host/payouts/${id}/retry`)),
    refund: () =>
      home.staff.post(`/admin/desk/purchases/${booking.id}/refund`, {}),
  };
}

/** How many times each order for this number reached the wallet. */
const ordersTo = async (phone) =>
  (await server.records("payouts").list())
    .filter(({ value }) => value.phone.endsWith(phone))
    .map(({ writes }) => writes);

test("58,200 XOF is sent once, 24 hours after check-in", async () => {
  const home = await bookedHome("07 10 00 00 01");
  const dueAt = `${home.day(4)}T15:00:00.000Z`;
  await server.advance({
    minutes: (Date.parse(dueAt) - server.clock.now()) / 60_000 - 2,
  });
  expect(await home.payout()).toMatchObject({
    amount: 58_200,
    status: "scheduled",
    dueAt,
    sentAt: null,
  });

  await times(3, () => server.advance({ minutes: 1 }));
  await home.retry();
  await server.advance({ hours: 1 });
  expect([(await home.payout()).status, await ordersTo("0710000001")]).toEqual([
    "sent",
    [1],
  ]);
  expect(await ok(home.host.get("/host/earnings"))).toMatchObject({
    sentXof: 58_200,
    upcomingXof: 0,
  });
  expect((await home.host.inbox())[0].title).toBe("Versement envoyé");
  expect((await home.refund()).body.code).toBe("payout_started");
});

test("with no number the payout waits, and goes once there is one", async () => {
  const home = await bookedHome();
  await server.advance({ days: 5 });
  await server.advance({ days: 1 });
  expect((await home.payout()).status).toBe("scheduled");
  expect(
    (await home.host.inbox()).filter(
      ({ title }) => title === "Un versement vous attend",
    ),
  ).toHaveLength(1);
  await setPayoutNumber(server, home.host);
  await server.advance({});
  expect((await home.payout()).status).toBe("sent");
});

test("a refused payout is shown, and retrying sends it once to the new number", async () => {
  const home = await bookedHome("0720000013");
  await server.advance({ days: 5 });
  expect(await home.payout()).toMatchObject({
    status: "failed",
    failure: "recipient",
  });
  await setPayoutNumber(server, home.host, "0720000002");
  await times(4, home.retry);
  await server.untilIdle();
  expect([(await home.payout()).status, await ordersTo("0720000002")]).toEqual([
    "sent",
    [1],
  ]);
});

test("after a timeout the wallet is asked, and nothing is sent again", async () => {
  const home = await bookedHome("0730000055");
  await server.advance({ days: 5 });
  expect(await home.retry()).toMatchObject({
    status: "scheduled",
    underWay: true,
  });
  expect((await home.refund()).body.code).toBe("payout_started");
  await server.advance({ minutes: 3 });
  expect([(await home.payout()).status, await ordersTo("0730000055")]).toEqual([
    "sent",
    [1],
  ]);
});

test("an order that never reached the wallet fails only after five minutes", async () => {
  const home = await bookedHome("0740000001");
  await sendPayout(
    server.platform,
    { wave: { send: () => Promise.reject(new Error("Connection lost")) } },
    home.payoutId,
  );
  await server.advance({ minutes: 2 });
  expect((await home.payout()).underWay).toBe(true);
  await server.advance({ minutes: 4 });
  expect(await home.payout()).toMatchObject({
    status: "failed",
    failure: "provider",
  });
});

test("a refund racing the payout never pays both sides", async () => {
  for (let round = 0; round < 8; round++) {
    const phone = `075000000${round}`;
    const home = await bookedHome(phone);
    await Promise.all([
      home.refund(),
      new Promise((resolve) => setTimeout(resolve, round * 3)).then(() =>
        times(2, () =>
          sendPayout(
            server.platform,
            server.services.payoutSenders,
            home.payoutId,
          ),
        ),
      ),
    ]);
    expect([
      [66_000, []],
      [0, [1]],
    ]).toContainEqual([await home.guest.balance(), await ordersTo(phone)]);
  }
});

test("staff send an Orange Money payout by hand", async () => {
  const home = await bookedHome("0760000001", "orange_money");
  await server.advance({ days: 5 });
  expect((await home.payout()).underWay).toBe(true);
  expect((await home.refund()).body.code).toBe("payout_started");
  await sendByHand(home.staff, home.payoutId);
  expect([(await home.payout()).status, await ordersTo("0760000001")]).toEqual([
    "sent",
    [],
  ]);
});

test.each([undefined, "0770000013"])(
  "a deleted host's unsent payout goes to staff (number: %s)",
  async (phone) => {
    const home = await bookedHome(phone);
    await server.advance({ days: 7 });
    await ok(deleteAccount(home.host));
    await server.advance({});
    expect(await sendByHand(home.staff, home.payoutId)).toMatchObject({
      amount: 58_200,
    });
  },
);

test("a payout number needs a fresh code, asked for that very number", async () => {
  const host = await server.signUp();
  const account = { method: "wave", phone: "0780000001" };
  await ok(host.post("/host/payout-account/code", account));
  const code = await lastCodeSentTo(server, host);
  expect(
    (
      await host.put("/host/payout-account", {
        ...account,
        phone: "0780000002",
        code,
      })
    ).status,
  ).toBe(422);
  expect(
    (await ok(host.put("/host/payout-account", { ...account, code }))).account,
  ).toEqual({ method: "wave", phone: "+2250780000001" });
  expect(
    (await host.put("/host/payout-account", { ...account, code })).status,
  ).toBe(422);
});
