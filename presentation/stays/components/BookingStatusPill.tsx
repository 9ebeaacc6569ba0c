import type { ReactNode } from "react";
import type { StayBooking } from "@/contract/api/stays.contract";
import { Pill } from "@/presentation/components/Pill";
import { useTexts } from "@/presentation/hooks/useTexts";
import type { Tone } from "@/presentation/theme/theme";
import { bookingTexts } from "../bookings.texts";

const TONES: Record<StayBooking["status"], Tone> = {
  pending_payment: "waiting",
  confirmed: "success",
  cancelled: "failure",
  completed: "body",
};

export function BookingStatusPill({
  status,
}: Pick<StayBooking, "status">): ReactNode {
  return (
    <Pill
      label={useTexts(bookingTexts).statuses[status]}
      tone={TONES[status]}
    />
  );
}
