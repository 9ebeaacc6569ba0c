import { z } from "zod";
import { defineEndpoints, noOutput } from "../endpoint";
import { problem } from "../field-messages";
import { byId, countryField, dayField } from "../fields";
import { pageOf, pageQuery } from "../page";
import { printedName } from "../rules/passport";
import { tidyReference } from "../rules/text";

/** Airlines take only these two. */
export const PASSPORT_SEXES = ["female", "male"] as const;

/** The length of the name field in a passport's machine zone. */
const MAX_NAME_LENGTH = 39;

const nameField = z
  .string()
  .transform(printedName)
  .pipe(
    z
      .string()
      .min(1)
      .max(MAX_NAME_LENGTH)
      .refine(
        (name) => /^[A-Z ]*$/.test(name),
        problem({
          fr: "Utilisez les lettres latines du passeport, sans chiffre ni symbole.",
          en: "Use the passport’s Latin letters, with no digit or symbol.",
        }),
      ),
  );

/** An empty date input is a missing date, not a wrong one. */
export const pickedDayField = z.string().min(1).pipe(dayField);

export const identitySchema = z.object({
  surname: nameField,
  /** Null for a passport with a single name. Empty is refused, as a field left out by mistake. */
  givenNames: nameField.nullable(),
  sex: z.enum(PASSPORT_SEXES),
  birthDate: pickedDayField,
  nationality: countryField,
  passportNumber: z.string().transform(tidyReference),
  passportExpiry: pickedDayField,
});
/** A person as their passport has them. */
export type Identity = z.output<typeof identitySchema>;

const travellerSchema = z.object({
  id: z.string(),
  surname: z.string(),
  givenNames: z.string().nullable(),
  sex: z.enum(PASSPORT_SEXES),
  birthDate: z.string(),
  nationality: z.string(),
  /** The last two characters. The number itself never leaves the server for a phone. */
  passportEnding: z.string(),
  passportExpiry: z.string(),
});
export type Traveller = z.infer<typeof travellerSchema>;

export const travellerEndpoints = defineEndpoints({
  list: {
    method: "GET",
    path: "/travellers",
    access: "user",
    summary: "Travellers saved while booking a flight, newest first",
    input: pageQuery,
    output: pageOf(travellerSchema),
  },
  remove: {
    method: "DELETE",
    path: "/travellers/:id",
    access: "user",
    summary: "Forget a saved traveller",
    input: byId,
    output: noOutput,
  },
});
