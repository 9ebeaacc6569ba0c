import { focusManager, useInfiniteQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useMemo, useSyncExternalStore } from "react";
import type { Message } from "@/contract/api/chat.contract";
import { useSessionStore } from "@/core/auth/session.store";
import { markConversationRead } from "@/core/chat/chat.actions";
import {
  fetchThreadPage,
  mergeThread,
  THREADS_KEY,
  useThreadChangesStore,
} from "@/core/chat/thread";
import { useIsOnline } from "@/presentation/hooks/useIsOnline";
import type { LoadableList } from "@/presentation/hooks/useRead";

function useReadReceipt(id: string, messages: Message[] | undefined): void {
  const userId = useSessionStore((state) => state.session?.userId);
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isLookedAt = useIsFocused() && isAppActive;
  const isOnline = useIsOnline();
  const seq = messages?.find(({ senderId }) => senderId !== userId)?.seq;

  useEffect(() => {
    // If it fails, the thread simply stays unread.
    if (seq && isLookedAt && isOnline)
      markConversationRead({ id, seq }).catch(() => null);
  }, [id, seq, isLookedAt, isOnline]);
}

/** A thread's messages, newest first, marked as read while they are on screen. */
export function useThread(id: string): LoadableList<Message> {
  const {
    data,
    error,
    refetch,
    hasNextPage,
    isFetching,
    isFetchingNextPage,
    fetchNextPage,
  } = useInfiniteQuery({
    queryKey: [...THREADS_KEY, id],
    queryFn: ({ pageParam }) => fetchThreadPage(id, pageParam || undefined),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
  });
  const changes = useThreadChangesStore();
  const messages = useMemo(
    () => data && mergeThread(id, data.pages, changes),
    [id, data, changes],
  );
  useReadReceipt(id, messages);

  return {
    data: messages,
    error,
    refetch,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => hasNextPage && !isFetching && fetchNextPage(),
  };
}
