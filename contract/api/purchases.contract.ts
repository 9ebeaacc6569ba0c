import { z } from "zod";
import { defineEndpoints } from "../endpoint";
import { byId } from "../fields";
import { pageOf, pageQuery } from "../page";
import { PAYMENT_METHODS, PURPOSES } from "./payments.contract";

export const HOLD_MINUTES = 15;

export const PURCHASE_STATES = [
  "awaiting_payment",
  "paid",
  "sending",
  "delivered",
  "failed",
  "refunding",
  "refunded",
] as const;
export type PurchaseState = (typeof PURCHASE_STATES)[number];

/** Why a purchase failed (the first three) or was refunded (the last two). */
export const END_REASONS = [
  "declined",
  "expired",
  "abandoned",
  "undeliverable",
  "cancelled",
] as const;

const descriptionSchema = z.object({
  title: z.string(),
  detail: z.string(),
  lines: z.array(z.object({ label: z.string(), value: z.string() })),
});
export type PurchaseDescription = z.infer<typeof descriptionSchema>;

export const purchaseSchema = z.object({
  /** Also the id of the order, booking, eSIM, top-up or load: a payment's `targetId`. */
  id: z.string(),
  purpose: z.enum(PURPOSES),
  amount: z.number().int(),
  state: z.enum(PURCHASE_STATES),
  endReason: z.enum(END_REASONS).nullable(),
  description: descriptionSchema,
  deadline: z.string(),
  /** The latest payment. While the purchase awaits payment, that one is pending. */
  paymentId: z.string().nullable(),
  method: z.enum(PAYMENT_METHODS).nullable(),
  receiptNo: z.string().nullable(),
  /** Prepaid electricity tokens, in the order in which they must be entered. */
  codes: z.array(z.string()),
  createdAt: z.string(),
  paidAt: z.string().nullable(),
  sentAt: z.string().nullable(),
  deliveredAt: z.string().nullable(),
  /** When it failed, or when its refund began. */
  endedAt: z.string().nullable(),
  refundedAt: z.string().nullable(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const purchaseEndpoints = defineEndpoints({
  list: {
    method: "GET",
    path: "/purchases",
    access: "user",
    summary: "Operations that reached payment, newest first",
    input: pageQuery,
    output: pageOf(purchaseSchema),
  },
  receipts: {
    method: "GET",
    path: "/receipts",
    access: "user",
    summary: "Purchases that have a receipt, newest first",
    input: pageQuery,
    output: pageOf(purchaseSchema),
  },
  get: {
    method: "GET",
    path: "/purchases/:id",
    access: "user",
    summary: "A purchase with its timeline and receipt",
    input: byId,
    output: purchaseSchema,
  },
  repeat: {
    method: "POST",
    path: "/purchases/:id/repeat",
    access: "user",
    keyed: true,
    summary: "Reserve the same thing again, at today's price",
    input: byId,
    output: purchaseSchema,
  },
  abandon: {
    method: "POST",
    path: "/purchases/:id/abandon",
    access: "user",
    summary: "Give up an unpaid reservation; a paid one is returned unchanged",
    input: byId,
    output: purchaseSchema,
  },
});
