import { defineTexts } from "@/contract/language";

export const bookingTexts = defineTexts({
  fr: {
    title: "Séjour",
    statuses: {
      pending_payment: "En attente de paiement",
      confirmed: "Confirmé",
      cancelled: "Annulé",
      completed: "Terminé",
    },
    checkIn: "Arrivée",
    checkOut: "Départ",
    from: (time: string) => `dès ${time}`,
    until: (time: string) => `avant ${time}`,
    gettingThere: "Pour arriver",
    address: "Adresse",
    coordinates: "Coordonnées GPS",
    price: "Prix",
    pay: "Payer",
    cancelledBy: {
      guest: "Annulé par le voyageur.",
      host: "Annulé par l’hôte.",
      staff: "Annulé par l’équipe Somogo.",
    },
    refunds: {
      in_progress: "Le remboursement est en cours.",
      done: "Le séjour a été remboursé.",
      none: "L’annulation était trop tardive pour un remboursement.",
    },
    neverPaid: "Ce séjour n’a pas été payé : ses nuits ont été libérées.",
    cancel: "Annuler le séjour",
    cancelQuestion: "Annuler ce séjour ?",
    withRefund: (total: string) =>
      `Vous récupérez ${total} sur votre moyen de paiement.`,
    withoutRefund: (total: string) =>
      `L’arrivée est dans moins de 48 heures, ou passée : les ${total} ne vous seront pas remboursés.`,
    asHost: (total: string) =>
      `Le voyageur sera remboursé de ${total} et vous ne recevrez pas de versement.`,
    confirmWithRefund: "Annuler et rembourser",
    confirmWithoutRefund: "Annuler sans remboursement",
  },
  en: {
    title: "Stay",
    statuses: {
      pending_payment: "Awaiting payment",
      confirmed: "Confirmed",
      cancelled: "Cancelled",
      completed: "Completed",
    },
    checkIn: "Check-in",
    checkOut: "Check-out",
    from: (time) => `from ${time}`,
    until: (time) => `by ${time}`,
    gettingThere: "Getting there",
    address: "Address",
    coordinates: "GPS coordinates",
    price: "Price",
    pay: "Pay",
    cancelledBy: {
      guest: "Cancelled by the guest.",
      host: "Cancelled by the host.",
      staff: "Cancelled by the Somogo team.",
    },
    refunds: {
      in_progress: "The refund is in progress.",
      done: "The stay was refunded.",
      none: "It was too late for a refund.",
    },
    neverPaid: "This stay was not paid, so its nights were released.",
    cancel: "Cancel the stay",
    cancelQuestion: "Cancel this stay?",
    withRefund: (total) => `You get ${total} back on your payment method.`,
    withoutRefund: (total) =>
      `Check-in is less than 48 hours away, or past: the ${total} will not be refunded.`,
    asHost: (total) =>
      `The guest will be refunded ${total}, and you will get no payout.`,
    confirmWithRefund: "Cancel and refund",
    confirmWithoutRefund: "Cancel with no refund",
  },
});
