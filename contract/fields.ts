import { z } from "zod";
import { problem } from "./field-messages";
import { inEachLanguage } from "./language";
import { readCountry } from "./rules/countries";
import { formatXof, parseWholeNumber } from "./rules/money";
import {
  isCountryCode,
  readIvorianMobile,
  readMobile,
  type PhoneReading,
} from "./rules/phone";
import { tidyLine, tidyParagraphs } from "./rules/text";

export const idField = z.string().uuid().toLowerCase();
export const byId = z.object({ id: idField });

const isPlausibleYear = (date: string): boolean => /^(19|20)\d\d-/.test(date);
/** A calendar day, `YYYY-MM-DD`. */
export const dayField = z.string().trim().date().refine(isPlausibleYear);
/** An ISO 8601 instant, as UTC. */
export const instantField = z
  .string()
  .datetime({ offset: true })
  .refine((instant) => isPlausibleYear(instant) && !isNaN(Date.parse(instant)))
  .transform((instant) => new Date(instant).toISOString());

/** One line of typed text. */
export function lineField(max: number, min = 1): z.ZodType<string> {
  return z.string().transform(tidyLine).pipe(z.string().min(min).max(max));
}

/** Typed text that keeps its line breaks. */
export function paragraphsField(max: number, min = 1): z.ZodType<string> {
  return z
    .string()
    .transform(tidyParagraphs)
    .pipe(z.string().min(min).max(max));
}

type NumberField = z.ZodType<number, z.ZodTypeDef, number | string>;

const typedNumber: NumberField = z
  .union([z.number(), z.string()])
  .transform((value, context) => {
    const parsed = typeof value === "number" ? value : parseWholeNumber(value);
    if (parsed !== null && Number.isInteger(parsed)) return parsed;
    context.addIssue({
      ...problem({
        fr: "Saisissez un nombre entier, sans décimales.",
        en: "Enter a whole number, with no decimals.",
      }),
      fatal: true,
    });
    return z.NEVER;
  });

/** A whole number, sent as such or as typed (`5 000`). */
export function countField(min: number, max: number): NumberField {
  return typedNumber.pipe(z.number().min(min).max(max));
}

export function amountField(min: number, max: number): NumberField {
  const range = inEachLanguage((language) => [
    formatXof(min, language),
    formatXof(max, language),
  ]);
  return typedNumber.refine(
    (amount) => amount >= min && amount <= max,
    problem({
      fr: `Le montant doit être compris entre ${range.fr.join(" et ")}.`,
      en: `The amount must be between ${range.en.join(" and ")}.`,
    }),
  );
}

/** An ISO 3166 two-letter code, given as such or by name. */
export const countryField = z
  .string()
  .trim()
  .transform(readCountry)
  .refine(
    (code): boolean => isCountryCode(code),
    problem({ fr: "Choisissez un pays.", en: "Choose a country." }),
  );

function acceptPhone(reading: PhoneReading, context: z.RefinementCtx): string {
  if ("phone" in reading) return reading.phone;
  context.addIssue({ ...problem(reading.problem), fatal: true });
  return z.NEVER;
}

/** A mobile number of any country, as E.164. Without a calling code it is Ivorian. */
export const phoneField = z
  .string()
  .transform((typed, context) => acceptPhone(readMobile(typed), context));

export const ivorianMobileField = z
  .string()
  .transform((typed, context) =>
    acceptPhone(readIvorianMobile(typed), context),
  );

const emailAddress = z.string().max(254).email();
export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .refine(
    (address) => emailAddress.safeParse(address).success,
    problem({
      fr: "Cette adresse e-mail n’est pas valide.",
      en: "This e-mail address is not valid.",
    }),
  );

/** Runs the schema that another value picks, and reports its issues at `path`. */
export function parseWithin<Value>(
  context: z.RefinementCtx,
  schema: z.ZodType<Value, z.ZodTypeDef, unknown>,
  value: unknown,
  ...path: string[]
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  for (const issue of result.error.issues) {
    // With no message, the caller's error map words the issue.
    context.addIssue({
      ...issue,
      message: undefined,
      path: [...path, ...issue.path],
    });
  }
  return z.NEVER;
}
