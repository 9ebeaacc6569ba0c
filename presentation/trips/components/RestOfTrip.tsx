import type { ReactNode } from "react";
import type { FlightBooking } from "@/contract/api/flights.contract";
import { EsimRow } from "@/presentation/esims/components/EsimRow";
import { StayBookingRow } from "@/presentation/stays/components/StayBookingRow";
import { useTrips } from "../hooks/useTrips";
import { TripOffers } from "./TripOffers";

/** On a ticket: the stay and the eSIM that go with it, or the offer of them. */
export function RestOfTrip({ flight }: { flight: FlightBooking }): ReactNode {
  const trip = useTrips().data?.find(({ id }) => id === flight.id);
  if (!trip?.isUpcoming) return null;
  return (
    <>
      {trip.stays.map((stay) => (
        <StayBookingRow key={stay.id} booking={stay} />
      ))}
      {trip.esims.map((esim) => (
        <EsimRow key={esim.id} esim={esim} />
      ))}
      <TripOffers trip={trip} flight={flight} />
    </>
  );
}
