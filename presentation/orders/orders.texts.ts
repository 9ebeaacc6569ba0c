import { defineTexts } from "@/contract/language";

export const orderTexts = defineTexts({
  fr: {
    myOrders: "Mes commandes",
    title: "Commande",
    empty: "Aucune commande",
    emptyDetail: "Vous suivrez ici vos colis, du paiement à la livraison.",
    statuses: {
      pending_payment: "À payer",
      paid: "En préparation",
      shipped: "Expédiée",
      delivered: "Livrée",
      cancelled: "Annulée",
    },
    paid: "Payée",
    refunded: "Remboursée",
    refunding: "Remboursement en cours, sur le moyen de paiement d’origine.",
    nothingCharged: "Cette commande n’a pas été payée. Rien n’a été débité.",
    tracking: "Suivi du colis",
    cancel: "Annuler la commande",
    cancelTitle: "Annuler cette commande ?",
    cancelUnpaid: "Les articles seront remis en vente.",
    cancelPaid: (amount: string) =>
      `${amount} seront remboursés sur le moyen de paiement d’origine, et les articles remis en vente.`,
  },
  en: {
    myOrders: "My orders",
    title: "Order",
    empty: "No orders yet",
    emptyDetail: "You will follow your parcels here, from payment to delivery.",
    statuses: {
      pending_payment: "To pay",
      paid: "Being prepared",
      shipped: "Shipped",
      delivered: "Delivered",
      cancelled: "Cancelled",
    },
    paid: "Paid",
    refunded: "Refunded",
    refunding: "Refund in progress, to the original payment method.",
    nothingCharged: "This order was not paid. Nothing was charged.",
    tracking: "Tracking",
    cancel: "Cancel the order",
    cancelTitle: "Cancel this order?",
    cancelUnpaid: "The items will go back on sale.",
    cancelPaid: (amount) =>
      `${amount} will be refunded to the original payment method, and the items will go back on sale.`,
  },
});
