import { ERASURE_DAYS } from "@/contract/api/deletion.contract";
import type { Localized } from "@/contract/language";
import type { IconName } from "../components/Icon";

interface DataKind {
  icon: IconName;
  title: Localized;
  what: Localized;
  kept: Localized;
}

const untilDeletion = {
  fr: "Jusqu’à la suppression du compte",
  en: "Until the account is deleted",
};

export const STORED_DATA: DataKind[] = [
  {
    icon: "person",
    title: { fr: "Votre profil", en: "Your profile" },
    what: {
      fr: "Nom, pays, genre s’il est donné, téléphone, e-mail, numéro WhatsApp lié, préférences et appareils utilisés.",
      en: "Name, country, gender if given, phone, e-mail, linked WhatsApp number, preferences and devices used.",
    },
    kept: untilDeletion,
  },
  {
    icon: "bag-handle",
    title: { fr: "Vos achats", en: "Your purchases" },
    what: {
      fr: "Adresses de livraison, séjours, billets, eSIM, proches, numéros et compteurs rechargés. Les passeports sont chiffrés. Chaque fournisseur ne reçoit que ce qu’il lui faut pour livrer.",
      en: "Delivery addresses, stays, tickets, eSIMs, relatives, and the numbers and meters topped up. Passports are encrypted. Each supplier gets only what it needs to deliver.",
    },
    kept: untilDeletion,
  },
  {
    icon: "chatbubble",
    title: { fr: "Vos échanges", en: "Your messages" },
    what: {
      fr: "Messages, notifications, demandes d’aide, signalements et blocages. Notre équipe ne lit une conversation que si elle est signalée.",
      en: "Messages, notifications, help requests, reports and blocks. Our team reads a conversation only when it is reported.",
    },
    kept: untilDeletion,
  },
  {
    icon: "home",
    title: { fr: "Vos annonces", en: "Your listings" },
    what: {
      fr: "Si vous êtes hôte : logements, adresses, photos, vidéos, calendriers et numéro de versement.",
      en: "If you host: properties, addresses, photos, videos, calendars and payout number.",
    },
    kept: untilDeletion,
  },
  {
    icon: "phone-portrait",
    title: { fr: "Sur ce téléphone", en: "On this phone" },
    what: {
      fr: "Votre profil, votre panier, vos billets, eSIM et reçus, pour les lire sans réseau. Jamais votre numéro de passeport.",
      en: "Your profile, cart, tickets, eSIMs and receipts, to read them offline. Never your passport number.",
    },
    kept: { fr: "Jusqu’à la déconnexion", en: "Until you sign out" },
  },
  {
    icon: "trash",
    title: { fr: "Après une suppression", en: "After deletion" },
    what: {
      fr: "Tout cela est effacé, en général dans la minute. Une livraison en cours ou une somme à vous verser peut retarder l’effacement.",
      en: "All of this is erased, usually within a minute. A delivery under way, or money that we owe you, can delay that.",
    },
    kept: {
      fr: `${ERASURE_DAYS} jours au plus`,
      en: `${ERASURE_DAYS} days at most`,
    },
  },
  {
    icon: "card",
    title: { fr: "Nos comptes", en: "Our books" },
    what: {
      fr: "Montant, date, moyen et référence de chaque paiement. Votre numéro de carte ne nous parvient jamais.",
      en: "The amount, date, method and reference of each payment. Your card number never reaches us.",
    },
    kept: {
      fr: "Conservés, sans votre nom après suppression",
      en: "Kept, without your name after deletion",
    },
  },
];
