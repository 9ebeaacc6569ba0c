import { randomInt } from "node:crypto";
import {
  cloudMessage,
  postToWebhook,
  tappedRow,
  type ChatLine,
} from "@/dev/server/stand-ins/whatsapp";
import { ok } from "./api-client";
import type { TestServer, TestUser } from "./test-server";

export const newMobile = () => `+22507${randomInt(10_000_000, 90_000_000)}`;

/** Someone writing to us on WhatsApp, through the signed webhook. */
export function chatWith(server: TestServer, phone = newMobile()) {
  const chat = {
    phone,
    message: (content, changes = {}) => ({
      ...cloudMessage(phone, content, server.clock.now()),
      ...changes,
    }),
    /** Newest first, with plain spaces. */
    received: (channel = "whatsapp") =>
      server.outbox
        .list(phone)
        .filter((message) => message.channel === channel)
        .map(({ text }) => text.replaceAll("\u00a0", " ")),

    /** Gives the reply, if there is one. */
    async say(content, changes = {}) {
      const before = chat.received().length;
      await postToWebhook(server.port, [
        { messages: [chat.message(content, changes)] },
      ]);
      await server.untilIdle();
      return chat.received().length > before ? chat.received()[0] : undefined;
    },

    /** Taps a row of the last list received. */
    async choose(title: RegExp) {
      const lines = await server.records<ChatLine>("whatsapp").list();
      const { value } = lines.find(
        (line) => line.value.phone === phone && line.value.list,
      );
      return chat.say(
        tappedRow(value.list.rows.find((row) => title.test(row.title))),
      );
    },

    linkTo: async (user: TestUser) =>
      chat.say((await ok(user.post("/whatsapp/link-code"))).code),
  };
  return chat;
}

export const linkIn = (text: string) => text.match(/http\S+/)?.[0];

/** Chooses a method on the payment page, then answers the provider's page. */
export async function payLink(url: string, method = "wave", answer = {}) {
  const post = (address, fields) =>
    fetch(address, { method: "POST", body: new URLSearchParams(fields) });
  const providerPage = await post(url, { method });
  if (providerPage.url !== url) await post(providerPage.url, answer);
}
