import { chatEvents, type Message } from "@/contract/api/chat.contract";
import type { Transaction } from "@/server/platform/database";
import type { Platform } from "@/server/platform/platform.interface";
import { createRateLimit } from "@/server/platform/rate-limit";
import { found, Refusal, unauthorized } from "@/server/platform/refusal";
import {
  onSocketEvent,
  type SocketHandler,
} from "@/server/platform/socket-server";
import {
  findResent,
  insertMessage,
  lockForSending,
  type NewMessage,
} from "./messages.queries";

/** Gives nothing when the sender has blocked the recipient. */
export async function storeMessage(
  { sockets }: Platform,
  tx: Transaction,
  draft: NewMessage,
): Promise<Message | undefined> {
  const recipient = found(await lockForSending(tx, draft));
  if (!recipient.isSenderActive) throw unauthorized();
  if (recipient.isBlocked) return undefined;
  if (!recipient.isActive) {
    throw new Refusal(409, "conversation_closed", {
      fr: "Cette personne ne peut plus recevoir de messages.",
      en: "This person can no longer receive messages.",
    });
  }

  const message = await insertMessage(tx, draft, recipient.hasBlockedSender);
  if (!message) return found(await findResent(tx, draft));
  tx.afterCommit(() => {
    if (!recipient.hasBlockedSender)
      sockets.publish(recipient.id, chatEvents.created, { message });
    sockets.publish(draft.userId, chatEvents.created, { message });
  });
  return message;
}

export function handleSending(platform: Platform): SocketHandler {
  const { db } = platform;
  const limit = createRateLimit(platform, "messages", {
    times: 300,
    perMinutes: 10,
  });

  return onSocketEvent(chatEvents.send, async ({ user, payload, reply }) => {
    const draft = { ...payload, userId: user.id };
    // Before the limit, so that a message already stored is never reported as refused.
    let message = await findResent(db, draft);
    if (!message) {
      await limit.spend(user.id);
      message = await db.transaction((tx) => storeMessage(platform, tx, draft));
    }
    if (message)
      reply(chatEvents.stored, { clientId: payload.clientId, message });
    else reply(chatEvents.blocked, payload);
  });
}
