import { z } from "zod";
import type {
  CheckoutResult,
  PaymentProvider,
} from "@/server/features/payments/payment-provider.interface";
import type { Clock } from "@/server/platform/clock";
import { outsideId, readJson } from "../outside-http";
import { createWaveApi, type WaveSettings } from "./wave-api";
import { isSignedByWave, SIGNATURE_HEADER } from "./wave-signature";

const SESSIONS = "/v1/checkout/sessions";
const UNKNOWN_SESSION = "checkout-session-not-found";

const sessionPath = (id: string): string =>
  `${SESSIONS}/${encodeURIComponent(id)}`;

const openedSchema = z.object({
  id: outsideId,
  wave_launch_url: z.string().url(),
  when_expires: z.string().pipe(z.coerce.date()),
});

const sessionSchema = z.object({
  id: outsideId,
  amount: z.string().pipe(z.coerce.number().int().positive().safe()),
  currency: z.string(),
  checkout_status: z.string(),
  payment_status: z.string(),
  transaction_id: outsideId.nullish(),
});

const eventSchema = z.object({
  type: z.enum([
    "checkout.session.completed",
    "checkout.session.payment_failed",
  ]),
  // The id goes into an address, where an empty one or dots would name another call.
  data: z.object({ id: outsideId.regex(/[^.]/) }).passthrough(),
});

type SessionState = CheckoutResult | { status: "open" };

function stateOf(session: z.output<typeof sessionSchema>): SessionState {
  const { amount, currency, transaction_id: transactionId } = session;
  if (session.payment_status === "succeeded")
    return { status: "paid", amount, currency, transactionId };
  return { status: session.checkout_status === "expired" ? "failed" : "open" };
}

export function createWavePayments(
  settings: WaveSettings,
  clock: Clock,
): Required<PaymentProvider> {
  const call = createWaveApi(settings, clock);

  async function readSession(
    id: string,
    signal: AbortSignal,
  ): Promise<SessionState> {
    const reply = await call({ method: "GET", path: sessionPath(id) }, signal);
    return reply.refusal === UNKNOWN_SESSION
      ? { status: "failed" }
      : stateOf(reply.expect(sessionSchema));
  }

  return {
    async openCheckout({ paymentId, amount, returnUrl }, signal) {
      const body = {
        amount: String(amount),
        currency: "XOF",
        client_reference: paymentId,
        success_url: returnUrl,
        error_url: returnUrl,
      };
      const reply = await call(
        { method: "POST", path: SESSIONS, body },
        signal,
      );
      const session = reply.expect(openedSchema);
      return {
        providerRef: session.id,
        checkoutUrl: session.wave_launch_url,
        expiresAt: session.when_expires,
      };
    },

    async readWebhook({ headers, body }, signal) {
      const signature = String(headers[SIGNATURE_HEADER]);
      if (
        !isSignedByWave(signature, body, settings.webhookSecrets, clock.now())
      )
        return "forged";
      const event = eventSchema.safeParse(readJson(body)).data;
      if (!event) return "ignored";
      const providerRef = event.data.id;

      if (event.type === "checkout.session.completed") {
        const session = sessionSchema.safeParse(event.data).data;
        if (!session) return "unreadable";
        const state = stateOf(session);
        return state.status === "paid" ? { ...state, providerRef } : "ignored";
      }
      // This tells of one attempt. A later one may have succeeded, with its own event still to come.
      const { status } = await readSession(providerRef, signal);
      return status === "paid" ? "ignored" : { status: "failed", providerRef };
    },

    readCheckout: ({ providerRef }, signal) => readSession(providerRef, signal),

    async closeCheckout({ providerRef }, signal) {
      const path = `${sessionPath(providerRef)}/expire`;
      const reply = await call({ method: "POST", path }, signal);
      const isAlreadyOver = reply.status === 409 || reply.status === 404;
      if (!isAlreadyOver) reply.expect(z.unknown());
    },

    async refund({ providerRef }, signal) {
      const path = `${sessionPath(providerRef)}/refund`;
      const reply = await call({ method: "POST", path }, signal);
      if (
        reply.refusal === "checkout-refund-failed" ||
        reply.refusal === UNKNOWN_SESSION
      )
        return "refused";
      reply.expect(z.unknown());
      return "refunded";
    },
  };
}
