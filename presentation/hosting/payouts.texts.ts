import { defineTexts } from "@/contract/language";

export const payoutTexts = defineTexts({
  fr: {
    upcoming: "À recevoir",
    received: "Déjà versé",
    empty: "Aucun versement",
    emptyDetail:
      "Chaque séjour vous est versé 24 heures après l’arrivée du voyageur.",
    noNumber:
      "Vos versements attendent tant que vous n’avez pas donné de numéro.",
    addNumber: "Ajouter mon numéro",
    number: "Numéro de versement",
    wallet: "Portefeuille",
    phone: "Numéro du portefeuille",
    codeHint: "Nous vous envoyons un code pour confirmer que c’est bien vous.",
    getCode: "Recevoir le code",
    statuses: {
      scheduled: "Programmé",
      underWay: "En cours d’envoi",
      sent: "Envoyé",
      failed: "Échoué",
    },
    failures: {
      recipient:
        "Votre portefeuille l’a refusé : vérifiez le numéro et son plafond.",
      provider: "L’envoi n’a pas abouti. L’argent vous reste dû.",
    },
  },
  en: {
    upcoming: "Upcoming",
    received: "Paid so far",
    empty: "No payouts",
    emptyDetail: "Each stay is paid to you 24 hours after the guest checks in.",
    noNumber: "Your payouts wait until you have given a number.",
    addNumber: "Add my number",
    number: "Payout number",
    wallet: "Wallet",
    phone: "Wallet number",
    codeHint: "We send you a code to confirm that it is you.",
    getCode: "Get the code",
    statuses: {
      scheduled: "Scheduled",
      underWay: "Being sent",
      sent: "Sent",
      failed: "Failed",
    },
    failures: {
      recipient: "Your wallet refused it: check the number and its limit.",
      provider: "It could not be sent. The money is still yours.",
    },
  },
});
