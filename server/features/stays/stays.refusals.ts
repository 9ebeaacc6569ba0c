import type { StayBooking } from "@/contract/api/stays.contract";
import { describeDates, stayWords } from "@/contract/rules/stay-words";
import { invalidField, Refusal } from "@/server/platform/refusal";

export function homeUnlisted(): Refusal {
  return new Refusal(404, "not_found", {
    fr: "Ce logement n’est pas proposé à la réservation pour le moment.",
    en: "This home is not open for booking at the moment.",
  });
}

export function nightsTaken(): Refusal {
  return new Refusal(409, "nights_taken", {
    fr: "Au moins une de ces nuits n’est plus libre. Choisissez d’autres dates.",
    en: "At least one of these nights is no longer free. Choose other dates.",
  });
}

export function ownHome(): Refusal {
  return new Refusal(409, "own_property", {
    fr: "C’est votre logement : bloquez ces nuits dans son calendrier.",
    en: "This is your own property: block these nights in its calendar.",
  });
}

export function tooManyGuests(capacity: number): Refusal {
  return invalidField("guests", {
    fr: `Ce logement accueille ${stayWords.fr.guestCount(capacity)} au plus.`,
    en: `This home takes ${stayWords.en.guestCount(capacity)} at most.`,
  });
}

export function rulesChanged(propertyId: string): Refusal {
  return new Refusal(
    409,
    "rules_changed",
    {
      fr: "Le règlement intérieur a changé. Relisez-le sur l’annonce pour réserver.",
      en: "The house rules have changed. Read them on the listing to book.",
    },
    { route: `/stays/${propertyId}` },
  );
}

export function notCancellable(): Refusal {
  return new Refusal(409, "not_cancellable", {
    fr: "Ce séjour ne peut pas être annulé : il est impayé, commencé ou terminé.",
    en: "This stay cannot be cancelled: it is unpaid, under way or over.",
  });
}

export function refundLapsed(): Refusal {
  return new Refusal(409, "refund_lapsed", {
    fr: "L’arrivée est dans moins de 48 heures : annuler ne donne plus droit à un remboursement.",
    en: "Check-in is less than 48 hours away: cancelling no longer gives a refund.",
  });
}

export function payoutStarted(): Refusal {
  return new Refusal(409, "payout_started", {
    fr: "Le versement à l’hôte est déjà parti : ce séjour ne peut plus être remboursé.",
    en: "The host's payout has already begun, so this stay can no longer be refunded.",
  });
}

export function stayAhead(booking: StayBooking, route: string): Refusal {
  return new Refusal(
    409,
    "future_stay",
    {
      fr: `Un séjour confirmé est à venir (${booking.title}, ${describeDates(booking, "fr")}). Annulez-le ou attendez sa fin pour supprimer votre compte.`,
      en: `A confirmed stay lies ahead (${booking.title}, ${describeDates(booking, "en")}). Cancel it or wait until it ends to delete your account.`,
    },
    { route },
  );
}
