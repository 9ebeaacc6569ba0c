import { defineTexts } from "@/contract/language";

export const addressTexts = defineTexts({
  fr: {
    change: "Modifier",
    name: "Nom du destinataire",
    phone: "Téléphone du destinataire",
    phoneHint: "Le livreur appellera ce numéro.",
    commune: "Commune",
    quartier: "Quartier",
    landmark: "Point de repère",
    landmarkHint: "Par exemple : derrière la pharmacie, portail vert.",
    country: "Pays",
    street: "Adresse",
    postcode: "Code postal",
    city: "Ville",
    abroadClosed: "Nous ne livrons pas encore hors d’Abidjan.",
  },
  en: {
    change: "Change",
    name: "Recipient’s name",
    phone: "Recipient’s phone",
    phoneHint: "The courier will call this number.",
    commune: "Commune",
    quartier: "Neighbourhood",
    landmark: "Landmark",
    landmarkHint: "For example: behind the pharmacy, green gate.",
    country: "Country",
    street: "Address",
    postcode: "Postcode",
    city: "Town or city",
    abroadClosed: "We do not deliver outside Abidjan yet.",
  },
});
