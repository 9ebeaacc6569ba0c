import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js/mobile";
import type { Localized } from "../language";

export const MOBILE_OPERATORS = ["orange", "mtn", "moov"] as const;
export type MobileOperator = (typeof MOBILE_OPERATORS)[number];

const OPERATOR_BY_PREFIX: Record<string, MobileOperator> = {
  "01": "moov",
  "05": "mtn",
  "07": "orange",
};

const problems = {
  invalid: {
    fr: "Ce numéro de mobile n’est pas valide. Vérifiez le pays et les chiffres.",
    en: "This mobile number is not valid. Check the country and the digits.",
  },
  eightDigits: {
    fr: "Les numéros ivoiriens ont maintenant 10 chiffres : ajoutez 01 (Moov), 05 (MTN) ou 07 (Orange) devant.",
    en: "Ivorian numbers now have 10 digits: add 01 (Moov), 05 (MTN) or 07 (Orange) in front.",
  },
  fixedLine: {
    fr: "Ce numéro est une ligne fixe. Saisissez un numéro de mobile.",
    en: "This is a fixed line. Enter a mobile number.",
  },
  notIvorian: {
    fr: "Saisissez un mobile ivoirien : 10 chiffres commençant par 01, 05 ou 07.",
    en: "Enter an Ivorian mobile: 10 digits starting with 01, 05 or 07.",
  },
} satisfies Record<string, Localized>;

export type PhoneReading = { phone: string } | { problem: Localized };

export const isCountryCode: (code: string) => code is CountryCode =
  isSupportedCountry;

/** Drops separators, and the invisible marks that come with a number copied from contacts. */
function compact(typed: string): string {
  return typed
    .replace(/[\s.()/\u200b-\u2015\u202a-\u202e\u2066-\u2069-]/g, "")
    .replace(/^00/, "+");
}

function ivorianDigits(typed: string): string {
  return compact(typed).replace(/^(\+225|225(?=\d{8}))/, "");
}

/** Works from the first two digits, so a form can show it while the user types. */
export function detectOperator(typed: string): MobileOperator | undefined {
  return OPERATOR_BY_PREFIX[ivorianDigits(typed).slice(0, 2)];
}

export function readIvorianMobile(typed: string): PhoneReading {
  const digits = ivorianDigits(typed);
  if (/^0[157]\d{8}$/.test(digits)) return { phone: `+225${digits}` };
  if (/^\d{8}$/.test(digits)) return { problem: problems.eightDigits };
  if (/^2[157]\d{8}$/.test(digits)) return { problem: problems.fixedLine };
  return { problem: problems.notIvorian };
}

/** `country` applies only to a number typed without its calling code. */
export function readMobile(
  typed: string,
  country: CountryCode = "CI",
): PhoneReading {
  const parsed = parsePhoneNumberFromString(compact(typed), {
    defaultCountry: country,
    extract: false,
  });
  if (parsed?.countryCallingCode === "225") return readIvorianMobile(typed);
  return parsed?.isValid()
    ? { phone: parsed.number }
    : { problem: problems.invalid };
}

/** Ivorian numbers are written in five pairs, which the library does not do. */
export function formatPhone(phone: string): string {
  if (phone.startsWith("+225")) {
    return `+225${phone.slice(4).replace(/\d\d/g, " $&")}`;
  }
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
