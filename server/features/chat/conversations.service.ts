import {
  chatEvents,
  type Conversation,
  type Inquiry,
} from "@/contract/api/chat.contract";
import type { Transaction } from "@/server/platform/database";
import type { Platform } from "@/server/platform/platform.interface";
import { found, Refusal } from "@/server/platform/refusal";
import {
  deleteConversations,
  findConversation,
  findOrCreateConversation,
  findParties,
  markReadUpTo,
  type Member,
} from "./conversations.queries";
import { withdrawNotice } from "./message-notices";

export async function openConversation(
  tx: Transaction,
  userId: string,
  inquiry: Inquiry,
): Promise<Conversation> {
  const parties = found(await findParties(tx, userId, inquiry));
  if (parties.guestId === parties.hostId) {
    throw new Refusal(409, "own_property", {
      fr: "Ce logement est le vôtre.",
      en: "This is your own property.",
    });
  }
  const { id } = await findOrCreateConversation(tx, parties);
  return found(await findConversation(tx, { conversationId: id, userId }));
}

export async function readConversation(
  { sockets }: Platform,
  tx: Transaction,
  member: Member,
  seq: number,
): Promise<void> {
  const { isAllRead } = found(await markReadUpTo(tx, member, seq));
  if (isAllRead) withdrawNotice(tx, member);
  tx.afterCommit(() => sockets.publish(member.userId, chatEvents.read, member));
}

/** Whole threads go, because the replies name the person and quote them. */
export async function eraseConversations(
  tx: Transaction,
  userId: string,
): Promise<void> {
  for (const other of await deleteConversations(tx, userId))
    withdrawNotice(tx, other);
}
