import { z } from "zod";
import { defineEndpoints } from "../endpoint";
import { amountField } from "../fields";
import { pageOf, pageQuery } from "../page";
import { PURPOSES } from "./payments.contract";

export const MIN_LOAD_XOF = 100;
/** The most e-money that the central bank (BCEAO) lets one customer hold. */
export const MAX_BALANCE_XOF = 2_000_000;

const walletEntrySchema = z.object({
  id: z.string(),
  kind: z.enum(["load", "payment", "refund"]),
  /** Negative when money left the balance. */
  amount: z.number().int(),
  purchaseId: z.string(),
  purpose: z.enum(PURPOSES),
  title: z.string(),
  createdAt: z.string(),
});
export type WalletEntry = z.infer<typeof walletEntrySchema>;

export const walletEndpoints = defineEndpoints({
  load: {
    method: "POST",
    path: "/wallet/loads",
    access: "user",
    keyed: true,
    summary: "Reserve a balance load",
    input: z.object({ amount: amountField(MIN_LOAD_XOF, MAX_BALANCE_XOF) }),
    output: z.object({ id: z.string(), amount: z.number().int() }),
  },
  history: {
    method: "GET",
    path: "/wallet/entries",
    access: "user",
    summary: "Every movement of the balance, newest first",
    input: pageQuery,
    output: pageOf(walletEntrySchema),
  },
});
