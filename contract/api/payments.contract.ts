import { z } from "zod";
import { defineEndpoints } from "../endpoint";
import { amountField, byId, idField } from "../fields";
import type { Localized } from "../language";

export const PROVIDER_METHODS = ["card", "wave", "orange_money"] as const;
export type ProviderMethod = (typeof PROVIDER_METHODS)[number];
export const PAYMENT_METHODS = [...PROVIDER_METHODS, "balance"] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, Localized> = {
  card: { fr: "Carte bancaire", en: "Bank card" },
  wave: { fr: "Wave", en: "Wave" },
  orange_money: { fr: "Orange Money", en: "Orange Money" },
  balance: { fr: "Solde Somogo", en: "Somogo balance" },
};

export const PURPOSES = [
  "order",
  "stay",
  "flight",
  "esim",
  "topup",
  "wallet",
] as const;
export type Purpose = (typeof PURPOSES)[number];

export const MAX_PAYMENT_XOF = 1_000_000_000;

export const paymentSchema = z.object({
  id: z.string(),
  userId: z.string(),
  method: z.enum(PAYMENT_METHODS),
  amount: z.number().int(),
  currency: z.enum(["XOF", "EUR"]),
  status: z.enum(["pending", "succeeded", "failed", "refunded"]),
  providerRef: z.string(),
  purpose: z.enum(PURPOSES),
  targetId: z.string(),
  /** The provider's page. The balance has none. */
  checkoutUrl: z.string().nullable(),
  createdAt: z.string(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const paymentEndpoints = defineEndpoints({
  create: {
    method: "POST",
    path: "/payments",
    access: "user",
    keyed: true,
    summary: "Pay for a reservation; another method replaces a pending payment",
    input: z.object({
      method: z.enum(PAYMENT_METHODS),
      amount: amountField(1, MAX_PAYMENT_XOF),
      purpose: z.enum(PURPOSES),
      targetId: idField,
      /** Where the provider's page sends the payer afterwards. */
      returnTo: z.enum(["web", "app"]).default("web"),
    }),
    output: paymentSchema,
  },
  get: {
    method: "GET",
    path: "/payments/:id",
    access: "user",
    summary: "A payment, for polling",
    input: byId,
    output: paymentSchema,
  },
});
