import { z } from "zod";
import { defineEndpoints, noInput } from "../endpoint";
import { byId, ivorianMobileField } from "../fields";
import { pageOf, pageQuery } from "../page";
import { codeField, codeSentSchema } from "./auth.contract";

export const PAYOUT_METHODS = ["wave", "orange_money"] as const;

/** Finer than the `status` that a host sees. A manual payout waits for staff. */
export const PAYOUT_STATES = [
  "scheduled",
  "sending",
  "manual",
  "sent",
  "failed",
] as const;

export const payoutAccountForm = z.object({
  method: z.enum(PAYOUT_METHODS),
  phone: ivorianMobileField,
});
export type PayoutAccount = z.output<typeof payoutAccountForm>;

const payoutSchema = z.object({
  id: z.string(),
  hostId: z.string(),
  bookingId: z.string(),
  amount: z.number().int(),
  status: z.enum(["scheduled", "sent", "failed"]),
  /** Scheduled still, but the wallet or staff are sending it. */
  underWay: z.boolean(),
  /** `recipient` is the host's account or its limit. */
  failure: z.enum(["recipient", "provider"]).nullable(),
  title: z.string(),
  dueAt: z.string(),
  sentAt: z.string().nullable(),
});
export type Payout = z.infer<typeof payoutSchema>;

const earningsSchema = z.object({
  account: z
    .object({ method: z.enum(PAYOUT_METHODS), phone: z.string() })
    .nullable(),
  upcomingXof: z.number().int(),
  sentXof: z.number().int(),
});
export type Earnings = z.infer<typeof earningsSchema>;

export const payoutEndpoints = defineEndpoints({
  earnings: {
    method: "GET",
    path: "/host/earnings",
    access: "user",
    summary: "What the host has received and will receive, and on which number",
    input: noInput,
    output: earningsSchema,
  },
  list: {
    method: "GET",
    path: "/host/payouts",
    access: "user",
    summary: "The host's payouts, newest first",
    input: pageQuery,
    output: pageOf(payoutSchema),
  },
  retry: {
    method: "POST",
    path: "/host/payouts/:id/retry",
    access: "user",
    summary: "Send a failed payout again; any other is returned unchanged",
    input: byId,
    output: payoutSchema,
  },
  sendCode: {
    method: "POST",
    path: "/host/payout-account/code",
    access: "user",
    summary:
      "Send the code that confirms this payout number to the account's own number or address",
    input: payoutAccountForm,
    output: codeSentSchema.extend({ sentTo: z.string() }),
  },
  saveAccount: {
    method: "PUT",
    path: "/host/payout-account",
    access: "user",
    summary: "Set the payout number",
    input: payoutAccountForm.extend({ code: codeField }),
    output: earningsSchema,
  },
});
