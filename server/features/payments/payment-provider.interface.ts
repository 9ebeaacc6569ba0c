import type { IncomingHttpHeaders } from "node:http";
import type { ProviderMethod } from "@/contract/api/payments.contract";
import type { Language } from "@/contract/language";

export interface CheckoutRequest {
  /** Our reference. It is never sent twice. */
  paymentId: string;
  /** Whole XOF. */
  amount: number;
  language: Language;
  /** Where the payer goes afterwards, paid or not. */
  returnUrl: string;
  /** The provider's webhook address. Adding `/<paymentId>` makes `Webhook.checkout` available. */
  webhookUrl: string;
}

export interface OpenedCheckout {
  providerRef: string;
  checkoutUrl: string;
  /** Until when the provider would take the money. */
  expiresAt: Date;
  /** Whatever the adapter needs again later. Users never see it. */
  secret?: string;
}

export interface Checkout {
  paymentId: string;
  providerRef: string;
  amount: number;
  secret: string | null;
}

export type CheckoutResult =
  | {
      status: "paid";
      amount: number;
      currency: string;
      /** The number that the payer sees in their wallet, by which staff can find the purchase. */
      transactionId?: string | null;
    }
  | { status: "failed" };

export type PaymentEvent = CheckoutResult & { providerRef: string };

export interface Webhook {
  headers: IncomingHttpHeaders;
  body: Buffer;
  checkout: Checkout | undefined;
}

/** A method that throws leaves the outcome unknown, and is called again where that is safe. */
export interface PaymentProvider {
  openCheckout(
    request: CheckoutRequest,
    signal: AbortSignal,
  ): Promise<OpenedCheckout>;
  /** Authenticates the call before anything else. An unreadable event is refused, so the provider sends it again. */
  readWebhook(
    webhook: Webhook,
    signal: AbortSignal,
  ): Promise<PaymentEvent | "ignored" | "unreadable" | "forged">;
  readCheckout(
    checkout: Checkout,
    signal: AbortSignal,
  ): Promise<CheckoutResult | { status: "open" }>;
  /** Stops the checkout from taking money. One that is already over is no error. */
  closeCheckout?(checkout: Checkout, signal: AbortSignal): Promise<void>;
  /** Returns the whole amount, and must be safe to repeat. Without it, staff refund by hand. */
  refund?(
    checkout: Checkout,
    signal: AbortSignal,
  ): Promise<"refunded" | "refused">;
}

export type PaymentProviders = Partial<Record<ProviderMethod, PaymentProvider>>;
