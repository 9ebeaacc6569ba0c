import type { ReactNode } from "react";
import { View } from "react-native";
import type { Purpose } from "@/contract/api/payments.contract";
import { journeysOf, localDay, routeName } from "@/contract/rules/itinerary";
import type { Trip } from "@/core/trips/trips";
import { formatDay } from "@/contract/rules/dates";
import { AppText } from "@/presentation/components/AppText";
import { EsimRow } from "@/presentation/esims/components/EsimRow";
import { BookedJourneyCard } from "@/presentation/flights/components/BookedJourneyCard";
import { flightTexts } from "@/presentation/flights/flights.texts";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { PurposeIcon } from "@/presentation/receipts/components/PurposeIcon";
import { StayBookingRow } from "@/presentation/stays/components/StayBookingRow";
import { tripTexts } from "../trips.texts";
import { TripOffers } from "./TripOffers";

interface StepProps {
  purpose: Purpose;
  label: string;
  children: ReactNode;
}

function Step({ purpose, label, children }: StepProps): ReactNode {
  return (
    <View role="listitem" className="flex-row gap-2">
      <View className="items-center">
        <PurposeIcon purpose={purpose} size={28} />
        <View className="w-0.5 flex-1 bg-card" />
      </View>
      <View className="flex-1 gap-2 pb-3 pt-1">
        <AppText variant="label" color="body">
          {label}
        </AppText>
        {children}
      </View>
    </View>
  );
}

/** A trip in the order in which it is lived: eSIM, way out, stays, way back. */
export function TripTimeline({ trip }: { trip: Trip }): ReactNode {
  const t = useTexts(tripTexts);
  const directions = useTexts(flightTexts);
  const language = useLanguage();
  const { flight, stays, esims } = trip;
  if (!flight)
    return stays.map((stay) => <StayBookingRow key={stay.id} booking={stay} />);

  const on = (what: string, day: string): string =>
    `${what} · ${formatDay(day, language, trip.isUpcoming ? "weekday" : "date")}`;
  const [outbound, back] = journeysOf(flight.segments).map((journey) => (
    <Step
      key={journey.direction}
      purpose="flight"
      label={on(
        directions[journey.direction],
        localDay(journey.segments[0]?.live.departAt ?? journey.departAt),
      )}
    >
      <BookedJourneyCard booking={flight} journey={journey} />
    </Step>
  ));

  return (
    <View className="gap-3 pb-3">
      <AppText role="heading" aria-level={3} variant="section">
        {routeName(flight, language)}
      </AppText>
      <View role="list">
        {esims.map((esim) => (
          <Step key={esim.id} purpose="esim" label={t.beforeLeaving}>
            <EsimRow esim={esim} />
          </Step>
        ))}
        {outbound}
        {stays.map((stay) => (
          <Step key={stay.id} purpose="stay" label={on(t.dates, stay.checkIn)}>
            <StayBookingRow booking={stay} />
          </Step>
        ))}
        {back}
      </View>
      {trip.isUpcoming && flight.status === "ticketed" && (
        <TripOffers trip={trip} flight={flight} />
      )}
    </View>
  );
}
