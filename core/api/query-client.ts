import { QueryClient } from "@tanstack/react-query";
import { experimental_createQueryPersister } from "@tanstack/react-query-persist-client";
import { accountStorage } from "../auth/account-storage";
import { OfflineError, RefusalError } from "./api-error";

/** A query whose key starts with this is kept on the phone, with no expiry, until sign-out. */
export const SAVED = "saved";

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      // Offline, a retry waits for the connection to return.
      retry: (failures, error) =>
        error instanceof OfflineError ||
        (!(error instanceof RefusalError) && failures < 1),
      retryDelay: 500,
    },
  },
});
queryClient.setQueryDefaults([SAVED], { gcTime: Infinity });

// One record a query: Android cannot read back a record over 2 MB.
const persister = experimental_createQueryPersister({
  storage: accountStorage,
  prefix: "query",
  buster: "1",
  maxAge: Infinity,
});

// Only a success is written, so a failed refetch never replaces saved data.
queryClient.getQueryCache().subscribe((event) => {
  const { query } = event;
  const succeeded = event.type === "updated" && event.action.type === "success";
  if (succeeded && query.queryKey[0] === SAVED)
    void persister.persistQuery(query);
});

export async function restoreSavedQueries(): Promise<void> {
  await persister.restoreQueries(queryClient);
  await refreshQueries();
}

export function retryFailedQueries(): Promise<void> {
  return queryClient.refetchQueries(
    { type: "active", predicate: ({ state }) => state.status === "error" },
    { cancelRefetch: false },
  );
}

/** Refetches what is on screen now, and everything else when it is next shown. */
export function refreshQueries(): Promise<void> {
  return queryClient.invalidateQueries();
}
