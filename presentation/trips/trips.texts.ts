import { defineTexts } from "@/contract/language";

export const tripTexts = defineTexts({
  fr: {
    title: "Voyages",
    upcoming: "À venir",
    earlier: "Passés ou annulés",
    empty: "Aucun voyage pour l’instant",
    emptyDetail: "Vos vols et vos séjours s’afficheront ici, même sans réseau.",
    findFlight: "Chercher un vol",
    findStay: "Trouver un logement",
    beforeLeaving: "Avant le départ",
    addEsim: "Ajouter une eSIM",
    dataFor: (days: number) =>
      `Internet sur place pendant ${days > 1 ? `${days} jours` : "1 jour"}`,
    visa: "Dossier visa (PDF)",
    visaHint:
      "Avec un logement réservé ici, vous obtenez un PDF unique pour la demande de visa.",
    visaTitle: "Attestation de réservation",
    visaIntro:
      "Pour une demande de visa. Le vol aller-retour et l’hébergement ci-dessous sont confirmés et payés.",
    lodging: "Hébergement",
    home: "Logement",
    address: "Adresse",
    host: "Hôte",
    bookedBy: "Réservé par",
    dates: "Séjour",
    receipt: "Reçu",
    madeOn: (day: string) =>
      `Document établi le ${day} d’après les réservations Somogo. Il ne vaut pas visa.`,
  },
  en: {
    title: "Trips",
    upcoming: "Upcoming",
    earlier: "Past or cancelled",
    empty: "No trips yet",
    emptyDetail: "Your flights and stays will show here, even with no network.",
    findFlight: "Find a flight",
    findStay: "Find a stay",
    beforeLeaving: "Before you leave",
    addEsim: "Add an eSIM",
    dataFor: (days) =>
      `Mobile data there for ${days > 1 ? `${days} days` : "1 day"}`,
    visa: "Visa file (PDF)",
    visaHint:
      "With a stay booked here, you get a single PDF for the visa application.",
    visaTitle: "Booking confirmation",
    visaIntro:
      "For a visa application. The return flight and the accommodation below are confirmed and paid for.",
    lodging: "Accommodation",
    home: "Home",
    address: "Address",
    host: "Host",
    bookedBy: "Booked by",
    dates: "Stay",
    receipt: "Receipt",
    madeOn: (day) =>
      `Made on ${day} from the bookings held by Somogo. It is not a visa.`,
  },
});
