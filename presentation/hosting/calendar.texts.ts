import { CALENDAR_REFRESH_MINUTES } from "@/contract/api/calendars.contract";
import { defineTexts } from "@/contract/language";

export const calendarTexts = defineTexts({
  fr: {
    title: "Calendrier",
    hint: "Touchez une nuit, ou deux pour une période.",
    booked: "Réservé",
    blocked: "Bloqué",
    imported: "Importé",
    importedFrom: (names: string) => `Importé de ${names} : à libérer là-bas.`,
    block: "Bloquer",
    unblock: "Débloquer",
    price: "Prix",
    seeBooking: "Voir la réservation",
    clear: "Effacer la sélection",
    usualPrice: "Prix habituel",
    backToUsual: "Revenir au prix habituel",
  },
  en: {
    title: "Calendar",
    hint: "Tap one night, or two for a range.",
    booked: "Booked",
    blocked: "Blocked",
    imported: "Imported",
    importedFrom: (names) => `Imported from ${names}: free it there.`,
    block: "Block",
    unblock: "Unblock",
    price: "Price",
    seeBooking: "See the booking",
    clear: "Clear the selection",
    usualPrice: "Usual price",
    backToUsual: "Go back to the usual price",
  },
});

export const syncTexts = defineTexts({
  fr: {
    exportTitle: "1. Donnez ce lien aux autres sites",
    exportDetail:
      "Collez-le dans « Importer un calendrier » sur Airbnb ou Booking.com. Il ne contient que des dates ; gardez-le pour vous.",
    exportLink: "Lien du calendrier Somogo",
    renew: "Changer de lien",
    renewDetail:
      "L’ancien lien cessera de fonctionner : il faudra donner le nouveau à chaque site.",
    importTitle: "2. Importez leurs calendriers",
    importDetail: `Leurs nuits occupées sont bloquées ici. Un lien est relu toutes les ${CALENDAR_REFRESH_MINUTES} minutes.`,
    add: "Importer un calendrier",
    name: "Nom du site",
    replaces: "Cet import remplacera le calendrier du même nom.",
    link: "Lien iCal",
    linkHint: "Sur l’autre site : Calendrier, puis Exporter.",
    importLink: "Importer ce lien",
    importFile: "Choisir un fichier .ics",
    kinds: { link: "Lien", file: "Fichier" },
    syncedAt: (when: string) => `Dernière synchronisation : ${when}`,
    blocksKept: "Les nuits déjà importées restent bloquées.",
    clash: (dates: string) => `Conflit : ${dates}`,
    clashAdvice:
      "Ce calendrier occupe des nuits vendues sur Somogo. Vérifiez qu’elles ne sont pas louées deux fois.",
    refresh: (name: string) => `Actualiser ${name}`,
    remove: (name: string) => `Retirer ${name}`,
    removeDetail:
      "Les nuits que seul ce calendrier bloquait seront de nouveau en vente.",
  },
  en: {
    exportTitle: "1. Give this link to the other sites",
    exportDetail:
      "Paste it under “Import calendar” on Airbnb or Booking.com. It holds only dates; keep it to yourself.",
    exportLink: "Somogo calendar link",
    renew: "Change the link",
    renewDetail:
      "The old link will stop working, so each site will need the new one.",
    importTitle: "2. Import their calendars",
    importDetail: `Their taken nights are blocked here. A link is read again every ${CALENDAR_REFRESH_MINUTES} minutes.`,
    add: "Import a calendar",
    name: "Name of the site",
    replaces: "This import will replace the calendar of the same name.",
    link: "iCal link",
    linkHint: "On the other site: Calendar, then Export.",
    importLink: "Import this link",
    importFile: "Choose an .ics file",
    kinds: { link: "Link", file: "File" },
    syncedAt: (when) => `Last sync: ${when}`,
    blocksKept: "The nights already imported stay blocked.",
    clash: (dates) => `Clash: ${dates}`,
    clashAdvice:
      "This calendar holds nights sold on Somogo. Check that they are not let twice.",
    refresh: (name) => `Refresh ${name}`,
    remove: (name) => `Remove ${name}`,
    removeDetail:
      "The nights that only this calendar blocked will be on sale again.",
  },
});
