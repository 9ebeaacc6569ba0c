import type { QueryKey, UseQueryOptions } from "@tanstack/react-query";
import type { z } from "zod";
import type { Endpoint, OutputOf, RequestOf } from "@/contract/endpoint";
import { MAX_PAGE_SIZE, type Page } from "@/contract/page";
import { callApi } from "./call-api";
import { queryClient, SAVED } from "./query-client";

export interface Read<Data> {
  queryKey: QueryKey;
  queryFn(): Promise<Data>;
}

export interface PagedRead<Item> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined): Promise<Page<Item>>;
}

type PagedEndpoint = Endpoint & {
  output: z.ZodType<Page<{ id: string }>, z.ZodTypeDef, unknown>;
};
type ItemOf<E extends PagedEndpoint> = OutputOf<E>["items"][number];

export function liveQuery<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
): Read<OutputOf<E>> {
  return {
    queryKey: [endpoint.path, input],
    queryFn: () => callApi(endpoint, input),
  };
}

/** Like `liveQuery`, but the last answer stays readable offline. */
export function savedQuery<E extends Endpoint>(
  endpoint: E,
  input: RequestOf<E>,
): Read<OutputOf<E>> {
  return {
    ...liveQuery(endpoint, input),
    queryKey: [SAVED, endpoint.path, input],
  };
}

export function pagedQuery<E extends PagedEndpoint>(
  endpoint: E,
  input: RequestOf<E>,
): PagedRead<ItemOf<E>> {
  return {
    queryKey: [endpoint.path, input, "pages"],
    fetchPage: (cursor) => callApi(endpoint, { ...input, cursor }),
  };
}

/**
 * A whole list, kept on the phone. With `newest`, a sync stops at the first page that reaches
 * what is already saved, which suits a long list whose old items seldom change.
 */
export function savedListQuery<E extends PagedEndpoint>(
  endpoint: E,
  sync: "all" | "newest",
): Read<ItemOf<E>[]> {
  const queryKey = [SAVED, endpoint.path, "list"];
  return {
    queryKey,
    async queryFn() {
      const saved =
        (sync === "newest" &&
          queryClient.getQueryData<ItemOf<E>[]>(queryKey)) ||
        [];
      const items: ItemOf<E>[] = [];
      let cursor: string | undefined;
      for (;;) {
        const limit = saved.length > 0 && !cursor ? 10 : MAX_PAGE_SIZE;
        const page: Page<ItemOf<E>> = await callApi(endpoint, {
          cursor,
          limit,
        });
        items.push(...page.items);
        if (!page.nextCursor) return items;
        const joint = saved.findIndex(({ id }) => id === items.at(-1)?.id);
        if (joint >= 0) return [...items, ...saved.slice(joint + 1)];
        cursor = page.nextCursor;
      }
    },
  };
}

/** Code loaded on demand. Unlike with `lazy`, a failed download is tried again and crashes no screen. */
export function codeQuery<Code>(
  name: string,
  load: () => Promise<Code>,
): UseQueryOptions<Code> {
  return {
    queryKey: ["code", name],
    queryFn: load,
    staleTime: "static",
    gcTime: Infinity,
    structuralSharing: false,
    networkMode: "offlineFirst",
    retry: true,
    retryDelay: 3000,
  };
}
