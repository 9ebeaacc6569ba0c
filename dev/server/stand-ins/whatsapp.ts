import { createHmac, randomUUID } from "node:crypto";
import {
  createCloudApi,
  type CloudApiSettings,
} from "@/server/adapters/whatsapp/cloud-api";
import type {
  ChatMessage,
  WhatsAppGateway,
} from "@/server/features/whatsapp/whatsapp-gateway.interface";
import { WEBHOOK_BASE } from "@/server/platform/http-app";
import type { Outbox } from "./outbox";
import type { Records } from "./records";

export const WHATSAPP_SETTINGS: CloudApiSettings = {
  apiUrl: "",
  accessToken: "development access token",
  phoneNumberId: "100000000000001",
  number: "+2250799000000",
  appSecret: "development app secret",
  verifyToken: "development verify token",
};

export interface ChatLine extends ChatMessage {
  phone: string;
  author: "user" | "somogo";
}

/** The real adapter reads the webhooks. Only sending is replaced. */
export function standInWhatsApp(
  outbox: Outbox,
  lines: Records<ChatLine>,
): WhatsAppGateway {
  return {
    ...createCloudApi(WHATSAPP_SETTINGS),
    async send({ senderId, waId }, message) {
      const messageId = `wamid.${randomUUID()}`;
      const phone = waId ? `+${waId}` : senderId;
      const rows = message.list?.rows.map(({ title }) => `- ${title}`) ?? [];
      const text = [message.text, ...rows, message.link?.url].join("\n").trim();
      await lines.set(messageId, { ...message, phone, author: "somogo" });
      outbox.add({ channel: "whatsapp", to: phone, text });
      return { status: "accepted", messageId };
    },
  };
}

/** A message as Meta reports it. `content` is typed text, or the fields of another type. */
export function cloudMessage(
  phone: string,
  content: string | object,
  sentAt: Date,
): object {
  const from = phone.replace(/\D/g, "");
  return {
    id: `wamid.${randomUUID()}`,
    from,
    from_user_id: `CI.${from}`,
    timestamp: String(Math.floor(sentAt.getTime() / 1000)),
    ...(typeof content === "string"
      ? { type: "text", text: { body: content } }
      : content),
  };
}

export function tappedRow(row: { id: string; title: string }): object {
  return {
    type: "interactive",
    interactive: { type: "list_reply", list_reply: row },
  };
}

/** Calls the webhook as Meta does, with one entry for each of `values`. Gives the HTTP status. */
export async function postToWebhook(
  port: number,
  values: object[],
  appSecret = WHATSAPP_SETTINGS.appSecret,
): Promise<number> {
  const metadata = { phone_number_id: WHATSAPP_SETTINGS.phoneNumberId };
  const body = JSON.stringify({
    object: "whatsapp_business_account",
    entry: values.map((value) => ({
      id: "1",
      changes: [
        {
          field: "messages",
          value: { messaging_product: "whatsapp", metadata, ...value },
        },
      ],
    })),
  }).replace(
    /[\u0080-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
  const signature = createHmac("sha256", appSecret).update(body).digest("hex");
  const response = await fetch(
    `http://127.0.0.1:${port}${WEBHOOK_BASE}/whatsapp`,
    {
      method: "POST",
      headers: { "x-hub-signature-256": `sha256=${signature}` },
      body,
    },
  );
  await response.text();
  return response.status;
}
