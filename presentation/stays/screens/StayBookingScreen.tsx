import { router } from "expo-router";
import type { ReactNode } from "react";
import { formatPin } from "@/contract/rules/pin";
import { checkoutRoute } from "@/contract/rules/routes";
import {
  stayBookingQuery,
  stayBookingsQuery,
} from "@/core/stays/stays.actions";
import { MessageButton } from "@/presentation/chat/components/MessageButton";
import { AppText } from "@/presentation/components/AppText";
import { Avatar } from "@/presentation/components/Avatar";
import { Button } from "@/presentation/components/Button";
import { Card } from "@/presentation/components/Card";
import { CopyRow } from "@/presentation/components/CopyRow";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { Screen } from "@/presentation/components/layout/Screen";
import { Section } from "@/presentation/components/layout/Section";
import { RowCard } from "@/presentation/components/RowCard";
import { useSavedItem } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { PurchaseMenu } from "@/presentation/receipts/components/PurchaseMenu";
import { PlaceMap } from "@/presentation/maps/PlaceMap";
import { bookingTexts } from "../bookings.texts";
import { BookingOverview } from "../components/BookingOverview";
import { CancellationTerms } from "../components/CancellationTerms";
import { CancelStayButton } from "../components/CancelStayButton";
import { HouseRules } from "../components/HouseRules";
import { PriceCard } from "../components/PriceCard";
import { listingTexts } from "../stays.texts";

export function StayBookingScreen({ id }: { id: string }): ReactNode {
  const t = useTexts(bookingTexts);
  const listing = useTexts(listingTexts);
  const query = useSavedItem(stayBookingsQuery, stayBookingQuery, id);

  return (
    <QueryScreen title={t.title} query={query}>
      {(booking) => (
        <Screen
          title={t.title}
          onRefresh={query.refetch}
          footer={
            booking.status === "pending_payment" && (
              <Button
                label={t.pay}
                onPress={() => router.push(checkoutRoute("stay", id))}
              />
            )
          }
        >
          <BookingOverview booking={booking} />
          {booking.arrival && (
            <Section title={t.gettingThere}>
              <Card>
                <CopyRow label={t.address} value={booking.arrival.address} />
                {booking.arrival.notes ? (
                  <AppText selectable>{booking.arrival.notes}</AppText>
                ) : null}
                <CopyRow
                  label={t.coordinates}
                  value={formatPin(booking.arrival)}
                />
              </Card>
              <PlaceMap name={booking.title} pin={booking.arrival} />
            </Section>
          )}
          {booking.hostName ? (
            <>
              <RowCard
                leading={<Avatar name={booking.hostName} />}
                title={booking.hostName}
                detail={listing.yourHost}
              />
              <MessageButton to="host" about={{ bookingId: id }} />
            </>
          ) : null}
          <Section title={listing.rules}>
            <HouseRules rules={booking.rules} />
          </Section>
          <Section title={t.price}>
            <PriceCard dates={booking} price={booking} />
          </Section>
          {booking.status === "confirmed" && (
            <CancellationTerms checkIn={booking.checkIn} />
          )}
          <PurchaseMenu id={id} withReceipt={Boolean(booking.receiptNo)} />
          <CancelStayButton booking={booking} party="guest" />
        </Screen>
      )}
    </QueryScreen>
  );
}
