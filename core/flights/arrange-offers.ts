import type { FlightOffer } from "@/contract/api/flights.contract";
import { journeysOf } from "@/contract/rules/itinerary";

export const OFFER_ORDERS = ["price", "duration"] as const;
export type OfferOrder = (typeof OFFER_ORDERS)[number];

/** Duration is door to door and both ways. Each order breaks ties by the other. */
export function arrangeOffers(
  offers: FlightOffer[],
  order: OfferOrder,
  directOnly: boolean,
): FlightOffer[] {
  return offers
    .map((offer) => {
      const journeys = journeysOf(offer.segments);
      return {
        offer,
        price: offer.total,
        duration: journeys.reduce((sum, { minutes }) => sum + minutes, 0),
        isDirect: journeys.length === offer.segments.length,
      };
    })
    .filter(({ isDirect }) => isDirect || !directOnly)
    .sort(
      (a, b) =>
        a[order] - b[order] || a.price - b.price || a.duration - b.duration,
    )
    .map(({ offer }) => offer);
}
