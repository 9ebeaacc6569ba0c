import {
  PAYMENT_METHOD_NAMES,
  type PaymentMethod,
} from "@/contract/api/payments.contract";
import {
  HOLD_MINUTES,
  type PurchaseDescription,
} from "@/contract/api/purchases.contract";
import type { Localized } from "@/contract/language";
import { formatXof } from "@/contract/rules/money";
import { Refusal } from "@/server/platform/refusal";
import type { Announcement } from "../notifications/notifications.texts";

export const announcements = {
  declined: {
    fr: ["Paiement échoué", "Rien n’a été débité."],
    en: ["Payment failed", "Nothing was charged."],
  },
  expired: {
    fr: [
      "Paiement expiré",
      `Aucun paiement n’a été confirmé en ${HOLD_MINUTES} minutes.`,
    ],
    en: [
      "Payment expired",
      `No payment was confirmed within ${HOLD_MINUTES} minutes.`,
    ],
  },
  inProgress: {
    fr: ["Paiement reçu", "Opération en cours, nous vous préviendrons."],
    en: ["Payment received", "Operation in progress, we'll notify you."],
  },
  undeliverable: {
    fr: ["Remboursement en cours", "L’opération n’a pas pu aboutir."],
    en: ["Refund in progress", "The operation could not be completed."],
  },
  cancelled: {
    fr: ["Remboursement en cours", "Cet achat a été annulé."],
    en: ["Refund in progress", "This purchase was cancelled."],
  },
  lateMoney: {
    fr: [
      "Paiement arrivé trop tard",
      "Ce paiement n’était plus attendu : nous vous le remboursons.",
    ],
    en: [
      "Payment arrived too late",
      "This payment was no longer expected, so we are refunding it.",
    ],
  },
} satisfies Record<string, Announcement>;

export function refundedAnnouncement(method: PaymentMethod): Announcement {
  const name = PAYMENT_METHOD_NAMES[method];
  return {
    fr: ["Remboursement effectué", `Le montant vous a été rendu (${name.fr}).`],
    en: ["Refund sent", `The amount was returned to you (${name.en}).`],
  };
}

export const erasedDescription: Localized<PurchaseDescription> = {
  fr: { title: "Achat d’un compte supprimé", detail: "", lines: [] },
  en: { title: "Purchase by a deleted account", detail: "", lines: [] },
};

export function keyReused(): Refusal {
  return new Refusal(409, "idempotency_key_reused", {
    fr: "Cette clé d’idempotence a déjà servi pour une autre demande.",
    en: "This idempotency key was already used for another request.",
  });
}

export function priceChanged(amount: number): Refusal {
  return new Refusal(
    409,
    "price_changed",
    {
      fr: `Le prix est de ${formatXof(amount, "fr")}. Vérifiez-le avant de payer.`,
      en: `The price is ${formatXof(amount, "en")}. Check it before paying.`,
    },
    { amount },
  );
}

export function alreadyPaid(): Refusal {
  return new Refusal(409, "already_paid", {
    fr: "Cet achat est déjà payé.",
    en: "This purchase is already paid.",
  });
}

export function reservationOver(): Refusal {
  return new Refusal(409, "reservation_over", {
    fr: "Cette réservation a pris fin. Recommencez pour payer.",
    en: "This reservation has ended. Start again to pay.",
  });
}

export function insufficientBalance(): Refusal {
  return new Refusal(409, "insufficient_balance", {
    fr: "Le solde ne suffit pas pour cette opération.",
    en: "The balance is too low for this operation.",
  });
}

export function notRefundable(): Refusal {
  return new Refusal(409, "not_refundable", {
    fr: "Cet achat ne peut pas être remboursé : il est impayé, en cours d’envoi, définitif ou déjà remboursé.",
    en: "This purchase cannot be refunded: it is unpaid, being sent, final or already refunded.",
  });
}
