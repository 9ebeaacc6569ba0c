import { LINK_CODE_MINUTES } from "@/contract/api/whatsapp.contract";
import { defineTexts } from "@/contract/language";

export const whatsAppTexts = defineTexts({
  fr: {
    heading: "Rechargez en un message",
    pitch:
      "Du crédit et des forfaits sans ouvrir l’application. Chaque recharge se paie par un lien, jamais avec votre solde.",
    example: [
      "recharge 0700000000 500",
      "Crédit Orange · 500 FCFA\nVoici votre lien de paiement.",
    ],
    link: "Lier mon WhatsApp",
    code: "Code de liaison",
    sendCode: (number: string) =>
      `Envoyez ce code au ${number} depuis votre WhatsApp. Il sert une seule fois, dans les ${LINK_CODE_MINUTES} minutes.`,
    send: "Envoyer sur WhatsApp",
    linked: "WhatsApp lié",
    hiddenNumber: "Numéro masqué",
    since: (date: string) => `Depuis le ${date}`,
    open: "Ouvrir la conversation",
    helpWord: "aide",
    unlink: "Délier",
    unlinkQuestion: "Délier ce WhatsApp ?",
    unlinkDetail:
      "Il ne pourra plus commander de recharge. Vos reçus restent dans l’application.",
  },
  en: {
    heading: "Top up with one message",
    pitch:
      "Airtime and data without opening the app. Each top-up is paid through a link, never from your balance.",
    example: [
      "top up 0700000000 500",
      "Orange airtime · 500 XOF\nHere is your payment link.",
    ],
    link: "Link my WhatsApp",
    code: "Linking code",
    sendCode: (number) =>
      `Send this code to ${number} from your WhatsApp. It works once, within ${LINK_CODE_MINUTES} minutes.`,
    send: "Send on WhatsApp",
    linked: "WhatsApp linked",
    hiddenNumber: "Hidden number",
    since: (date) => `Since ${date}`,
    open: "Open the chat",
    helpWord: "help",
    unlink: "Unlink",
    unlinkQuestion: "Unlink this WhatsApp?",
    unlinkDetail:
      "It will no longer be able to order top-ups. Your receipts stay in the app.",
  },
});
