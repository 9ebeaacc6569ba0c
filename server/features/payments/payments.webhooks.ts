import express, { type Router } from "express";
import { PROVIDER_METHODS } from "@/contract/api/payments.contract";
import { idField } from "@/contract/fields";
import { MAX_JSON_KB } from "@/server/platform/api-router";
import { askOutside } from "@/server/platform/outside-call";
import type { Platform } from "@/server/platform/platform.interface";
import { Refusal } from "@/server/platform/refusal";
import type { PaymentProviders } from "./payment-provider.interface";
import { findCheckout } from "./payments.queries";
import type { Settlement } from "./settlement.interface";

export function paymentWebhooks(
  { db, log }: Platform,
  providers: PaymentProviders,
  settlement: Settlement,
): Router {
  const router = express.Router();
  const readBytes = express.raw({
    type: () => true,
    limit: `${MAX_JSON_KB}kb`,
  });

  for (const method of PROVIDER_METHODS) {
    const provider = providers[method];
    if (!provider) continue;
    router.post<string, { paymentId?: string }>(
      `/${method}{/:paymentId}`,
      readBytes,
      async (request, response) => {
        const { headers, body = Buffer.alloc(0), params } = request;
        const paymentId =
          params.paymentId && idField.safeParse(params.paymentId).data;
        const stored = paymentId
          ? await findCheckout(db, paymentId)
          : undefined;
        const checkout = stored?.method === method ? stored : undefined;

        const event = await askOutside(
          log,
          `reading a ${method} webhook`,
          (signal) => provider.readWebhook({ headers, body, checkout }, signal),
        );
        if (event === "forged") {
          throw new Refusal(401, "forged_webhook", {
            fr: "Signature invalide.",
            en: "Invalid signature.",
          });
        }
        if (event === "unreadable") {
          log.warn({ method }, "signed webhook that cannot be read");
          return void response.sendStatus(400);
        }
        if (event !== "ignored") await settlement.settle(method, event);
        response.end();
      },
    );
  }
  return router;
}
