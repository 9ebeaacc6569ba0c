import type { PurchaseDescription } from "@/contract/api/purchases.contract";
import type {
  BookingRequest,
  StayBooking,
} from "@/contract/api/stays.contract";
import { inEachLanguage, type Localized } from "@/contract/language";
import { formatXof } from "@/contract/rules/money";
import type { StayPrice } from "@/contract/rules/stay-price";
import {
  describeCancellation,
  describeDates,
  describeParty,
  stayWords,
} from "@/contract/rules/stay-words";
import type { Notice } from "../notifications/notifications.queries";
import {
  wordAnnouncement,
  type Announcement,
} from "../notifications/notifications.texts";
import type { Offer } from "./stays.queries";

export function describeStay(
  booking: BookingRequest & Offer & StayPrice,
  now: Date,
): Localized<PurchaseDescription> {
  return inEachLanguage((language) => {
    const t = stayWords[language];
    const dates = describeDates(booking, language);
    return {
      title: booking.title,
      detail: dates,
      lines: [
        { label: t.dates, value: dates },
        {
          label: describeParty(booking, language),
          value: formatXof(booking.subtotal, language),
        },
        { label: t.fee, value: formatXof(booking.fee, language) },
        {
          label: t.cancellation,
          value: describeCancellation(booking.checkIn, now, language),
        },
      ],
    };
  });
}

export const holdWithdrawn: Announcement = {
  fr: ["Logement retiré", "Il ne peut plus être réservé. Rien n’a été débité."],
  en: ["Home withdrawn", "It can no longer be booked. Nothing was charged."],
};

const NEWS = {
  booked: {
    fr: ["Nouvelle réservation", "Le séjour est payé."],
    en: ["New booking", "The stay is paid."],
  },
  refunded: {
    fr: [
      "Réservation annulée",
      "Le voyageur est remboursé : il n’y aura pas de versement.",
    ],
    en: [
      "Booking cancelled",
      "The guest is refunded, so there will be no payout.",
    ],
  },
  cancelledLate: {
    fr: [
      "Réservation annulée",
      "L’annulation est tardive : votre versement est maintenu.",
    ],
    en: ["Booking cancelled", "It was cancelled late, so you are still paid."],
  },
  cancelledByHost: {
    fr: ["Votre hôte a annulé", "Vous êtes intégralement remboursé."],
    en: ["Your host has cancelled", "You get a full refund."],
  },
} satisfies Record<string, Announcement>;
export type BookingNews = keyof typeof NEWS;

export function bookingNotice(
  booking: StayBooking,
  news: BookingNews,
): Notice["text"] {
  return wordAnnouncement(
    NEWS[news],
    (language) => `${booking.title} · ${describeDates(booking, language)}`,
  );
}
