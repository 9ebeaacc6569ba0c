import { beforeEach, expect, test, vi } from "vitest";
import { sql } from "@/server/platform/sql";
import { ok } from "../support/api-client";
import { deleteAccount } from "../support/desk";
import { flightsOn } from "../support/flights";
import { serveTests } from "../support/serve-tests";
import { tracesOf } from "../support/traces";

const server = await serveTests();
const supplier = server.services.flightSupplier;
let flights, user;
beforeEach(async () => {
  flights = flightsOn(server);
  user = await server.signUp();
});

const read = (id) => ok(user.get(`/flight-bookings/${id}`));
const news = async () =>
  (await user.inbox()).filter(({ topic }) => topic === "trips");
const payWith = (id, amount, method = "wave") =>
  user.post("/payments", { method, amount, purpose: "flight", targetId: id });

test("a family's return booking gets one reference, and a ticket each under their printed names", async () => {
  const issue = vi.spyOn(supplier, "issue");
  const { adult, child, infant } = flights;
  const booking = await flights.book(user, { children: 1, infants: 1 }, [
    { ...adult, passportNumber: " 19 ab 34567" },
    child,
    infant,
  ]);
  expect(booking).toMatchObject({
    status: "ticketed",
    pnr: expect.stringMatching(/^[A-Z0-9]{6}$/),
    segments: [
      { flightNo: "AF702", from: "CDG", to: "ABJ" },
      { flightNo: "AF703", from: "ABJ", to: "CDG" },
    ],
  });
  expect(booking.passengers).toEqual([
    { type: "adult", surname: "NGUESSAN", givenNames: "MARIE HELENE" },
    { type: "child", surname: "KONE", givenNames: "AICHA" },
    { type: "infant", surname: "NGUESSAN", givenNames: "ZOE" },
  ]);
  expect([...new Set(booking.ticketNumbers)].join()).toMatch(
    /^\d{13},\d{13},\d{13}$/,
  );
  expect(issue.mock.calls[0][0].passengers[0].passportNumber).toBe("19AB34567");
  expect((await ok(user.get("/flight-bookings"))).items).toEqual([booking]);
  expect((await user.inbox())[0]).toMatchObject({
    title: "Vol confirmé",
    route: `/trips/flight/${booking.id}`,
  });
  expect(
    (await (await server.signUp()).get(`/flight-bookings/${booking.id}`))
      .status,
  ).toBe(404);
  expect((await user.post(`/purchases/${booking.id}/repeat`)).body.code).toBe(
    "already_ticketed",
  );
});

test.each([
  ["passportExpiry", ({ day }) => day(-1), /expiré/],
  ["passportExpiry", ({ day }) => day(35), /avant la fin du voyage/],
  ["birthDate", ({ day }) => day(-720), /moins de 2 ans/],
  ["birthDate", ({ day }) => day(5), /futur/],
  ["passportNumber", ({ adult }) => adult.passportNumber, /autre passager/],
  ["passportNumber", () => "", /5 à 9/],
  ["surname", () => "K0né", /sans chiffre/],
  ["givenNames", () => " - ", /obligatoire/],
])(
  "an infant with a wrong %s is refused (%#)",
  async (field, value, message) => {
    const offer = await flights.findOffer(user, { infants: 1 });
    const { status, body } = await flights.reserve(user, offer, [
      flights.adult,
      { ...flights.infant, [field]: value(flights) },
    ]);
    expect(status).toBe(422);
    expect(body.fields[`passengers.1.${field}`]).toMatch(message);
  },
);

test("one adult's fare does not carry two people", async () => {
  const { body } = await flights.reserve(user, await flights.findOffer(user), [
    flights.adult,
    flights.child,
  ]);
  expect(body.fields.passengers).toMatch(/ne correspondent pas/);
});

test("a new price must be accepted, on reserving and again on paying", async () => {
  user = await server.signUp({ balance: 900_000 });
  const offer = await flights.findOffer(user);
  await flights.raiseFares(flights.search.departDate);
  const refused = await flights.reserve(user, offer);
  expect(refused).toMatchObject({
    status: 409,
    body: { code: "price_changed", amount: offer.total + 15_000 },
  });
  const { id, total } = await ok(
    flights.reserve(user, { ...offer, total: refused.body.amount }),
  );

  await flights.raiseFares(flights.search.departDate);
  expect((await payWith(id, total, "balance")).body).toMatchObject({
    code: "price_changed",
    amount: total + 15_000,
  });
  expect(await user.balance()).toBe(900_000);
  await user.pay(id, "balance");
  expect(await read(id)).toMatchObject({
    status: "ticketed",
    total: total + 15_000,
  });
  expect(await user.balance()).toBe(900_000 - total - 15_000);
});

