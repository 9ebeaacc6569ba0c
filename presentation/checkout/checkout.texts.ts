import { defineTexts } from "@/contract/language";

export const checkoutTexts = defineTexts({
  fr: {
    title: "Paiement",
    total: "Total",
    method: "Moyen de paiement",
    pay: (amount: string) => `Payer ${amount}`,
    card: (euros: string) => `Soit ${euros}, au taux fixe`,
    wave: "À valider dans l’application Wave",
    orange_money: "Avec votre code Orange Money",
    available: (amount: string) => `${amount} disponibles`,
    insufficient: (amount: string) => `Solde insuffisant (${amount})`,
    timeLeft: (time: string) => `Il vous reste ${time} pour payer`,
    waiting: "En attente de votre paiement",
    waitingDetail: (method: string) =>
      `Validez le paiement (${method}). Cet écran se mettra à jour tout seul.`,
    reopen: "Ouvrir la page de paiement",
    changeMethod: "Changer de moyen de paiement",
    abandon: "Annuler cet achat",
    delivering: "Paiement reçu",
    succeeded: "Paiement réussi",
    succeededDetail:
      "C’est confirmé. Votre reçu est enregistré dans l’application.",
    failed: "Paiement échoué",
    declined: "Le paiement a été refusé. Rien n’a été débité.",
    expired:
      "Le délai est dépassé. Si vous avez été débité, vous serez remboursé.",
    abandoned: "Cet achat a été annulé avant son paiement.",
    undeliverable:
      "Le fournisseur n’a pas pu livrer. La totalité vous est rendue sur votre moyen de paiement.",
    cancelled:
      "Cet achat a été annulé. La totalité vous est rendue sur votre moyen de paiement.",
  },
  en: {
    title: "Payment",
    total: "Total",
    method: "Payment method",
    pay: (amount) => `Pay ${amount}`,
    card: (euros) => `${euros} at the fixed rate`,
    wave: "Confirm in the Wave app",
    orange_money: "With your Orange Money code",
    available: (amount) => `${amount} available`,
    insufficient: (amount) => `Insufficient balance (${amount})`,
    timeLeft: (time) => `You have ${time} left to pay`,
    waiting: "Waiting for your payment",
    waitingDetail: (method) =>
      `Confirm the payment (${method}). This screen will update by itself.`,
    reopen: "Open the payment page",
    changeMethod: "Change payment method",
    abandon: "Cancel this purchase",
    delivering: "Payment received",
    succeeded: "Payment successful",
    succeededDetail: "All done. Your receipt is saved in the app.",
    failed: "Payment failed",
    declined: "The payment was declined. Nothing was charged.",
    expired: "Time ran out. If you were charged, you will be refunded.",
    abandoned: "This purchase was cancelled before it was paid.",
    undeliverable:
      "The supplier could not deliver. The whole amount goes back to your payment method.",
    cancelled:
      "This purchase was cancelled. The whole amount goes back to your payment method.",
  },
});
