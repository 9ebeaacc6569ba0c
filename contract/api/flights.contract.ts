import { z } from "zod";
import { defineEndpoints } from "../endpoint";
import { problem } from "../field-messages";
import { byId, countField, idField, lineField } from "../fields";
import type { Localized } from "../language";
import { pageOf, pageQuery } from "../page";
import { PURCHASE_STATES } from "./purchases.contract";
import { identitySchema, pickedDayField } from "./travellers.contract";

export const MAX_PASSENGERS = 9;
export const MAX_DAYS_AHEAD = 360;

export const CABINS = ["economy", "premium", "business"] as const;
export type Cabin = (typeof CABINS)[number];
export const CABIN_NAMES: Record<Cabin, Localized> = {
  economy: { fr: "Économique", en: "Economy" },
  premium: { fr: "Premium", en: "Premium" },
  business: { fr: "Affaires", en: "Business" },
};

export const PASSENGER_TYPES = ["adult", "child", "infant"] as const;
export type PassengerType = (typeof PASSENGER_TYPES)[number];

export const FLIGHT_STATUSES = [
  "scheduled",
  "delayed",
  "boarding",
  "departed",
  "landed",
  "cancelled",
] as const;
export type FlightStatus = (typeof FLIGHT_STATUSES)[number];

const airportSchema = z.object({
  code: z.string(),
  name: z.string(),
  /** In both languages, so that a saved ticket follows a change of language. */
  city: z.object({ fr: z.string(), en: z.string() }),
  country: z.string(),
});
export type Airport = z.infer<typeof airportSchema>;

export const SAME_AS_ORIGIN: Localized = {
  fr: "L’arrivée doit être différente du départ.",
  en: "The destination must differ from the origin.",
};

/** The code of an airport, or of a city such as `PAR`. */
const airportField = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    (code) => /^[A-Z]{3}$/.test(code),
    problem({ fr: "Choisissez un aéroport.", en: "Choose an airport." }),
  );

export const flightSearchSchema = z
  .object({
    from: airportField,
    to: airportField,
    departDate: pickedDayField,
    /** Absent for one way. */
    returnDate: pickedDayField.optional(),
    adults: countField(1, MAX_PASSENGERS).default(1),
    children: countField(0, MAX_PASSENGERS).default(0),
    infants: countField(0, MAX_PASSENGERS).default(0),
    cabin: z.enum(CABINS).default("economy"),
  })
  .refine(({ from, to }) => from !== to, problem(SAME_AS_ORIGIN, "to"))
  .refine(
    ({ departDate, returnDate = departDate }) => returnDate >= departDate,
    problem(
      {
        fr: "Le retour ne peut pas précéder l’aller.",
        en: "The return cannot be before the departure.",
      },
      "returnDate",
    ),
  )
  .refine(
    ({ adults, infants }) => infants <= adults,
    problem(
      {
        fr: "Chaque bébé voyage sur les genoux d’un adulte.",
        en: "Each infant travels on an adult’s lap.",
      },
      "infants",
    ),
  )
  .refine(
    ({ adults, children, infants }) =>
      adults + children + infants <= MAX_PASSENGERS,
    problem(
      {
        fr: `${MAX_PASSENGERS} passagers au plus par réservation.`,
        en: `At most ${MAX_PASSENGERS} passengers in a booking.`,
      },
      "adults",
    ),
  );
export type FlightSearch = z.output<typeof flightSearchSchema>;

const partySchema = z.object({
  adults: z.number(),
  children: z.number(),
  infants: z.number(),
});
export type Party = z.infer<typeof partySchema>;

const segmentSchema = z.object({
  direction: z.enum(["outbound", "return"]),
  flightNo: z.string(),
  airline: z.string(),
  from: z.string(),
  to: z.string(),
  /** Local to the airport, with its offset: `2027-07-10T14:00:00+02:00`. */
  departAt: z.string(),
  arriveAt: z.string(),
});
export type Segment = z.infer<typeof segmentSchema>;

const liveSchema = z.object({
  status: z.enum(FLIGHT_STATUSES),
  /** As now expected. */
  departAt: z.string(),
  arriveAt: z.string(),
  gate: z.string().nullable(),
});
export type LiveFlight = z.infer<typeof liveSchema>;

