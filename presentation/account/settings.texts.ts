import { defineTexts } from "@/contract/language";

export const settingsTexts = defineTexts({
  fr: {
    profile: "Profil",
    profileSaved: "Profil enregistré",
    add: "À ajouter",
    secondIdentifierAdvice:
      "Ajoutez un e-mail : vous recevrez votre code de connexion même quand votre SIM est éteinte.",
    phone: {
      title: "Téléphone",
      current: "Numéro actuel",
      add: "Ajouter un numéro",
      replace: "Changer de numéro",
      remove: "Retirer ce numéro",
    },
    email: {
      title: "E-mail",
      current: "Adresse actuelle",
      add: "Ajouter une adresse",
      replace: "Changer d’adresse",
      remove: "Retirer cette adresse",
    },
    codeNeeded:
      "Après une vérification par code, vous pourrez vous en servir pour vous connecter.",
    removalDetail: (kept: string) =>
      `Vous ne pourrez plus vous connecter qu’avec ${kept}.`,
    smsUnavailable:
      "L’envoi de SMS n’est pas disponible : un numéro ne peut pas être vérifié pour le moment.",
    language: "Langue",
    preferences: "Préférences",
    notifications: "Notifications",
    mutedCount: (count: number) =>
      count === 0
        ? "Toutes activées"
        : `${count} ${count > 1 ? "sujets" : "sujet"} en sourdine`,
    notificationsIntro:
      "Choisissez ce qui vous alerte. Le reste vous attend sans bruit, sous la cloche.",
    topics: {
      messages: {
        label: "Messages",
        detail: "Hôtes et voyageurs",
      },
      trips: { label: "Voyages", detail: "Vols, séjours et eSIM" },
      shop: { label: "Boutique", detail: "Drops et suivi des commandes" },
      hosting: { label: "Espace hôte", detail: "Réservations et annonces" },
      family: { label: "Proches", detail: "Demandes et rappels" },
    },
    essentialTopics:
      "Les paiements et la sécurité du compte vous sont toujours signalés.",
    systemSettings: "Ouvrir les réglages du téléphone",
    whatsAppDetail: "Recharger depuis une conversation",
    privacy: "Confidentialité",
    blocked: "Utilisateurs bloqués",
    storedData: "Vos données",
    storedDataDetail: "Ce que nous gardons",
    deleteAccount: "Supprimer mon compte",
  },
  en: {
    profile: "Profile",
    profileSaved: "Profile saved",
    add: "Not added yet",
    secondIdentifierAdvice:
      "Add an e-mail, and your sign-in code reaches you even when your SIM is off.",
    phone: {
      title: "Phone",
      current: "Current number",
      add: "Add a number",
      replace: "Change the number",
      remove: "Remove this number",
    },
    email: {
      title: "E-mail",
      current: "Current address",
      add: "Add an address",
      replace: "Change the address",
      remove: "Remove this address",
    },
    codeNeeded: "Confirm it with a code, and you can then use it to sign in.",
    removalDetail: (kept) => `You will only be able to sign in with ${kept}.`,
    smsUnavailable:
      "Text messages are not available, so a number cannot be checked at the moment.",
    language: "Language",
    preferences: "Preferences",
    notifications: "Notifications",
    mutedCount: (count) =>
      count === 0
        ? "All on"
        : `${count} ${count > 1 ? "topics" : "topic"} muted`,
    notificationsIntro:
      "Choose what alerts you. The rest waits quietly under the bell.",
    topics: {
      messages: {
        label: "Messages",
        detail: "Hosts and guests",
      },
      trips: { label: "Trips", detail: "Flights, stays and eSIMs" },
      shop: { label: "Shop", detail: "Drops and order tracking" },
      hosting: { label: "Hosting", detail: "Bookings and listings" },
      family: { label: "Family", detail: "Requests and reminders" },
    },
    essentialTopics:
      "You are always told about payments and your account’s security.",
    systemSettings: "Open the phone’s settings",
    whatsAppDetail: "Top up from a chat",
    privacy: "Privacy",
    blocked: "Blocked users",
    storedData: "Your data",
    storedDataDetail: "What we keep",
    deleteAccount: "Delete my account",
  },
});
