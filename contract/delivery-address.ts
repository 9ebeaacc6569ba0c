import { z } from "zod";
import { problem } from "./field-messages";
import { countryField, lineField, phoneField } from "./fields";
import { isCountryCode, readMobile } from "./rules/phone";
import { readPlace } from "./rules/towns";

const communeField = z.string().transform((typed, context) => {
  const { commune } = readPlace(typed);
  if (commune) return commune;
  context.addIssue(
    problem({
      fr: "Choisissez une commune d’Abidjan, comme Cocody ou Yopougon.",
      en: "Choose a commune of Abidjan, such as Cocody or Yopougon.",
    }),
  );
  return z.NEVER;
});

/** Abidjan has no postcodes: a courier finds the landmark, then calls. */
export const abidjanAddressSchema = z.object({
  name: lineField(80),
  phone: phoneField,
  commune: communeField,
  quartier: lineField(80),
  landmark: lineField(200),
});
export type AbidjanAddress = z.infer<typeof abidjanAddressSchema>;

const abroadAddressSchema = z
  .object({
    name: lineField(80),
    phone: lineField(40),
    country: countryField,
    street: lineField(200),
    postcode: lineField(16, 0).default(""),
    city: lineField(80),
  })
  .transform((address, context) => {
    const { phone, country } = address;
    // A number with no calling code belongs to the address's country.
    const reading = readMobile(
      phone,
      isCountryCode(country) ? country : undefined,
    );
    if ("phone" in reading) return { ...address, ...reading };
    context.addIssue(problem(reading.problem, "phone"));
    return z.NEVER;
  });

export const toAbidjanSchema = z.object({
  zone: z.literal("abidjan"),
  address: abidjanAddressSchema,
});
export const toAbroadSchema = z.object({
  zone: z.literal("international"),
  address: abroadAddressSchema,
});
export const destinationSchema = z.discriminatedUnion("zone", [
  toAbidjanSchema,
  toAbroadSchema,
]);
export type Destination = z.output<typeof destinationSchema>;
export type TypedDestination = z.input<typeof destinationSchema>;

/** As an order keeps it. It is never checked again, and its address is empty once the account is erased. */
export const storedDestinationSchema = z.object({
  zone: z.enum(["abidjan", "international"]),
  address: z.record(z.string()),
});
export type StoredDestination = z.infer<typeof storedDestinationSchema>;
