import type {
  FlightOffer,
  FlightSearch,
  LiveFlight,
  PassengerType,
} from "@/contract/api/flights.contract";
import type { Identity } from "@/contract/api/travellers.contract";

/** A supplier's times are `YYYY-MM-DDTHH:mm`, local to each airport. We add the offsets. */
export type SupplierOffer = Omit<FlightOffer, "airports">;

export interface Passenger extends Identity {
  type: PassengerType;
}

export interface TicketOrder {
  /** Ours. `check` and `follow` must be able to find the order by it. */
  reference: string;
  offerId: string;
  /** What was paid. The supplier refuses the order if the fare is now higher. */
  total: number;
  passengers: Passenger[];
}

export type TicketingResult =
  /** One ticket number for each passenger, in order. */
  | { status: "delivered"; pnr: string; ticketNumbers: string[] }
  /** `missing`: the supplier has never seen the reference. */
  | { status: "refused" | "pending" | "missing" };

export interface BookingNews {
  /** The airline has voided every ticket and gives the whole fare back. */
  isVoided: boolean;
  /** One for each segment, in order. */
  flights: LiveFlight[];
}

/** Sells flights. Throwing means that the outcome is unknown. */
export interface FlightSupplier {
  /** `from` and `to` are IATA codes, of an airport or of a whole city. Segments name airports. */
  search(search: FlightSearch, signal: AbortSignal): Promise<SupplierOffer[]>;
  /** The offer at its present price, or null once it cannot be bought. */
  recheck(offerId: string, signal: AbortSignal): Promise<SupplierOffer | null>;
  issue(order: TicketOrder, signal: AbortSignal): Promise<TicketingResult>;
  check(reference: string, signal: AbortSignal): Promise<TicketingResult>;
  follow(reference: string, signal: AbortSignal): Promise<BookingNews>;
}
