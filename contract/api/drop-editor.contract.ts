import { z } from "zod";
import { defineEndpoints, noOutput } from "../endpoint";
import { problem } from "../field-messages";
import {
  amountField,
  byId,
  countField,
  instantField,
  lineField,
  paragraphsField,
} from "../fields";
import { pageOf, pageQuery } from "../page";
import { dropSchema, productSchema } from "./drops.contract";
import { mediaListField } from "./media.contract";
import { sizeField } from "./orders.contract";

export const MAX_PRODUCTS_PER_DROP = 60;
export const MAX_PRODUCT_PHOTOS = 8;
export const MAX_SIZES = 20;

export const dropFormSchema = z
  .object({
    title: lineField(80),
    startsAt: instantField,
    endsAt: instantField.nullable().default(null),
  })
  .refine(
    ({ startsAt, endsAt }) =>
      !endsAt || !(new Date(endsAt) <= new Date(startsAt)),
    problem(
      {
        fr: "La fin doit venir après l’ouverture.",
        en: "The end must come after the opening.",
      },
      "endsAt",
    ),
  );
export type DropForm = z.output<typeof dropFormSchema>;

export const productFormSchema = z.object({
  name: lineField(80),
  description: paragraphsField(1000, 0).default(""),
  priceXof: amountField(100, 5_000_000),
  photos: mediaListField(1, MAX_PRODUCT_PHOTOS).refine((photos) =>
    photos.every(({ type }) => type === "photo"),
  ),
  /** `supply` counts every unit put on sale, sold or not, so saving it can never undo a sale. */
  sizes: z
    .array(z.object({ size: sizeField, supply: countField(0, 1_000_000) }))
    .min(1)
    .max(MAX_SIZES)
    .superRefine((sizes, context) =>
      sizes.forEach(({ size }, index) => {
        if (sizes.findIndex((other) => other.size === size) < index)
          context.addIssue(
            problem(
              { fr: "Taille en double.", en: "Size listed twice." },
              index,
              "size",
            ),
          );
      }),
    ),
});
export type ProductForm = z.output<typeof productFormSchema>;
export type TypedProduct = z.input<typeof productFormSchema>;

const stockedProductSchema = productSchema.omit({ stockBySize: true }).extend({
  description: z.string(),
  sizes: z.array(
    z.object({
      size: z.string(),
      supply: z.number().int(),
      /** Sold, or held for a buyer. */
      taken: z.number().int(),
    }),
  ),
});
export type StockedProduct = z.infer<typeof stockedProductSchema>;

const managedDropSchema = dropSchema.extend({
  published: z.boolean(),
  products: z.array(stockedProductSchema),
});
export type ManagedDrop = z.infer<typeof managedDropSchema>;

export const dropEditorEndpoints = defineEndpoints({
  list: {
    method: "GET",
    path: "/admin/drops",
    access: "staff",
    summary: "Every drop, drafts and ended ones included, newest first",
    input: pageQuery,
    output: pageOf(managedDropSchema),
  },
  get: {
    method: "GET",
    path: "/admin/drops/:id",
    access: "staff",
    summary: "A drop with its products and what has sold",
    input: byId,
    output: managedDropSchema,
  },
  create: {
    method: "POST",
    path: "/admin/drops",
    access: "staff",
    summary: "Start a drop, as a draft",
    input: dropFormSchema,
    output: byId,
  },
  update: {
    method: "PUT",
    path: "/admin/drops/:id",
    access: "staff",
    summary: "Change a drop's title and dates",
    input: dropFormSchema.and(byId),
    output: noOutput,
  },
  publish: {
    method: "PUT",
    path: "/admin/drops/:id/published",
    access: "staff",
    summary: "Show a drop in the shop, or take it out",
    input: byId.extend({ published: z.boolean() }),
    output: noOutput,
  },
  remove: {
    method: "DELETE",
    path: "/admin/drops/:id",
    access: "staff",
    summary: "Delete a drop; its orders stay",
    input: byId,
    output: noOutput,
  },
  addProduct: {
    method: "POST",
    path: "/admin/drops/:id/products",
    access: "staff",
    summary: "Add a product to a drop",
    input: productFormSchema.merge(byId),
    output: byId,
  },
  updateProduct: {
    method: "PUT",
    path: "/admin/products/:id",
    access: "staff",
    summary:
      "Change a product and its supply; orders already placed keep their price",
    input: productFormSchema.merge(byId),
    output: noOutput,
  },
  removeProduct: {
    method: "DELETE",
    path: "/admin/products/:id",
    access: "staff",
    summary: "Take a product off sale; its orders stay",
    input: byId,
    output: noOutput,
  },
});
