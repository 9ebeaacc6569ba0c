import { create } from "zustand";
import { chatEndpoints, type Message } from "@/contract/api/chat.contract";
import type { Page } from "@/contract/page";
import { callApi } from "../api/call-api";

const PAGE_SIZE = 30;

export const THREADS_KEY = [chatEndpoints.messages.path];

interface ThreadChanges {
  /** What the socket has brought, in order. */
  arrivals: Message[];
  reportedIds: string[];
}

/** Since sign-in. They are kept apart from the fetched pages, where a fetch already under way would undo them. */
export const useThreadChangesStore = create<ThreadChanges>(() => ({
  arrivals: [],
  reportedIds: [],
}));

export interface ThreadPage extends Page<Message> {
  /** The arrivals before this index are in the history, or have been hidden since. */
  arrivalsCovered: number;
}

export async function fetchThreadPage(
  id: string,
  cursor: string | undefined,
): Promise<ThreadPage> {
  const arrivalsCovered = useThreadChangesStore.getState().arrivals.length;
  const page = await callApi(chatEndpoints.messages, {
    id,
    cursor,
    limit: PAGE_SIZE,
  });
  return { ...page, arrivalsCovered };
}

/** Each message once, newest first. */
export function mergeThread(
  conversationId: string,
  pages: ThreadPage[],
  { arrivals, reportedIds }: ThreadChanges,
): Message[] {
  const messages = [
    ...pages.flatMap((page) => page.items),
    ...arrivals.slice(pages[0]?.arrivalsCovered),
  ].filter(
    (message) =>
      message.conversationId === conversationId &&
      !reportedIds.includes(message.id),
  );
  return [
    ...new Map(messages.map((message) => [message.id, message])).values(),
  ].sort((a, b) => b.seq - a.seq);
}
