import { TOP_UP_LIMITS, type TopUpKind } from "@/contract/api/topups.contract";
import type { Language } from "@/contract/language";
import { formatNumber, formatXof } from "@/contract/rules/money";
import type { Reading } from "./read-message";
import { chatTexts } from "./whatsapp.texts";

/** Gives the question to ask, unless the amount is clear and allowed. */
export function askForAmount(
  kind: TopUpKind,
  { amount = 0, isAmountUnclear }: Reading,
  language: Language,
): string | undefined {
  const { min, max } = TOP_UP_LIMITS[kind];
  if (Number.isInteger(amount) && amount >= min && amount <= max)
    return undefined;
  const t = chatTexts[language];
  const question = t.whichAmount(
    formatNumber(min, language),
    formatXof(max, language),
  );
  return isAmountUnclear ? `${t.unclearAmount} ${question}` : question;
}
