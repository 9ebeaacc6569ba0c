import type { ReactNode } from "react";
import { View } from "react-native";
import type { StayBooking } from "@/contract/api/stays.contract";
import { formatDay } from "@/contract/rules/dates";
import { CHECK_IN_TIME, CHECK_OUT_TIME } from "@/contract/rules/nights";
import { stayWords } from "@/contract/rules/stay-words";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { Notice } from "@/presentation/components/feedback/Notice";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { Picture } from "@/presentation/media/components/Picture";
import { bookingTexts } from "../bookings.texts";
import { BookingStatusPill } from "./BookingStatusPill";
import { ListingHeading } from "./ListingHeading";

/** What guest and host both see first. */
export function BookingOverview({
  booking,
}: {
  booking: StayBooking;
}): ReactNode {
  const t = useTexts(bookingTexts);
  const words = useTexts(stayWords);
  const language = useLanguage();
  const { status, cancelledBy, refund } = booking;
  const ends = [
    { label: t.checkIn, day: booking.checkIn, time: t.from(CHECK_IN_TIME) },
    { label: t.checkOut, day: booking.checkOut, time: t.until(CHECK_OUT_TIME) },
  ];

  return (
    <>
      <Picture
        url={booking.coverUrl}
        width={400}
        className="h-36 rounded-2xl"
      />
      <View className="gap-2">
        <BookingStatusPill status={status} />
        <ListingHeading
          home={booking}
          detail={words.guestCount(booking.guests)}
        />
      </View>
      {status === "cancelled" && (
        <Notice
          text={
            cancelledBy
              ? `${t.cancelledBy[cancelledBy]} ${t.refunds[refund ?? "none"]}`
              : t.neverPaid
          }
        />
      )}
      <View className="flex-row gap-3">
        {ends.map(({ label, day, time }) => (
          <Card key={label} className="flex-1 p-3">
            <AppText variant="caption">{label}</AppText>
            <AppText variant="strong">{formatDay(day, language)}</AppText>
            <AppText variant="caption">{time}</AppText>
          </Card>
        ))}
      </View>
    </>
  );
}
