// Control characters and half emojis, which PostgreSQL refuses, and marks that reverse text.
const UNPRINTABLE = /[^\P{Cc}\s]|[\p{Cs}\u200b\u202a-\u202e\u2066-\u2069]/gu;

export function tidyParagraphs(typed: string): string {
  return typed
    .replace(UNPRINTABLE, "")
    .replace(/\r\n?/g, "\n")
    .normalize("NFC")
    .trim();
}

export function tidyLine(typed: string): string {
  return tidyParagraphs(typed).replace(/\s+/g, " ");
}

/** A form for comparing: no case, accents or punctuation. */
export function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
}
