import { expect, test } from "vitest";
import { readCalendar } from "@/server/features/calendars/ical";
import { ok } from "../support/api-client";
import { serveTests } from "../support/serve-tests";
import { icsOf, icsWith, publishHome } from "../support/stays";
import { tracesOf } from "../support/traces";

const feeds = new Map();
const server = await serveTests({
  replace: () => ({
    downloadCalendar: async (url) => Buffer.from(feeds.get(url)),
  }),
});
const guest = await server.signUp();
const sync = (home) => ok(home.host.get(`${home.path}/sync`));

test("a blocked night can end a stay, but not be part of one", async () => {
  const home = await publishHome(server);
  await ok(home.change(5, 9, { available: false }));
  await ok(home.change(6, 8, { available: true }));
  expect(await home.takenNights()).toEqual([5, 9].map(home.day));
  expect([
    (await home.reserve(guest, 3, 7)).body.code,
    await home.isFound(guest, 3, 7),
  ]).toEqual(["nights_taken", false]);
  await ok(home.reserve(guest, 3, 5));
  for (const [first, last] of [
    [-1, 2],
    [4, 3],
    [1, 800],
  ])
    expect((await home.change(first, last, { available: false })).status).toBe(
      422,
    );
  expect(
    (
      await guest.patch(`${home.path}/calendar`, {
        first: home.day(5),
        last: home.day(5),
        available: true,
      })
    ).status,
  ).toBe(404);
});

test("undoing a booking, a block or an import never frees another's nights", async () => {
  const home = await publishHome(server);
  const booking = await home.book(guest, 10, 13);
  expect((await home.change(10, 10, { available: true })).body.code).toBe(
    "nights_booked",
  );
  await ok(home.change(12, 15, { available: false }));
  const { sources } = await ok(
    home.importFile("Airbnb", icsOf(home.dates(14, 16))),
  );
  await ok(home.change(13, 14, { available: true }));
  expect(await home.takenNights()).toEqual([10, 11, 12, 14, 15].map(home.day));
  await ok(guest.post(`/stay-bookings/${booking.id}/cancel`));
  await ok(home.host.delete(`${home.path}/sync/sources/${sources[0].id}`));
  expect(await home.takenNights()).toEqual([12, 15].map(home.day));
});

test("prices change live, with no new verification", async () => {
  const home = await publishHome(server);
  await ok(home.change(10, 12, { priceXof: "35 000" }));
  await ok(home.change(11, 11, { priceXof: null }));
  await ok(home.host.put(`${home.path}/price`, { priceXof: 10_005 }));
  expect(await ok(home.reserve(guest, 10, 13))).toMatchObject({
    total: 88_006,
    fee: 8001,
  });
});

test("each import replaces that source's blocks, and stores no name", async () => {
  const home = await publishHome(server);
  await ok(home.importFile("Booking.com", icsOf(home.dates(30, 31))));
  await ok(home.importFile("Airbnb", icsOf(home.dates(10, 12))));
  await ok(
    home.importFile(" AIRBNB ", icsOf(home.dates(11, 13), home.dates(-9, -2))),
  );
  expect(await home.takenNights()).toEqual([11, 12, 30].map(home.day));
  expect((await sync(home)).sources).toMatchObject([
    { name: "Airbnb", nights: 2 },
    { name: "Booking.com", nights: 1 },
  ]);
  expect([
    (await home.reserve(guest, 12, 14)).status,
    await home.isFound(guest, 12, 14),
  ]).toEqual([409, false]);
  expect((await ok(home.host.get("/host/payouts"))).items).toEqual([]);
  expect(await tracesOf(server, ["Hortense"])).toEqual([]);

  expect(
    (await home.importFile("Airbnb", "<html>Connexion</html>")).body.code,
  ).toBe("not_a_calendar");
  expect(
    (await home.importFile("Airbnb", "x".repeat(2_200_000))).body.message,
  ).toContain("2 Mo");
  expect(await home.takenNights()).toHaveLength(3);
});

test("a link is read every 15 minutes, and a bad download keeps its blocks", async () => {
  const [home, url] = [
    await publishHome(server),
    "https://elsewhere.example/1.ics?s=secret",
  ];
  expect(
    (await home.host.post(`${home.path}/sync/links`, { name: "Airbnb", url }))
      .body.fields,
  ).toHaveProperty("url");
  feeds.set(url, icsOf(home.dates(10, 11)));
  await ok(home.host.post(`${home.path}/sync/links`, { name: "Airbnb", url }));
  feeds.set(url, icsOf(home.dates(11, 12)));
  await server.advance({ minutes: 14 });
  expect(await home.takenNights()).toEqual([home.day(10)]);
  await server.advance({ minutes: 2 });
  const { syncedAt } = (await sync(home)).sources[0];

  for (const [feed, failure] of [
    [undefined, "unreachable"],
    ["", "not_a_calendar"],
    [icsOf(home.dates(1, 2)).slice(0, -20), "not_a_calendar"],
  ]) {
    feeds.set(url, feed);
    await server.advance({ minutes: 16 });
    expect((await sync(home)).sources).toMatchObject([{ failure, syncedAt }]);
    expect(await home.takenNights()).toEqual([home.day(11)]);
  }
  for (let round = 0; round < 2; round++) await server.advance({ minutes: 16 });
  expect((await home.host.inbox()).map(({ title }) => title)).toEqual([
    "Synchronisation interrompue",
    "Logement vérifié",
  ]);
  feeds.set(url, icsOf());
  const refreshed = await ok(
    home.host.post(
      `${home.path}/sync/sources/${(await sync(home)).sources[0].id}/refresh`,
    ),
  );
  expect(refreshed.sources).toMatchObject([{ failure: null, nights: 0 }]);
  expect(JSON.stringify(refreshed)).not.toContain("secret");
});

