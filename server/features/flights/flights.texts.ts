import {
  CABIN_NAMES,
  MAX_DAYS_AHEAD,
  type BookedSegment,
  type FlightBooking,
  type Itinerary,
} from "@/contract/api/flights.contract";
import type { PurchaseDescription } from "@/contract/api/purchases.contract";
import {
  defineTexts,
  inEachLanguage,
  type Language,
  type Localized,
} from "@/contract/language";
import { formatDay } from "@/contract/rules/dates";
import {
  cityOf,
  journeysOf,
  localClock,
  localDay,
  routeName,
} from "@/contract/rules/itinerary";
import { ticketName } from "@/contract/rules/passengers";
import { Refusal } from "@/server/platform/refusal";

const texts = defineTexts({
  fr: {
    flight: "Vol",
    outbound: "Aller",
    return: "Retour",
    cabin: "Cabine",
    passenger: "Passager",
    pnr: "Réservation",
    news: {
      scheduled: "mis à jour",
      delayed: "retardé",
      boarding: "en cours d’embarquement",
      departed: "parti",
      landed: "arrivé",
      cancelled: "annulé",
    },
    leaves: (city: string, time: string) =>
      `Départ (${city}) : ${time}, heure locale.`,
    arrives: (city: string, time: string) =>
      `Arrivée (${city}) : ${time}, heure locale.`,
    gate: (gate: string) => ` Porte ${gate}.`,
    cancelled: (airline: string) =>
      `Contactez ${airline} avec votre référence de réservation pour un autre vol.`,
  },
  en: {
    flight: "Flight",
    outbound: "Outbound",
    return: "Return",
    cabin: "Cabin",
    passenger: "Passenger",
    pnr: "Booking",
    news: {
      scheduled: "updated",
      delayed: "delayed",
      boarding: "is boarding",
      departed: "has left",
      landed: "has landed",
      cancelled: "cancelled",
    },
    leaves: (city, time) => `Departure from ${city}: ${time}, local time.`,
    arrives: (city, time) => `Arrival in ${city}: ${time}, local time.`,
    gate: (gate) => ` Gate ${gate}.`,
    cancelled: (airline) =>
      `Contact ${airline} with your booking reference for another flight.`,
  },
});

const dayAndClock = (time: string, language: Language): string =>
  `${formatDay(localDay(time), language)}, ${localClock(time)}`;

export function describeFlight(
  itinerary: Itinerary,
  passengers: FlightBooking["passengers"],
  pnr?: string,
): Localized<PurchaseDescription> {
  const journeys = journeysOf(itinerary.segments);
  return inEachLanguage((language) => {
    const t = texts[language];
    return {
      title: `${t.flight} ${routeName(itinerary, language)}`,
      detail: dayAndClock(journeys[0].departAt, language),
      lines: [
        ...(pnr ? [{ label: t.pnr, value: pnr }] : []),
        ...journeys.map(({ direction, from, departAt }) => ({
          label: t[direction],
          value: `${dayAndClock(departAt, language)} · ${from}`,
        })),
        { label: t.cabin, value: CABIN_NAMES[itinerary.cabin][language] },
        ...passengers.map((passenger) => ({
          label: t.passenger,
          value: ticketName(passenger),
        })),
      ],
    };
  });
}

export function describeNews(
  itinerary: Itinerary,
  { flightNo, airline, from, to, live }: BookedSegment,
): Localized<{ title: string; body: string }> {
  return inEachLanguage((language) => {
    const t = texts[language];
    const title = `${t.flight} ${flightNo} ${t.news[live.status]}`;
    const city = (code: string): string => cityOf(itinerary, code, language);
    if (live.status === "cancelled")
      return { title, body: t.cancelled(airline) };
    if (live.status === "departed" || live.status === "landed")
      return {
        title,
        body: t.arrives(city(to), dayAndClock(live.arriveAt, language)),
      };
    const gate = live.gate ? t.gate(live.gate) : "";
    return {
      title,
      body: t.leaves(city(from), dayAndClock(live.departAt, language)) + gate,
    };
  });
}

export const searchProblems = {
  unknownAirport: {
    fr: "Nous ne connaissons pas cet aéroport.",
    en: "We do not know this airport.",
  },
  past: { fr: "Cette date est passée.", en: "This date has passed." },
  tooFar: {
    fr: `Les vols se réservent au plus ${MAX_DAYS_AHEAD} jours à l’avance.`,
    en: `Flights can be booked at most ${MAX_DAYS_AHEAD} days ahead.`,
  },
} satisfies Record<string, Localized>;

export function offerGone(status: 404 | 409): Refusal {
  return new Refusal(status, "offer_gone", {
    fr: "Ce vol n’est plus disponible. Rien n’a été débité ; choisissez-en un autre.",
    en: "This flight is no longer available. Nothing was charged; choose another.",
  });
}

export function alreadyTicketed(): Refusal {
  return new Refusal(409, "already_ticketed", {
    fr: "Ces billets ont déjà été émis. Lancez une nouvelle recherche.",
    en: "These tickets were already issued. Start a new search.",
  });
}
