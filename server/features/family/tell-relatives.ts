import { formatMeterToken } from "@/contract/api/topups.contract";
import type { Language } from "@/contract/language";
import { formatXof } from "@/contract/rules/money";
import type { OutcomeListener } from "../purchases/product.interface";
import type { PurchaseRow } from "../purchases/purchases.queries";
import { sendLater } from "../whatsapp/outbox.service";
import { relativeTexts } from "./family.texts";
import { recordTopUp } from "./relatives.queries";
import { markRequestPaid } from "./requests.queries";

function wordDelivery(
  { description, amount, codes }: PurchaseRow,
  payerName: string,
  language: Language,
): string {
  const t = relativeTexts[language];
  const paid = t.paid(
    payerName,
    formatXof(amount, language),
    description[language].title,
  );
  const tokens = codes.map(formatMeterToken);
  if (tokens.length === 0) return paid;
  const lines =
    tokens.length === 1
      ? [t.enterToken, ...tokens]
      : [
          t.enterTokens,
          ...tokens.map((token, index) => `${index + 1}) ${token}`),
        ];
  return [paid, ...lines].join("\n");
}

/** Answers the relative who asked for a top-up. Unasked, only a token is worth an SMS. */
export const tellRelatives: OutcomeListener = async (tx, purchase, outcome) => {
  if (outcome !== "delivered") return;
  for (const relative of await recordTopUp(tx, purchase)) {
    const { id, userId, senderId, phone, payerName } = relative;
    const request = senderId
      ? await markRequestPaid(tx, id, purchase)
      : undefined;
    if (!request && !(phone && purchase.codes.length > 0)) continue;
    sendLater(
      tx,
      { userId, senderId: request && senderId, smsTo: phone },
      { text: wordDelivery(purchase, payerName, request?.language ?? "fr") },
    );
  }
};
