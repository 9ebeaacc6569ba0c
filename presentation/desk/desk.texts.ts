import { STUCK_MINUTES } from "@/contract/api/desk.contract";
import { defineTexts } from "@/contract/language";

export const deskTexts = defineTexts({
  fr: {
    title: "Guichet",
    search: "Téléphone, e-mail, reçu, référence",
    noMatch: {
      title: "Aucun achat trouvé",
      detail:
        "Essayez le numéro complet du client ou du bénéficiaire, son e-mail, le compteur, le numéro du reçu ou la référence du paiement.",
    },
    toHandle: "À traiter",
    toSend: "À envoyer à la main",
    queues: {
      help: "Demandes d’aide",
      stuck: "Payés, non livrés",
      refund: "Remboursements",
      payout: "Versements aux hôtes",
      debt: "Comptes supprimés",
      differences: "Contrôle des comptes",
    },
    nothingWaits: "Rien en attente",
    queueHints: {
      help: "Les messages envoyés par « Besoin d’aide ? » arrivent ici.",
      stuck: `Une livraison, un remboursement ou un versement sans réponse depuis ${STUCK_MINUTES} minutes arrive ici.`,
      refund:
        "Les remboursements que le prestataire ne fait pas lui-même arrivent ici.",
      payout: "Les versements qui ne partent pas automatiquement arrivent ici.",
      debt: "Le solde à rendre après la suppression d’un compte arrive ici.",
    },
    stuckSteps: {
      delivery: "Fournisseur muet",
      refund: "Remboursement bloqué",
      payout: "Versement bloqué",
    },
    deletedAccount: "Compte supprimé",
    checkedAt: (when: string) =>
      `Dernier contrôle : ${when}.\nIl est refait chaque jour.`,
    checkNow: "Contrôler maintenant",
    booksAgree: "Les comptes sont justes",
    booksAgreeDetail:
      "Paiements, achats, remboursements, versements et soldes concordent.",
    differenceCount: (count: number) =>
      `${count} ${count > 1 ? "écarts" : "écart"} à expliquer.`,
    expected: "Attendu",
    found: "Constaté",
    reference: "Référence",
    differences: {
      payment: "Encaissement mal inscrit",
      refund_due: "Remboursement dû mal inscrit",
      refund: "Remboursement envoyé mal inscrit",
      load: "Rechargement de solde mal inscrit",
      payout: "Versement mal inscrit",
      debt: "Solde rendu mal inscrit",
      purchase: "Achat et somme gardée",
      balance: "Solde d’un client",
      closed_balance: "Solde à rendre d’un compte supprimé",
      account: "Total d’un compte interne",
    },
  },
  en: {
    title: "Staff desk",
    search: "Phone, e-mail, receipt, reference",
    noMatch: {
      title: "No purchase found",
      detail:
        "Try the customer’s or the recipient’s full number, their e-mail, the meter, the receipt number or the payment’s reference.",
    },
    toHandle: "To handle",
    toSend: "To send by hand",
    queues: {
      help: "Help requests",
      stuck: "Paid, not delivered",
      refund: "Refunds",
      payout: "Host payouts",
      debt: "Deleted accounts",
      differences: "Reconciliation",
    },
    nothingWaits: "Nothing is waiting",
    queueHints: {
      help: "Messages sent through “Need help?” arrive here.",
      stuck: `A delivery, refund or payout with no outcome after ${STUCK_MINUTES} minutes arrives here.`,
      refund: "Refunds that the provider does not make itself arrive here.",
      payout: "Payouts that cannot leave automatically arrive here.",
      debt: "The balance to return after an account is deleted arrives here.",
    },
    stuckSteps: {
      delivery: "No supplier reply",
      refund: "Refund stuck",
      payout: "Payout stuck",
    },
    deletedAccount: "Deleted account",
    checkedAt: (when) => `Last checked: ${when}.\nThe check runs every day.`,
    checkNow: "Check now",
    booksAgree: "The books balance",
    booksAgreeDetail:
      "Payments, purchases, refunds, payouts and balances agree.",
    differenceCount: (count) =>
      `${count} ${count > 1 ? "differences" : "difference"} to explain.`,
    expected: "Expected",
    found: "Found",
    reference: "Reference",
    differences: {
      payment: "Payment booked wrongly",
      refund_due: "Refund due booked wrongly",
      refund: "Refund sent booked wrongly",
      load: "Balance top-up booked wrongly",
      payout: "Payout booked wrongly",
      debt: "Returned balance booked wrongly",
      purchase: "Purchase and money kept",
      balance: "A customer’s balance",
      closed_balance: "Balance owed to a deleted account",
      account: "Total of a house account",
    },
  },
});
