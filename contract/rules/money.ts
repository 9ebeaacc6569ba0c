import type { Language, Localized } from "../language";

const XOF_PER_EURO = 655.957;

export const CURRENCY_NAMES: Localized = { fr: "FCFA", en: "XOF" };

// U+00A0, because the narrow space that Intl prints is missing from many PDF fonts.
const SPACE = "\u00a0";

export function formatNumber(value: number, language: Language): string {
  return String(value).replace(
    /\B(?=(\d{3})+$)/g,
    language === "fr" ? SPACE : ",",
  );
}

export function formatXof(amount: number, language: Language): string {
  return `${formatNumber(amount, language)}${SPACE}${CURRENCY_NAMES[language]}`;
}

/** The euro value of an XOF amount. It is only ever shown: charges are in XOF. */
export function formatAsEuros(amountXof: number, language: Language): string {
  const cents = Math.round((amountXof * 100) / XOF_PER_EURO);
  const euros = formatNumber(Math.trunc(cents / 100), language);
  const decimals = String(cents % 100).padStart(2, "0");
  return language === "fr"
    ? `${euros},${decimals}${SPACE}€`
    : `€${euros}.${decimals}`;
}

/** Rounds half up, in integers. */
export function percentOf(amount: number, percent: number): number {
  return Math.floor((amount * percent + 50) / 100);
}

const TYPED_NUMBER =
  /^(\d+|[1-9]\d{0,2}(?:[\s.,]\d{3})+)\s*(?:f|frs?|francs?)?\s*(?:cfa|xof)?$/i;

/** Reads `5000`, `5 000`, `5.000 F` or `5,000 fcfa`. Decimals give null: XOF has none. */
export function parseWholeNumber(typed: string): number | null {
  const digits = TYPED_NUMBER.exec(typed.trim().replace(/\s+/g, " "))?.[1];
  return digits === undefined ? null : Number(digits.replace(/\D/g, ""));
}
