import { useMemo } from "react";
import { esimsQuery } from "@/core/esims/esims.actions";
import { flightBookingsQuery } from "@/core/flights/flights.actions";
import { stayBookingsQuery } from "@/core/stays/stays.actions";
import { assembleTrips, type Trip } from "@/core/trips/trips";
import { useRead, type Loadable } from "@/presentation/hooks/useRead";
import { useServerNow } from "@/presentation/hooks/useServerNow";

/** Built from the three saved lists, so it needs no network. */
export function useTrips(): Loadable<Trip[]> {
  const flights = useRead(flightBookingsQuery);
  const stays = useRead(stayBookingsQuery);
  const esims = useRead(esimsQuery);
  const now = useServerNow(60_000);
  const trips = useMemo(
    () =>
      assembleTrips(
        flights.data ?? [],
        stays.data ?? [],
        esims.data ?? [],
        now,
      ),
    [flights.data, stays.data, esims.data, now],
  );
  return {
    // A saved ticket shows even if the stays never loaded, but "no trips" needs both lists.
    data: trips.length > 0 || (flights.data && stays.data) ? trips : undefined,
    error: flights.error ?? stays.error,
    refetch: () =>
      Promise.all([flights.refetch(), stays.refetch(), esims.refetch()]),
  };
}
