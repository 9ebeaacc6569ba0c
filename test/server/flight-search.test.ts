import { expect, test } from "vitest";
import { journeysOf } from "@/contract/rules/itinerary";
import { AIRLINES } from "@/dev/server/stand-ins/flight-timetable";
import { ok } from "../support/api-client";
import { serveTests } from "../support/serve-tests";

const server = await serveTests({
  clock: { now: () => new Date("2027-02-01T23:30:00Z") },
});
const user = await server.signUp();
const oneWay = { from: "CDG", to: "ABJ", departDate: "2027-07-10" };
const offers = async (changes = {}) =>
  (await ok(user.get("/flight-offers", { ...oneWay, ...changes }))).items;
const airports = async (q) =>
  (await ok(user.get("/airports", { q }))).items.map(({ code }) => code);

test.each([
  ["", "ABJ PAR CDG"],
  ["par", "PAR CDG ORY"],
  ["cdg", "CDG"],
  ["londres", "LON LHR LGW"],
  ["London", "LON LHR LGW"],
  ["abidjan", "ABJ"],
  [" ABJ ", "ABJ"],
  ["abi", "ABJ"],
  ["houphouet", "ABJ"],
  ["roissy", "CDG"],
  ["paris orly", "ORY"],
  ["Aéroport d’Orly", "ORY"],
  ["st exupery", "LYS"],
  ["GENEVE", "GVA"],
  ["bruxelles", "BRU CRL"],
  ["le caire", "CAI"],
  ["caire", "CAI"],
  ["dakar", "DSS"],
  ["san pedro", "SPY"],
  ["ndjamena", "NDJ"],
  ["sénégal", "DSS"],
  ["côte d'ivoire", "ABJ"],
  ["LIL", "LIL"],
  ["istanbul", "IST SAW"],
])("airports for %j begin with %s", async (typed, first) => {
  const expected = first.split(" ");
  expect((await airports(typed)).slice(0, expected.length)).toEqual(expected);
});

test.each(["zzzz", "%", "TXL", "new york"])(
  "%j finds no airport",
  async (typed) => {
    expect(await airports(typed)).toEqual([]);
  },
);

test("times are local to each airport, and a duration counts the time zones", async () => {
  const flightOn = async (departDate) =>
    journeysOf(
      (await offers({ departDate })).find(
        ({ segments }) => segments[0].flightNo === "AF702",
      ).segments,
    )[0];
  expect(await flightOn("2027-07-10")).toMatchObject({
    departAt: "2027-07-10T14:00:00+02:00",
    arriveAt: "2027-07-10T18:30:00+00:00",
    minutes: 390,
  });
  expect(await flightOn("2027-03-27")).toMatchObject({
    departAt: "2027-03-27T14:00:00+01:00",
    arriveAt: "2027-03-27T19:30:00+00:00",
    minutes: 390,
  });
});

test("offers come cheapest first, and cost more for a family or a better cabin", async () => {
  const totals = (await offers({ from: " cdg" })).map(({ total }) => total);
  expect(totals.length).toBeGreaterThan(3);
  expect(totals).toEqual([...totals].sort((a, b) => a - b));
  expect((await offers({ children: 1 }))[0].total).toBeGreaterThan(totals[0]);
  expect((await offers({ cabin: "business" }))[0].total).toBeGreaterThan(
    totals[0],
  );
});

test("every city of the timetable has a return trip to Abidjan, with time to connect", async () => {
  const codes = new Set(
    AIRLINES.flatMap(({ spokes }) => spokes.map(([code]) => code)),
  );
  codes.delete("ABJ");
  for (const from of codes) {
    const found = await offers({ from, returnDate: "2027-07-24" });
    expect(found, from).not.toEqual([]);
    for (const { segments } of found) {
      segments.slice(1).forEach((next, index) => {
        expect(next.from).toBe(segments[index].to);
        expect(
          Date.parse(next.departAt) - Date.parse(segments[index].arriveAt),
        ).toBeGreaterThanOrEqual(3_600_000);
      });
    }
  }
});

test.each([
  [{ to: "CDG" }, "to", /différente/],
  [{ to: "PAR" }, "to", /différente/],
  [{ from: "QQQ" }, "from", /connaissons pas/],
  // It is already the 2nd in Paris.
  [{ departDate: "2027-02-01" }, "departDate", /passée/],
  [{ departDate: "2027-02-30" }, "departDate", /pas valide/],
  [{ returnDate: "2027-07-09" }, "returnDate", /précéder/],
  [{ returnDate: "2028-07-09" }, "returnDate", /360 jours/],
  [{ infants: 2 }, "infants", /genoux/],
  [{ adults: 5, children: 5 }, "adults", /9 passagers/],
])("a search with %j is refused on its %s", async (changes, field, message) => {
  const { status, body } = await user.get("/flight-offers", {
    ...oneWay,
    ...changes,
  });
  expect(status).toBe(422);
  expect(body.fields[field]).toMatch(message);
});

test("a city's code gives the offers of each of its airports", async () => {
  const flightsFrom = async (from) =>
    (await offers({ from })).map(
      ({ segments: [first] }) => `${first.from} ${first.flightNo}`,
    );
  const [roissy, orly] = [await flightsFrom("CDG"), await flightsFrom("ORY")];
  expect(orly).not.toEqual([]);
  expect((await flightsFrom("PAR")).sort()).toEqual(
    [...roissy, ...orly].sort(),
  );
  const [cheapest] = await offers({ from: "PAR", returnDate: "2027-07-24" });
  expect(await ok(user.get(`/flight-offers/${cheapest.id}`))).toEqual(cheapest);
});
