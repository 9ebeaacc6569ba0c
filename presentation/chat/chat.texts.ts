import { defineTexts } from "@/contract/language";

export const chatTexts = defineTexts({
  fr: {
    title: "Messages",
    none: "Aucun message",
    noneDetail:
      "Une question sur un logement ? Écrivez à son hôte depuis l’annonce.",
    findStay: "Trouver un logement",
    write: { host: "Écrire à l’hôte", guest: "Écrire au voyageur" },
    you: "Vous",
    fromMe: (text: string) => `Vous : ${text}`,
    today: "Aujourd’hui",
    start: (name: string) => `Écrivez à ${name}`,
    safety:
      "Un séjour se paie toujours dans Somogo. Ne donnez jamais un code reçu par SMS.",
    composer: "Votre message",
    send: "Envoyer",
    tooLong: (length: string, max: string) =>
      `Message trop long : ${length} caractères sur ${max}.`,
    sending: "Envoi…",
    sent: "Envoyé",
    waiting: "Pas encore envoyé. Il partira dès le retour du réseau.",
    failed: "Non envoyé.",
    discard: "Supprimer",
    options: "Options de la conversation",
    message: "Message",
    copy: "Copier le texte",
    closed: "Cette personne ne peut plus recevoir de messages.",
  },
  en: {
    title: "Messages",
    none: "No messages",
    noneDetail: "A question about a home? Message its host from the listing.",
    findStay: "Find a stay",
    write: { host: "Message host", guest: "Message guest" },
    you: "You",
    fromMe: (text) => `You: ${text}`,
    today: "Today",
    start: (name) => `Write to ${name}`,
    safety:
      "A stay is always paid for in Somogo. Never give out a code that you got by SMS.",
    composer: "Your message",
    send: "Send",
    tooLong: (length, max) =>
      `Message too long: ${length} of ${max} characters.`,
    sending: "Sending…",
    sent: "Sent",
    waiting: "Not sent yet. It will go as soon as the network is back.",
    failed: "Not sent.",
    discard: "Delete",
    options: "Conversation options",
    message: "Message",
    copy: "Copy the text",
    closed: "This person can no longer receive messages.",
  },
});
