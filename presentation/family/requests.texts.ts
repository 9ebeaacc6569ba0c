import { defineTexts } from "@/contract/language";

export const requestTexts = defineTexts({
  fr: {
    title: "Demande",
    asks: {
      airtime: (name: string) => `${name} demande du crédit`,
      electricity: (name: string) => `${name} demande de l’électricité`,
    },
    targets: { airtime: "Numéro", electricity: "Compteur" },
    receivedOn: "Reçue sur WhatsApp",
    statuses: {
      open: "En attente de votre réponse",
      paid: "Payée",
      declined: "Refusée",
      lapsed: "Expirée ou remplacée",
    },
    answerGoesBack: {
      airtime: "Nous lui transmettrons votre réponse.",
      electricity:
        "Nous lui transmettrons votre réponse et, si vous payez, le code du compteur.",
    },
    accept: "Payer",
    decline: "Refuser",
    declineQuestion: "Refuser cette demande ?",
    declineDetail: (name: string) =>
      `Nous dirons à ${name} que vous ne pouvez pas payer pour le moment.`,
  },
  en: {
    title: "Request",
    asks: {
      airtime: (name) => `${name} is asking for airtime`,
      electricity: (name) => `${name} is asking for electricity`,
    },
    targets: { airtime: "Number", electricity: "Meter" },
    receivedOn: "Received on WhatsApp",
    statuses: {
      open: "Waiting for your answer",
      paid: "Paid",
      declined: "Declined",
      lapsed: "Expired or replaced",
    },
    answerGoesBack: {
      airtime: "We will pass on your answer.",
      electricity:
        "We will pass on your answer and, if you pay, the meter’s token.",
    },
    accept: "Pay",
    decline: "Decline",
    declineQuestion: "Decline this request?",
    declineDetail: (name) =>
      `We will tell ${name} that you cannot pay at the moment.`,
  },
});
