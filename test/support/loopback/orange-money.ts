import { randomBytes } from "node:crypto";
import express from "express";
import { z } from "zod";
import { systemClock } from "@/server/platform/clock";
import { startLoopback } from "./loopback-server";

const hex = (length: number) => randomBytes(length / 2).toString("hex");
const CURRENCIES = { ci: "XOF", dev: "OUV" };

const shortUrl = z.string().url().max(120);
const paymentRequest = z.strictObject({
  merchant_key: z.string(),
  currency: z.string(),
  order_id: z.string().regex(/^\w{1,30}$/),
  amount: z.number().int().positive(),
  return_url: shortUrl,
  cancel_url: shortUrl,
  notif_url: shortUrl,
  lang: z.literal("fr"),
  reference: z.string().max(30),
});

/** Orange Money Web Payment, with its limits and its own books. It shares no code with the adapter. */
export async function startOrangeMoney({ clock = systemClock } = {}) {
  const [clientId, clientSecret, merchantKey] = [hex(32), hex(16), hex(8)];
  const accessTokens = new Map<string, number>();
  const orders = new Map();
  const now = () => clock.now().getTime();
  const refuse = (response, status: number, code: number) =>
    void response.status(status).json({ code, message: "Refused" });

  const routes = express
    .Router()
    .post("/oauth/v3/token", (request, response) => {
      const isAdmitted =
        request.get("authorization") ===
          `Basic ${btoa(`${clientId}:${clientSecret}`)}` &&
        request.get("accept") === "application/json" &&
        request.is("urlencoded") &&
        request.body === "grant_type=client_credentials";
      if (!isAdmitted) return refuse(response, 401, 41);
      const token = hex(28);
      accessTokens.set(`Bearer ${token}`, now() + 3_600_000);
      response.json({
        token_type: "Bearer",
        access_token: token,
        expires_in: "3600",
      });
    })
    .use((request, response, next) => {
      if (accessTokens.get(request.get("authorization")) > now()) next();
      else refuse(response, 401, 42);
    })
    .post(
      "/orange-money-webpay/:country/v1/webpayment",
      (request, response) => {
        const fields = paymentRequest.safeParse(JSON.parse(request.body)).data;
        const isValid =
          fields?.merchant_key === merchantKey &&
          fields.currency === CURRENCIES[request.params.country] &&
          !orders.has(fields.order_id);
        if (!isValid) return refuse(response, 400, 24);
        const tokens = { pay_token: hex(64), notif_token: hex(32) };
        orders.set(fields.order_id, {
          ...fields,
          ...tokens,
          status: "INITIATED",
          expiresAt: now() + 10 * 60_000,
        });
        response.status(201).json({
          ...tokens,
          status: 201,
          message: "OK",
          payment_url: `${loopback.url}/pay/${tokens.pay_token}`,
        });
      },
    )
    .post(
      "/orange-money-webpay/:country/v1/transactionstatus",
      (request, response) => {
        const { order_id, amount, pay_token } = JSON.parse(request.body);
        const order = orders.get(order_id);
        if (!order || order.amount !== amount || order.pay_token !== pay_token)
          return refuse(response, 404, 60);
        response
          .status(201)
          .json({ order_id, status: order.status, txnid: order.txnid });
      },
    );

  /** Gives the notification, or nothing if the payer came too late or had already answered. */
  function conclude(orderId: string, outcome: string) {
    const order = orders.get(orderId);
    if (order.status !== "INITIATED") return undefined;
    order.status = now() < order.expiresAt ? outcome : "EXPIRED";
    if (order.status === "EXPIRED") return undefined;
    order.txnid = `MP${hex(12)}`;
    const { status, notif_token, txnid } = order;
    return {
      path: new URL(order.notif_url).pathname,
      body: JSON.stringify({ status, notif_token, txnid }),
    };
  }

  const loopback = await startLoopback(routes);
  return Object.assign(loopback, {
    settings: {
      apiUrl: `${loopback.url}/orange-money-webpay/ci/v1`,
      tokenUrl: `${loopback.url}/oauth/v3/token`,
      currency: "XOF" as const,
      clientId,
      clientSecret,
      merchantKey,
    },
    orders,
    accessTokens,
    pay: (orderId: string) => conclude(orderId, "SUCCESS"),
    decline: (orderId: string) => conclude(orderId, "FAILED"),
  });
}