test("an offer that has gone takes no payment", async () => {
  const { id, total } = await ok(
    flights.reserve(user, await flights.findOffer(user)),
  );
  vi.spyOn(supplier, "recheck").mockResolvedValue(null);
  expect((await payWith(id, total)).body.code).toBe("offer_gone");
  expect((await read(id)).paymentId).toBeNull();
});

test("a fare that rises during the payment is refunded, never charged", async () => {
  const { id, total } = await ok(
    flights.reserve(user, await flights.findOffer(user)),
  );
  const payment = await user.startPayment(id);
  await flights.raiseFares(flights.search.departDate);
  await server.webhook(payment);
  await server.untilIdle();
  expect(await read(id)).toMatchObject({
    status: "cancelled",
    state: "refunded",
    total,
  });
});

test("a declined payment is tried again without retyping the passengers", async () => {
  const { id } = await ok(flights.reserve(user, await flights.findOffer(user)));
  await server.webhook(await user.startPayment(id), { status: "failed" });
  const again = await ok(user.post(`/purchases/${id}/repeat`));
  await user.pay(again.id);
  expect((await ok(user.get("/flight-bookings"))).items).toMatchObject([
    { id: again.id, status: "ticketed" },
  ]);
});

test("refused ticketing refunds", async () => {
  const booking = await flights.book(user, {}, [
    { ...flights.adult, surname: "Refus" },
  ]);
  expect(booking).toMatchObject({
    status: "cancelled",
    state: "refunded",
    pnr: null,
  });
});

test("a supplier that times out after ticketing gives one ticket", async () => {
  const issue = vi.spyOn(supplier, "issue");
  const { id } = await flights.book(user, {}, [
    { ...flights.adult, surname: "Timeout" },
  ]);
  await server.advance({ minutes: 1 });
  expect((await read(id)).ticketNumbers).toHaveLength(1);
  expect(issue).toHaveBeenCalledTimes(1);
});

