import { z } from "zod";
import { defineEndpoints, noInput, noOutput } from "../endpoint";
import { byId } from "../fields";
import { pageOf } from "../page";
import { DROP_STATUSES } from "../rules/drops";

export const dropSchema = z.object({
  id: z.string(),
  title: z.string(),
  startsAt: z.string(),
  endsAt: z.string().nullable(),
  status: z.enum(DROP_STATUSES),
});
export type Drop = z.infer<typeof dropSchema>;

export const productSchema = z.object({
  id: z.string(),
  dropId: z.string(),
  name: z.string(),
  /** Paths on the server. */
  images: z.array(z.string()),
  priceXof: z.number().int(),
  /** What is neither sold nor held for a buyer. */
  stockBySize: z.record(z.number().int()),
});
export type ShopProduct = z.infer<typeof productSchema>;

const listedDropSchema = dropSchema.extend({
  products: z.array(productSchema),
});
export type ListedDrop = z.infer<typeof listedDropSchema>;

const productPageSchema = productSchema.extend({
  description: z.string(),
  drop: dropSchema,
});
export type ProductPage = z.infer<typeof productPageSchema>;

export const dropEndpoints = defineEndpoints({
  list: {
    method: "GET",
    path: "/drops",
    access: "user",
    summary:
      "Live and upcoming drops with their products and stock, in one page",
    input: noInput,
    output: pageOf(listedDropSchema),
  },
  product: {
    method: "GET",
    path: "/products/:id",
    access: "user",
    summary: "A product of a published drop",
    input: byId,
    output: productPageSchema,
  },
  setReminder: {
    method: "PUT",
    path: "/drops/:id/reminder",
    access: "user",
    summary: "Ask, or stop asking, to be notified when a drop opens",
    input: byId.extend({ wanted: z.boolean() }),
    output: noOutput,
  },
});
