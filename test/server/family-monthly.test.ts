import { afterEach, expect, test, vi } from "vitest";
import { nextMonthlyDay } from "@/contract/rules/monthly";
import { topUpCatalogue } from "@/dev/server/stand-ins/topup-supplier";
import { monthlyJob } from "@/server/features/family/monthly.jobs";
import { enqueue } from "@/server/platform/jobs";
import { sql } from "@/server/platform/sql";
import { ok } from "../support/api-client";
import { deleteAccount } from "../support/desk";
import { sendTo, familyOf, METER, saveRelative } from "../support/family";
import { serveTests } from "../support/serve-tests";

const server = await serveTests();
afterEach(async () => {
  vi.restoreAllMocks();
  await server.db.run(sql`delete from monthly_topups`);
});

async function everyMonth({
  balance = 20_000,
  isAutomatic = true,
  topUp = {},
} = {}) {
  const payer = await server.signUp({ balance });
  const { id: topUpId } = await sendTo(payer, METER, 5000, topUp);
  const fields = { topUpId, dayOfMonth: "31", isAutomatic };
  const { id } = await ok(payer.post("/monthly-topups", fields));
  return { payer, id, topUpId, fields };
}

async function reachNextRun(payer, hoursLate = 0) {
  const [{ nextOn }] = (await familyOf(payer)).monthly;
  const wait = Date.parse(`${nextOn}T08:00:01Z`) - server.clock.now().getTime();
  await server.advance({ minutes: wait / 60_000, hours: hoursLate });
  return nextOn;
}
const repeatNotices = async (payer) =>
  (await payer.inbox()).filter(({ route }) =>
    route.startsWith("/family/repeat/"),
  );

test.each([
  [31, "2027-01-31", "2027-01-31", "2027-02-28"],
  [31, "2028-01-31", "2028-01-31", "2028-02-29"],
  [31, "2027-02-28", "2027-02-28", "2027-03-31"],
  [25, "2027-12-08", "2027-12-08", "2028-01-25"],
  [8, "2027-01-08", "2027-04-08", "2027-05-08"],
])(
  "day %i, last on %s, seen on %s, is next on %s",
  (day, lastOn, today, next) => {
    expect(nextMonthlyDay(day, lastOn, today)).toBe(next);
  },
);

test("a year of the 31st pays twelve times, and sends each token to the relative", async () => {
  const { payer, fields } = await everyMonth({ balance: 70_000 });
  await ok(payer.post("/monthly-topups", fields));
  const maman = await saveRelative(server, payer);
  await reachNextRun(payer, -1);
  expect(await payer.balance()).toBe(70_000);

  const months = new Set();
  for (let run = 0; run < 12; run++)
    months.add((await reachNextRun(payer)).slice(5, 7));
  expect(months.size).toBe(12);
  expect(await payer.balance()).toBe(10_000);
  expect(new Set(maman.received("sms")).size).toBe(12);
});

test("a run that died after paying, picked up by five workers, pays nothing more", async () => {
  const { payer, id } = await everyMonth();
  const day = await reachNextRun(payer);
  await server.advance({ hours: 3 });
  await server.db.transaction((tx) => {
    tx.queue(sql`update monthly_topups set next_on = ${day} where id = ${id}`);
    for (let copy = 0; copy < 5; copy++) enqueue(tx, monthlyJob, { id });
  });
  await server.untilIdle();
  expect(await payer.balance()).toBe(15_000);
  expect((await familyOf(payer)).monthly[0].nextOn > day).toBe(true);
  expect(await repeatNotices(payer)).toEqual([]);
});

test("months that the server slept through are paid once, not each", async () => {
  const { payer } = await everyMonth();
  await reachNextRun(payer, 24 * 70);
  await server.advance({ minutes: 10 });
  expect(await payer.balance()).toBe(15_000);
});

test("a short balance skips the month, says so, and tries the next", async () => {
  const { payer } = await everyMonth({ balance: 4000 });
  await reachNextRun(payer);
  await payer.pay((await ok(payer.post("/wallet/loads", { amount: 2000 }))).id);
  await server.advance({ hours: 1 });
  expect(await repeatNotices(payer)).toMatchObject([
    { body: expect.stringContaining("Le solde ne suffit pas") },
  ]);
  expect(await payer.balance()).toBe(6000);
  await reachNextRun(payer);
  expect(await payer.balance()).toBe(1000);
});

test("a supplier's outage only delays it, and a bundle's new price is never paid unasked", async () => {
  const { payer } = await everyMonth({
    topUp: { kind: "data", target: "0700000000", bundleId: "orange-7168" },
  });
  const catalogue = vi
    .spyOn(server.services.topUpSupplier, "catalogue")
    .mockRejectedValueOnce(new Error("down"));
  await reachNextRun(payer);
  expect(await payer.balance()).toBe(20_000);
  await server.advance({ minutes: 5 });
  expect(await payer.balance()).toBe(15_000);

  catalogue.mockResolvedValue({
    ...topUpCatalogue,
    bundles: topUpCatalogue.bundles.map((bundle) => ({
      ...bundle,
      priceXof: 6000,
    })),
  });
  await reachNextRun(payer);
  expect(await payer.balance()).toBe(15_000);
  expect((await repeatNotices(payer))[0].body).toMatch(/6\s000/);
});

test("a reminder comes once and pays nothing; only its owner can stop it", async () => {
  const { payer, id, topUpId } = await everyMonth({ isAutomatic: false });
  await (await server.signUp()).delete(`/monthly-topups/${id}`);
  await reachNextRun(payer);
  await server.advance({ days: 1 });
  await ok(payer.delete(`/monthly-topups/${id}`));
  await server.advance({ days: 40 });
  expect(await repeatNotices(payer)).toMatchObject([
    { route: `/family/repeat/${topUpId}` },
  ]);
  expect(await payer.balance()).toBe(20_000);
});

test("only one's own successful top-up can be repeated", async () => {
  const { payer, fields } = await everyMonth();
  const failed = await sendTo(payer, METER, 5013);
  expect(
    (await payer.post("/monthly-topups", { ...fields, topUpId: failed.id }))
      .status,
  ).toBe(409);
  expect(
    (await (await server.signUp()).post("/monthly-topups", fields)).status,
  ).toBe(404);
});

test("a run that crosses the account's deletion leaves the whole balance owed", async () => {
  const { payer } = await everyMonth();
  vi.spyOn(server.services.topUpSupplier, "catalogue").mockImplementationOnce(
    async () => {
      await ok(deleteAccount(payer));
      return topUpCatalogue;
    },
  );
  await reachNextRun(payer);
  expect(
    await server.db.one(
      sql`select balance_xof, amount from users join debts on user_id = users.id where users.id = ${payer.id}`,
    ),
  ).toEqual({ balanceXof: 20_000, amount: 20_000 });
});

test("changing how it repeats keeps this month's run, and never brings back one that was made", async () => {
  const { payer, fields } = await everyMonth({ isAutomatic: false });
  const change = async (changes) => {
    await ok(
      payer.post("/monthly-topups", {
        ...fields,
        isAutomatic: true,
        ...changes,
      }),
    );
    return (await familyOf(payer)).monthly[0].nextOn;
  };
  const lastDay = await reachNextRun(payer, -20 * 24);
  expect(await change({})).toBe(lastDay);
  expect(await change({ dayOfMonth: 20 })).toBe(`${lastDay.slice(0, 8)}20`);
  await reachNextRun(payer);
  expect(await payer.balance()).toBe(15_000);
  expect((await change({})) > lastDay).toBe(true);
});
