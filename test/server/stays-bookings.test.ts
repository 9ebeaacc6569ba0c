import { expect, test } from "vitest";
import { ok, times } from "../support/api-client";
import { deleteAccount } from "../support/desk";
import { serveTests } from "../support/serve-tests";
import {
  icsOf,
  LISTING,
  publishHome,
  setPayoutNumber,
  submitHome,
} from "../support/stays";
import { tracesOf } from "../support/traces";

const server = await serveTests();
const setUp = () =>
  Promise.all([publishHome(server), server.signUp(), server.signUp()]);
const read = (user, { id }) => ok(user.get(`/stay-bookings/${id}`));
const cancel = (user, { id }, body = {}) =>
  user.post(`/stay-bookings/${id}/cancel`, body);
const payouts = async ({ host }) => (await ok(host.get("/host/payouts"))).items;

test("paying confirms the stay, takes its nights and reveals the address", async () => {
  const [home, guest, stranger] = await setUp();
  const held = await ok(home.reserve(guest, 10, 13));
  expect(held).toMatchObject({
    status: "pending_payment",
    total: 66_000,
    fee: 6000,
  });
  const beforePaying = [
    held,
    await ok(guest.get(`/stays/${home.id}`)),
    await ok(guest.get("/stays", { city: "Abidjan", ...home.dates(10, 13) })),
    await ok(guest.get(`/purchases/${held.id}`)),
  ];
  expect(JSON.stringify(beforePaying)).not.toMatch(
    /portail|gardien|5\.35123|3\.96789/,
  );

  await guest.pay(held.id);
  expect((await ok(guest.get("/stay-bookings"))).items).toMatchObject([
    {
      status: "confirmed",
      arrival: {
        address: LISTING.address,
        notes: LISTING.arrivalNotes,
        lat: 5.35123,
      },
    },
  ]);
  expect(await home.takenNights()).toEqual([10, 11, 12].map(home.day));
  expect((await home.host.inbox())[0]).toMatchObject({
    title: "Nouvelle réservation",
    route: `/host/bookings/${held.id}`,
  });
  expect((await ok(home.host.get("/host/bookings"))).items).toMatchObject([
    { id: held.id, guestName: guest.name },
  ]);
  expect((await stranger.get(`/stay-bookings/${held.id}`)).status).toBe(404);
  expect((await cancel(stranger, held)).status).toBe(404);
  expect(
    JSON.stringify(await ok(stranger.get(`/stays/${home.id}`))),
  ).not.toContain(held.id);
});

test("the server checks the rules box, the party and the dates", async () => {
  const [home, guest] = await setUp();
  const refused = async (...request) =>
    Object.keys((await home.reserve(guest, ...request)).body.fields);
  for (const rulesAccepted of [false, undefined, "yes"])
    expect(await refused(1, 2, { rulesAccepted })).toEqual(["rulesAccepted"]);
  expect(await refused(1, 2, { guests: 5 })).toEqual(["guests"]);
  expect(await refused(-1, 2)).toEqual(["checkIn"]);
  for (const checkOut of [1, 0, 92])
    expect(await refused(1, checkOut)).toEqual(["checkOut"]);
  expect((await home.reserve(home.host, 1, 2)).body.code).toBe("own_property");
  expect((await ok(home.reserve(guest, 1, 91))).total).toBe(1_980_000);
});

