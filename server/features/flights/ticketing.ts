import type { Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import type {
  DeliveryOutcome,
  Fulfilment,
} from "../purchases/product.interface";
import type { PurchaseRow } from "../purchases/purchases.queries";
import type {
  FlightSupplier,
  TicketingResult,
  TicketOrder,
} from "./flight-supplier.interface";
import { nextFollowUp } from "./flights.jobs";
import { findFlightBooking, recordTickets } from "./flights.queries";
import { describeFlight } from "./flights.texts";

/** A supplier's error may quote the order, and it is about to be logged. */
function withoutPassports(error: unknown, { passengers }: TicketOrder): Error {
  const numbers = passengers.map(({ passportNumber }) => passportNumber);
  return new Error(
    String(error).replace(new RegExp(numbers.join("|"), "gi"), "[passport]"),
  );
}

export function ticketing(
  { db }: Platform,
  supplier: FlightSupplier,
  orderOf: (purchase: PurchaseRow) => Promise<TicketOrder>,
): Fulfilment {
  async function toOutcome(
    id: string,
    result: TicketingResult,
  ): Promise<DeliveryOutcome> {
    if (result.status !== "delivered") return result;
    const booking = found(await findFlightBooking(db, id));
    return {
      status: "delivered",
      description: describeFlight(booking, booking.passengers, result.pnr),
      record: (tx) =>
        recordTickets(tx, id, result, nextFollowUp(booking.segments, tx.now)),
    };
  }

  return {
    async send(purchase, signal) {
      const order = await orderOf(purchase);
      const result = await supplier
        .issue(order, signal)
        .catch((error: unknown) => {
          throw withoutPassports(error, order);
        });
      return toOutcome(purchase.id, result);
    },
    check: async ({ id }, signal) =>
      toOutcome(id, await supplier.check(id, signal)),
  };
}
