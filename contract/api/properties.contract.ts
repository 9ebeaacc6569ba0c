import { z } from "zod";
import { defineEndpoints, noOutput } from "../endpoint";
import { problem } from "../field-messages";
import {
  amountField,
  byId,
  countField,
  dayField,
  lineField,
  paragraphsField,
  parseWithin,
} from "../fields";
import { pageOf, pageQuery } from "../page";
import { httpsLinkField, pinField, townField } from "../property-fields";
import { mediaListField, mediaSchema } from "./media.contract";

export const MAX_GUESTS = 16;
export const MAX_PROPERTY_MEDIA = 30;
export const MAX_NIGHTLY_XOF = 5_000_000;

export const AMENITIES = [
  "wifi",
  "air_conditioning",
  "kitchen",
  "hot_water",
  "generator",
  "guard",
  "parking",
  "pool",
  "beach",
  "washer",
  "tv",
  "workspace",
] as const;
export type Amenity = (typeof AMENITIES)[number];

export const PROPERTY_STATUSES = [
  "draft",
  "pending",
  "verified",
  "rejected",
  "suspended",
] as const;
export type PropertyStatus = (typeof PROPERTY_STATUSES)[number];

/** What any signed-in user may see of a verified home. Its pin is the neighbourhood's, not the door's. */
export const propertySchema = z.object({
  id: z.string(),
  hostId: z.string(),
  hostName: z.string(),
  title: z.string(),
  description: z.string(),
  city: z.string(),
  commune: z.string(),
  lat: z.number(),
  lng: z.number(),
  media: z.array(mediaSchema),
  tourUrl: z.string().nullable(),
  rules: z.string(),
  amenities: z.array(z.enum(AMENITIES)),
  capacity: z.number().int(),
  nightlyXof: z.number().int(),
  status: z.enum(PROPERTY_STATUSES),
  visitedOn: z.string().nullable(),
  verifiedAt: z.string().nullable(),
});
export type Property = z.infer<typeof propertySchema>;

export const nightlyPriceField = amountField(1000, MAX_NIGHTLY_XOF);
const amenitiesField = z
  .array(z.enum(AMENITIES))
  .transform((chosen) =>
    AMENITIES.filter((amenity) => chosen.includes(amenity)),
  );
const mediaField = mediaListField(0, MAX_PROPERTY_MEDIA);

export const listingForm = z.object({
  title: lineField(80),
  description: paragraphsField(2000, 0).default(""),
  city: townField,
  commune: lineField(60, 0).default(""),
  address: lineField(200),
  pin: pinField,
  arrivalNotes: paragraphsField(1000, 0).default(""),
  rules: paragraphsField(2000),
  capacity: countField(1, MAX_GUESTS),
  nightlyXof: nightlyPriceField,
  amenities: amenitiesField.default([]),
  media: mediaField.refine(
    (media) => media.some(({ type }) => type === "photo"),
    problem({
      fr: "Ajoutez au moins une photo.",
      en: "Add at least one photo.",
    }),
  ),
  tourUrl: z
    .string()
    .nullish()
    .transform((typed, context) =>
      typed?.trim() ? parseWithin(context, httpsLinkField, typed) : null,
    ),
});
export type Listing = z.output<typeof listingForm>;

const unchecked = paragraphsField(5000, 0).default("");
/** The same form, unfinished and as it was typed. */
export const listingDraft = z.object({
  title: unchecked.removeDefault(),
  description: unchecked,
  city: unchecked,
  commune: unchecked,
  address: unchecked,
  pin: unchecked,
  arrivalNotes: unchecked,
  rules: unchecked,
  capacity: countField(1, MAX_GUESTS).default(2),
  nightlyXof: unchecked,
  amenities: amenitiesField.default([]),
  media: mediaField.default([]),
  tourUrl: unchecked,
});
export type ListingDraft = z.output<typeof listingDraft>;

/** For its host and for staff: the pin is exact. */
const managedPropertySchema = propertySchema.extend({
  address: z.string(),
  arrivalNotes: z.string(),
  statusReason: z.string().nullable(),
  /** Changes each time the form is submitted. */
  submission: z.number().nullable(),
});

const ownPropertySchema = managedPropertySchema.extend({
  draft: listingDraft.nullable(),
});
export type OwnProperty = z.infer<typeof ownPropertySchema>;

const reviewedPropertySchema = managedPropertySchema.extend({
  /** A number or an e-mail address, to arrange the visit. */
  hostContact: z.string().nullable(),
});
export type ReviewedProperty = z.infer<typeof reviewedPropertySchema>;

export const visitForm = z.object({ visitedOn: dayField });
export const reasonForm = z.object({ reason: paragraphsField(500) });

export const propertyEndpoints = defineEndpoints({
  listOwn: {
    method: "GET",
    path: "/host/properties",
    access: "user",
    summary: "The host's properties, newest first",
    input: pageQuery,
    output: pageOf(ownPropertySchema),
  },
  getOwn: {
    method: "GET",
    path: "/host/properties/:id",
    access: "user",
    summary: "One of the host's properties, with its draft",
    input: byId,
    output: ownPropertySchema,
  },
  saveDraft: {
    method: "PUT",
    path: "/host/properties/:id/draft",
    access: "user",
    summary:
      "Keep an unfinished form, under a UUID that the caller picks for a new property",
    input: listingDraft.merge(byId),
    output: ownPropertySchema,
  },
  discardDraft: {
    method: "DELETE",
    path: "/host/properties/:id/draft",
    access: "user",
    summary: "Drop the draft, and the property too if it was never submitted",
    input: byId,
    output: noOutput,
  },
  submit: {
    method: "PUT",
    path: "/host/properties/:id",
    access: "user",
    summary:
      "Submit a new or edited property; it leaves search until staff verify it",
    input: listingForm.merge(byId),
    output: ownPropertySchema,
  },
  queue: {
    method: "GET",
    path: "/admin/properties",
    access: "staff",
    summary: "Submitted properties by status, the longest wait first",
    input: pageQuery.extend({
      status: z.enum(PROPERTY_STATUSES).exclude(["draft"]).default("pending"),
    }),
    output: pageOf(reviewedPropertySchema),
  },
  review: {
    method: "GET",
    path: "/admin/properties/:id",
    access: "staff",
    summary: "A submitted property, with its address and its host's contact",
    input: byId,
    output: reviewedPropertySchema,
  },
  verify: {
    method: "POST",
    path: "/admin/properties/:id/verify",
    access: "staff",
    summary:
      "Publish a property after the visit; with `submission`, only if it is unchanged",
    input: visitForm.merge(byId).extend({ submission: z.number().nullish() }),
    output: reviewedPropertySchema,
  },
  reject: {
    method: "POST",
    path: "/admin/properties/:id/reject",
    access: "staff",
    summary: "Refuse a pending property, and tell its host why",
    input: reasonForm.merge(byId),
    output: reviewedPropertySchema,
  },
  suspend: {
    method: "POST",
    path: "/admin/properties/:id/suspend",
    access: "staff",
    summary: "Take a verified property out of search; paid stays stand",
    input: reasonForm.merge(byId),
    output: reviewedPropertySchema,
  },
});
