import {
  PAYMENT_METHOD_NAMES,
  type ProviderMethod,
} from "@/contract/api/payments.contract";
import type { PurchaseState } from "@/contract/api/purchases.contract";
import { defineTexts, type Language } from "@/contract/language";
import { html } from "@/contract/rules/html";
import { formatAsEuros, formatXof } from "@/contract/rules/money";
import { renderPage } from "@/server/platform/web-page";
import type { PurchaseRow } from "../purchases/purchases.queries";

export interface OpenLink {
  purchase: PurchaseRow;
  /** Empty once the link takes no more payments. */
  methods: ProviderMethod[];
}

const texts = defineTexts({
  fr: {
    choose: {
      title: "Payer votre recharge",
      advice: "Vérifiez le numéro, puis choisissez comment payer.",
    },
    pending: {
      title: "En attente de votre paiement",
      advice: "Cette page se met à jour dès que le paiement est confirmé.",
    },
    sending: {
      title: "Paiement reçu",
      advice: "Opération en cours, nous vous préviendrons sur WhatsApp.",
    },
    delivered: {
      title: "Recharge envoyée",
      advice: "Votre reçu vous attend sur WhatsApp et dans l’application.",
    },
    failed: {
      title: "Paiement échoué",
      advice:
        "Rien n’a été débité. Renvoyez votre demande sur WhatsApp pour réessayer.",
    },
    refunded: {
      title: "La recharge n’a pas abouti",
      advice: "Le montant vous est rendu sur votre moyen de paiement.",
    },
    expired: {
      title: "Ce lien n’est plus valable",
      advice:
        "Si vous avez payé, votre reçu est sur WhatsApp. Sinon, renvoyez-y votre demande pour recevoir un nouveau lien.",
    },
  },
  en: {
    choose: {
      title: "Pay for your top-up",
      advice: "Check the number, then choose how to pay.",
    },
    pending: {
      title: "Waiting for your payment",
      advice: "This page updates as soon as the payment is confirmed.",
    },
    sending: {
      title: "Payment received",
      advice: "Operation in progress, we'll notify you on WhatsApp.",
    },
    delivered: {
      title: "Top-up sent",
      advice: "Your receipt is on WhatsApp and in the app.",
    },
    failed: {
      title: "Payment failed",
      advice:
        "Nothing was charged. Send your request on WhatsApp again to retry.",
    },
    refunded: {
      title: "The top-up did not go through",
      advice: "The amount goes back to your payment method.",
    },
    expired: {
      title: "This link is no longer valid",
      advice:
        "If you paid, your receipt is on WhatsApp. If not, send your request there again to get a new link.",
    },
  },
});

const STEPS: Record<PurchaseState, keyof typeof texts.fr> = {
  awaiting_payment: "pending",
  paid: "sending",
  sending: "sending",
  delivered: "delivered",
  failed: "failed",
  refunding: "refunded",
  refunded: "refunded",
};

/** Whoever holds the link sees this, so it names nobody and never offers the balance. */
export function renderPaymentPage(
  link: OpenLink | undefined,
  language: Language,
  problem?: string,
): string {
  if (!link) {
    const { title, advice } = texts[language].expired;
    return renderPage({ language, title, body: html`<p>${advice}</p>` });
  }
  const { amount, state, paymentId, description } = link.purchase;
  const step = paymentId ? STEPS[state] : "choose";
  const { title, advice } = texts[language][step];
  const isWaiting = !problem && (step === "pending" || step === "sending");
  const seconds = link.methods.length > 0 ? 5 : 2;

  return renderPage({
    language,
    title,
    head: html`${isWaiting && html`<meta http-equiv="refresh" content="${seconds}" />`}`,
    body: html`<div class="card">
        <strong>${description[language].title}</strong>
        <p class="amount">${formatXof(amount, language)}</p>
        <small>≈ ${formatAsEuros(amount, language)}</small>
        ${description[language].lines.map(
          ({ label, value }) =>
            html`<p><small>${label}</small><br /><strong>${value}</strong></p>`,
        )}
      </div>
      ${problem ? html`<p role="alert"><strong>${problem}</strong></p>` : html`<p>${advice}</p>`}
      <form method="post">
        ${link.methods.map(
          (method) =>
            html`<button
              name="method"
              value="${method}"
              class="${paymentId && "secondary"}"
            >
              ${PAYMENT_METHOD_NAMES[method][language]}
            </button>`,
        )}
      </form>`,
  });
}
