import { z } from "zod";
import { defineEndpoints, noInput, noOutput } from "../endpoint";
import { problem } from "../field-messages";
import { byId, lineField } from "../fields";
import { pageOf, pageQuery } from "../page";
import { helpRequestSchema } from "./help.contract";
import { paymentSchema } from "./payments.contract";
import { PAYOUT_STATES } from "./payouts.contract";
import { purchaseSchema } from "./purchases.contract";
import { transferSchema } from "./transfers.contract";

/** How long an outcome may stay unknown before staff see it, and may settle it. */
export const STUCK_MINUTES = 30;
export const MIN_SEARCH_LENGTH = 4;

export const PURCHASE_QUEUES = ["help", "stuck"] as const;
export type PurchaseQueue = (typeof PURCHASE_QUEUES)[number];

const count = z.number().int();

const overviewSchema = z.object({
  help: count,
  stuck: count,
  refund: count,
  payout: count,
  debt: count,
  differences: count,
});
export type DeskOverview = z.infer<typeof overviewSchema>;

const deskPurchaseSchema = purchaseSchema
  .pick({ id: true, purpose: true, amount: true, state: true, createdAt: true })
  .extend({
    title: z.string(),
    /** Empty for a deleted account. */
    customerName: z.string(),
    /** In the help queue, the user's message. */
    question: z.string().optional(),
    /** In the stuck queue, what has no known outcome. */
    stuckStep: z.enum(["delivery", "refund", "payout"]).optional(),
  });
export type DeskPurchase = z.infer<typeof deskPurchaseSchema>;

const purchaseFileSchema = z.object({
  purchase: purchaseSchema,
  customer: z.object({
    name: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    deletedAt: z.string().nullable(),
  }),
  payments: z.array(
    paymentSchema
      .pick({
        id: true,
        method: true,
        amount: true,
        status: true,
        providerRef: true,
        createdAt: true,
      })
      .extend({
        transactionId: z.string().nullable(),
        refundStatus: z.enum(["pending", "manual", "done"]).nullable(),
        refundReference: z.string().nullable(),
      }),
  ),
  payout: z
    .object({
      id: z.string(),
      amount: count,
      state: z.enum(PAYOUT_STATES),
      reference: z.string().nullable(),
    })
    .optional(),
  transfers: z.array(transferSchema),
  help: z.array(helpRequestSchema),
  actions: z.array(
    z.object({
      /** The endpoint's method and path. */
      action: z.string(),
      staffName: z.string(),
      succeeded: z.boolean(),
      createdAt: z.string(),
    }),
  ),
  isOwn: z.boolean(),
  isRefundable: z.boolean(),
  /** What staff may report, having asked the supplier of a stuck delivery. */
  verdicts: z.array(z.enum(["undelivered", "delivered"])),
  verdictReference: z.string().optional(),
  needsCodes: z.boolean(),
});
export type PurchaseFile = z.infer<typeof purchaseFileSchema>;

const providerAnswerSchema = z.object({
  paymentId: z.string(),
  status: z.enum(["paid", "failed", "open", "unknown"]),
});
export type ProviderAnswer = z.infer<typeof providerAnswerSchema>;

const TOKEN_DIGITS = /\d{20}/g;

export const verdictSchema = z.object({
  outcome: purchaseFileSchema.shape.verdicts.element,
  /** The supplier's ticket or transaction number. */
  reference: lineField(100, 4),
  /** Electricity tokens as typed, in order. */
  codes: z
    .string()
    .max(500)
    .transform((typed) => typed.replace(/[\s,;-]/g, ""))
    .refine(
      (digits) => digits.replace(TOKEN_DIGITS, "") === "",
      problem({
        fr: "Chaque code compte 20 chiffres.",
        en: "Each token has 20 digits.",
      }),
    )
    .transform((digits): string[] => digits.match(TOKEN_DIGITS) ?? [])
    .default(""),
});

const differenceSchema = z.object({
  id: z.string(),
  kind: z.enum([
    "payment",
    "refund_due",
    "refund",
    "load",
    "payout",
    "debt",
    "purchase",
    "balance",
    "closed_balance",
    "account",
  ]),
  /** The id of the record, or the name of the ledger account. */
  subject: z.string(),
  purchaseId: z.string().nullable(),
  expected: count,
  found: count,
});
export type Difference = z.infer<typeof differenceSchema>;

const reconciliationSchema = z.object({
  checkedAt: z.string(),
  count,
  /** The hundred largest. */
  differences: z.array(differenceSchema),
});
export type Reconciliation = z.infer<typeof reconciliationSchema>;

export const deskEndpoints = defineEndpoints({
  overview: {
    method: "GET",
    path: "/admin/desk",
    access: "staff",
    summary: "How many items wait in each queue",
    input: noInput,
    output: overviewSchema,
  },
  search: {
    method: "GET",
    path: "/admin/desk/purchases",
    access: "staff",
    summary:
      "Find purchases by phone, e-mail, meter, receipt or provider reference",
    input: pageQuery.extend({ query: lineField(254, MIN_SEARCH_LENGTH) }),
    output: pageOf(deskPurchaseSchema),
  },
  queue: {
    method: "GET",
    path: "/admin/desk/queue",
    access: "staff",
    summary: "Purchases with a question or an unknown outcome, oldest first",
    input: pageQuery.extend({ name: z.enum(PURCHASE_QUEUES) }),
    output: pageOf(deskPurchaseSchema),
  },
  file: {
    method: "GET",
    path: "/admin/desk/purchases/:id",
    access: "staff",
    summary: "All that is known of a purchase",
    input: byId,
    output: purchaseFileSchema,
  },
  recheck: {
    method: "POST",
    path: "/admin/desk/purchases/:id/recheck",
    access: "staff",
    summary:
      "Ask the provider and the supplier again; it never marks anything paid",
    input: byId,
    output: z.object({ answers: z.array(providerAnswerSchema) }),
  },
  refund: {
    method: "POST",
    path: "/admin/desk/purchases/:id/refund",
    access: "staff",
    summary: "Cancel a purchase and refund all of it",
    input: byId,
    output: noOutput,
  },
  verdict: {
    method: "POST",
    path: "/admin/desk/purchases/:id/verdict",
    access: "staff",
    summary: "Settle a stuck delivery on the supplier's word",
    input: byId.merge(verdictSchema),
    output: noOutput,
  },
  reconciliation: {
    method: "GET",
    path: "/admin/desk/reconciliation",
    access: "staff",
    summary: "The latest check of the books",
    input: noInput,
    output: reconciliationSchema,
  },
  reconcile: {
    method: "POST",
    path: "/admin/desk/reconciliation",
    access: "staff",
    summary: "Check the books now",
    input: noInput,
    output: reconciliationSchema,
  },
});
