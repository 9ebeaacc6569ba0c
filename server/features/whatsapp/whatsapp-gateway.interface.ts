import type { IncomingHttpHeaders } from "node:http";

export const MAX_LIST_ROWS = 10;

export interface Contact {
  /** WhatsApp's id for the person. Only this identifies them. */
  senderId: string;
  /** Usually their number, but an old Ivorian account has eight digits. A username hides it. */
  waId: string | null;
}

export type ChatContent =
  | { type: "text"; text: string }
  /** A tapped row of one of our lists. */
  | { type: "choice"; id: string }
  /** A voice note, a picture, or anything else that we cannot read. */
  | { type: "media" };

export interface ReceivedMessage extends Contact {
  id: string;
  sentAt: Date;
  content: ChatContent;
}

/** A message that WhatsApp accepted and then could not deliver. */
export interface DeliveryFailure {
  messageId: string;
  isTemporary: boolean;
}

export interface ListRow {
  id: string;
  title: string;
  description?: string;
}

export interface ChatMessage {
  text: string;
  link?: { label: string; url: string };
  list?: { label: string; rows: ListRow[] };
}

export type SendResult =
  | { status: "accepted"; messageId: string }
  | { status: "refused"; reason: string };

export interface WhatsAppGateway {
  /** The number that people write to, as E.164. */
  number: string;
  /** Gives what to answer a subscription check with, or undefined when it is not ours. */
  confirmSubscription(query: Record<string, unknown>): string | undefined;
  /** Authenticates the call before anything else. */
  readWebhook(
    headers: IncomingHttpHeaders,
    body: Buffer,
  ): { messages: ReceivedMessage[]; failures: DeliveryFailure[] } | "forged";
  /** Throws when trying again later may work. */
  send(
    to: Contact,
    message: ChatMessage,
    signal: AbortSignal,
  ): Promise<SendResult>;
}
