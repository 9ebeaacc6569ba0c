import {
  stayEndpoints,
  type Stay,
  type StayBooking,
  type StayResult,
} from "@/contract/api/stays.contract";
import { actionFor } from "../api/call-api";
import {
  liveQuery,
  pagedQuery,
  savedListQuery,
  type PagedRead,
  type Read,
} from "../api/queries";
import type { Destination, StayFilters, TripPlan } from "./search-criteria";

export function stayResultsQuery(
  destination: Destination,
  plan: TripPlan,
  filters: StayFilters,
): PagedRead<StayResult> {
  const { city, near } = destination;
  return pagedQuery(stayEndpoints.search, {
    ...plan,
    ...filters,
    city,
    // A hundred metres is close enough to sort by, and says less of where the user is.
    near: near && `${near.lat.toFixed(3)},${near.lng.toFixed(3)}`,
    amenities: filters.amenities.join(),
  });
}

export const stayQuery = (id: string): Read<Stay> =>
  liveQuery(stayEndpoints.get, { id });

export const stayBookingsQuery = savedListQuery(stayEndpoints.bookings, "all");
export const stayBookingQuery = (id: string): Read<StayBooking> =>
  liveQuery(stayEndpoints.booking, { id });

export const reserveStay = actionFor(stayEndpoints.book);
export const cancelStay = actionFor(stayEndpoints.cancel);
