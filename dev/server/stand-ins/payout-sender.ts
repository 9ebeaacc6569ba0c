import type {
  PayoutOrder,
  PayoutResult,
  PayoutSender,
} from "@/server/features/payouts/payout-sender.interface";
import type { Records } from "./records";

type SentPayout = PayoutResult & Pick<PayoutOrder, "phone" | "amount">;

/** Refuses a number ending in 13. For one ending in 55 it times out although it has paid. */
export function standInPayoutSender(
  records: Records<SentPayout>,
): PayoutSender {
  return {
    async send({ reference, phone, amount }) {
      const result: PayoutResult = phone.endsWith("13")
        ? { status: "refused", cause: "recipient" }
        : { status: "sent", providerRef: `pt-${reference.slice(0, 8)}` };
      const recorded = await records.setOnce(reference, {
        ...result,
        phone,
        amount,
      });
      if (phone.endsWith("55")) throw new Error("The wallet timed out");
      return recorded;
    },
    check: async (reference) =>
      (await records.get(reference)) ?? { status: "missing" },
  };
}
