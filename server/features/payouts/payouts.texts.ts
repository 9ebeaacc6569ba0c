import { PAYMENT_METHOD_NAMES } from "@/contract/api/payments.contract";
import type { Payout, PayoutAccount } from "@/contract/api/payouts.contract";
import { formatXof } from "@/contract/rules/money";
import { formatPhone } from "@/contract/rules/phone";
import type { Notice } from "../notifications/notifications.queries";
import {
  wordAnnouncement,
  type Announcement,
} from "../notifications/notifications.texts";

const NEWS = {
  sent: {
    fr: ["Versement envoyé", "Il est sur votre compte mobile money."],
    en: ["Payout sent", "It is in your mobile money account."],
  },
  failed: {
    fr: [
      "Versement échoué",
      "L’argent vous reste dû : vérifiez votre numéro, puis réessayez.",
    ],
    en: [
      "Payout failed",
      "The money is still yours: check your number, then try again.",
    ],
  },
  noNumber: {
    fr: [
      "Un versement vous attend",
      "Ajoutez votre numéro Wave ou Orange Money pour le recevoir.",
    ],
    en: [
      "A payout is waiting",
      "Add your Wave or Orange Money number to receive it.",
    ],
  },
} satisfies Record<string, Announcement>;
export type PayoutNews = keyof typeof NEWS;

export function payoutNotice(payout: Payout, news: PayoutNews): Notice["text"] {
  return wordAnnouncement(
    NEWS[news],
    (language) => `${payout.title} · ${formatXof(payout.amount, language)}`,
  );
}

export function accountChangedNotice({
  method,
  phone,
}: PayoutAccount): Notice["text"] {
  const account = `${formatPhone(phone)} (${PAYMENT_METHOD_NAMES[method].fr})`;
  return {
    fr: {
      title: "Numéro de versement enregistré",
      body: `Vos versements iront au ${account}.`,
    },
    en: {
      title: "Payout number saved",
      body: `Your payouts will go to ${account}.`,
    },
  };
}
