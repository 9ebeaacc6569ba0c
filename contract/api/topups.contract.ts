import { z } from "zod";
import { defineEndpoints, noInput } from "../endpoint";
import { problem } from "../field-messages";
import {
  amountField,
  byId,
  ivorianMobileField,
  lineField,
  parseWithin,
} from "../fields";
import { pageOf, pageQuery } from "../page";
import { MOBILE_OPERATORS } from "../rules/phone";
import { tidyReference } from "../rules/text";

export const TOP_UP_KINDS = ["airtime", "data", "electricity", "bill"] as const;
export type TopUpKind = (typeof TOP_UP_KINDS)[number];

export const TOP_UP_LIMITS: Record<TopUpKind, { min: number; max: number }> = {
  airtime: { min: 100, max: 50_000 },
  data: { min: 1, max: 100_000 },
  electricity: { min: 1_000, max: 200_000 },
  bill: { min: 100, max: 1_000_000 },
};

export const meterField = z
  .string()
  .transform(tidyReference)
  .refine(
    (meter) => /^(\d{11}|\d{13})$/.test(meter),
    problem({
      fr: "Un numéro de compteur compte 11 ou 13 chiffres.",
      en: "A meter number has 11 or 13 digits.",
    }),
  );

const customerNumberField = z
  .string()
  .transform(tidyReference)
  .refine(
    (number) => /^[A-Z0-9/]{4,30}$/.test(number),
    problem({
      fr: "Saisissez la référence client de la facture : 4 à 30 chiffres ou lettres.",
      en: "Enter the customer number on the bill: 4 to 30 digits or letters.",
    }),
  );

function fieldsOf(
  kind: TopUpKind,
  target: z.ZodType<string>,
): { target: z.ZodType<string>; amount: ReturnType<typeof amountField> } {
  const { min, max } = TOP_UP_LIMITS[kind];
  return { target, amount: amountField(min, max) };
}

export const TOP_UP_FIELDS = {
  airtime: fieldsOf("airtime", ivorianMobileField),
  data: fieldsOf("data", ivorianMobileField),
  electricity: fieldsOf("electricity", meterField),
  bill: fieldsOf("bill", customerNumberField),
};

const operatorField = lineField(40, 0).transform((id) => id.toLowerCase());

export const topUpRequestSchema = z
  .object({
    kind: z.enum(TOP_UP_KINDS),
    target: z.string(),
    /** A data bundle has its own price, so there the amount is optional and only compared. */
    amount: z.union([z.number(), z.string()]).optional(),
    /** An id or a name, needed for a bill. The default is that of the number's prefix, or the power company. */
    operator: operatorField.optional(),
    bundleId: lineField(60, 0).optional(),
  })
  .transform((request, context) => {
    const { kind, target, amount } = request;
    if (kind === "data" && !request.bundleId) {
      context.addIssue(
        problem(
          { fr: "Choisissez un forfait.", en: "Choose a bundle." },
          "bundleId",
        ),
      );
    }
    return {
      ...request,
      target: parseWithin(
        context,
        TOP_UP_FIELDS[kind].target,
        target,
        "target",
      ),
      amount:
        kind === "data" && !amount
          ? undefined
          : parseWithin(
              context,
              TOP_UP_FIELDS[kind].amount,
              amount || 0,
              "amount",
            ),
    };
  });
export type TopUpRequest = z.output<typeof topUpRequestSchema>;

const operatorSchema = z.object({
  id: z.string(),
  name: z.string(),
  kinds: z.array(z.enum(TOP_UP_KINDS)),
});
export type TopUpOperator = z.infer<typeof operatorSchema>;

const bundleSchema = z.object({
  id: z.string(),
  operator: z.enum(MOBILE_OPERATORS),
  dataMb: z.number().int(),
  days: z.number().int(),
  priceXof: z.number().int(),
});
export type DataBundle = z.infer<typeof bundleSchema>;

const catalogueSchema = z.object({
  operators: z.array(operatorSchema),
  bundles: z.array(bundleSchema),
});
export type TopUpCatalogue = z.infer<typeof catalogueSchema>;

const billAccountSchema = z.object({
  holder: z.string(),
  /** Null for a prepaid meter. */
  amountDue: z.number().int().nullable(),
});
export type BillAccount = z.infer<typeof billAccountSchema>;

export const topUpSchema = z.object({
  id: z.string(),
  userId: z.string(),
  kind: z.enum(TOP_UP_KINDS),
  target: z.string(),
  operator: z.string(),
  bundleId: z.string().nullable(),
  amount: z.number().int(),
  /** Electricity codes in order, one a line. */
  token: z.string().nullable(),
  channel: z.enum(["app", "whatsapp"]),
  status: z.enum(["pending", "success", "failed", "refunded"]),
  receiptNo: z.string().nullable(),
  paymentId: z.string().nullable(),
  createdAt: z.string(),
});
export type TopUp = z.infer<typeof topUpSchema>;

type TopUpGist = Pick<TopUp, "kind" | "target" | "amount">;

export function isSameTopUp(first: TopUpGist, second: TopUpGist): boolean {
  return (
    first.kind === second.kind &&
    first.target === second.target &&
    first.amount === second.amount
  );
}

/** In groups of four, as on the meter. */
export function formatMeterToken(token: string): string {
  return token.replace(/\d{4}(?=\d)/g, "$& ");
}

export const topUpEndpoints = defineEndpoints({
  catalogue: {
    method: "GET",
    path: "/topup-catalogue",
    access: "user",
    summary: "Operators, billers and data bundles",
    input: noInput,
    output: catalogueSchema,
  },
  lookUp: {
    method: "GET",
    path: "/bill-account",
    access: "user",
    summary: "The holder of a meter or customer number, and the amount due",
    input: z
      .object({
        kind: z.enum(["electricity", "bill"]),
        target: z.string(),
        operator: operatorField.optional(),
      })
      .transform((query, context) => ({
        ...query,
        target: parseWithin(
          context,
          TOP_UP_FIELDS[query.kind].target,
          query.target,
          "target",
        ),
      })),
    output: billAccountSchema,
  },
  create: {
    method: "POST",
    path: "/topups",
    access: "user",
    keyed: true,
    summary: "Reserve airtime, data, electricity or a bill payment",
    input: topUpRequestSchema,
    output: topUpSchema,
  },
  list: {
    method: "GET",
    path: "/topups",
    access: "user",
    summary: "Top-ups that reached payment, newest first",
    input: pageQuery,
    output: pageOf(topUpSchema),
  },
  get: {
    method: "GET",
    path: "/topups/:id",
    access: "user",
    summary: "A top-up",
    input: byId,
    output: topUpSchema,
  },
  claimReviewPrompt: {
    method: "POST",
    path: "/topups/:id/review-prompt",
    access: "user",
    summary:
      "Whether to ask for a review now: after a success, once in 90 days",
    input: byId,
    output: z.object({ ask: z.boolean() }),
  },
});
