import { assembleTrips, visitOf } from "@/core/trips/trips";

const airports = {
  CDG: { country: "FR" },
  ABJ: { country: "CI" },
  DSS: { country: "SN" },
};
const segment = (direction, from, to, departAt, arriveAt) => ({
  direction,
  from,
  to,
  departAt,
  arriveAt,
  live: { status: "scheduled", departAt, arriveAt },
});
const flight = (id, out, back, { to = "ABJ", status = "ticketed" } = {}) => ({
  id,
  status,
  airports,
  segments: [
    segment(
      "outbound",
      "CDG",
      to,
      `2027-${out}T14:00:00+02:00`,
      `2027-${out}T18:30:00+00:00`,
    ),
    segment(
      "return",
      to,
      "CDG",
      `2027-${back}T09:00:00+00:00`,
      `2027-${back}T17:30:00+02:00`,
    ),
  ],
});
const stay = (id, checkIn, checkOut, status = "confirmed") => ({
  id,
  status,
  checkIn: `2027-${checkIn}`,
  checkOut: `2027-${checkOut}`,
});
const esim = (id, bought, changes = {}) => ({
  id,
  country: "CI",
  status: "issued",
  expiresAt: null,
  createdAt: `2027-${bought}T10:00:00Z`,
  ...changes,
});
const outline = (...lists) =>
  assembleTrips(...lists, new Date("2027-07-15T12:00:00Z")).map(
    ({ flight, stays, esims, isUpcoming }) =>
      [
        isUpcoming ? "ahead" : "behind",
        ...[flight ?? [], stays, esims].flat().map(({ id }) => id),
      ].join(" "),
  );

test("a trip under way comes first, then later ones, then what is cancelled or over", () => {
  const flights = [
    flight("may", "05-01", "05-09"),
    flight("september", "09-01", "09-09"),
    flight("refunded", "08-01", "08-09", { status: "cancelled" }),
    flight("july", "07-10", "07-24"),
  ];
  expect(outline(flights, [stay("weekend", "08-02", "08-04")], [])).toEqual([
    "ahead july",
    "ahead weekend",
    "ahead september",
    "behind refunded",
    "behind may",
  ]);
});

test("stays and eSIMs join the flight that they serve", () => {
  const flights = [
    flight("may", "05-01", "05-09"),
    flight("july", "07-10", "07-24"),
    flight("dakar", "09-01", "09-09", { to: "DSS" }),
  ];
  const stays = [
    stay("assinie", "07-20", "07-24"),
    stay("cocody", "07-10", "07-20"),
    stay("dropped", "07-11", "07-12", "cancelled"),
    stay("elsewhere", "09-02", "09-04"),
  ];
  const esims = [
    esim("old", "04-20"),
    esim("new", "06-20"),
    esim("senegal", "06-20", { country: "SN" }),
    esim("spent", "06-01", {
      status: "expired",
      expiresAt: "2027-06-08T10:00:00Z",
    }),
    esim("refunded", "06-20", { status: "expired" }),
  ];
  expect(outline(flights, stays, esims)).toEqual([
    "ahead july cocody assinie new",
    "ahead dakar senegal",
    "ahead elsewhere",
    "behind dropped",
    "behind may old",
  ]);
});

test("landing in the small hours needs the night before", () => {
  const booking = flight("night", "07-10", "07-24");
  expect(visitOf(booking)).toMatchObject({
    checkIn: "2027-07-10",
    checkOut: "2027-07-24",
    days: 15,
  });
  booking.segments[0].arriveAt = "2027-07-11T01:30:00+00:00";
  expect(visitOf(booking).checkIn).toBe("2027-07-10");
  booking.segments[0].arriveAt = "2027-07-11T07:00:00+00:00";
  expect(visitOf(booking).checkIn).toBe("2027-07-11");
});
