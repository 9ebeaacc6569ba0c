import { INVITATION_DAYS } from "@/contract/api/family.contract";
import { defineTexts } from "@/contract/language";

export const familyTexts = defineTexts({
  fr: {
    title: "Mes proches",
    empty: {
      title: "Aucun proche enregistré",
      detail:
        "Gardez leur numéro, leur compteur et leur adresse pour ne plus jamais les saisir.",
    },
    add: "Ajouter un proche",
    edit: "Modifier",
    saveOffer: {
      label: "Enregistrer ce proche",
      detail: "Pour refaire cette recharge depuis l’accueil",
    },
    addTo: "Ajouter à",
    someoneNew: "Nouveau proche",
    name: "Nom",
    namePlaceholder: "Maman",
    phone: "Mobile ivoirien",
    phoneHint:
      "Facultatif. Reçoit le crédit, et les codes d’électricité par SMS.",
    meter: "Compteur d’électricité",
    meterHint: "Facultatif. 11 ou 13 chiffres.",
    saved: "Proche enregistré",
    send: {
      airtime: "Envoyer du crédit",
      data: "Envoyer un forfait",
      electricity: "Acheter de l’électricité",
    },
    toComplete: {
      phone: "Ajoutez d’abord son numéro",
      meter: "Ajoutez d’abord son compteur",
    },
    delivery: "Adresse de livraison",
    noDelivery: "Pour lui envoyer une commande de la boutique",
    removeDelivery: "Retirer cette adresse",
    asking: "Demandes par WhatsApp",
    askingOff: (name: string) =>
      `Sans application, ${name} pourra écrire « courant 5000 » ou « crédit 1000 ». Vous choisirez de payer ou non.`,
    askingOn: (name: string) =>
      `${name} peut écrire « courant 5000 » ou « crédit 1000 ». Rien n’est payé sans votre accord.`,
    allowed: "Autorisées",
    invite: "Autoriser et inviter",
    shareCode: (name: string, number: string) =>
      `${name} doit envoyer ce code au ${number} depuis son WhatsApp. Il sert une seule fois, dans les ${INVITATION_DAYS} jours.`,
    invitation: (url: string) =>
      `Pour me demander du courant ou du crédit avec Somogo, il suffit d’ouvrir ce lien puis d’envoyer le message : ${url}`,
    revoke: "Ne plus autoriser",
    revokeDetail: (name: string) =>
      `Les demandes en attente sont annulées, et ${name} aura besoin d’un nouveau code.`,
    remove: "Retirer ce proche",
    removeDetail: (name: string) =>
      `Les coordonnées et les demandes de ${name} seront effacées. Vos reçus et vos recharges mensuelles restent.`,
    gone: "Ce proche n’est plus enregistré",
  },
  en: {
    title: "My relatives",
    empty: {
      title: "No saved relatives",
      detail:
        "Keep their number, meter and address, and never type them again.",
    },
    add: "Add a relative",
    edit: "Edit",
    saveOffer: {
      label: "Save this relative",
      detail: "To repeat this top-up from Home",
    },
    addTo: "Add to",
    someoneNew: "New relative",
    name: "Name",
    namePlaceholder: "Mum",
    phone: "Ivorian mobile",
    phoneHint: "Optional. Gets the airtime, and electricity tokens by SMS.",
    meter: "Electricity meter",
    meterHint: "Optional. 11 or 13 digits.",
    saved: "Saved relative",
    send: {
      airtime: "Send airtime",
      data: "Send data",
      electricity: "Buy electricity",
    },
    toComplete: {
      phone: "Add their number first",
      meter: "Add their meter first",
    },
    delivery: "Delivery address",
    noDelivery: "To send them an order from the shop",
    removeDelivery: "Remove this address",
    asking: "Requests on WhatsApp",
    askingOff: (name) =>
      `With no app, ${name} will be able to write “power 5000” or “airtime 1000”. You choose whether to pay.`,
    askingOn: (name) =>
      `${name} can write “power 5000” or “airtime 1000”. Nothing is paid unless you agree.`,
    allowed: "Allowed",
    invite: "Allow and invite",
    shareCode: (name, number) =>
      `${name} must send this code to ${number} from their WhatsApp. It works once, within ${INVITATION_DAYS} days.`,
    invitation: (url) =>
      `To ask me for electricity or airtime with Somogo, just open this link and send the message: ${url}`,
    revoke: "Stop allowing",
    revokeDetail: (name) =>
      `Waiting requests are cancelled, and ${name} will need a new code.`,
    remove: "Remove this relative",
    removeDetail: (name) =>
      `${name}’s details and requests will be erased. Your receipts and monthly top-ups stay.`,
    gone: "This relative is no longer saved",
  },
});