test.each([
  [
    "after",
    { status: "delivered", pnr: "ABC123", ticketNumbers: ["0571234567890"] },
    "delivered",
  ],
  ["before", undefined, "refunded"],
])(
  "a worker that dies %s its call arrives is made good",
  async (_, supplierRecord, state) => {
    const issue = vi.spyOn(supplier, "issue");
    const { id } = await ok(
      flights.reserve(user, await flights.findOffer(user)),
    );
    // What a killed worker leaves: a purchase that is being sent, and no job.
    issue.mockRejectedValue(new Error("killed"));
    await user.pay(id);
    await server.db.run(
      sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`,
    );
    if (supplierRecord) await server.records("flights").set(id, supplierRecord);
    await server.advance({ minutes: 6 });
    expect((await read(id)).state).toBe(state);
    expect(issue).toHaveBeenCalledTimes(1);
  },
);

test("each change of status is announced once, with the booking's route", async () => {
  const { id } = await flights.book(user);
  const book = server.records("flight-news");
  const latest = await book.get(id);
  Object.assign(latest.flights[0], {
    status: "delayed",
    departAt: `${flights.search.departDate}T15:10`,
  });
  await book.set(id, latest);
  await server.advance({ hours: 13 });
  await server.advance({ hours: 13 });
  expect(await news()).toMatchObject([
    {
      title: "Vol AF702 retardé",
      body: expect.stringContaining("15:10"),
      route: `/trips/flight/${id}`,
    },
  ]);

  await flights.setStatus(id, "boarding");
  expect((await news()).map(({ body }) => body)).toEqual([
    expect.stringContaining("Porte K41"),
    expect.anything(),
  ]);
  expect((await read(id)).segments.map(({ live }) => live.status)).toEqual([
    "boarding",
    "scheduled",
  ]);

  await server.advance({ days: 45 });
  const follow = vi.spyOn(supplier, "follow");
  await server.advance({ days: 1 });
  expect(follow).not.toHaveBeenCalled();
});

test("a booking that the airline voids is refunded once", async () => {
  const { id } = await flights.book(user);
  await flights.setStatus(id, "voided");
  await flights.setStatus(id, "voided");
  expect(await read(id)).toMatchObject({
    status: "cancelled",
    state: "refunded",
  });
  expect(
    (await user.inbox()).filter(
      ({ title }) => title === "Remboursement effectué",
    ),
  ).toHaveLength(1);
});

test("a saved traveller books again without their number, for their own account only, until removed", async () => {
  const { adult, child } = flights;
  await flights.book(user, { children: 1 }, [
    { ...adult, remember: true },
    child,
  ]);
  await flights.book(user, {}, [
    { ...adult, passportNumber: "25ZZ99988", remember: true },
  ]);
  const { items } = await ok(user.get("/travellers"));
  expect(items).toMatchObject([{ surname: "NGUESSAN", passportEnding: "88" }]);

  const saved = [{ ...adult, passportNumber: "", travellerId: items[0].id }];
  const issue = vi.spyOn(supplier, "issue");
  await flights.book(user, {}, saved);
  expect(issue.mock.calls[0][0].passengers[0].passportNumber).toBe("25ZZ99988");

  const other = await server.signUp();
  const offer = await flights.findOffer(user);
  expect((await flights.reserve(other, offer, saved)).status).toBe(422);
  await other.delete(`/travellers/${items[0].id}`);
  expect((await ok(user.get("/travellers"))).items).toHaveLength(1);
  await ok(user.delete(`/travellers/${items[0].id}`));
  expect((await flights.reserve(user, offer, saved)).body.message).toMatch(
    /plus enregistré/,
  );
});

test("a passport number is in no answer, log line or column, even when the supplier's error quotes it", async () => {
  const number = "77XY54321";
  const passenger = {
    ...flights.adult,
    surname: "Secrète",
    passportNumber: number,
    remember: true,
  };
  vi.spyOn(supplier, "issue").mockImplementation(async (order) => {
    throw new Error(`Bad request: ${JSON.stringify(order)}`);
  });
  const { id } = await flights.book(user, {}, [passenger]);
  const answers = await Promise.all(
    ["/flight-bookings", "/travellers", `/purchases/${id}`].map((path) =>
      ok(user.get(path)),
    ),
  );
  for (const text of [JSON.stringify(answers), server.logLines.join()]) {
    expect(text).toContain("SECRETE");
    expect(text).not.toContain(number);
  }
  expect(
    await tracesOf(server, [number, Buffer.from(number).toString("hex")]),
  ).toEqual([]);
});

test("deleting the account erases passengers and saved travellers", async () => {
  await flights.book(user, {}, [
    { ...flights.adult, surname: "Éphémère", remember: true },
  ]);
  expect(await tracesOf(server, ["EPHEMERE"])).toContain(
    "travellers: EPHEMERE",
  );
  await deleteAccount(user);
  await server.advance({});
  expect(await tracesOf(server, ["EPHEMERE"])).toEqual([]);
});

test("a refund from the desk cancels the booking, and the supplier is not asked again", async () => {
  const { id } = await flights.book(user);
  const staff = await server.signUp({ role: "staff" });
  const follow = vi.spyOn(supplier, "follow");
  await ok(staff.post(`/admin/desk/purchases/${id}/refund`));
  await server.advance({ hours: 13 });
  expect(await read(id)).toMatchObject({
    status: "cancelled",
    state: "refunded",
  });
  expect(follow.mock.calls.flat()).not.toContain(id);
});

test("someone with a single name is ticketed, and saved once", async () => {
  const passenger = { ...flights.adult, givenNames: null, remember: true };
  await flights.book(user, {}, [passenger]);
  const { id, status, passengers } = await flights.book(user, {}, [passenger]);
  expect(status).toBe("ticketed");
  expect(passengers).toEqual([
    { type: "adult", surname: "NGUESSAN", givenNames: null },
  ]);
  expect(
    (await ok(user.get(`/purchases/${id}`))).description.lines,
  ).toContainEqual({ label: "Passager", value: "NGUESSAN" });
  expect((await ok(user.get("/travellers"))).items).toMatchObject([
    { givenNames: null },
  ]);
});
