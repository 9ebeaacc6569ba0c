import { defineTexts } from "@/contract/language";

export const walletTexts = defineTexts({
  fr: {
    title: "Portefeuille",
    balance: "Solde Somogo",
    load: "Recharger",
    loadTitle: "Recharger le solde",
    loadDetail:
      "Avec votre solde, vous payez en un geste et les remboursements sont immédiats. Il ne peut être ni retiré ni transféré.",
    amount: "Montant",
    history: "Historique",
    kinds: { load: "Dépôt", payment: "Paiement", refund: "Remboursement" },
    empty: {
      title: "Aucun mouvement",
      detail:
        "Rechargez votre solde : chaque entrée et chaque sortie s’affichera ici.",
    },
  },
  en: {
    title: "Wallet",
    balance: "Somogo balance",
    load: "Top up",
    loadTitle: "Top up balance",
    loadDetail:
      "With your balance you pay in one tap, and refunds are instant. It cannot be withdrawn or transferred.",
    amount: "Amount",
    history: "History",
    kinds: { load: "Deposit", payment: "Payment", refund: "Refund" },
    empty: {
      title: "No transactions",
      detail: "Top up your balance: all money in and out will show here.",
    },
  },
});
