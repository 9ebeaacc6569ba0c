import { z } from "zod";
import { defineEndpoints, noInput } from "../endpoint";
import { byId, countryField, lineField } from "../fields";
import { pageOf, pageQuery } from "../page";
import { PURCHASE_STATES } from "./purchases.contract";

const destinationSchema = z.object({
  country: z.string(),
  /** The price of its cheapest plan. */
  fromXof: z.number().int(),
  isPopular: z.boolean(),
});
export type EsimDestination = z.infer<typeof destinationSchema>;

const planSchema = z.object({
  id: z.string(),
  country: z.string(),
  dataGb: z.number(),
  days: z.number().int(),
  priceXof: z.number().int(),
  /** `first_use` is the first connection to a network at the destination. */
  validFrom: z.enum(["first_use", "installation"]),
});
export type EsimPlan = z.infer<typeof planSchema>;

const esimSchema = planSchema.omit({ priceXof: true }).extend({
  userId: z.string(),
  planId: z.string(),
  amount: z.number().int(),
  /** One that was never paid for, or was refunded, is `expired`. */
  status: z.enum(["pending", "issued", "installed", "expired"]),
  purchaseState: z.enum(PURCHASE_STATES),
  iccid: z.string().nullable(),
  /** The whole `LPA:` string, exactly as the supplier gave it: what the QR code holds. */
  activation: z.string().nullable(),
  smdpAddress: z.string().nullable(),
  activationCode: z.string().nullable(),
  needsConfirmationCode: z.boolean(),
  confirmationCode: z.string().nullable(),
  apn: z.string().nullable(),
  remainingMb: z.number().int().nullable(),
  usageReadAt: z.string().nullable(),
  /** Null until validity has started. */
  expiresAt: z.string().nullable(),
  paymentId: z.string().nullable(),
  createdAt: z.string(),
});
export type EsimOrder = z.infer<typeof esimSchema>;

const esimRequestSchema = z.object({
  country: countryField,
  planId: lineField(100),
});
export type EsimRequest = z.output<typeof esimRequestSchema>;

export const esimEndpoints = defineEndpoints({
  destinations: {
    method: "GET",
    path: "/esim-destinations",
    access: "user",
    summary: "Every destination, popular ones first",
    input: noInput,
    output: z.object({ items: z.array(destinationSchema) }),
  },
  plans: {
    method: "GET",
    path: "/esim-plans",
    access: "user",
    summary: "A destination's plans, cheapest first",
    input: z.object({ country: countryField }),
    output: z.object({ items: z.array(planSchema) }),
  },
  create: {
    method: "POST",
    path: "/esims",
    access: "user",
    keyed: true,
    summary: "Reserve an eSIM",
    input: esimRequestSchema,
    output: esimSchema,
  },
  list: {
    method: "GET",
    path: "/esims",
    access: "user",
    summary: "Paid eSIMs, newest first",
    input: pageQuery,
    output: pageOf(esimSchema),
  },
  get: {
    method: "GET",
    path: "/esims/:id",
    access: "user",
    summary: "An eSIM, with its usage read again if that is over a minute old",
    input: byId,
    output: esimSchema,
  },
});
