import { flightEndpoints } from "@/contract/api/flights.contract";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { available, ownedBy } from "@/server/platform/refusal";
import { route } from "@/server/platform/route";
import type { Purchases } from "../purchases/purchases.service";
import { searchAirports } from "./airport-search";
import { sellFlights } from "./bookings.service";
import type { FlightSupplier } from "./flight-supplier.interface";
import { flightJobs } from "./flights.jobs";
import {
  anonymiseFlightBookings,
  findFlightBooking,
  listFlightBookings,
} from "./flights.queries";
import { offerGone } from "./flights.texts";
import { createOffers } from "./offers.service";

/** With no supplier nothing is sold, and the tickets already issued stay readable. */
export function flightsFeature(
  platform: Platform,
  purchases: Purchases,
  supplier: FlightSupplier | undefined,
): Feature {
  const { db } = platform;
  const offers = supplier && createOffers(platform, supplier);
  const reserve = offers && sellFlights(platform, purchases, supplier, offers);
  return {
    offers: supplier && "flights",
    routes: [
      route(flightEndpoints.airports, async ({ input }) => ({
        items: searchAirports(input.q),
      })),
      route(flightEndpoints.search, async ({ input }) => ({
        items: await available(offers).search(input),
      })),
      route(flightEndpoints.offer, async ({ input }) => {
        const offer = await available(offers).recheck(input.id);
        if (!offer) throw offerGone(404);
        return offer;
      }),
      route(flightEndpoints.create, (call) =>
        available(reserve)(call, call.input),
      ),
      route(flightEndpoints.list, ({ user, input }) =>
        listFlightBookings(db, user.id, input),
      ),
      route(flightEndpoints.get, async ({ user, input }) =>
        ownedBy(user.id, await findFlightBooking(db, input.id)),
      ),
    ],
    ...(supplier && flightJobs(platform, purchases, supplier)),
    account: { erase: anonymiseFlightBookings },
  };
}
