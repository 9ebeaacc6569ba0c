import { z } from "zod";
import { defineEndpoints, noOutput } from "../endpoint";
import { byId, lineField } from "../fields";
import { pageOf, pageQuery } from "../page";
import { PROVIDER_METHODS } from "./payments.contract";

/** A debt is the balance of a deleted account. */
export const TRANSFER_KINDS = ["refund", "payout", "debt"] as const;
export type TransferKind = (typeof TRANSFER_KINDS)[number];

/** Money that waits for staff to send it by hand. */
export const transferSchema = z.object({
  /** That of the refunded payment, the payout or the debt. */
  id: z.string(),
  kind: z.enum(TRANSFER_KINDS),
  purchaseId: z.string().nullable(),
  amount: z.number().int(),
  /** Null when it is to be agreed with the recipient. */
  method: z.enum(PROVIDER_METHODS).nullable(),
  /** Empty once a deleted account's contact is erased. */
  name: z.string(),
  isSuspended: z.boolean(),
  /** `orphaned`: whoever claimed it has left the staff. */
  claim: z.enum(["free", "mine", "taken", "orphaned"]),
  claimedBy: z.string().nullable(),
  /** Given only to whoever holds the claim. */
  destination: z
    .object({
      phone: z.string().nullable(),
      email: z.string().nullable(),
      /** The payment to which a refund goes back. */
      providerRef: z.string().nullable(),
    })
    .nullable(),
  createdAt: z.string(),
});
export type Transfer = z.infer<typeof transferSchema>;

export const sentTransferSchema = z.object({
  reference: lineField(100, 4),
  /** Needed when the transfer has no method of its own. */
  method: z.enum(PROVIDER_METHODS).optional(),
});

export const transferEndpoints = defineEndpoints({
  list: {
    method: "GET",
    path: "/admin/desk/transfers",
    access: "staff",
    summary: "Refunds, payouts or debts to send by hand, oldest first",
    input: pageQuery.extend({ kind: z.enum(TRANSFER_KINDS) }),
    output: pageOf(transferSchema),
  },
  claim: {
    method: "POST",
    path: "/admin/desk/transfers/:id/claim",
    access: "staff",
    summary: "Become the one person who sends a transfer",
    input: byId.extend({ takeOver: z.boolean().default(false) }),
    output: transferSchema,
  },
  release: {
    method: "POST",
    path: "/admin/desk/transfers/:id/release",
    access: "staff",
    summary: "Give back a transfer that was claimed and not sent",
    input: byId,
    output: noOutput,
  },
  record: {
    method: "POST",
    path: "/admin/desk/transfers/:id/record",
    access: "staff",
    summary: "Record the reference of a claimed transfer that has been sent",
    input: byId.merge(sentTransferSchema),
    output: noOutput,
  },
});
