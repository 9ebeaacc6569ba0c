import { z } from "zod";
import {
  storedDestinationSchema,
  toAbidjanSchema,
  toAbroadSchema,
} from "../delivery-address";
import { defineEndpoints, noInput } from "../endpoint";
import { byId, countField, idField, lineField } from "../fields";
import { pageOf, pageQuery } from "../page";
import { MAX_UNITS_PER_DROP } from "../rules/drops";
import { END_REASONS } from "./purchases.contract";

const MAX_ORDER_LINES = 30;

/** The steps of a paid order. */
export const SHIPPING_STATUSES = ["paid", "shipped", "delivered"] as const;
export type ShippingStatus = (typeof SHIPPING_STATUSES)[number];

/** `m` is `M`, and `42,5` is `42.5`. */
export const sizeField = lineField(8).transform((size) =>
  size.toUpperCase().replace(",", "."),
);

const orderItemSchema = z.object({
  productId: z.string(),
  size: z.string(),
  qty: z.number().int(),
  unitPrice: z.number().int(),
  name: z.string(),
  image: z.string(),
});
export type OrderItem = z.infer<typeof orderItemSchema>;

const orderSchema = storedDestinationSchema.extend({
  id: z.string(),
  userId: z.string(),
  items: z.array(orderItemSchema),
  deliveryFee: z.number().int(),
  total: z.number().int(),
  status: z.enum(["pending_payment", ...SHIPPING_STATUSES, "cancelled"]),
  endReason: z.enum(END_REASONS).nullable(),
  paymentId: z.string().nullable(),
  receiptNo: z.string().nullable(),
  tracking: z.string().nullable(),
  /** When an unpaid order gives its stock back. */
  deadline: z.string(),
  createdAt: z.string(),
  paidAt: z.string().nullable(),
  shippedAt: z.string().nullable(),
  deliveredAt: z.string().nullable(),
  cancelledAt: z.string().nullable(),
  refundedAt: z.string().nullable(),
});
export type Order = z.infer<typeof orderSchema>;

const items = z
  .array(
    z.object({
      productId: idField,
      size: sizeField,
      qty: countField(1, MAX_UNITS_PER_DROP),
    }),
  )
  .min(1)
  .max(MAX_ORDER_LINES);
const orderRequestSchema = z.discriminatedUnion("zone", [
  toAbidjanSchema.extend({ items }),
  toAbroadSchema.extend({ items }),
]);
export type OrderRequest = z.output<typeof orderRequestSchema>;

const shopperSchema = z.object({
  remindedDropIds: z.array(z.string()),
  /** Paid units, by drop id. */
  boughtByDrop: z.record(z.number().int()),
  /** Paid or not. Only this one can still be holding stock. */
  lastOrder: orderSchema.nullable(),
  lastPaidOrder: orderSchema.nullable(),
});
export type Shopper = z.infer<typeof shopperSchema>;

export const shipmentSchema = z.object({ tracking: lineField(200) });

export const orderEndpoints = defineEndpoints({
  shopper: {
    method: "GET",
    path: "/shopper",
    access: "user",
    summary: "The user's reminders, units bought and latest orders",
    input: noInput,
    output: shopperSchema,
  },
  create: {
    method: "POST",
    path: "/orders",
    access: "user",
    keyed: true,
    summary: "Hold stock for an order, in place of the user's unpaid one",
    input: orderRequestSchema,
    output: orderSchema,
  },
  list: {
    method: "GET",
    path: "/orders",
    access: "user",
    summary: "Orders that were paid or still can be, newest first",
    input: pageQuery,
    output: pageOf(orderSchema),
  },
  get: {
    method: "GET",
    path: "/orders/:id",
    access: "user",
    summary: "An order with its tracking",
    input: byId,
    output: orderSchema,
  },
  cancel: {
    method: "POST",
    path: "/orders/:id/cancel",
    access: "user",
    summary: "Cancel an order that has not shipped: refund and restock",
    input: byId,
    output: orderSchema,
  },
});

export const shippingEndpoints = defineEndpoints({
  list: {
    method: "GET",
    path: "/admin/orders",
    access: "staff",
    summary:
      "Orders at one step: oldest first while there is work to do, newest first once delivered",
    input: pageQuery.extend({
      status: z.enum(SHIPPING_STATUSES).default("paid"),
    }),
    output: pageOf(orderSchema),
  },
  ship: {
    method: "POST",
    path: "/admin/orders/:id/ship",
    access: "staff",
    summary: "Mark a paid order as shipped, or correct its tracking",
    input: shipmentSchema.merge(byId),
    output: orderSchema,
  },
  deliver: {
    method: "POST",
    path: "/admin/orders/:id/deliver",
    access: "staff",
    summary: "Mark a shipped order as delivered",
    input: byId,
    output: orderSchema,
  },
  cancel: {
    method: "POST",
    path: "/admin/orders/:id/cancel",
    access: "staff",
    summary: "Cancel a customer's order that has not shipped",
    input: byId,
    output: orderSchema,
  },
});
