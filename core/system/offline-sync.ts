import type { Read } from "../api/queries";
import { queryClient } from "../api/query-client";
import { esimsQuery } from "../esims/esims.actions";
import { flightBookingsQuery } from "../flights/flights.actions";
import { receiptsQuery } from "../purchases/purchases.actions";
import { stayBookingsQuery } from "../stays/stays.actions";

const OFFLINE_LISTS: Read<unknown>[] = [
  // One line for each list that must open with no network.
  receiptsQuery,
  stayBookingsQuery,
  esimsQuery,
  flightBookingsQuery,
];

/** Saves the offline lists that are out of date, whether or not their screens were ever opened. */
export async function syncOfflineLists(): Promise<void> {
  await Promise.all(
    OFFLINE_LISTS.map(async (list) => {
      // A fetch already under way may have started before the change.
      await queryClient.cancelQueries({ queryKey: list.queryKey });
      await queryClient.prefetchQuery({ ...list, staleTime: 0 });
    }),
  );
}
