import { defineTexts } from "@/contract/language";

export const monthlyTexts = defineTexts({
  fr: {
    title: "Chaque mois",
    offer: "Un rappel, ou un paiement automatique",
    reminder: {
      label: "Me le rappeler",
      detail: "Une notification ouvre le paiement, déjà rempli.",
    },
    automatic: {
      label: "Payer avec mon solde",
      detail: "S’il ne suffit pas, le mois est sauté et nous vous prévenons.",
    },
    day: "Jour du mois",
    firstOn: (date: string) => `Première fois le ${date}.`,
    shortMonths: "Un mois plus court prend son dernier jour.",
    start: "Activer",
    nextReminder: (date: string) => `Rappel le ${date}`,
    nextPayment: (date: string) => `Paiement automatique le ${date}`,
    stop: "Arrêter",
    stopped: "Recharge mensuelle arrêtée",
  },
  en: {
    title: "Every month",
    offer: "A reminder, or an automatic payment",
    reminder: {
      label: "Remind me",
      detail: "A notification opens the payment, already filled in.",
    },
    automatic: {
      label: "Pay from my balance",
      detail: "If it is too low, the month is skipped and we tell you.",
    },
    day: "Day of the month",
    firstOn: (date) => `First on ${date}.`,
    shortMonths: "A shorter month uses its last day.",
    start: "Turn on",
    nextReminder: (date) => `Reminder on ${date}`,
    nextPayment: (date) => `Automatic payment on ${date}`,
    stop: "Stop",
    stopped: "Monthly top-up stopped",
  },
});
