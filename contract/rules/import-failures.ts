import { MAX_CALENDAR_MB, type ImportFailure } from "../api/calendars.contract";
import type { Localized } from "../language";

export const IMPORT_FAILURE_TEXTS: Record<ImportFailure, Localized> = {
  unreachable: {
    fr: "Ce lien ne répond pas. Il doit être public et en https : copiez-le de nouveau depuis l’autre site.",
    en: "This link does not answer. It must be public and https: copy it again from the other site.",
  },
  too_large: {
    fr: `Ce calendrier dépasse la limite de ${MAX_CALENDAR_MB} Mo.`,
    en: `This calendar is over the limit of ${MAX_CALENDAR_MB} MB.`,
  },
  not_a_calendar: {
    fr: "Ce n’est pas un calendrier iCal (.ics) complet. Utilisez « Exporter le calendrier » sur l’autre site.",
    en: "This is not a whole iCal (.ics) calendar. Use “Export calendar” on the other site.",
  },
  bad_dates: {
    fr: "Un événement de ce calendrier a une date illisible, ou finit avant de commencer.",
    en: "An event in this calendar has an unreadable date, or ends before it starts.",
  },
  repeating: {
    fr: "Ce calendrier contient un événement qui se répète. Remplacez-le par des dates simples.",
    en: "This calendar has a repeating event. Replace it with plain dates.",
  },
};
