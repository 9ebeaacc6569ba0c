import { defineTexts } from "@/contract/language";

export const helpTexts = defineTexts({
  fr: {
    title: "Besoin d’aide ?",
    message: "Votre message",
    hint: "Rien reçu, un vol à changer, un retour… Notre équipe voit déjà cet achat et son paiement.",
    send: "Envoyer à l’équipe",
    waiting: "Message reçu. Notre réponse vous arrivera par notification.",
    you: "Vous",
    team: "Équipe Somogo",
  },
  en: {
    title: "Need help?",
    message: "Your message",
    hint: "Nothing received, a flight to change, a return… Our team already sees this purchase and its payment.",
    send: "Send to the team",
    waiting: "Message received. Our answer will come as a notification.",
    you: "You",
    team: "Somogo team",
  },
});
