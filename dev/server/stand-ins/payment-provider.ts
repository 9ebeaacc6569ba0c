import { createHmac } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import type { ProviderMethod } from "@/contract/api/payments.contract";
import type { Language } from "@/contract/language";
import type {
  PaymentEvent,
  PaymentProvider,
} from "@/server/features/payments/payment-provider.interface";
import type { Clock } from "@/server/platform/clock";
import { WEBHOOK_BASE } from "@/server/platform/http-app";
import { isSameSecret } from "@/server/platform/keys";
import type { Records } from "./records";

const SIGNATURE_HEADER = "stand-in-signature";
const CHECKOUT_LIFETIME_MS = 30 * 60_000;

/** A checkout with no record is still open. */
export interface CheckoutRecord {
  status: "paid" | "failed" | "refunded";
  amount: number;
}

/** Travels in the checkout's address, so opening one stores nothing. */
export interface CheckoutTicket {
  method: ProviderMethod;
  providerRef: string;
  amount: number;
  language: Language;
  returnUrl: string;
}

const sign = (body: Buffer | string): string =>
  createHmac("sha256", "development webhook secret").update(body).digest("hex");

/** Calls the real webhook over HTTP, signed, and gives its status. */
export async function sendWebhook(
  port: number,
  method: ProviderMethod,
  event: PaymentEvent,
): Promise<number | undefined> {
  const body = JSON.stringify(event);
  const request = http.request({
    host: "127.0.0.1",
    port,
    method: "POST",
    path: `${WEBHOOK_BASE}/${method}`,
    headers: { [SIGNATURE_HEADER]: sign(body) },
  });
  const [response] = (await once(request.end(body), "response")) as [
    http.IncomingMessage,
  ];
  return response.resume().statusCode;
}

export function standInProvider(
  method: ProviderMethod,
  records: Records<CheckoutRecord>,
  publicUrl: string,
  clock: Clock,
): PaymentProvider {
  const provider: PaymentProvider = {
    async openCheckout({ paymentId, amount, language, returnUrl }) {
      const providerRef = `${method}-${paymentId}`;
      const ticket: CheckoutTicket = {
        method,
        providerRef,
        amount,
        language,
        returnUrl,
      };
      return {
        providerRef,
        checkoutUrl: `${publicUrl}/dev/checkout/${Buffer.from(JSON.stringify(ticket)).toString("base64url")}`,
        expiresAt: new Date(clock.now().getTime() + CHECKOUT_LIFETIME_MS),
      };
    },
    async readWebhook({ headers, body }) {
      return isSameSecret(String(headers[SIGNATURE_HEADER]), sign(body))
        ? JSON.parse(body.toString())
        : "forged";
    },
    async readCheckout({ providerRef }) {
      const record = await records.get(providerRef);
      if (!record) return { status: "open" };
      return record.status === "failed"
        ? { status: "failed" }
        : { status: "paid", amount: record.amount, currency: "XOF" };
    },
  };
  // Like the real one, Orange Money can neither close a checkout nor refund.
  if (method === "orange_money") return provider;
  return {
    ...provider,
    async closeCheckout({ providerRef, amount }) {
      await records.setOnce(providerRef, { status: "failed", amount });
    },
    async refund({ providerRef, amount }) {
      await records.set(providerRef, { status: "refunded", amount });
      return "refunded";
    },
  };
}
