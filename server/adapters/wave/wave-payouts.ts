import { z } from "zod";
import type {
  PayoutResult,
  PayoutSender,
} from "@/server/features/payouts/payout-sender.interface";
import type { Clock } from "@/server/platform/clock";
import { createWaveApi, errorCodeSchema, type WaveSettings } from "./wave-api";

/** The only codes that prove that no money left. Any other leaves the outcome unknown. */
const REFUSAL_CAUSES = new Map<unknown, "recipient" | "provider">([
  ["recipient-limit-exceeded", "recipient"],
  ["recipient-account-blocked", "recipient"],
  ["recipient-account-inactive", "recipient"],
  ["recipient-minor", "recipient"],
  ["country-mismatch", "recipient"],
  ["currency-mismatch", "provider"],
  ["insufficient-funds", "provider"],
  ["request-validation-error", "provider"],
]);

const payoutSchema = z.object({
  id: z.string(),
  status: z.string(),
  payout_error: z.unknown(),
});
const searchSchema = z.object({ result: z.array(payoutSchema) });

function resultOf(payout: z.output<typeof payoutSchema>): PayoutResult {
  if (payout.status === "succeeded")
    return { status: "sent", providerRef: payout.id };
  if (payout.status !== "failed" && payout.status !== "reversed")
    return { status: "pending" };
  const code = errorCodeSchema.safeParse(payout.payout_error).data;
  return { status: "refused", cause: REFUSAL_CAUSES.get(code) ?? "provider" };
}

export function createWavePayouts(
  settings: WaveSettings,
  clock: Clock,
): PayoutSender {
  const call = createWaveApi(settings, clock);
  return {
    async send({ reference, phone, name, amount }, signal) {
      const body = {
        currency: "XOF",
        receive_amount: String(amount),
        mobile: phone,
        name: name || undefined,
        client_reference: reference,
        payment_reason: "Versement Somogo",
      };
      const reply = await call(
        { method: "POST", path: "/v1/payout", body, idempotencyKey: reference },
        signal,
      );
      const cause = REFUSAL_CAUSES.get(reply.refusal);
      return cause
        ? { status: "refused", cause }
        : resultOf(reply.expect(payoutSchema));
    },

    async check(reference, signal) {
      const query = new URLSearchParams({ client_reference: reference });
      const path = `/v1/payouts/search?${query}`;
      const reply = await call({ method: "GET", path }, signal);
      const results = reply.expect(searchSchema).result.map(resultOf);
      // Wave does not keep references unique: it is refused only if every payout under it is.
      return (
        results.find(({ status }) => status === "sent") ??
        results.find(({ status }) => status === "pending") ??
        results[0] ?? { status: "missing" }
      );
    },
  };
}
