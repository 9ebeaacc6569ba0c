import { chatEvents } from "@/contract/api/chat.contract";
import { randomKey } from "@/helpers/random-key";
import { sendLiveEvent } from "../api/live-connection";
import { createAccountStore } from "../auth/account-storage";
import { serverNow } from "../system/server-time";

export interface UnsentMessage {
  clientId: string;
  conversationId: string;
  text: string;
  queuedAt: number;
  /** The server said no, so it waits for the user to try again or discard it. */
  refusal?: { message?: string };
}

/** A message stays here, through restarts, until the server has acknowledged it. */
export const useOutboxStore = createAccountStore<{ unsent: UnsentMessage[] }>(
  "chat-outbox",
  { unsent: [] },
);

function transmit({ clientId, conversationId, text }: UnsentMessage): void {
  sendLiveEvent(chatEvents.send, { clientId, conversationId, text });
}

export function discardUnsent(clientId: string | null): void {
  useOutboxStore.setState(({ unsent }) => ({
    unsent: unsent.filter((message) => message.clientId !== clientId),
  }));
}

/** With the `clientId` of an unsent message, tries that one again. */
export function sendMessage(
  conversationId: string,
  text: string,
  clientId = randomKey(),
): void {
  const message = {
    clientId,
    conversationId,
    text,
    queuedAt: serverNow().getTime(),
  };
  useOutboxStore.setState(({ unsent }) => ({
    unsent: [...unsent.filter((other) => other.clientId !== clientId), message],
  }));
  transmit(message);
}

export function resendWaiting(): void {
  for (const message of useOutboxStore.getState().unsent)
    if (!message.refusal) transmit(message);
}

export function markRefused({
  clientId,
  message,
}: {
  clientId?: string;
  message?: string;
}): void {
  useOutboxStore.setState(({ unsent }) => ({
    unsent: unsent.map((item) =>
      item.clientId === clientId ? { ...item, refusal: { message } } : item,
    ),
  }));
}
