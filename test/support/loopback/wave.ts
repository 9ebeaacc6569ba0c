import { createHmac, randomBytes } from "node:crypto";
import express from "express";
import { z } from "zod";
import { systemClock } from "@/server/platform/clock";
import { startLoopback } from "./loopback-server";

const newId = (prefix: string, bytes = 7) =>
  prefix + randomBytes(bytes).toString("hex");

const wholeAmount = z.string().regex(/^[1-9]\d*$/);
const httpsUrl = z.string().url().startsWith("https://");
const sessionRequest = z.strictObject({
  amount: wholeAmount,
  currency: z.literal("XOF"),
  success_url: httpsUrl,
  error_url: httpsUrl,
  client_reference: z.string().max(255).optional(),
});
const payoutRequest = z.strictObject({
  currency: z.literal("XOF"),
  mobile: z.string().regex(/^\+\d+$/),
  receive_amount: wholeAmount,
  name: z.string().max(255).optional(),
  client_reference: z.string().max(255).optional(),
  payment_reason: z.string().max(40).optional(),
});

/** Wave's Business API, with its limits and its own books. It shares no code with the adapter. */
export async function startWave({
  clock = systemClock,
  wantsSignedRequests = false,
} = {}) {
  const apiKey = newId("wave_ci_prod_", 24);
  const signingSecret = wantsSignedRequests
    ? newId("wave_ci_AKS_", 24)
    : undefined;
  const webhookSecrets = [newId("wave_ci_WHS_", 24), newId("wave_ci_WHS_", 24)];
  const sessions = new Map();
  const refunded = new Set<string>();
  const payouts = new Map();

  const seconds = () => Math.floor(clock.now().getTime() / 1000);
  const sign = (body: string, secret = webhookSecrets[0], time = seconds()) =>
    `t=${time},v1=${createHmac("sha256", secret).update(`${time}${body}`).digest("hex")}`;

  function webhook(type: string, data: object) {
    // Spaced out, so that a receiver that re-serialises it gets another signature.
    const body = JSON.stringify({ id: newId("EV_"), type, data }, null, 1);
    return {
      path: "/api/v1/webhooks/wave",
      body,
      headers: () => ({ "wave-signature": sign(body) }),
    };
  }

  function sessionOf(id: string) {
    const session = sessions.get(id);
    const isOverdue = new Date(session?.when_expires) <= clock.now();
    if (isOverdue && session.checkout_status === "open")
      session.checkout_status = "expired";
    return session;
  }

  const refuse = (response, status: number, code: string) =>
    void response.status(status).json({ code, message: "Refused" });

  function authenticate(request, response, next) {
    if (request.get("authorization") !== `Bearer ${apiKey}`)
      return refuse(response, 401, "no-matching-api-key");
    if (!signingSecret) return next();
    const signature = request.get("wave-signature") ?? "";
    const time = Number(/^t=(\d+)/.exec(signature)?.[1]);
    if (signature !== sign(request.body ?? "", signingSecret, time))
      return refuse(response, 401, "invalid-signature");
    if (time < seconds() - 300 || time > seconds() + 30)
      return refuse(response, 401, "expired-signature-timestamp");
    next();
  }

  const validate = (schema) => (request, response, next) => {
    request.fields =
      request.is("json") && schema.safeParse(JSON.parse(request.body)).data;
    if (request.fields) next();
    else refuse(response, 400, "request-validation-error");
  };

  const routes = express
    .Router()
    .get("/c/:page", (_request, response) => response.send("Wave"))
    .use(authenticate)
    .param("id", (request, response, next, id) => {
      request.session = sessionOf(id);
      if (request.session) next();
      else refuse(response, 404, "checkout-session-not-found");
    })
    .post(
      "/v1/checkout/sessions",
      validate(sessionRequest),
      ({ fields }, response) => {
        const id = newId("cos-");
        sessions.set(id, {
          ...fields,
          id,
          checkout_status: "open",
          payment_status: "processing",
          wave_launch_url: `${loopback.url}/c/${id}`,
          when_expires: new Date((seconds() + 30 * 60) * 1000).toISOString(),
        });
        response.json(sessions.get(id));
      },
    )
    .get("/v1/checkout/sessions/:id", ({ session }, response) =>
      response.json(session),
    )
    .post("/v1/checkout/sessions/:id/expire", ({ session }, response) => {
      if (session.checkout_status !== "open")
        return response.status(409).send();
      session.checkout_status = "expired";
      response.send();
    })
    .post("/v1/checkout/sessions/:id/refund", ({ session }, response) => {
      if (session.payment_status !== "succeeded")
        return refuse(response, 400, "checkout-refund-failed");
      refunded.add(session.id);
      response.send();
    })
    .post("/v1/payout", validate(payoutRequest), (request, response) => {
      const key = request.get("idempotency-key");
      if (!key) return refuse(response, 400, "request-validation-error");
      if (!request.fields.mobile.startsWith("+225"))
        return refuse(response, 400, "country-mismatch");
      if (!payouts.has(key)) {
        const payout = { id: newId("pt-"), status: "succeeded", fee: "0" };
        payouts.set(key, { ...request.fields, ...payout, sent: request.body });
      }
      const { sent, ...payout } = payouts.get(key);
      if (sent === request.body) response.json(payout);
      else refuse(response, 409, "idempotency-mismatch");
    })
    .get("/v1/payouts/search", ({ query }, response) =>
      response.json({
        result: [...payouts.values()].filter(
          (payout) => payout.client_reference === query.client_reference,
        ),
      }),
    );

  const loopback = await startLoopback(routes);
  return Object.assign(loopback, {
    settings: { apiUrl: loopback.url, apiKey, signingSecret, webhookSecrets },
    sessions,
    refunded,
    payouts,
    sign,
    webhook,

    /** The payer pays. Gives the webhook that tells of it, or nothing if the page was closed. */
    pay(id: string) {
      const session = sessionOf(id);
      if (session.checkout_status !== "open") return undefined;
      session.checkout_status = "complete";
      session.payment_status = "succeeded";
      session.transaction_id = newId("T", 5).toUpperCase();
      return webhook("checkout.session.completed", session);
    },

    /** One attempt fails, and the page stays open. */
    decline: (id: string) =>
      webhook("checkout.session.payment_failed", {
        id,
        checkout_status: "failed",
        payment_status: "failed",
        last_payment_error: { code: "insufficient-funds", message: "Échec" },
      }),
  });
}
