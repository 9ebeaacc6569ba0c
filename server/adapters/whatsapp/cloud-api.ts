import { createHmac } from "node:crypto";
import { z } from "zod";
import type {
  ChatMessage,
  WhatsAppGateway,
} from "@/server/features/whatsapp/whatsapp-gateway.interface";
import { isSameSecret } from "@/server/platform/keys";
import { callOutside, expectBody } from "../outside-http";
import { readBatch } from "./cloud-webhook";
import { isTemporary } from "./error-codes";

export interface CloudApiSettings {
  /** With its version and no final slash, such as `https://graph.facebook.com/v26.0`. */
  apiUrl: string;
  accessToken: string;
  phoneNumberId: string;
  /** The same number as people dial it, as E.164. */
  number: string;
  /** Signs the webhooks. */
  appSecret: string;
  /** Ours, given to Meta when the webhook is set up. */
  verifyToken: string;
}

const acceptedSchema = z.object({
  messages: z.array(z.object({ id: z.string() })).nonempty(),
});
const errorSchema = z.object({ error: z.object({ code: z.number() }) });

/** Meta refuses the whole message when one label is too long. */
function clip(text: string, limit: number): string {
  if (text.length <= limit) return text;
  return `${text.slice(0, limit - 1).replace(/\p{Cs}$/u, "")}…`;
}

function toPayload({ text, link, list }: ChatMessage): object {
  const interactive = (type: string, action: object): object => ({
    type: "interactive",
    interactive: { type, body: { text: clip(text, 1024) }, action },
  });
  if (link) {
    return interactive("cta_url", {
      name: "cta_url",
      parameters: { display_text: clip(link.label, 20), url: link.url },
    });
  }
  if (!list) return { type: "text", text: { body: clip(text, 4096) } };
  const rows = list.rows.map(({ id, title, description }) => ({
    id,
    title: clip(title, 24),
    description: description && clip(description, 72),
  }));
  const label = clip(list.label, 20);
  return interactive("list", {
    button: label,
    sections: [{ title: label, rows }],
  });
}

export function createCloudApi(settings: CloudApiSettings): WhatsAppGateway {
  const { apiUrl, accessToken, phoneNumberId, appSecret } = settings;
  return {
    number: settings.number,

    confirmSubscription: (query) =>
      query["hub.mode"] === "subscribe" &&
      isSameSecret(String(query["hub.verify_token"]), settings.verifyToken)
        ? String(query["hub.challenge"])
        : undefined,

    readWebhook(headers, body) {
      const expected = `sha256=${createHmac("sha256", appSecret).update(body).digest("hex")}`;
      return isSameSecret(String(headers["x-hub-signature-256"]), expected)
        ? readBatch(body, phoneNumberId)
        : "forged";
    },

    async send({ senderId, waId }, message, signal) {
      const reply = await callOutside(`${apiUrl}/${phoneNumberId}/messages`, {
        method: "POST",
        signal,
        headers: {
          authorization: `Bearer ${accessToken}`,
          "content-type": "application/json",
        },
        body: JSON.stringify({
          messaging_product: "whatsapp",
          recipient_type: "individual",
          // Without the plus, Meta may put our own country's code in front.
          ...(waId ? { to: `+${waId}` } : { recipient: senderId }),
          ...toPayload(message),
        }),
      });
      const code = errorSchema.safeParse(reply.body).data?.error.code;
      const reason = code === undefined ? undefined : `code ${code}`;
      const isOutage = reply.status === 429 || reply.status >= 500;
      if (reason && !isOutage && !isTemporary(code))
        return { status: "refused", reason };
      const { messages } = expectBody(
        "WhatsApp",
        reply,
        acceptedSchema,
        reason,
      );
      return { status: "accepted", messageId: messages[0].id };
    },
  };
}
