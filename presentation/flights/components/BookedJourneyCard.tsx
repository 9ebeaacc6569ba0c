import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import type {
  BookedSegment,
  FlightBooking,
} from "@/contract/api/flights.contract";
import type { Journey } from "@/contract/rules/itinerary";
import { productRoute } from "@/contract/rules/routes";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { PurchaseStatePill } from "@/presentation/receipts/components/PurchaseStatePill";
import { airlinesOf } from "../flight-wording";
import { FlightStatusPill } from "./FlightStatusPill";
import { JourneyLine } from "./JourneyLine";

interface Props {
  booking: FlightBooking;
  journey: Journey<BookedSegment>;
}

export function BookedJourneyCard({ booking, journey }: Props): ReactNode {
  const { segments } = journey;
  const [first, last] = [segments[0], segments.at(-1)];
  if (!first || !last) return null;
  const mostTelling =
    segments.find(({ live }) => live.status === "cancelled") ??
    segments.find(
      ({ live }) => !["scheduled", "landed"].includes(live.status),
    ) ??
    segments.find(({ live }) => live.status === "scheduled") ??
    last;
  const isTicketed = booking.status === "ticketed";

  return (
    <Card onPress={() => router.push(productRoute("flight", booking.id))}>
      <View className="flex-row items-center gap-2">
        <AppText variant="label" className="flex-1">
          {airlinesOf(segments)}
          {isTicketed && ` · ${booking.pnr}`}
        </AppText>
        {isTicketed ? (
          <FlightStatusPill segment={mostTelling} />
        ) : (
          <PurchaseStatePill state={booking.state} />
        )}
      </View>
      <JourneyLine
        journey={{
          ...journey,
          departAt: first.live.departAt,
          arriveAt: last.live.arriveAt,
        }}
      />
    </Card>
  );
}
