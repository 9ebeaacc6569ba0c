import {
  flightEndpoints,
  type Airport,
  type FlightBooking,
  type FlightOffer,
} from "@/contract/api/flights.contract";
import { travellerEndpoints } from "@/contract/api/travellers.contract";
import type { RequestOf } from "@/contract/endpoint";
import { MAX_PAGE_SIZE } from "@/contract/page";
import { actionFor } from "../api/call-api";
import {
  liveQuery,
  pagedQuery,
  savedListQuery,
  type Read,
} from "../api/queries";

export type FlightSearchValues = RequestOf<typeof flightEndpoints.search>;

export const airportsQuery = (q: string): Read<{ items: Airport[] }> =>
  liveQuery(flightEndpoints.airports, { q });
export const flightOffersQuery = (
  search: FlightSearchValues,
): Read<{ items: FlightOffer[] }> => liveQuery(flightEndpoints.search, search);
export const flightOfferQuery = (id: string): Read<FlightOffer> =>
  liveQuery(flightEndpoints.offer, { id });
export const flightBookingsQuery = savedListQuery(flightEndpoints.list, "all");
export const flightBookingQuery = (id: string): Read<FlightBooking> =>
  liveQuery(flightEndpoints.get, { id });
export const travellersQuery = pagedQuery(travellerEndpoints.list, {
  limit: MAX_PAGE_SIZE,
});

export const reserveFlight = actionFor(flightEndpoints.create);
export const removeTraveller = actionFor(travellerEndpoints.remove);
