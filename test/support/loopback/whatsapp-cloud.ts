import express from "express";
import { z } from "zod";
import { WHATSAPP_SETTINGS } from "@/dev/server/stand-ins/whatsapp";
import { startLoopback } from "./loopback-server";

const upTo = (length: number) => z.string().min(1).max(length);
const body = z.object({ text: upTo(1024) });
const row = z.object({
  id: upTo(200),
  title: upTo(24),
  description: upTo(72).optional(),
});
const sections = z
  .array(z.object({ title: upTo(24), rows: z.array(row).min(1) }))
  .refine((all) => all.flatMap(({ rows }) => rows).length <= 10);

const interactive = z.union([
  z.object({
    type: z.literal("list"),
    body,
    action: z.object({ button: upTo(20), sections }),
  }),
  z.object({
    type: z.literal("cta_url"),
    body,
    action: z.object({
      name: z.literal("cta_url"),
      parameters: z.object({ display_text: upTo(20), url: z.string().url() }),
    }),
  }),
]);

const messageSchema = z
  .object({
    messaging_product: z.literal("whatsapp"),
    recipient_type: z.literal("individual"),
  })
  .and(
    z.union([
      z.object({ to: z.string().regex(/^\+\d+$/) }),
      z.object({ recipient: z.string().regex(/^[A-Z]{2}\.\w{1,128}$/) }),
    ]),
  )
  .and(
    z.union([
      z.object({
        type: z.literal("text"),
        text: z.object({ body: upTo(4096) }),
      }),
      z.object({ type: z.literal("interactive"), interactive }),
    ]),
  );

export const cloudError = (code: number, status = 400) => ({
  status,
  body: { error: { code, message: "Refused", type: "OAuthException" } },
});

/** The Cloud API's send call, with its documented limits. */
export async function startWhatsAppCloud() {
  const { phoneNumberId, accessToken } = WHATSAPP_SETTINGS;
  const messages = [];
  const routes = express
    .Router()
    .post(`/v26.0/${phoneNumberId}/messages`, (request, response) => {
      if (request.headers.authorization !== `Bearer ${accessToken}`)
        return response.status(401).json(cloudError(190).body);
      const { data } = messageSchema.safeParse(JSON.parse(request.body));
      if (!data) return response.status(400).json(cloudError(131009).body);
      const id = `wamid.${messages.length}`;
      messages.push({ id, ...data });
      response.json({ messaging_product: "whatsapp", messages: [{ id }] });
    });

  const loopback = await startLoopback(routes);
  return Object.assign(loopback, {
    settings: { ...WHATSAPP_SETTINGS, apiUrl: `${loopback.url}/v26.0` },
    messages,
  });
}
