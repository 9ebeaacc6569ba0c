import { DELETION_WORD, ERASURE_DAYS } from "@/contract/api/deletion.contract";
import { defineTexts } from "@/contract/language";

export const deletionTexts = defineTexts({
  fr: {
    title: "Supprimer le compte",
    blocked: "Suppression impossible pour le moment",
    seeStay: "Voir le séjour",
    owed: "Nous vous devons de l’argent",
    owedKinds: {
      balance: "Solde Somogo",
      refund: "Remboursements en cours",
      payout: "Versements d’hôte",
    },
    owedDetail: `Cette somme reste à vous. Pour vous la verser, notre équipe garde votre nom et vos coordonnées ${ERASURE_DAYS} jours au plus.`,
    final: "C’est définitif",
    signedOut: "Votre compte se ferme aussitôt, sur tous vos appareils.",
    documentsLost:
      "Vos billets, eSIM et reçus disparaissent de l’application. Enregistrez d’abord ceux dont vous avez besoin.",
    purchasesEnd:
      "Ce qui est payé vous est livré. Les achats non payés sont annulés, et vos annonces retirées.",
    erased: `Vos données personnelles sont effacées sous ${ERASURE_DAYS} jours. Les paiements restent dans nos comptes, sans votre nom.`,
    confirmation: `Saisissez ${DELETION_WORD}`,
    confirm: "Supprimer définitivement",
    done: "Votre compte a été supprimé",
  },
  en: {
    title: "Delete account",
    blocked: "Your account cannot be deleted yet",
    seeStay: "View the stay",
    owed: "We owe you money",
    owedKinds: {
      balance: "Somogo balance",
      refund: "Refunds in progress",
      payout: "Host payouts",
    },
    owedDetail: `This money stays yours. To pay it to you, our team keeps your name and contact details for ${ERASURE_DAYS} days at most.`,
    final: "This cannot be undone",
    signedOut: "Your account closes at once, on all your devices.",
    documentsLost:
      "Your tickets, eSIMs and receipts leave the app. Save those that you need first.",
    purchasesEnd:
      "What you have paid for is still delivered. Unpaid purchases are cancelled, and your listings removed.",
    erased: `Your personal data is erased within ${ERASURE_DAYS} days. Payments stay in our books, without your name.`,
    confirmation: `Type ${DELETION_WORD}`,
    confirm: "Delete permanently",
    done: "Your account has been deleted",
  },
});
