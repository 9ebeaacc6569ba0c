import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { sql } from "@/server/platform/sql";
import { ok, times } from "../support/api-client";
import {
  deleteAccount,
  dueTransfers,
  sendByHand,
  transferAction,
} from "../support/desk";
import { serveTests } from "../support/serve-tests";
import { line, placeOrder, publishDrop, TO_COCODY } from "../support/shop";
import { publishHome } from "../support/stays";
import { buyTopUp, reserveTopUp } from "../support/topups";
import { tracesOf } from "../support/traces";

let isSupplierDown = false;
const server = await serveTests({
  replace: ({ topUpSupplier }) => ({
    topUpSupplier: {
      ...topUpSupplier,
      check: async (...call) =>
        isSupplierDown ? { status: "pending" } : topUpSupplier.check(...call),
    },
  }),
});
const staff = await server.signUp({ role: "staff", name: "Mariam Traoré" });

const stateOf = async (id) =>
  (await ok(staff.get(`/admin/desk/purchases/${id}`))).purchase.state;
async function tracesAfter(time, ...texts) {
  await server.advance(time);
  return tracesOf(server, texts);
}
async function sendAll(kind) {
  const due = await dueTransfers(staff, kind);
  return Promise.all(due.map(({ id }) => sendByHand(staff, id)));
}

test("deleting takes the word, ends every session and frees the number for a blank account", async () => {
  const user = await server.signUp();
  const otherPhone = await server.signUp({ identifier: user.identifier });
  await buyTopUp(user);
  for (const confirmation of [undefined, "", "DELETE", "SUPPRIME"])
    expect(
      (await user.delete("/me", { confirmation })).body.fields,
    ).toHaveProperty("confirmation");

  expect(
    await ok(user.delete("/me", { confirmation: " Supprimer " })),
  ).toMatchObject({
    id: user.id,
    name: "",
    phone: null,
    deletedAt: expect.any(String),
  });
  expect((await otherPhone.get("/me")).status).toBe(401);
  expect(
    (await server.api.post("/auth/refresh", await user.freshTokens())).status,
  ).toBe(401);
  expect(await tracesAfter({}, user.identifier)).toEqual([]);

  const returning = await server.signUp({ identifier: user.identifier });
  expect(returning.id).not.toBe(user.id);
  expect((await ok(returning.get("/purchases"))).items).toEqual([]);
});

test("a confirmed future stay blocks guest and host, and the refusal changes nothing", async () => {
  const home = await publishHome(server);
  const guest = await server.signUp();
  const { id } = await home.book(guest, 10, 12);
  const unpaid = await reserveTopUp(guest);
  for (const user of [guest, home.host]) {
    const { status, body } = await deleteAccount(user);
    expect([status, body.code]).toEqual([409, "future_stay"]);
    expect(body.route).toContain(id);
    expect((await ok(user.get("/me/deletion"))).blocker).toEqual(body);
  }
  expect(await stateOf(unpaid)).toBe("awaiting_payment");
  expect(await home.isFound(guest, 20, 22)).toBe(true);

  await ok(staff.post(`/admin/desk/purchases/${id}/refund`));
  await ok(deleteAccount(home.host));
  expect(await home.isFound(guest, 20, 22)).toBe(false);
  await ok(deleteAccount(guest));
});

test("a stay that is paid for as its guest or host leaves is confirmed or refunded, never orphaned", async () => {
  for (let round = 0; round < 8; round++) {
    const home = await publishHome(server);
    const guest = await server.signUp();
    const { id } = await ok(home.reserve(guest, 10, 12));
    const payment = await guest.startPayment(id);
    const [{ status }] = await Promise.all([
      deleteAccount(round % 2 ? guest : home.host),
      sleep(round * 2).then(() => server.webhook(payment)),
    ]);
    await server.untilIdle();
    const paid = await ok(staff.get(`/admin/desk/purchases/${id}`));
    expect(["200 refunded", "409 succeeded"]).toContain(
      `${status} ${paid.payments[0].status}`,
    );
  }
});

test("a host who leaves with no payout number is still paid, by hand", async () => {
  const home = await publishHome(server);
  await home.book(await server.signUp(), 1, 4);
  await server.advance({ days: 6 });
  expect((await ok(home.host.get("/me/deletion"))).owed).toEqual([
    { kind: "payout", amount: 58_200 },
  ]);
  await ok(deleteAccount(home.host));
  await server.advance({ days: 1 });
  expect(await sendAll("payout")).toMatchObject([
    {
      amount: 58_200,
      method: null,
      destination: { phone: home.host.identifier },
    },
  ]);
  expect(await tracesAfter({ minutes: 15 }, home.host.identifier)).toEqual([]);
});

