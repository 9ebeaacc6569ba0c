import { defineTexts } from "@/contract/language";

export const shippingTexts = defineTexts({
  fr: {
    title: "Commandes à traiter",
    steps: { paid: "À expédier", shipped: "En route", delivered: "Livrées" },
    empty: {
      paid: "Aucune commande à expédier",
      shipped: "Aucun colis en route",
      delivered: "Aucune commande livrée",
    },
    call: "Appeler le destinataire",
    ship: "Marquer comme expédiée",
    trackingHint:
      "Transporteur et numéro, ou nom du livreur. Le client le verra.",
    correctTracking: "Corriger le suivi",
    deliver: "Marquer comme livrée",
    deliverTitle: "Le colis est bien arrivé ?",
    deliverDetail: "Le client sera prévenu, et la commande sera close.",
  },
  en: {
    title: "Orders to handle",
    steps: { paid: "To ship", shipped: "On the way", delivered: "Delivered" },
    empty: {
      paid: "No orders to ship",
      shipped: "No parcels on the way",
      delivered: "No delivered orders",
    },
    call: "Call the recipient",
    ship: "Mark as shipped",
    trackingHint:
      "Carrier and number, or the courier’s name. The customer will see it.",
    correctTracking: "Correct the tracking",
    deliver: "Mark as delivered",
    deliverTitle: "Has the parcel arrived?",
    deliverDetail: "The customer will be told, and the order will be closed.",
  },
});

export const zoneTexts = defineTexts({
  fr: {
    title: "Zones de livraison",
    intro: (fee: string) =>
      `Abidjan est toujours livrée pour ${fee}. Ailleurs, seuls les pays de ces zones sont proposés.`,
    empty: "Aucune zone",
    emptyDetail: "Ajoutez une zone pour livrer à l’étranger.",
    add: "Nouvelle zone",
    edit: "Modifier la zone",
    name: "Nom",
    fee: "Frais de livraison",
    countries: "Pays",
    countriesHint: "Touchez un pays pour le retirer.",
    addCountry: "Ajouter un pays",
    remove: "Supprimer la zone",
    removeDetail:
      "Ses pays ne seront plus proposés. Les commandes déjà passées restent à livrer.",
  },
  en: {
    title: "Delivery zones",
    intro: (fee) =>
      `Abidjan always costs ${fee}. Elsewhere, only the countries of these zones are offered.`,
    empty: "No zones yet",
    emptyDetail: "Add a zone to deliver abroad.",
    add: "New zone",
    edit: "Edit the zone",
    name: "Name",
    fee: "Delivery fee",
    countries: "Countries",
    countriesHint: "Tap a country to remove it.",
    addCountry: "Add a country",
    remove: "Delete the zone",
    removeDetail:
      "Its countries will no longer be offered. Orders already placed must still be delivered.",
  },
});
