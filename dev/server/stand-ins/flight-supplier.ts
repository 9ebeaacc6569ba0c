import { randomInt } from "node:crypto";
import type { FlightSearch } from "@/contract/api/flights.contract";
import type {
  BookingNews,
  FlightSupplier,
  SupplierOffer,
  TicketingResult,
} from "@/server/features/flights/flight-supplier.interface";
import type { Clock } from "@/server/platform/clock";
import { searchBehind, timetableOffers } from "./flight-offers";
import { randomText } from "./random-text";
import type { Records } from "./records";

export const REFUSED_SURNAME = "REFUS";
export const TIMEOUT_SURNAME = "TIMEOUT";

export interface FlightBooks {
  /** By our reference. */
  tickets: Records<TicketingResult>;
  news: Records<BookingNews>;
  /** What is added to every fare, by day of departure. */
  surcharges: Records<number>;
}

export function flightBooks(
  records: <Value>(book: string) => Records<Value>,
): FlightBooks {
  return {
    tickets: records("flights"),
    news: records("flight-news"),
    surcharges: records("flight-surcharges"),
  };
}

export function standInFlightSupplier(
  { tickets, news, surcharges }: FlightBooks,
  clock: Clock,
): FlightSupplier {
  async function search(wanted: FlightSearch): Promise<SupplierOffer[]> {
    const surcharge = (await surcharges.get(wanted.departDate)) ?? 0;
    return timetableOffers(wanted, clock.now()).map((offer) => ({
      ...offer,
      total: offer.total + surcharge,
    }));
  }

  async function recheck(offerId: string): Promise<SupplierOffer | null> {
    const wanted = searchBehind(offerId);
    const offers = wanted ? await search(wanted) : [];
    return offers.find(({ id }) => id === offerId) ?? null;
  }

  return {
    search,
    recheck,
    async issue({ reference, offerId, total, passengers }) {
      const surnames = passengers.map(({ surname }) => surname);
      const offer = await recheck(offerId);
      if (!offer || offer.total > total || surnames.includes(REFUSED_SURNAME))
        return tickets.setOnce(reference, { status: "refused" });

      await news.setOnce(reference, {
        isVoided: false,
        flights: offer.segments.map(({ departAt, arriveAt }) => ({
          status: "scheduled",
          departAt,
          arriveAt,
          gate: null,
        })),
      });
      const stock = randomText(7);
      const serial = randomInt(100_000, 900_000);
      const result = await tickets.setOnce(reference, {
        status: "delivered",
        pnr: randomText(6, "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"),
        ticketNumbers: passengers.map((_, index) => stock + (serial + index)),
      });
      if (surnames.includes(TIMEOUT_SURNAME))
        throw new Error("The supplier timed out");
      return result;
    },
    check: async (reference) =>
      (await tickets.get(reference)) ?? { status: "missing" },
    async follow(reference) {
      const latest = await news.get(reference);
      if (!latest) throw new Error("The supplier has no such booking");
      return latest;
    },
  };
}