test("a clash is shown, and announced once, whichever side came first", async () => {
  const home = await publishHome(server);
  const [paid, unpaid] = [
    await home.book(guest, 10, 13),
    await ok(home.reserve(guest, 20, 22)),
  ];
  const warnings = async () =>
    (await home.host.inbox()).filter(({ title }) => title.startsWith("Double"))
      .length;
  await ok(home.importFile("Airbnb", icsOf(home.dates(13, 15))));
  expect(await warnings()).toBe(0);
  for (let round = 0; round < 2; round++)
    await ok(home.importFile("Airbnb", icsOf(home.dates(12, 21))));
  expect(await warnings()).toBe(1);
  await guest.pay(unpaid.id);
  expect(await warnings()).toBe(2);
  expect((await sync(home)).sources[0].clashes).toEqual([
    { bookingId: paid.id, ...home.dates(10, 13) },
    { bookingId: unpaid.id, ...home.dates(20, 22) },
  ]);
});

test("the export holds bookings and own blocks, names nobody, and can be revoked", async () => {
  const home = await publishHome(server);
  await home.book(guest, 10, 13);
  await ok(home.change(20, 21, { available: false }));
  const { exportUrl } = await ok(
    home.importFile("Airbnb", icsOf(home.dates(30, 31))),
  );
  const response = await fetch(exportUrl);
  const file = await response.text();
  expect(response.headers.get("content-type")).toContain("text/calendar");
  expect(file).toContain(
    `DTEND;VALUE=DATE:${home.day(13).replaceAll("-", "")}\r\n`,
  );
  expect(file).not.toContain("Kouassi");
  expect(readCalendar(Buffer.from(file))).toEqual([
    home.dates(10, 13),
    home.dates(20, 22),
  ]);

  expect((await guest.get(`${home.path}/sync`)).status).toBe(404);
  const renewed = await ok(home.host.post(`${home.path}/sync/export-link`));
  expect([
    (await fetch(exportUrl)).status,
    (await fetch(renewed.exportUrl)).status,
  ]).toEqual([404, 200]);
});

const july = (from, to) => [
  { checkIn: `2027-07-${from}`, checkOut: `2027-07-${to}` },
];
const plain = icsOf(...july(14, 16));

test.each([
  [
    "LF, a byte order mark and a blank first line",
    `\ufeff\n${plain.replaceAll("\r", "")}`,
    july(14, 16),
  ],
  ["CR and trailing spaces", plain.replaceAll("\r\n", " \r"), july(14, 16)],
  ["a folded line", plain.replace("0714", "07\r\n 14"), july(14, 16)],
  [
    "two calendars in one file",
    plain + icsOf(...july(20, 21)),
    [...july(14, 16), ...july(20, 21)],
  ],
  [
    "dates with no VALUE",
    icsWith(["DTSTART:20270714", "DTEND:20270716"]),
    july(14, 16),
  ],
  [
    "local times",
    icsWith([
      "DTSTART;TZID=Europe/Paris:20270714T000000",
      "DTEND;TZID=Europe/Paris:20270716T110000",
    ]),
    july(14, 16),
  ],
  [
    "a duration",
    icsWith(["DTSTART;VALUE=DATE:20270714", "DURATION:P2D"]),
    july(14, 16),
  ],
  ["no end", icsWith(["DTSTART;VALUE=DATE:20270714"]), july(14, 15)],
  [
    "a cancelled event",
    icsWith(["DTSTART;VALUE=DATE:20270714", "STATUS:CANCELLED"]),
    [],
  ],
  [
    "a repeating event",
    icsWith(["DTSTART;VALUE=DATE:20270714", "RRULE:FREQ=WEEKLY"]),
    "repeating",
  ],
  ["31 February", icsWith(["DTSTART;VALUE=DATE:20270231"]), "bad_dates"],
  ["no start", icsWith(["SUMMARY:Reserved"]), "bad_dates"],
  ["an end before the start", icsOf(...july(16, 14)), "bad_dates"],
])("a calendar with %s", (_, file, reading) => {
  expect(readCalendar(Buffer.from(file))).toEqual(reading);
});
