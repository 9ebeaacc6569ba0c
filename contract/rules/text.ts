// Control characters and half emojis, which PostgreSQL refuses, and marks that reverse text.
const UNPRINTABLE = /[^\P{Cc}\s]|[\p{Cs}\u200b\u202a-\u202e\u2066-\u2069]/gu;

/** Keeps 30 marks on a letter, Unicode's stream-safe limit: ordering thousands of them takes seconds. */
export function normalize(text: string, form: "NFC" | "NFD"): string {
  return text.replace(/(\p{M}{30})\p{M}+/gu, "$1").normalize(form);
}

export function tidyParagraphs(typed: string): string {
  return normalize(typed.replace(UNPRINTABLE, ""), "NFC")
    .replace(/\r\n?/g, "\n")
    .trim();
}

export function tidyLine(typed: string): string {
  return tidyParagraphs(typed).replace(/\s+/g, " ");
}

/** A form for comparing: no case, accents or punctuation. */
export function foldText(text: string): string {
  return normalize(text, "NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
}

/** A meter, customer or passport number, without the separators that people copy with it. */
export function tidyReference(typed: string): string {
  return typed.replace(/[\s.-]/g, "").toUpperCase();
}
