import type { InfiniteData } from "@tanstack/react-query";
import { chatEndpoints, type Conversation } from "@/contract/api/chat.contract";
import { stayEndpoints, type StayResult } from "@/contract/api/stays.contract";
import type { Endpoint } from "@/contract/endpoint";
import type { Page } from "@/contract/page";
import { queryClient } from "../api/query-client";
import { useThreadChangesStore } from "../chat/thread";

function keepOnly<Item>(
  { path }: Endpoint,
  isKept: (item: Item) => boolean,
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey: [path] },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.filter(isKept),
        })),
      },
  );
}

/** Hides a message, a home or a user without waiting for a refetch, which is slow on a weak network. */
export function hideFromFetchedLists(hiddenId: string): void {
  keepOnly<Conversation>(
    chatEndpoints.list,
    ({ otherId }) => otherId !== hiddenId,
  );
  keepOnly<StayResult>(
    stayEndpoints.search,
    ({ id, hostId }) => id !== hiddenId && hostId !== hiddenId,
  );
  useThreadChangesStore.setState(({ reportedIds }) => ({
    reportedIds: [...reportedIds, hiddenId],
  }));
}
