import { z } from "zod";
import { defineEndpoints, noInput, noOutput } from "../endpoint";
import { amountField, byId, countryField, lineField } from "../fields";
import { pageOf } from "../page";

const zoneSchema = z.object({
  id: z.string(),
  name: z.string(),
  feeXof: z.number().int(),
  countries: z.array(z.string()),
});
export type DeliveryZone = z.infer<typeof zoneSchema>;

export const zoneFormSchema = z.object({
  name: lineField(60),
  feeXof: amountField(0, 500_000),
  countries: z.array(countryField).min(1).max(250),
});

export const zoneEndpoints = defineEndpoints({
  list: {
    method: "GET",
    path: "/delivery-zones",
    access: "user",
    summary: "The countries served abroad and their fees, in one page",
    input: noInput,
    output: pageOf(zoneSchema),
  },
  create: {
    method: "POST",
    path: "/admin/delivery-zones",
    access: "staff",
    summary: "Add a zone; a country belongs to one zone at most",
    input: zoneFormSchema,
    output: zoneSchema,
  },
  update: {
    method: "PUT",
    path: "/admin/delivery-zones/:id",
    access: "staff",
    summary: "Change a zone; orders already placed keep their fee",
    input: zoneFormSchema.merge(byId),
    output: zoneSchema,
  },
  remove: {
    method: "DELETE",
    path: "/admin/delivery-zones/:id",
    access: "staff",
    summary: "Stop delivering to a zone's countries",
    input: byId,
    output: noOutput,
  },
});
