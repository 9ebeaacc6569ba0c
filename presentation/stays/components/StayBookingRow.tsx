import { router } from "expo-router";
import type { ReactNode } from "react";
import type { StayBooking } from "@/contract/api/stays.contract";
import { bookingRoute, type Party } from "@/contract/rules/stay-routes";
import { describeDates } from "@/contract/rules/stay-words";
import { RowCard } from "@/presentation/components/RowCard";
import { useLanguage } from "@/presentation/hooks/useTexts";
import { BookingStatusPill } from "./BookingStatusPill";
import { HomeThumbnail } from "./HomeThumbnail";

export function StayBookingRow({
  booking,
  seenBy = "guest",
}: {
  booking: StayBooking;
  seenBy?: Party;
}): ReactNode {
  const facts = [
    describeDates(booking, useLanguage()),
    seenBy === "guest" ? booking.city : booking.guestName,
  ];
  return (
    <RowCard
      leading={<HomeThumbnail url={booking.coverUrl} />}
      title={booking.title}
      detail={facts.filter(Boolean).join("\n")}
      onPress={() => router.push(bookingRoute(booking.id, seenBy))}
    >
      <BookingStatusPill status={booking.status} />
    </RowCard>
  );
}
