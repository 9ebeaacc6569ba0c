import {
  MAX_DAYS_AHEAD,
  SAME_AS_ORIGIN,
  type FlightOffer,
  type FlightSearch,
} from "@/contract/api/flights.contract";
import { localDay } from "@/contract/rules/itinerary";
import { shiftDay } from "@/contract/rules/nights";
import { askOutside } from "@/server/platform/outside-call";
import type { Platform } from "@/server/platform/platform.interface";
import { invalidField } from "@/server/platform/refusal";
import { airportsBehind } from "./airport-cities";
import { clockAt, knownAirports, withOffset } from "./airport-directory";
import type {
  FlightSupplier,
  SupplierOffer,
} from "./flight-supplier.interface";
import { searchProblems } from "./flights.texts";

const MAX_OFFERS = 200;

export interface Offers {
  search(search: FlightSearch): Promise<FlightOffer[]>;
  /** Gives nothing once the offer cannot be bought. */
  recheck(offerId: string): Promise<FlightOffer | undefined>;
}

function checkSearch(search: FlightSearch, now: number): void {
  for (const end of ["from", "to"] as const) {
    if (!knownAirports().has(search[end]))
      throw invalidField(end, searchProblems.unknownAirport);
  }
  const origins = airportsBehind(search.from);
  if (airportsBehind(search.to).some((code) => origins.includes(code)))
    throw invalidField("to", SAME_AS_ORIGIN);
  const today = localDay(clockAt(now, search.from));
  if (search.departDate < today)
    throw invalidField("departDate", searchProblems.past);
  const horizon = shiftDay(today, MAX_DAYS_AHEAD);
  for (const field of ["departDate", "returnDate"] as const) {
    if ((search[field] ?? "") > horizon)
      throw invalidField(field, searchProblems.tooFar);
  }
}

/** Adds airports and offsets. An offer through an airport that we do not know cannot be timed, so is left out. */
function locate(offers: SupplierOffer[]): FlightOffer[] {
  // Offers are mostly new pairings of the same few flights.
  const stamps = new Map<string, string>();
  function stamp(localTime: string, code: string): string {
    const time = stamps.get(code + localTime) ?? withOffset(localTime, code);
    stamps.set(code + localTime, time);
    return time;
  }

  return offers.flatMap((offer) => {
    const airports: FlightOffer["airports"] = {};
    for (const code of offer.segments.flatMap(({ from, to }) => [from, to])) {
      const known = knownAirports().get(code);
      if (!known) return [];
      const { name, city, country } = known;
      airports[code] = { code, name, city, country };
    }
    const segments = offer.segments.map((segment) => ({
      ...segment,
      departAt: stamp(segment.departAt, segment.from),
      arriveAt: stamp(segment.arriveAt, segment.to),
    }));
    return { ...offer, airports, segments };
  });
}

export function createOffers(
  { clock, log }: Platform,
  supplier: FlightSupplier,
): Offers {
  return {
    async search(search) {
      checkSearch(search, clock.now().getTime());
      const offers = await askOutside(log, "searching flights", (signal) =>
        supplier.search(search, signal),
      );
      return locate(
        offers.sort((a, b) => a.total - b.total).slice(0, MAX_OFFERS),
      );
    },
    async recheck(offerId) {
      const offer = await askOutside(log, "checking a flight offer", (signal) =>
        supplier.recheck(offerId, signal),
      );
      return locate(offer ? [offer] : [])[0];
    },
  };
}
