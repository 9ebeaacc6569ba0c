import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import { httpsLinkField, pinField } from "@/contract/property-fields";
import { countNights, listNights, shiftDay } from "@/contract/rules/nights";
import { cancellationTerms } from "@/contract/rules/stay-cancellation";
import { priceStay, quoteStay } from "@/contract/rules/stay-price";
import { readPlace } from "@/contract/rules/towns";
import { availabilityOf, findObstacle } from "@/core/stays/availability";
import { listMonths } from "@/core/stays/months";
import { readTripPlan } from "@/core/stays/search-criteria";

const seeded = { seed: 225, numRuns: 300 };
const anyDay = fc.nat(4000).map((days) => shiftDay("2026-01-01", days));
const nightlyPrices = fc.array(fc.integer({ min: 1000, max: 5_000_000 }), {
  minLength: 1,
  maxLength: 90,
  size: "max",
});

afterEach(() => vi.unstubAllEnvs());

test("three nights at 20,000 cost 66,000 and pay the host 58,200", () => {
  expect(
    quoteStay({ checkIn: "2027-08-10", checkOut: "2027-08-13" }, () => 20_000),
  ).toEqual({ subtotal: 60_000, fee: 6000, total: 66_000, payout: 58_200 });
});

test("a quote charges each night once, and never the check-out day", () => {
  fc.assert(
    fc.property(anyDay, nightlyPrices, (checkIn, prices) => {
      const byNight = new Map(
        prices.map((price, index) => [shiftDay(checkIn, index), price]),
      );
      const { subtotal } = quoteStay(
        { checkIn, checkOut: shiftDay(checkIn, prices.length) },
        (night) => byNight.get(night) ?? NaN,
      );
      expect(subtotal).toBe(prices.reduce((sum, price) => sum + price));
    }),
    seeded,
  );
});

test("the fee and the commission are whole, and round half up", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 450_000_000 }), (subtotal) => {
      const { fee, total, payout } = priceStay(subtotal);
      expect(total).toBe(subtotal + fee);
      for (const [share, percent] of [
        [fee, 10],
        [subtotal - payout, 3],
      ]) {
        expect(Number.isInteger(share)).toBe(true);
        expect(share * 100 - subtotal * percent).toBeGreaterThan(-50);
        expect(share * 100 - subtotal * percent).toBeLessThanOrEqual(50);
      }
      expect(priceStay(subtotal + 1).payout).toBeGreaterThanOrEqual(payout);
    }),
    { ...seeded, examples: [[1005], [1050]] },
  );
});

test.each([
  "Europe/Paris",
  "Africa/Abidjan",
  "America/Santiago",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
])("in %s, a clock change neither doubles nor drops a day", (zone) => {
  vi.stubEnv("TZ", zone);
  expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
  for (const [checkIn, checkOut] of [
    ["2027-03-27", "2027-03-30"],
    ["2027-10-30", "2027-11-02"],
  ]) {
    expect(countNights({ checkIn, checkOut })).toBe(3);
    expect(quoteStay({ checkIn, checkOut }, () => 20_000).total).toBe(66_000);
  }
  const months = listMonths("2027-01-31", "2028-12-01");
  expect(months.flatMap(({ weeks }) => weeks.flat()).filter(Boolean)).toEqual(
    listNights({ checkIn: "2027-01-01", checkOut: "2029-01-01" }),
  );
  expect(months[2].weeks[0][0]).toBe("2027-03-01");
  expect(months[7].weeks[0]).toEqual([...Array(6).fill(null), "2027-08-01"]);
});

test("a guest may leave on a taken night's day, but not sleep through it", () => {
  const availability = availabilityOf({
    nightlyXof: 1000,
    days: [
      { propertyId: "", date: "2027-05-05", available: false, priceXof: null },
    ],
  });
  const obstacle = (checkIn, checkOut) =>
    findObstacle({ checkIn, checkOut }, availability, "2027-05-01")?.fr;
  expect(obstacle("2027-05-03", "2027-05-07")).toContain("5 mai");
  expect(obstacle("2027-05-03", "2027-05-05")).toBeUndefined();
  expect(obstacle("2027-05-06", "2027-05-07")).toBeUndefined();
});

test("cancellation changes exactly 48 hours before check-in, and for a host at check-in", () => {
  const terms = (by, now) =>
    cancellationTerms(
      { status: "confirmed", checkIn: "2027-08-10" },
      by,
      new Date(now),
    );
  expect(terms("guest", "2027-08-08T15:00:00Z")).toBe("refund");
  expect(terms("guest", "2027-08-08T15:00:01Z")).toBe("no_refund");
  expect(terms("host", "2027-08-10T14:59:59Z")).toBe("refund");
  expect(terms("host", "2027-08-10T15:00:00Z")).toBe("closed");
});

test("a link's usable dates are kept, and the others replaced", () => {
  const read = (params) =>
    Object.values(readTripPlan(params, "2027-05-01")).join();
  expect(
    read({ checkIn: "2027-06-01", checkOut: "2027-06-15", guests: "3" }),
  ).toBe("2027-06-01,2027-06-15,3");
  expect(read({ checkIn: "2027-06-01" })).toBe("2027-06-01,2027-06-04,1");
  expect(read({ checkIn: "2027-04-01", checkOut: "soon", guests: "99" })).toBe(
    "2027-05-08,2027-05-11,1",
  );
});

test.each([
  "5.354, -4.002",
  "5.354,-4.002",
  " 5,354 ; −4,002 ",
  "5,354, -4,002",
  "(5.354 -4.002)",
  `5°21'14.4"N 4°00'07.2"W`,
  "5,354° N, 4,002° O",
])("the coordinates %s are read", (typed) => {
  expect(pinField.parse(typed)).toEqual({
    lat: expect.closeTo(5.354, 6),
    lng: expect.closeTo(-4.002, 6),
  });
});

test.each([
  "5.354, 4.002",
  "-4.002, 5.354",
  "48.85, 2.35",
  "5.354",
  "Cocody",
  "",
])("the pin %j is refused", (typed) => {
  expect(pinField.safeParse(typed).success).toBe(false);
});

test("links are https, however they were copied", () => {
  for (const typed of [
    " HTTPS://tour.example/a?b=1 ",
    "tour.example/a?b=1",
    "webcal://tour.example/a?b=1",
  ])
    expect(httpsLinkField.parse(typed)).toBe("https://tour.example/a?b=1");
  for (const typed of [
    "http://tour.example",
    "javascript:alert(1)",
    "https://",
    "https://a@tour.example",
    "ma visite",
  ])
    expect(httpsLinkField.safeParse(typed).success, typed).toBe(false);
});

test("places get their usual spelling", () => {
  expect(readPlace("SAN PEDRO")).toEqual({ city: "San-Pédro", commune: "" });
  expect(readPlace("port bouet")).toEqual({
    city: "Abidjan",
    commune: "Port-Bouët",
  });
  expect(readPlace("Tiassalé", "Centre")).toEqual({
    city: "Tiassalé",
    commune: "Centre",
  });
});
