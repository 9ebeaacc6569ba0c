import { chatEvents, type Message } from "@/contract/api/chat.contract";
import { moderationEvents } from "@/contract/api/moderation.contract";
import { connectionEvents } from "@/contract/socket";
import { onLiveEvent } from "../api/live-connection";
import { queryClient, refreshQueries } from "../api/query-client";
import { conversationsQuery, unreadMessagesQuery } from "./chat.actions";
import { discardUnsent, markRefused, resendWaiting } from "./outbox.store";
import { THREADS_KEY, useThreadChangesStore } from "./thread";

/** A burst of messages refreshes the lists once. */
const BURST_MS = 300;

/** Keeps threads, unread counts and the outbox up to date, until the function that it gives is called. */
export function watchChat(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refreshListsSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      for (const { queryKey } of [conversationsQuery, unreadMessagesQuery])
        void queryClient.invalidateQueries({ queryKey });
    }, BURST_MS);
  }

  function receive({ message }: { message: Message }): void {
    useThreadChangesStore.setState(({ arrivals }) => ({
      arrivals: [...arrivals, message],
    }));
    discardUnsent(message.clientId);
    refreshListsSoon();
  }

  /** Even the first connection can come after a thread was fetched. */
  async function catchUp(): Promise<void> {
    resendWaiting();
    refreshListsSoon();
    // A first fetch that is under way would otherwise be kept, though it may predate the connection.
    await queryClient.cancelQueries({ queryKey: THREADS_KEY });
    await queryClient.invalidateQueries({ queryKey: THREADS_KEY });
  }

  const stops = [
    onLiveEvent(connectionEvents.ready, catchUp),
    onLiveEvent(connectionEvents.refused, markRefused),
    onLiveEvent(chatEvents.blocked, markRefused),
    onLiveEvent(chatEvents.stored, receive),
    onLiveEvent(chatEvents.created, receive),
    onLiveEvent(chatEvents.read, refreshListsSoon),
    onLiveEvent(moderationEvents.viewChanged, refreshQueries),
  ];
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(timer);
    useThreadChangesStore.setState(useThreadChangesStore.getInitialState());
  };
}