test("guests racing for overlapping nights get one winner", async () => {
  const home = await publishHome(server);
  const guests = await times(12, () => server.signUp());
  const answers = await Promise.all(
    guests.map((guest, index) =>
      home.reserve(guest, 10 - (index % 3), 11 + (index % 4)),
    ),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([
    200,
    ...Array(11).fill(409),
  ]);
});

test("a guest can leave on the day when another arrives", async () => {
  const [home, first, second] = await setUp();
  await home.book(first, 10, 13);
  expect([
    await home.isFound(second, 7, 10),
    await home.isFound(second, 12, 14),
    await home.isFound(second, 13, 15),
  ]).toEqual([true, false, true]);
  await ok(home.reserve(second, 7, 10));
  await ok(home.reserve(second, 13, 15));
});

test("a guest's own hold never blocks them, and a third replaces the oldest", async () => {
  const [home, guest, other] = await setUp();
  const abandoned = await ok(home.reserve(guest, 10, 13));
  await guest.startPayment(abandoned.id);
  expect([
    await home.isFound(guest, 10, 13),
    await home.isFound(other, 10, 13),
  ]).toEqual([true, false]);
  expect((await ok(guest.get(`/stays/${home.id}`))).days).toEqual([]);

  for (const from of [11, 20, 30])
    await ok(home.reserve(guest, from, from + 1));
  expect(await home.takenNights()).toEqual([20, 30].map(home.day));
  await times(6, (index) => ok(home.reserve(guest, 40 + index, 41 + index)));
  expect(await home.takenNights()).toHaveLength(2);
});

test("money that arrives after the nights were resold is refunded", async () => {
  const [home, slow, quick] = await setUp();
  const lapsed = await ok(home.reserve(slow, 10, 13));
  const payment = await slow.startPayment(lapsed.id);
  await server.advance({ minutes: 16 });
  const winner = await home.book(quick, 10, 13);
  await server.webhook(payment);
  await server.untilIdle();
  expect([
    (await read(slow, lapsed)).status,
    (await read(quick, winner)).status,
  ]).toEqual(["cancelled", "confirmed"]);
  expect(
    (await slow.inbox()).filter(
      ({ title }) => title === "Remboursement effectué",
    ),
  ).toHaveLength(1);
  expect(await payouts(home)).toHaveLength(1);
});

test("a guest who cancels early is refunded once, and the host is not paid", async () => {
  const [home, guest] = [
    await publishHome(server),
    await server.signUp({ balance: 66_000 }),
  ];
  const booking = await home.book(guest, 10, 13, "balance");
  await times(3, () => ok(cancel(guest, booking)));
  expect(await read(guest, booking)).toMatchObject({
    status: "cancelled",
    cancelledBy: "guest",
    refund: "done",
    arrival: null,
  });
  expect([
    await guest.balance(),
    await payouts(home),
    await home.takenNights(),
  ]).toEqual([66_000, [], []]);
});

test("a guest who cancels late must accept losing the refund, and the host is still paid", async () => {
  const [home, guest] = await setUp();
  const booking = await home.book(guest, 1, 4);
  expect((await cancel(guest, booking)).body.code).toBe("refund_lapsed");
  expect(
    await ok(cancel(guest, booking, { withoutRefund: true })),
  ).toMatchObject({ status: "cancelled", refund: null });
  expect(await payouts(home)).toMatchObject([
    { amount: 58_200, status: "scheduled" },
  ]);
  expect(await home.takenNights()).toEqual([]);
});

test("a host can cancel until check-in, always with a refund", async () => {
  const [home, guest] = await setUp();
  const [first, second] = [
    await home.book(guest, 1, 2),
    await home.book(guest, 2, 6),
  ];
  await ok(cancel(home.host, first));
  await server.advance({ days: 3 });
  expect(await read(guest, first)).toMatchObject({
    cancelledBy: "host",
    refund: "done",
  });
  expect((await guest.inbox()).map(({ title }) => title)).toContain(
    "Votre hôte a annulé",
  );
  expect((await cancel(home.host, second)).body.code).toBe("not_cancellable");
  await server.advance({ days: 4 });
  expect((await read(guest, second)).status).toBe("completed");
});

test("a booking keeps its price and rules, and trying again never accepts new rules", async () => {
  const [home, guest] = await setUp();
  const booking = await home.book(guest, 10, 13);
  await submitHome(
    server,
    home.host,
    { rules: "Pas d’enfants.", nightlyXof: 90_000 },
    home.id,
  );
  await ok(
    home.staff.post(`/admin/properties/${home.id}/verify`, {
      visitedOn: home.day(0),
    }),
  );
  expect(await read(guest, booking)).toMatchObject({
    total: 66_000,
    rules: LISTING.rules,
  });
  await ok(cancel(guest, booking));
  expect((await guest.post(`/purchases/${booking.id}/repeat`)).body.code).toBe(
    "rules_changed",
  );
});

test("suspending a home ends its unpaid bookings and keeps the paid ones", async () => {
  const [home, guest] = await setUp();
  const [paid, unpaid] = [
    await home.book(guest, 10, 13),
    await ok(home.reserve(guest, 20, 21)),
  ];
  await ok(
    home.staff.post(`/admin/properties/${home.id}/suspend`, {
      reason: "Dégât des eaux",
    }),
  );
  expect([
    (await read(guest, paid)).status,
    (await read(guest, unpaid)).status,
  ]).toEqual(["confirmed", "cancelled"]);
});

test("a coming stay blocks both accounts' deletion, after which a host leaves no trace", async () => {
  const secrets = {
    title: "Chez Tantie Zita",
    address: "Impasse des Calaos",
    arrivalNotes: "Digicode 77A41",
    rules: "Saluez Zita.",
  };
  const [home, guest] = [
    await publishHome(server, { ...secrets, pin: "5.31977, -4.01" }),
    await server.signUp(),
  ];
  await setPayoutNumber(server, home.host, "0741414141");
  const { exportUrl } = await ok(
    home.importFile("Agenda de Zita", icsOf(home.dates(40, 41))),
  );
  const booking = await home.book(guest, 10, 13);
  expect((await deleteAccount(guest)).body).toMatchObject({
    code: "future_stay",
    route: `/trips/stay/${booking.id}`,
  });
  expect((await deleteAccount(home.host)).body).toMatchObject({
    code: "future_stay",
    route: `/host/bookings/${booking.id}`,
  });

  await ok(cancel(home.host, booking));
  const unpaid = await ok(home.reserve(guest, 20, 21));
  await ok(deleteAccount(home.host));
  expect([
    await home.isFound(guest, 30, 31),
    (await read(guest, unpaid)).status,
    (await fetch(exportUrl)).status,
  ]).toEqual([false, "cancelled", 404]);
  await ok(deleteAccount(guest));
  await server.advance({});
  expect(
    await tracesOf(server, [
      "Zita",
      "Calaos",
      "Digicode",
      "5.31977",
      "0741414141",
    ]),
  ).toEqual([]);
});
