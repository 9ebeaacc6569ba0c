import {
  useInfiniteQuery,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useMemo } from "react";
import type { PagedRead, Read } from "@/core/api/queries";
import { queryClient } from "@/core/api/query-client";

/** What a screen needs to choose between its loading, error, offline and ready states. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

export interface LoadableList<Item> extends Loadable<Item[]> {
  loadMore?(): void;
  hasMore?: boolean;
  isLoadingMore?: boolean;
}

type ReadOptions<Data> = Omit<UseQueryOptions<Data>, "queryKey" | "queryFn">;

/** A screen that is covered by another stops fetching, and catches up when it shows again. */
export function useRead<Data>(
  read: Read<Data>,
  options?: ReadOptions<Data>,
): UseQueryResult<Data> {
  return useQuery({ ...read, subscribed: useIsFocused(), ...options });
}

export function usePagedRead<Item>(
  { queryKey, fetchPage }: PagedRead<Item>,
  options?: { enabled?: boolean; staleTime?: number },
): LoadableList<Item> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsFocused(),
    ...options,
  });
  const { data, error, refetch, hasNextPage, isFetching, isFetchingNextPage } =
    query;
  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    error,
    refetch,
    hasMore: hasNextPage,
    isLoadingMore: isFetchingNextPage,
    loadMore: () => hasNextPage && !isFetching && query.fetchNextPage(),
  };
}

/** One item of an offline list: the saved copy at once, then the server's, which replaces it. */
export function useSavedItem<Item extends { id: string }>(
  list: Read<Item[]>,
  itemQuery: (id: string) => Read<Item>,
  id: string,
  options?: ReadOptions<Item>,
): Loadable<Item> {
  const saved = useRead(list, { enabled: false });
  const {
    data: fetched,
    dataUpdatedAt,
    error,
    refetch,
  } = useRead(itemQuery(id), options);
  const savedItem = saved.data?.find((item) => item.id === id);
  const newer = dataUpdatedAt > saved.dataUpdatedAt ? fetched : undefined;

  useEffect(() => {
    if (!newer) return;
    queryClient.setQueryData<Item[]>(
      list.queryKey,
      (items) => items?.map((item) => (item.id === newer.id ? newer : item)),
      {
        updatedAt: queryClient.getQueryState(list.queryKey)?.dataUpdatedAt,
      },
    );
  }, [list.queryKey, newer]);

  return { data: newer ?? savedItem ?? fetched, error, refetch };
}

/** Ready once both are. */
export function bothOf<First, Second>(
  first: Loadable<First>,
  second: Loadable<Second>,
): Loadable<[First, Second]> {
  const [a, b] = [first.data, second.data];
  return {
    data: a === undefined || b === undefined ? undefined : [a, b],
    error: first.error ?? second.error,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}
