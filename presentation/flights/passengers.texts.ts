import { defineTexts } from "@/contract/language";

export const passengerTexts = defineTexts({
  fr: {
    surname: "Nom",
    givenNames: "Prénoms",
    singleName: "Un seul nom sur le passeport",
    asInPassport: "Comme sur le passeport",
    onTicket: "Nom imprimé sur le billet",
    checkPrinted:
      "Il doit être identique à celui des deux lignes au bas du passeport.",
    sex: "Sexe sur le passeport",
    sexes: { female: "Féminin", male: "Masculin" },
    birthDate: "Date de naissance",
    nationality: "Nationalité",
    passportNumber: "Numéro de passeport",
    savedNumber: "Laissez vide pour garder le numéro enregistré.",
    passportExpiry: "Expiration du passeport",
    shortValidity:
      "Ce passeport expire moins de six mois après la fin du voyage. Certains pays refusent alors l’entrée : vérifiez avant de payer.",
    remember: "Enregistrer ce voyageur",
    rememberDetail:
      "Pour vos prochains vols. Le numéro de passeport est chiffré.",
    newPrice: (before: string, now: string) =>
      `Le prix a changé : ${now} au lieu de ${before}.`,
    acceptPrice: "Accepter le nouveau prix",
    otherFlight: "Choisir un autre vol",
    showDetails: "Détail des vols",
    saved: "Voyageurs enregistrés",
    savedHelp:
      "Choisissez-les en un geste quand vous réservez un vol. Vous pourrez alors mettre leur passeport à jour.",
    noneSaved: "Aucun voyageur enregistré",
    passport: (ending: string, expiry: string) =>
      `Passeport •••${ending}\nExpire le ${expiry}`,
    remove: (name: string) => `Retirer ${name}`,
    removeTitle: "Retirer ce voyageur ?",
    removeDetail: (name: string) =>
      `Les informations de ${name} seront effacées. Les billets déjà achetés ne changent pas.`,
    removeConfirm: "Retirer",
  },
  en: {
    surname: "Surname",
    givenNames: "Given names",
    singleName: "Only one name on the passport",
    asInPassport: "As on the passport",
    onTicket: "Name printed on the ticket",
    checkPrinted: "It must match the two lines at the bottom of the passport.",
    sex: "Sex on the passport",
    sexes: { female: "Female", male: "Male" },
    birthDate: "Date of birth",
    nationality: "Nationality",
    passportNumber: "Passport number",
    savedNumber: "Leave empty to keep the saved number.",
    passportExpiry: "Passport expiry",
    shortValidity:
      "This passport expires less than six months after the trip ends. Some countries then refuse entry: check before paying.",
    remember: "Save this traveller",
    rememberDetail: "For your next flights. The passport number is encrypted.",
    newPrice: (before, now) =>
      `The price has changed: ${now} instead of ${before}.`,
    acceptPrice: "Accept the new price",
    otherFlight: "Choose another flight",
    showDetails: "Flight details",
    saved: "Saved travellers",
    savedHelp:
      "Choose them in one tap when you book a flight. You can update their passport then.",
    noneSaved: "No saved travellers",
    passport: (ending, expiry) => `Passport •••${ending}\nExpires on ${expiry}`,
    remove: (name) => `Remove ${name}`,
    removeTitle: "Remove this traveller?",
    removeDetail: (name) =>
      `The details of ${name} will be erased. Tickets already bought do not change.`,
    removeConfirm: "Remove",
  },
});