test("money owed is shown first, and the contact is kept until staff have sent all of it", async () => {
  const user = await server.signUp({ balance: 7000 });
  await buyTopUp(user, { amount: 1044 }, "orange_money");
  expect(await ok(user.get("/me/deletion"))).toEqual({
    blocker: null,
    owed: [
      { kind: "balance", amount: 7000 },
      { kind: "refund", amount: 1044 },
    ],
  });
  await ok(deleteAccount(user));
  expect(
    (await ok(staff.get("/admin/desk/purchases", { query: user.identifier })))
      .items,
  ).toHaveLength(2);

  const [{ id }] = await dueTransfers(staff, "debt");
  await ok(transferAction(staff, id, "claim"));
  expect(
    (await transferAction(staff, id, "record", { reference: "T-100" })).body
      .fields,
  ).toHaveProperty("method");
  expect(await sendAll("debt")).toMatchObject([
    { amount: 7000, name: user.name, destination: { phone: user.identifier } },
  ]);
  expect(await tracesAfter({ days: 1 }, user.identifier)).toEqual([
    `erasures: ${user.identifier}`,
  ]);
  await sendAll("refund");
  expect(await tracesAfter({ minutes: 15 }, user.identifier)).toEqual([]);
});

test("after 30 days the contact goes, and the debt stays", async () => {
  const user = await server.signUp({ balance: 500 });
  await ok(deleteAccount(user));
  expect(
    await tracesAfter({ days: 29, hours: 23, minutes: 59 }, user.identifier),
  ).toHaveLength(1);
  expect(await tracesAfter({ minutes: 1 }, user.identifier)).toEqual([]);
  expect(await sendAll("debt")).toMatchObject([
    { amount: 500, name: "", destination: { phone: null } },
  ]);
});

test("a pending payment fails at once, and money that still arrives is owed", async () => {
  const user = await server.signUp();
  const id = await reserveTopUp(user);
  const payment = await user.startPayment(id, "orange_money");
  await ok(deleteAccount(user));
  expect(await stateOf(id)).toBe("failed");

  await server.advance({ minutes: 20 });
  await server.webhook(payment);
  await server.untilIdle();
  expect(await sendAll("refund")).toMatchObject([
    { amount: 1000, destination: { phone: user.identifier } },
  ]);
});

test("a purchase at the supplier keeps its target until it is delivered, and then loses its token too", async () => {
  const user = await server.signUp();
  isSupplierDown = true;
  const { id } = await buyTopUp(user, {
    kind: "electricity",
    target: "42000000036",
    amount: 1055,
  });
  await ok(deleteAccount(user));
  expect(await tracesAfter({ hours: 2 }, "42000000036")).toContain(
    "topups: 42000000036",
  );

  isSupplierDown = false;
  await server.advance({ minutes: 15 });
  expect(await stateOf(id)).toBe("delivered");
  const { codes } = await server.records("topups").get(id);
  expect(
    await tracesAfter(
      { minutes: 15 },
      "42000000036",
      ...codes,
      user.identifier,
    ),
  ).toEqual([]);
});

test("a paid order keeps its address, and refunding it to the closed balance makes a debt", async () => {
  const user = await server.signUp({ balance: 13_000 });
  const { products } = await publishDrop(server, staff, [{ M: 1 }]);
  const { id } = await ok(placeOrder(user, line(products[0])));
  await user.pay(id, "balance");
  await ok(deleteAccount(user));
  const { landmark } = TO_COCODY.address;
  expect(await tracesAfter({ days: 3 }, landmark)).toEqual([
    `orders: ${landmark}`,
  ]);

  await ok(staff.post(`/admin/desk/purchases/${id}/refund`));
  expect(await sendAll("debt")).toMatchObject([
    { amount: 1000 },
    { amount: 12_000, destination: { phone: user.identifier } },
  ]);
  expect(await tracesAfter({ minutes: 15 }, landmark, user.identifier)).toEqual(
    [],
  );
});

test("deleting while payments and edits arrive loses no money, deadlocks nothing and leaves no name", async () => {
  for (let round = 0; round < 12; round++) {
    const user = await server.signUp({ balance: 3000 });
    const load = await ok(user.post("/wallet/loads", { amount: 2000 }));
    const payment = await user.startPayment(load.id);
    const targetId = await reserveTopUp(user);
    const calls = [
      () => deleteAccount(user),
      () => user.post("/wallet/loads", { amount: 500 }),
      async () => ({ status: await server.webhook(payment) }),
      () =>
        user.post("/payments", {
          method: "balance",
          amount: 1000,
          purpose: "topup",
          targetId,
        }),
      () => user.patch("/me", { name: "Nom Tardif" }),
      () => deleteAccount(user),
    ];
    const answers = await times(calls.length, (index) =>
      calls[(index + round) % calls.length](),
    );
    expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
    await server.untilIdle();

    const loaded = (await stateOf(load.id)) === "delivered" ? 2000 : 0;
    const spent = (await stateOf(targetId)) === "delivered" ? 1000 : 0;
    expect(await sendAll("debt")).toMatchObject([
      { amount: 3000 + loaded - spent },
    ]);
  }
  expect(await tracesAfter({ minutes: 16 }, "Nom Tardif")).toEqual([]);
});

test("an erasure whose process dies half-way is finished by the next sweep", async () => {
  const user = await server.signUp();
  await buyTopUp(user, { target: "0102030405" });
  const holder = await server.db.pool.connect();
  await holder.query("begin");
  await holder.query("select from topups for update");
  await ok(deleteAccount(user));

  const doomed = server.sweeps.find(({ name }) => name === "erasures").run();
  await expect
    .poll(() =>
      server.db.run(sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock' and query like 'update topups%'`),
    )
    .toBe(1);
  await holder.query("rollback");
  holder.release();
  await doomed;
  expect(await tracesAfter({}, "0102030405", user.identifier)).toEqual([]);
});
