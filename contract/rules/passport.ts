import { normalize } from "./text";

/** Letters that lose more than an accent (ICAO 9303, part 3). */
const SPELLED_OUT: Record<string, string> = {
  Æ: "AE",
  Œ: "OE",
  Ø: "OE",
  Þ: "TH",
  Ð: "D",
  Đ: "D",
  Ł: "L",
};

/** Keyboards put a space after the `N'` of N'Guessan. */
const APOSTROPHE_THEN_SPACE = /(\b[A-Z])['’]\s+/g;

/** A name as a passport's machine zone has it, and so as a ticket must. Digits and other scripts remain. */
export function printedName(typed: string): string {
  return normalize(typed.toUpperCase(), "NFD")
    .replace(/[ÆŒØÞÐĐŁ]/g, (letter) => SPELLED_OUT[letter] ?? letter)
    .replace(APOSTROPHE_THEN_SPACE, "$1")
    .replace(/[\u0300-\u036f\u00ad\u200b-\u200f'‘’ʼ`´."()]/g, "")
    .replace(/[\s,<\u2010-\u2015-]+/g, " ")
    .trim();
}

const ADVISED_MONTHS = 6;

/** Many countries want six months of validity left on the last day of the trip. */
export function passportValidity(
  expiry: string,
  lastDay: string,
): "expired" | "short" | "valid" {
  if (expiry < lastDay) return "expired";
  return wholeMonths(lastDay, expiry) < ADVISED_MONTHS ? "short" : "valid";
}

/** Between two `YYYY-MM-DD` days. */
export function wholeMonths(from: string, to: string): number {
  const monthOf = (day: string): number =>
    Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
  return monthOf(to) - monthOf(from) - (to.slice(8) < from.slice(8) ? 1 : 0);
}
