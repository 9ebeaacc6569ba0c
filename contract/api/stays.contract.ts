import { z } from "zod";
import { defineEndpoints } from "../endpoint";
import { problem } from "../field-messages";
import {
  amountField,
  byId,
  countField,
  dayField,
  idField,
  lineField,
} from "../fields";
import { pageOf, pageQuery } from "../page";
import { positionField, townField } from "../property-fields";
import { calendarDaySchema } from "./calendars.contract";
import {
  AMENITIES,
  MAX_GUESTS,
  MAX_NIGHTLY_XOF,
  propertySchema,
} from "./properties.contract";

export const NEARBY_KM = 50;

export const priceBoundField = amountField(0, MAX_NIGHTLY_XOF);

export function priceBoundsInOrder(
  {
    minPrice = 0,
    maxPrice = Infinity,
  }: { minPrice?: number; maxPrice?: number },
  context: z.RefinementCtx,
): void {
  if (minPrice > maxPrice)
    context.addIssue(
      problem(
        {
          fr: "Le maximum doit dépasser le minimum.",
          en: "The maximum must be above the minimum.",
        },
        "maxPrice",
      ),
    );
}

const stayDates = { checkIn: dayField, checkOut: dayField };

const searchQuery = pageQuery
  .extend({
    ...stayDates,
    guests: countField(1, MAX_GUESTS).default(1),
    city: townField.optional(),
    /** `latitude,longitude`, in place of a city. */
    near: positionField.optional(),
    commune: lineField(60, 0).optional(),
    /** Bounds on the average night of these dates, before the fee. */
    minPrice: priceBoundField.optional(),
    maxPrice: priceBoundField.optional(),
    /** Separated by commas. A home must have them all. */
    amenities: z
      .string()
      .transform((list): string[] => list.toLowerCase().match(/[^\s,]+/g) ?? [])
      .pipe(z.array(z.enum(AMENITIES)))
      .default(""),
    /** The price or distance of the last home of the page before, and its position. */
    cursor: z
      .string()
      .regex(/^\d{1,7}(\.\d{1,30})?(e-\d{1,2})?_\d{1,15}$/)
      .optional(),
  })
  .refine(
    ({ city, near }) => city !== undefined || near !== undefined,
    problem({ fr: "Choisissez une ville.", en: "Choose a city." }, "city"),
  )
  .superRefine(priceBoundsInOrder);
export type StaySearch = z.output<typeof searchQuery>;

const stayResultSchema = propertySchema
  .omit({ description: true, hostName: true })
  .extend({
    /** For the dates searched, with the fee. */
    total: z.number().int(),
    fee: z.number().int(),
    distanceKm: z.number().nullable(),
  });
export type StayResult = z.infer<typeof stayResultSchema>;

const staySchema = propertySchema.extend({ days: z.array(calendarDaySchema) });
export type Stay = z.infer<typeof staySchema>;

export const BOOKING_STATUSES = [
  "pending_payment",
  "confirmed",
  "cancelled",
  "completed",
] as const;

export const stayBookingSchema = z.object({
  id: z.string(),
  propertyId: z.string(),
  guestId: z.string(),
  guestName: z.string(),
  hostId: z.string(),
  hostName: z.string(),
  checkIn: z.string(),
  checkOut: z.string(),
  guests: z.number().int(),
  total: z.number().int(),
  fee: z.number().int(),
  status: z.enum(BOOKING_STATUSES),
  paymentId: z.string().nullable(),
  receiptNo: z.string().nullable(),
  title: z.string(),
  city: z.string(),
  commune: z.string(),
  coverUrl: z.string().nullable(),
  /** As the guest accepted them. */
  rules: z.string(),
  /** Only while the booking is confirmed. */
  arrival: z
    .object({
      address: z.string(),
      notes: z.string(),
      lat: z.number(),
      lng: z.number(),
    })
    .nullable(),
  /** Null too when it ended unpaid. */
  cancelledBy: z.enum(["guest", "host", "staff"]).nullable(),
  refund: z.enum(["in_progress", "done"]).nullable(),
});
export type StayBooking = z.infer<typeof stayBookingSchema>;

export const RULES_NOT_ACCEPTED = {
  fr: "Acceptez le règlement intérieur pour réserver.",
  en: "Accept the house rules to book.",
};

const bookingRequest = z.object({
  propertyId: idField,
  ...stayDates,
  guests: countField(1, MAX_GUESTS),
  rulesAccepted: z
    .boolean()
    .default(false)
    .refine((accepted): boolean => accepted, problem(RULES_NOT_ACCEPTED)),
});
export type BookingRequest = Omit<
  z.output<typeof bookingRequest>,
  "rulesAccepted"
>;

export const stayEndpoints = defineEndpoints({
  search: {
    method: "GET",
    path: "/stays",
    access: "user",
    summary:
      "Verified homes that are free on the dates, by usual price or by distance",
    input: searchQuery,
    output: pageOf(stayResultSchema),
  },
  get: {
    method: "GET",
    path: "/stays/:id",
    access: "user",
    summary: "A verified home with its calendar",
    input: byId,
    output: staySchema,
  },
  book: {
    method: "POST",
    path: "/stay-bookings",
    access: "user",
    keyed: true,
    summary: "Hold the nights while the guest pays",
    input: bookingRequest,
    output: stayBookingSchema,
  },
  bookings: {
    method: "GET",
    path: "/stay-bookings",
    access: "user",
    summary: "The stays that the guest has paid for, newest first",
    input: pageQuery,
    output: pageOf(stayBookingSchema),
  },
  booking: {
    method: "GET",
    path: "/stay-bookings/:id",
    access: "user",
    summary: "A booking, for its guest or its host",
    input: byId,
    output: stayBookingSchema,
  },
  cancel: {
    method: "POST",
    path: "/stay-bookings/:id/cancel",
    access: "user",
    summary:
      "Cancel as guest or host; past the free period, the guest must accept losing the refund",
    input: byId.extend({ withoutRefund: z.boolean().default(false) }),
    output: stayBookingSchema,
  },
  hostBookings: {
    method: "GET",
    path: "/host/bookings",
    access: "user",
    summary: "Paid stays at the host's properties, newest first",
    input: pageQuery,
    output: pageOf(stayBookingSchema),
  },
});
