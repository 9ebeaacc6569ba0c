import {
  MAX_CALENDAR_SOURCES,
  type ImportFailure,
} from "@/contract/api/calendars.contract";
import { IMPORT_FAILURE_TEXTS } from "@/contract/rules/import-failures";
import { invalidField, Refusal } from "@/server/platform/refusal";
import type { Notice } from "../notifications/notifications.queries";

export function outsideCalendar(): Refusal {
  return invalidField("first", {
    fr: "Choisissez des nuits dans l’ordre, entre aujourd’hui et dans deux ans.",
    en: "Choose nights in order, between today and two years from now.",
  });
}

export function nightsBooked(): Refusal {
  return new Refusal(409, "nights_booked", {
    fr: "Une nuit réservée ne se débloque pas. Il faut annuler la réservation.",
    en: "A booked night cannot be unblocked. The booking must be cancelled.",
  });
}

export function importRefused(
  failure: ImportFailure,
  field: "url" | "file",
): Refusal {
  return new Refusal(
    failure === "too_large" ? 413 : 422,
    failure,
    IMPORT_FAILURE_TEXTS[failure],
    { field },
  );
}

export function tooManySources(): Refusal {
  return new Refusal(409, "too_many_calendars", {
    fr: `Un logement importe ${MAX_CALENDAR_SOURCES} calendriers au plus. Retirez-en un.`,
    en: `A property imports ${MAX_CALENDAR_SOURCES} calendars at most. Remove one.`,
  });
}

export function brokenLinkNotice(
  title: string,
  source: string,
): Notice["text"] {
  return {
    fr: {
      title: "Synchronisation interrompue",
      body: `${title} · Le calendrier ${source} ne peut plus être lu. Vérifiez son lien.`,
    },
    en: {
      title: "Calendar sync has stopped",
      body: `${title} · The ${source} calendar can no longer be read. Check its link.`,
    },
  };
}

export function clashNotice(title: string): Notice["text"] {
  return {
    fr: {
      title: "Double réservation possible",
      body: `${title} · Un calendrier importé occupe des nuits déjà vendues sur Somogo.`,
    },
    en: {
      title: "Possible double booking",
      body: `${title} · An imported calendar holds nights already sold on Somogo.`,
    },
  };
}
