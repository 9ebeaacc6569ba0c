import type { ReactNode } from "react";
import type { FlightBooking } from "@/contract/api/flights.contract";
import { routeName } from "@/contract/rules/itinerary";
import { formatXof } from "@/contract/rules/money";
import { ticketName } from "@/contract/rules/passengers";
import {
  flightBookingQuery,
  flightBookingsQuery,
} from "@/core/flights/flights.actions";
import { formatInstant } from "@/contract/rules/dates";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { CopyRow } from "@/presentation/components/CopyRow";
import { FactRows } from "@/presentation/components/FactRows";
import { Notice } from "@/presentation/components/feedback/Notice";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { Screen } from "@/presentation/components/layout/Screen";
import { Section } from "@/presentation/components/layout/Section";
import { Pill } from "@/presentation/components/Pill";
import { RowCard } from "@/presentation/components/RowCard";
import { SharePdfButton } from "@/presentation/components/SharePdfButton";
import { useSavedItem } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { PurchaseMenu } from "@/presentation/receipts/components/PurchaseMenu";
import { PurchaseStatePill } from "@/presentation/receipts/components/PurchaseStatePill";
import { RestOfTrip } from "@/presentation/trips/components/RestOfTrip";
import { JourneyDetails } from "../components/JourneyDetails";
import { fareFacts } from "../flight-wording";
import { flightTexts } from "../flights.texts";
import { ticketDocument } from "../ticket-document";

const isBeingIssued = (booking: FlightBooking | undefined): boolean =>
  booking?.state === "paid" || booking?.state === "sending";

interface Props {
  booking: FlightBooking;
  onRefresh(): Promise<unknown>;
}

function Ticket({ booking, onRefresh }: Props): ReactNode {
  const t = useTexts(flightTexts);
  const language = useLanguage();
  const { id, pnr, passengers, ticketNumbers, checkedAt } = booking;
  const isTicketed = booking.status === "ticketed";

  return (
    <Screen
      title={t.myFlight}
      onRefresh={onRefresh}
      footer={
        isTicketed && (
          <SharePdfButton
            label={t.share}
            fileName={`Somogo-${pnr}`}
            renderHtml={() => ticketDocument(booking, language)}
          />
        )
      }
    >
      <Card>
        <AppText variant="title">{routeName(booking, language)}</AppText>
        {isTicketed && pnr ? (
          <CopyRow label={t.reference} value={pnr} shownAs={pnr} />
        ) : (
          <PurchaseStatePill state={booking.state} />
        )}
        {isBeingIssued(booking) && <Notice tone="progress" text={t.issuing} />}
        {booking.status === "cancelled" && (
          <Notice tone="failure" text={t.notValid} />
        )}
      </Card>
      <JourneyDetails itinerary={booking} isLive={isTicketed} />
      <AppText variant="caption">
        {t.localTimes}{" "}
        {isTicketed &&
          checkedAt &&
          t.statusAt(formatInstant(checkedAt, language))}
      </AppText>
      {isTicketed && <RestOfTrip flight={booking} />}
      <Section title={t.passengers}>
        {passengers.map((passenger, index) => (
          <RowCard
            key={index}
            title={ticketName(passenger)}
            detail={
              isTicketed
                ? `${t.ticketNumber} ${ticketNumbers[index]}`
                : undefined
            }
            trailing={<Pill label={t.types[passenger.type]} tone="body" />}
          />
        ))}
      </Section>
      <Card>
        <FactRows
          facts={fareFacts(booking, language)}
          total={{ label: t.total, value: formatXof(booking.total, language) }}
        />
      </Card>
      <PurchaseMenu id={id} />
    </Screen>
  );
}

export function FlightBookingScreen({ id }: { id: string }): ReactNode {
  const query = useSavedItem(flightBookingsQuery, flightBookingQuery, id, {
    refetchInterval: ({ state }) => (isBeingIssued(state.data) ? 2000 : 60_000),
  });
  return (
    <QueryScreen title={useTexts(flightTexts).myFlight} query={query}>
      {(booking) => <Ticket booking={booking} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
