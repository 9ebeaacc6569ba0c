import type { EsimOrder } from "@/contract/api/esims.contract";
import type { Airport, FlightBooking } from "@/contract/api/flights.contract";
import type { StayBooking } from "@/contract/api/stays.contract";
import { journeysOf, localClock, localDay } from "@/contract/rules/itinerary";
import {
  arrivalTime,
  countNights,
  departureTime,
  shiftDay,
  type StayDates,
} from "@/contract/rules/nights";

/** Stays are only in Côte d'Ivoire. */
export const STAYS_COUNTRY = "CI";
/** With no return flight, the visit is taken to last this long. */
const OPEN_ENDED_NIGHTS = 7;
/** Someone who lands before this still needs a bed for the night that has begun. */
const END_OF_NIGHT = "05:00";

/** A flight with the stays and eSIMs that go with it, or a stay alone. */
export interface Trip {
  id: string;
  flight?: FlightBooking;
  stays: StayBooking[];
  esims: EsimOrder[];
  startsAt: number;
  /** Not cancelled, and not yet over. */
  isUpcoming: boolean;
}

/** The time that a flight leaves its passengers at their destination. */
export interface Visit extends StayDates {
  airport: Airport | undefined;
  isAbroad: boolean;
  /** From the day of leaving home to the day of flying back, both counted. */
  days: number;
}

export function visitOf({ segments, airports }: FlightBooking): Visit {
  const [outbound, back] = journeysOf(segments);
  const arrival = localDay(outbound.arriveAt);
  const checkOut = back
    ? localDay(back.departAt)
    : shiftDay(arrival, OPEN_ENDED_NIGHTS);
  const airport = airports[outbound.to];
  return {
    airport,
    isAbroad: airport?.country !== airports[outbound.from]?.country,
    checkIn:
      localClock(outbound.arriveAt) < END_OF_NIGHT
        ? shiftDay(arrival, -1)
        : arrival,
    checkOut,
    days: countNights({ checkIn: localDay(outbound.departAt), checkOut }) + 1,
  };
}

function flightTrip(flight: FlightBooking, now: Date): Trip {
  const times = flight.segments.flatMap(({ live }) => [
    Date.parse(live.departAt),
    Date.parse(live.arriveAt),
  ]);
  return {
    id: flight.id,
    flight,
    stays: [],
    esims: [],
    startsAt: Math.min(...times),
    isUpcoming:
      flight.status !== "cancelled" && Math.max(...times) > now.getTime(),
  };
}

/** Upcoming trips come first, soonest on top; then the others, latest on top. */
export function assembleTrips(
  flights: FlightBooking[],
  stays: StayBooking[],
  esims: EsimOrder[],
  now: Date,
): Trip[] {
  const trips = flights
    .map((flight) => flightTrip(flight, now))
    .sort((a, b) => a.startsAt - b.startsAt);
  const visits = trips.flatMap((trip) =>
    trip.flight && trip.flight.status !== "cancelled"
      ? { trip, ...visitOf(trip.flight) }
      : [],
  );

  for (const stay of [...stays].sort((a, b) =>
    a.checkIn < b.checkIn ? -1 : 1,
  )) {
    const isCancelled = stay.status === "cancelled";
    const isUpcoming = !isCancelled && departureTime(stay.checkOut) > now;
    const trip = visits.find(
      ({ airport, checkIn, checkOut }) =>
        airport?.country === STAYS_COUNTRY &&
        stay.checkIn < checkOut &&
        stay.checkOut > checkIn,
    )?.trip;
    if (trip && !isCancelled) {
      trip.stays.push(stay);
      trip.isUpcoming ||= isUpcoming;
    } else {
      const startsAt = arrivalTime(stay.checkIn).getTime();
      trips.push({
        id: stay.id,
        stays: [stay],
        esims: [],
        startsAt,
        isUpcoming,
      });
    }
  }

  for (const esim of esims) {
    const { country, createdAt, expiresAt, status } = esim;
    const wasRefunded = status === "expired" && !expiresAt;
    if (wasRefunded) continue;
    // It goes with the first visit to its country that it can still serve.
    visits
      .find(
        ({ airport, checkIn, checkOut }) =>
          airport?.country === country &&
          localDay(createdAt) <= checkOut &&
          (expiresAt ?? checkIn) >= checkIn,
      )
      ?.trip.esims.push(esim);
  }

  trips.sort((a, b) => a.startsAt - b.startsAt);
  return [
    ...trips.filter((trip) => trip.isUpcoming),
    ...trips.filter((trip) => !trip.isUpcoming).reverse(),
  ];
}
