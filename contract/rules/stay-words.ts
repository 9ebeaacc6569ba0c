import { defineTexts, type Language } from "../language";
import { formatDay } from "./dates";
import {
  CHECK_IN_TIME,
  countNights,
  dayInAbidjan,
  freeCancellationEnd,
  type StayDates,
} from "./nights";
import { SERVICE_FEE_PERCENT } from "./stay-price";

/** What screens, receipts and notifications all say of a stay. */
export const stayWords = defineTexts({
  fr: {
    dates: "Dates",
    nightCount: (count: number) => `${count}\u00a0nuit${count > 1 ? "s" : ""}`,
    guestCount: (count: number) =>
      `${count}\u00a0voyageur${count > 1 ? "s" : ""}`,
    fee: `Frais de service (${SERVICE_FEE_PERCENT}\u00a0%)`,
    cancellation: "Annulation",
    freeUntil: (day: string) =>
      `Gratuite jusqu’au ${day} à ${CHECK_IN_TIME} (heure d’Abidjan)`,
    noRefund: "Non remboursable à moins de 48 h de l’arrivée",
  },
  en: {
    dates: "Dates",
    nightCount: (count) => `${count}\u00a0night${count === 1 ? "" : "s"}`,
    guestCount: (count) => `${count}\u00a0guest${count === 1 ? "" : "s"}`,
    fee: `Service fee (${SERVICE_FEE_PERCENT}%)`,
    cancellation: "Cancellation",
    freeUntil: (day) => `Free until ${day} at ${CHECK_IN_TIME} (Abidjan time)`,
    noRefund: "No refund within 48 hours of check-in",
  },
});

export function describeDates(
  { checkIn, checkOut }: StayDates,
  language: Language,
  style: "date" | "dayMonth" = "date",
): string {
  return `${formatDay(checkIn, language, "dayMonth")} – ${formatDay(checkOut, language, style)}`;
}

export function describeParty(
  stay: StayDates & { guests: number },
  language: Language,
): string {
  const t = stayWords[language];
  return `${t.nightCount(countNights(stay))} · ${t.guestCount(stay.guests)}`;
}

export function describeCancellation(
  checkIn: string,
  now: Date,
  language: Language,
): string {
  const t = stayWords[language];
  const end = freeCancellationEnd(checkIn);
  return now <= end
    ? t.freeUntil(formatDay(dayInAbidjan(end), language, "dayMonth"))
    : t.noRefund;
}
