import express from "express";
import { PAYMENT_METHOD_NAMES } from "@/contract/api/payments.contract";
import { defineTexts } from "@/contract/language";
import { html } from "@/contract/rules/html";
import { formatXof } from "@/contract/rules/money";
import { notFound } from "@/server/platform/refusal";
import { renderPage } from "@/server/platform/web-page";
import type { DevPanel } from "../dev-page";
import {
  sendWebhook,
  type CheckoutRecord,
  type CheckoutTicket,
} from "./payment-provider";
import type { Records } from "./records";

const texts = defineTexts({
  fr: {
    rule: "Page d’essai, sans argent réel. Après « Payer », un montant finissant par 13 échoue, un montant finissant par 77 reste en attente, et les autres réussissent.",
    pay: "Payer",
    decline: "Refuser",
    back: "Retour à Somogo",
  },
  en: {
    rule: "A test page, with no real money. After Pay, an amount ending in 13 fails, one ending in 77 stays pending, and the rest succeed.",
    pay: "Pay",
    decline: "Decline",
    back: "Back to Somogo",
  },
});

function readTicket(encoded: string): CheckoutTicket {
  try {
    return JSON.parse(Buffer.from(encoded, "base64url").toString());
  } catch {
    throw notFound();
  }
}

export function checkoutPanel(
  records: Records<CheckoutRecord>,
  port: number,
): DevPanel {
  async function conclude(
    { method, providerRef, amount }: CheckoutTicket,
    declined: boolean,
  ): Promise<void> {
    if (!declined && amount % 100 === 77) return;
    const { status } = await records.setOnce(providerRef, {
      status: declined || amount % 100 === 13 ? "failed" : "paid",
      amount,
    });
    await sendWebhook(
      port,
      method,
      status === "failed"
        ? { providerRef, status }
        : { providerRef, status: "paid", amount, currency: "XOF" },
    );
  }

  const routes = express.Router();
  routes
    .route("/checkout/:ticket")
    .get((request, response) => {
      const { method, amount, language, returnUrl } = readTicket(
        request.params.ticket,
      );
      const t = texts[language];
      const body = html`<div class="card">
          <p class="amount">${formatXof(amount, language)}</p>
          <small>${t.rule}</small>
        </div>
        <form method="post">
          <button>${t.pay}</button>
          <button class="secondary" name="decline" value="yes">
            ${t.decline}
          </button>
        </form>
        <p><a href="${returnUrl}">${t.back}</a></p>`;
      response.send(
        renderPage({
          language,
          title: PAYMENT_METHOD_NAMES[method][language],
          body,
        }),
      );
    })
    .post(express.urlencoded(), async (request, response) => {
      const ticket = readTicket(request.params.ticket);
      await conclude(ticket, Boolean(request.body?.decline));
      const { back } = texts[ticket.language];
      response.send(
        html`<!doctype html><meta name="color-scheme" content="dark" />
          <meta http-equiv="refresh" content="0;url=${ticket.returnUrl}" />
          <a href="${ticket.returnUrl}">${back}</a>`.text,
      );
    });

  return {
    title: "Payments and top-ups",
    routes,
    render: () =>
      html`<p>${texts.en.rule}</p>
        <p>
          The top-up supplier refuses an amount ending in 44. For one ending in
          55 it times out, although it has delivered. Meter 42000000010 gives
          one token, and 04123456784 gives three. A meter or customer number
          ending in 0000 is unknown.
        </p>`,
  };
}
