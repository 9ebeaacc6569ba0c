import type {
  FlightBooking,
  FlightBookingRequest,
  FlightOffer,
  PassengerEntry,
} from "@/contract/api/flights.contract";
import { dayInAbidjan } from "@/contract/rules/nights";
import { passengerProblems, seatsOf } from "@/contract/rules/passengers";
import type { Platform } from "@/server/platform/platform.interface";
import { found, invalidField } from "@/server/platform/refusal";
import type { Reservation } from "../purchases/product.interface";
import type { PurchaseRow } from "../purchases/purchases.queries";
import type { Buyer, Purchases } from "../purchases/purchases.service";
import { priceChanged } from "../purchases/purchases.texts";
import type {
  FlightSupplier,
  Passenger,
  TicketOrder,
} from "./flight-supplier.interface";
import {
  findFlightBooking,
  findSealedOrder,
  insertFlightBooking,
  stopFollowing,
} from "./flights.queries";
import { alreadyTicketed, describeFlight, offerGone } from "./flights.texts";
import type { Offers } from "./offers.service";
import { createPassportSafe } from "./passport-safe";
import { ticketing } from "./ticketing";
import { findTraveller, saveTraveller } from "./travellers.queries";

type ReserveFlight = (
  buyer: Buyer,
  request: FlightBookingRequest,
) => Promise<FlightBooking>;

function checkPassengers(
  passengers: Passenger[],
  offer: FlightOffer,
  now: Date,
): void {
  const types = passengers.map(({ type }) => type);
  if (types.sort().join() !== seatsOf(offer.party).sort().join()) {
    throw invalidField("passengers", {
      fr: "Les passagers ne correspondent pas à ceux de la recherche.",
      en: "The passengers do not match those of the search.",
    });
  }
  const [problem] = passengerProblems(passengers, offer, dayInAbidjan(now));
  if (problem) {
    const { index, field, text } = problem;
    throw invalidField(`passengers.${index}.${field}`, text);
  }
}

/** Plugs flights into the purchase life cycle. */
export function sellFlights(
  platform: Platform,
  purchases: Purchases,
  supplier: FlightSupplier,
  offers: Offers,
): ReserveFlight {
  const { db, clock, settings } = platform;
  const safe = createPassportSafe(settings.dataSecret);

  async function currentOffer(offerId: string): Promise<FlightOffer> {
    const offer = await offers.recheck(offerId);
    if (!offer) throw offerGone(409);
    return offer;
  }

  async function withPassport(
    userId: string,
    { travellerId, remember: _, ...passenger }: PassengerEntry,
    index: number,
  ): Promise<Passenger> {
    if (passenger.passportNumber) return passenger;
    const saved = travellerId && (await findTraveller(db, userId, travellerId));
    if (!saved) {
      throw invalidField(`passengers.${index}.passportNumber`, {
        fr: "Ce voyageur n’est plus enregistré. Saisissez son numéro de passeport.",
        en: "This traveller is no longer saved. Enter their passport number.",
      });
    }
    return {
      ...passenger,
      passportNumber: safe.open(userId, saved.sealedNumber),
    };
  }

  function reservationOf(
    offer: FlightOffer,
    passengers: Passenger[],
    remembered: Passenger[] = [],
  ): Reservation {
    checkPassengers(passengers, offer, clock.now());
    return {
      amount: offer.total,
      description: describeFlight(offer, passengers),
      hold(tx, { id, userId }) {
        const sealed = safe.seal(userId, JSON.stringify(passengers));
        insertFlightBooking(tx, id, offer, passengers, sealed);
        for (const { passportNumber, ...traveller } of remembered) {
          const sealedNumber = safe.seal(userId, passportNumber);
          saveTraveller(tx, userId, { ...traveller, sealedNumber });
        }
      },
    };
  }

  async function orderOf(purchase: PurchaseRow): Promise<TicketOrder> {
    const { offerId, sealedPassports } = await findSealedOrder(db, purchase.id);
    if (!sealedPassports) throw alreadyTicketed();
    return {
      reference: purchase.id,
      offerId,
      total: purchase.amount,
      passengers: JSON.parse(safe.open(purchase.userId, sealedPassports)),
    };
  }

  purchases.sell("flight", {
    deliveredTitle: { fr: "Vol confirmé", en: "Flight confirmed" },
    fulfilment: ticketing(platform, supplier, orderOf),
    release: (tx, { id }) => stopFollowing(tx, id),
    async currentPrice({ id }) {
      const { offerId } = await findSealedOrder(db, id);
      return (await currentOffer(offerId)).total;
    },
    async repeat(purchase) {
      const { offerId, passengers } = await orderOf(purchase);
      return reservationOf(await currentOffer(offerId), passengers);
    },
  });

  return async (buyer, request) => {
    const id = await purchases.reserve(buyer, "flight", async () => {
      const offer = await currentOffer(request.offerId);
      if (offer.total !== request.total) throw priceChanged(offer.total);
      const passengers = await Promise.all(
        request.passengers.map((entry, index) =>
          withPassport(buyer.user.id, entry, index),
        ),
      );
      return reservationOf(
        offer,
        passengers,
        passengers.filter((_, index) => request.passengers[index]?.remember),
      );
    });
    return found(await findFlightBooking(db, id));
  };
}
