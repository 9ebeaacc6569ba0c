import { PAYMENT_METHOD_NAMES } from "@/contract/api/payments.contract";
import type { Purchase } from "@/contract/api/purchases.contract";
import { formatMeterToken } from "@/contract/api/topups.contract";
import type { Language } from "@/contract/language";
import { html } from "@/contract/rules/html";
import { formatXof } from "@/contract/rules/money";
import { factsTable, printedPage } from "@/core/documents/printed-page";
import { formatInstant } from "@/contract/rules/dates";
import type { Fact } from "../components/FactRows";
import { receiptTexts } from "./receipts.texts";

export function receiptFacts(purchase: Purchase, language: Language): Fact[] {
  const t = receiptTexts[language];
  const { description, receiptNo, method, deliveredAt, createdAt } = purchase;
  return [
    ...description.lines,
    ...(receiptNo ? [{ label: t.reference, value: receiptNo }] : []),
    { label: t.date, value: formatInstant(deliveredAt ?? createdAt, language) },
    ...(method
      ? [{ label: t.method, value: PAYMENT_METHOD_NAMES[method][language] }]
      : []),
  ];
}

/** Numbered when there are several, and in groups of four as on the meter. */
export function receiptTokens(
  { codes }: Purchase,
  language: Language,
): (Fact & { shownAs: string })[] {
  const t = receiptTexts[language];
  return codes.map((value, index) => ({
    label: codes.length > 1 ? t.tokenStep(index + 1, codes.length) : t.token,
    value,
    shownAs: formatMeterToken(value),
  }));
}

export function tokenHelp({ codes }: Purchase, language: Language): string {
  return receiptTexts[language][codes.length > 1 ? "tokensHelp" : "tokenHelp"];
}

export function receiptDocument(
  purchase: Purchase,
  language: Language,
): string {
  const t = receiptTexts[language];
  const tokens = receiptTokens(purchase, language);
  const facts = [
    { label: t.amount, value: formatXof(purchase.amount, language) },
    ...receiptFacts(purchase, language),
    { label: t.status, value: t.states[purchase.state] },
  ];
  return printedPage(
    language,
    `${t.receipt} ${purchase.receiptNo}`,
    html`<h2>${purchase.description.title}</h2>
      ${factsTable(facts)}
      ${tokens.length > 0 && html`<p>${tokenHelp(purchase, language)}</p>`}
      ${tokens.map(
        ({ label, shownAs }) =>
          html`<small>${label}</small>
            <p class="code">${shownAs}</p>`,
      )}`,
  );
}
