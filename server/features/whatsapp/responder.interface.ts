import type { Language } from "@/contract/language";
import type { Transaction } from "@/server/platform/database";
import type { Reading } from "./read-message";
import type { ChatMessage, Contact } from "./whatsapp-gateway.interface";

/** What we already know while we wait for the answer to a question. */
export interface Draft extends Pick<
  Reading,
  "kind" | "phone" | "operator" | "amount"
> {
  /** The sender is asking someone else to pay. */
  isRequest?: boolean;
}

/** One message, with what we know of its sender. */
export interface Turn extends Contact {
  messageId: string;
  /** The active account that this chat is linked to. */
  userId: string | null;
  language: Language;
  said: Reading;
  /** The parts of a tapped row's id. */
  choice: string[];
  draft: Draft | null;
}

export interface Reply extends ChatMessage {
  draft?: Draft;
}

/** A function runs in the transaction that marks the message answered, so exactly once. */
export type Answer = Reply | ((tx: Transaction) => Promise<Reply> | Reply);

/** Gives undefined to leave the message to the next. After a crash, it sees the message again. */
export type Responder = (
  turn: Turn,
) => Promise<Answer | undefined> | Answer | undefined;
