import { defineTexts } from "@/contract/language";

export const transferTexts = defineTexts({
  fr: {
    kinds: {
      refund: "Remboursement",
      payout: "Versement",
      debt: "Solde à rendre",
    },
    claim: "Je m’en charge",
    takenBy: (name: string) => `${name} s’en charge`,
    suspended:
      "Ce compte est suspendu. Vérifiez que la somme lui est bien due.",
    takeOver: "Reprendre cet envoi",
    takeOverDetail:
      "La personne qui s’en chargeait a quitté l’équipe, peut-être après avoir envoyé l’argent. Vérifiez le relevé : si l’envoi y figure, notez seulement sa référence.",
    payoutNumber: "Numéro de versement",
    phone: "Pour joindre le client",
    email: "E-mail",
    providerRef: "Paiement d’origine",
    advice: {
      refund:
        "Remboursez le compte qui a payé : retrouvez-le chez le prestataire par cette référence.",
      known: "Envoyez la somme à ce numéro, puis notez la référence.",
      toAgree:
        "Convenez du moyen avec le client, envoyez la somme, puis notez la référence.",
      erased:
        "Les coordonnées ont été effacées. La somme reste due si le client se manifeste avec un reçu.",
    },
    method: "Envoyé par",
    reference: "Référence de l’envoi",
    record: "C’est envoyé",
    recorded: "Envoi enregistré",
    release: "Je n’ai rien envoyé",
    releaseDetail:
      "Un collègue pourra alors envoyer cette somme. Ne confirmez que si l’argent n’est pas parti.",
    releaseTitle: "Remettre dans la file",
  },
  en: {
    kinds: { refund: "Refund", payout: "Payout", debt: "Balance to return" },
    claim: "I’ll send it",
    takenBy: (name) => `${name} is sending it`,
    suspended: "This account is suspended. Check that the money is really due.",
    takeOver: "Take this transfer over",
    takeOverDetail:
      "Whoever claimed it has left the team, perhaps after sending the money. Check the statement: if the transfer is there, only record its reference.",
    payoutNumber: "Payout number",
    phone: "To reach the customer",
    email: "E-mail",
    providerRef: "Original payment",
    advice: {
      refund:
        "Refund the account that paid: find it at the provider by this reference.",
      known: "Send the amount to this number, then record the reference.",
      toAgree:
        "Agree on a method with the customer, send the amount, then record the reference.",
      erased:
        "The contact details have been erased. The money is still due if the customer comes forward with a receipt.",
    },
    method: "Sent by",
    reference: "Reference of the transfer",
    record: "It has been sent",
    recorded: "Transfer recorded",
    release: "I have sent nothing",
    releaseDetail:
      "A colleague can then send this amount. Confirm only if the money has not left.",
    releaseTitle: "Put it back in the queue",
  },
});
