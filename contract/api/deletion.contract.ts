import { z } from "zod";
import { defineEndpoints, noInput, refusalSchema } from "../endpoint";
import { problem } from "../field-messages";
import { foldText } from "../rules/text";
import { userSchema } from "./users.contract";

/** The same in both languages. */
export const DELETION_WORD = "SUPPRIMER";
export const ERASURE_DAYS = 30;

export const deletionSchema = z.object({
  confirmation: z.string().refine(
    (typed) => foldText(typed) === foldText(DELETION_WORD),
    problem({
      fr: `Saisissez ${DELETION_WORD} pour confirmer.`,
      en: `Type ${DELETION_WORD} to confirm.`,
    }),
  ),
});

const deletionOutlookSchema = z.object({
  /** The refusal that deleting would meet now. */
  blocker: refusalSchema.nullable(),
  owed: z.array(
    z.object({
      kind: z.enum(["balance", "refund", "payout"]),
      amount: z.number().int(),
    }),
  ),
});
export type DeletionOutlook = z.infer<typeof deletionOutlookSchema>;

export const deletionEndpoints = defineEndpoints({
  outlook: {
    method: "GET",
    path: "/me/deletion",
    access: "user",
    summary: "What prevents deleting the account, and the money owed to it",
    input: noInput,
    output: deletionOutlookSchema,
  },
  delete: {
    method: "DELETE",
    path: "/me",
    access: "user",
    summary: "Delete the account; refused for a confirmed future stay",
    input: deletionSchema,
    output: userSchema,
  },
});
