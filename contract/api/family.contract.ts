import { z } from "zod";
import {
  destinationSchema,
  storedDestinationSchema,
} from "../delivery-address";
import { defineEndpoints, noInput, noOutput } from "../endpoint";
import {
  byId,
  countField,
  idField,
  ivorianMobileField,
  lineField,
} from "../fields";
import { meterField, topUpSchema } from "./topups.contract";
import { chatInvitationSchema } from "./whatsapp.contract";

export const MAX_RELATIVES = 20;
export const MAX_MONTHLY_TOP_UPS = 20;
export const INVITATION_DAYS = 7;
export const REQUEST_DAYS = 7;

/** Opens the payment for the same top-up again. */
export const repeatRoute = (topUpId: string): string =>
  `/family/repeat/${topUpId}`;
export const requestRoute = (id: string): string => `/family/requests/${id}`;
export const relativeRoute = (id: string): string => `/family/${id}`;

const blankAsNull = z
  .string()
  .nullish()
  .transform((typed) => typed?.trim() || null);

export const relativeFields = z.object({
  name: lineField(40),
  phone: blankAsNull.pipe(ivorianMobileField.nullable()),
  meter: blankAsNull.pipe(meterField.nullable()),
});
export type RelativeFields = z.output<typeof relativeFields>;

const relativeSchema = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  /** The one that last served the phone, as a number can have moved. */
  operator: z.string().nullable(),
  meter: z.string().nullable(),
  delivery: storedDestinationSchema.nullable(),
  /** They have joined on WhatsApp, and may ask for top-ups. */
  canAsk: z.boolean(),
  lastTopUp: topUpSchema
    .pick({ id: true, kind: true, amount: true, createdAt: true })
    .extend({ title: z.string() })
    .nullable(),
});
export type Relative = z.infer<typeof relativeSchema>;

const monthlyTopUpSchema = topUpSchema
  .pick({ kind: true, target: true, amount: true })
  .extend({
    id: z.string(),
    /** The top-up that it repeats. */
    topUpId: z.string(),
    title: z.string(),
    detail: z.string(),
    dayOfMonth: z.number().int(),
    /** Paid from the balance. Otherwise the user is reminded. */
    isAutomatic: z.boolean(),
    nextOn: z.string(),
  });
export type MonthlyTopUp = z.infer<typeof monthlyTopUpSchema>;

export const monthlyFields = z.object({
  topUpId: idField,
  dayOfMonth: countField(1, 31),
  isAutomatic: z.boolean().default(false),
});
export type MonthlyFields = z.output<typeof monthlyFields>;

const familyRequestSchema = z.object({
  id: z.string(),
  relativeName: z.string(),
  kind: z.enum(["airtime", "electricity"]),
  target: z.string(),
  amount: z.number().int(),
  status: z.enum(["open", "paid", "declined", "lapsed"]),
  createdAt: z.string(),
});
export type FamilyRequest = z.infer<typeof familyRequestSchema>;

const familySchema = z.object({
  relatives: z.array(relativeSchema),
  monthly: z.array(monthlyTopUpSchema),
  /** Those that await an answer. */
  requests: z.array(familyRequestSchema),
});
export type Family = z.infer<typeof familySchema>;

export const familyEndpoints = defineEndpoints({
  get: {
    method: "GET",
    path: "/family",
    access: "user",
    summary: "Saved relatives, monthly top-ups and open requests",
    input: noInput,
    output: familySchema,
  },
  addRelative: {
    method: "POST",
    path: "/relatives",
    access: "user",
    summary: "Save a relative",
    input: relativeFields,
    output: byId,
  },
  editRelative: {
    method: "PUT",
    path: "/relatives/:id",
    access: "user",
    summary: "Replace a relative's name, phone and meter",
    input: relativeFields.merge(byId),
    output: noOutput,
  },
  setDelivery: {
    method: "PUT",
    path: "/relatives/:id/delivery",
    access: "user",
    summary: "Set or remove the address at which a relative receives orders",
    input: byId.extend({ delivery: destinationSchema.nullable() }),
    output: noOutput,
  },
  removeRelative: {
    method: "DELETE",
    path: "/relatives/:id",
    access: "user",
    summary: "Forget a relative and their requests",
    input: byId,
    output: noOutput,
  },
  invite: {
    method: "POST",
    path: "/relatives/:id/invitation",
    access: "user",
    summary: "A one-time code that lets the relative ask on WhatsApp",
    input: byId,
    output: chatInvitationSchema,
  },
  revoke: {
    method: "DELETE",
    path: "/relatives/:id/invitation",
    access: "user",
    summary: "Stop the relative from asking on WhatsApp",
    input: byId,
    output: noOutput,
  },
  startMonthly: {
    method: "POST",
    path: "/monthly-topups",
    access: "user",
    summary: "Repeat a successful top-up every month, or change how it repeats",
    input: monthlyFields,
    output: byId,
  },
  stopMonthly: {
    method: "DELETE",
    path: "/monthly-topups/:id",
    access: "user",
    summary: "Stop a monthly top-up",
    input: byId,
    output: noOutput,
  },
  request: {
    method: "GET",
    path: "/family-requests/:id",
    access: "user",
    summary: "What a relative asked for",
    input: byId,
    output: familyRequestSchema,
  },
  acceptRequest: {
    method: "POST",
    path: "/family-requests/:id/accept",
    access: "user",
    keyed: true,
    summary: "Reserve the top-up that a relative asked for",
    input: byId,
    output: topUpSchema,
  },
  declineRequest: {
    method: "POST",
    path: "/family-requests/:id/decline",
    access: "user",
    summary: "Decline a request, and tell the relative",
    input: byId,
    output: noOutput,
  },
});