const bookedSegmentSchema = segmentSchema.extend({ live: liveSchema });
export type BookedSegment = z.infer<typeof bookedSegmentSchema>;

const itinerarySchema = z.object({
  segments: z.array(segmentSchema),
  /** Every airport that the segments name, by code. */
  airports: z.record(airportSchema),
  cabin: z.enum(CABINS),
  /** For each passenger with a seat. */
  bags: z.object({
    checked: z.number(),
    checkedKg: z.number(),
    cabinKg: z.number(),
  }),
});
export type Itinerary = z.infer<typeof itinerarySchema>;

const offerSchema = itinerarySchema.extend({
  id: z.string(),
  party: partySchema,
  /** For the whole party, taxes included. */
  total: z.number().int(),
});
export type FlightOffer = z.infer<typeof offerSchema>;

const passengerEntrySchema = identitySchema
  .extend({
    type: z.enum(PASSENGER_TYPES),
    /** With an empty `passportNumber`, the one saved for this traveller is used. */
    travellerId: idField.nullish(),
    /** Saves the person for later bookings. */
    remember: z.boolean().default(false),
  })
  .refine(
    ({ passportNumber, travellerId }) =>
      passportNumber ? /^[A-Z0-9]{5,9}$/.test(passportNumber) : travellerId,
    problem(
      {
        fr: "Un numéro de passeport compte 5 à 9 lettres ou chiffres.",
        en: "A passport number has 5 to 9 letters or digits.",
      },
      "passportNumber",
    ),
  );
export type PassengerEntry = z.output<typeof passengerEntrySchema>;

const offerIdField = lineField(200);

export const passengerListSchema = z.object({
  passengers: z.array(passengerEntrySchema).min(1).max(MAX_PASSENGERS),
});

const bookingRequestSchema = passengerListSchema.extend({
  offerId: offerIdField,
  /** The price that the user saw. It is only compared. */
  total: z.number().int(),
});
export type FlightBookingRequest = z.output<typeof bookingRequestSchema>;

const bookingSchema = itinerarySchema.extend({
  id: z.string(),
  userId: z.string(),
  offerId: z.string(),
  pnr: z.string().nullable(),
  /** In the order of `passengers`. */
  ticketNumbers: z.array(z.string()),
  segments: z.array(bookedSegmentSchema),
  passengers: z.array(
    z.object({
      type: z.enum(PASSENGER_TYPES),
      surname: z.string(),
      givenNames: z.string().nullable(),
    }),
  ),
  total: z.number().int(),
  status: z.enum(["pending_payment", "ticketed", "cancelled"]),
  /** The purchase's finer state. */
  state: z.enum(PURCHASE_STATES),
  paymentId: z.string().nullable(),
  /** When the supplier last gave the flights' status. */
  checkedAt: z.string().nullable(),
  createdAt: z.string(),
});
export type FlightBooking = z.infer<typeof bookingSchema>;

export const flightEndpoints = defineEndpoints({
  airports: {
    method: "GET",
    path: "/airports",
    access: "user",
    summary: "Airports by city, name or code; with no text, the most used",
    input: z.object({ q: lineField(80, 0).default("") }),
    output: z.object({ items: z.array(airportSchema) }),
  },
  search: {
    method: "GET",
    path: "/flight-offers",
    access: "user",
    summary: "Offers for a trip, cheapest first",
    input: flightSearchSchema,
    output: z.object({ items: z.array(offerSchema) }),
  },
  offer: {
    method: "GET",
    path: "/flight-offers/:id",
    access: "user",
    summary: "An offer, checked again with the supplier",
    input: z.object({ id: offerIdField }),
    output: offerSchema,
  },
  create: {
    method: "POST",
    path: "/flight-bookings",
    access: "user",
    keyed: true,
    summary: "Reserve an offer for named passengers",
    input: bookingRequestSchema,
    output: bookingSchema,
  },
  list: {
    method: "GET",
    path: "/flight-bookings",
    access: "user",
    summary: "Flight bookings that were paid for, newest first",
    input: pageQuery,
    output: pageOf(bookingSchema),
  },
  get: {
    method: "GET",
    path: "/flight-bookings/:id",
    access: "user",
    summary: "A flight booking with its tickets and live status",
    input: byId,
    output: bookingSchema,
  },
});
