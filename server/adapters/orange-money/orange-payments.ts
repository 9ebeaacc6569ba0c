import { hash } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { addMinutes } from "date-fns/addMinutes";
import { z } from "zod";
import type { PaymentProvider } from "@/server/features/payments/payment-provider.interface";
import type { Clock } from "@/server/platform/clock";
import { isSameSecret } from "@/server/platform/keys";
import { readJson } from "../outside-http";
import { createOrangeApi, type OrangeSettings } from "./orange-api";

/** Orange takes addresses of 120 characters, and our longest path, the notification's, has 66. */
export const MAX_PUBLIC_URL_LENGTH = 54;
const PAY_TOKEN_MINUTES = 10;
/** Orange may never repeat a notification, so a status call that fails or lags behind it is tried again. */
const STATUS_WAITS_MS = [0, 250, 1000, 2000, 4000];

const openedSchema = z.object({
  pay_token: z.string(),
  notif_token: z.string().min(1),
  payment_url: z.string().url(),
});
const statusSchema = z.object({
  status: z.string(),
  txnid: z.string().nullish(),
});
const notificationSchema = z.object({ notif_token: z.string() });

/** What is stored as the checkout's secret. */
const tokensSchema = z.object({
  payToken: z.string(),
  notifTokenHash: z.string(),
});
type Tokens = z.output<typeof tokensSchema>;

const readTokens = (secret: string | null): Tokens =>
  tokensSchema.parse(readJson(secret ?? ""));

/** An order id has 30 characters at most: in base 36, a UUID takes 25. */
function orderIdFor(paymentId: string): string {
  return BigInt(`0x${paymentId.replaceAll("-", "")}`)
    .toString(36)
    .padStart(25, "0");
}

export function createOrangePayments(
  settings: OrangeSettings,
  clock: Clock,
): PaymentProvider {
  const call = createOrangeApi(settings, clock);

  const readCheckout: PaymentProvider["readCheckout"] = async (
    { providerRef, amount, secret },
    signal,
  ) => {
    const { payToken } = readTokens(secret);
    const body = { order_id: providerRef, amount, pay_token: payToken };
    const { status, txnid } = await call(
      { path: "/transactionstatus", body, schema: statusSchema },
      signal,
    );
    // The reply names no amount: it is about the order and the amount that we named.
    if (status === "SUCCESS")
      return { status: "paid", amount, currency: "XOF", transactionId: txnid };
    return {
      status: status === "FAILED" || status === "EXPIRED" ? "failed" : "open",
    };
  };

  return {
    readCheckout,

    async openCheckout(request, signal) {
      const orderId = orderIdFor(request.paymentId);
      const body = {
        merchant_key: settings.merchantKey,
        currency: settings.currency,
        order_id: orderId,
        amount: request.amount,
        return_url: request.returnUrl,
        cancel_url: request.returnUrl,
        // The notification names no order, so its address does.
        notif_url: `${request.webhookUrl}/${request.paymentId}`,
        // The only language that Orange documents.
        lang: "fr",
        reference: "Somogo",
      };
      const opened = await call(
        { path: "/webpayment", body, schema: openedSchema },
        signal,
      );
      const tokens: Tokens = {
        payToken: opened.pay_token,
        notifTokenHash: hash("sha256", opened.notif_token),
      };
      return {
        providerRef: orderId,
        checkoutUrl: opened.payment_url,
        expiresAt: addMinutes(clock.now(), PAY_TOKEN_MINUTES),
        secret: JSON.stringify(tokens),
      };
    },

    async readWebhook({ body, checkout }, signal) {
      const notification = notificationSchema.safeParse(readJson(body)).data;
      const isGenuine =
        checkout &&
        notification &&
        isSameSecret(
          hash("sha256", notification.notif_token),
          readTokens(checkout.secret).notifTokenHash,
        );
      if (!isGenuine) return "forged";

      // A notification is unsigned, so only the status call is believed.
      let cause: unknown;
      for (const wait of STATUS_WAITS_MS) {
        await sleep(wait, null, { signal });
        try {
          const result = await readCheckout(checkout, signal);
          if (result.status !== "open")
            return { ...result, providerRef: checkout.providerRef };
        } catch (error) {
          cause = error;
        }
      }
      throw new Error("Orange Money did not confirm its notification", {
        cause,
      });
    },
  };
}
