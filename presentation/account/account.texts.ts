import { defineTexts } from "@/contract/language";

export const accountTexts = defineTexts({
  fr: {
    title: "Compte",
    settings: "Réglages",
    settingsDetail: "Profil, langue, notifications, données",
    memberSince: (month: string) => `Membre depuis ${month}`,
    signOut: "Se déconnecter",
    signOutQuestion: "Se déconnecter ?",
    signOutDetail:
      "Vos billets, eSIM et reçus seront retirés de ce téléphone. Pour les retrouver, il vous faudra du réseau et un nouveau code.",
    staySignedIn: "Annuler",
  },
  en: {
    title: "Account",
    settings: "Settings",
    settingsDetail: "Profile, language, notifications, data",
    memberSince: (month) => `Member since ${month}`,
    signOut: "Sign out",
    signOutQuestion: "Sign out?",
    signOutDetail:
      "Your tickets, eSIMs and receipts will be removed from this phone. To get them back, you will need a connection and a new code.",
    staySignedIn: "Stay signed in",
  },
});
