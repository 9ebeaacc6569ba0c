import { differenceInMinutes } from "date-fns/differenceInMinutes";
import express, { type Router } from "express";
import type { ProviderMethod } from "@/contract/api/payments.contract";
import { HOLD_MINUTES } from "@/contract/api/purchases.contract";
import { languageOf } from "@/server/platform/api-router";
import type { Platform } from "@/server/platform/platform.interface";
import { Refusal } from "@/server/platform/refusal";
import { findPurchase } from "../purchases/purchases.queries";
import type { Purchases } from "../purchases/purchases.service";
import { PAYMENT_PAGE, paymentLinkFor, purchaseIdIn } from "./payment-link";
import { renderPaymentPage, type OpenLink } from "./payment-page";

/** The link takes payments for 15 minutes, then shows the outcome until it is this old. */
const OUTCOME_MINUTES = 60;

export function paymentPageRoutes(
  platform: Platform,
  purchases: Purchases,
  methods: ProviderMethod[],
): Router {
  const { db, clock } = platform;

  async function openLink(token: string): Promise<OpenLink | undefined> {
    const id = purchaseIdIn(platform, token);
    const purchase = id && (await findPurchase(db, id));
    if (!purchase) return undefined;
    const age = differenceInMinutes(clock.now(), purchase.createdAt);
    const isPayable =
      purchase.state === "awaiting_payment" && age < HOLD_MINUTES;
    if (isPayable) return { purchase, methods };
    return purchase.paymentId && age < OUTCOME_MINUTES
      ? { purchase, methods: [] }
      : undefined;
  }

  const router = express.Router();
  router
    .route(`${PAYMENT_PAGE}/:token`)
    .all((_request, response, next) => {
      response.setHeader("Cache-Control", "no-store");
      next();
    })
    .get(async (request, response) => {
      const link = await openLink(request.params.token);
      response
        .status(link ? 200 : 404)
        .send(renderPaymentPage(link, languageOf(request)));
    })
    .post(express.urlencoded({ limit: "1kb" }), async (request, response) => {
      const language = languageOf(request);
      const link = await openLink(request.params.token);
      const method = link?.methods.find((one) => one === request.body?.method);
      if (!link || !method) return response.redirect(303, request.path);

      const { id, userId, purpose, amount } = link.purchase;
      const returnUrl = paymentLinkFor(platform, id);
      try {
        const { checkoutUrl } = await purchases.pay(
          { user: { id: userId } },
          { method, amount, purpose, targetId: id, language, returnUrl },
        );
        response.redirect(303, checkoutUrl ?? returnUrl);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        response
          .status(error.status)
          .send(renderPaymentPage(link, language, error.text[language]));
      }
    });
  return router;
}
