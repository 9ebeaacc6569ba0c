import { defineTexts, inEachLanguage } from "@/contract/language";
import { invalidField, Refusal } from "@/server/platform/refusal";
import type { Notice } from "../notifications/notifications.queries";
import type { Verdict } from "./properties.queries";

const verdicts = defineTexts({
  fr: {
    verified: "Logement vérifié",
    rejected: "Logement refusé",
    suspended: "Logement suspendu",
    published: "Les voyageurs peuvent le réserver.",
  },
  en: {
    verified: "Property verified",
    rejected: "Property rejected",
    suspended: "Property suspended",
    published: "Guests can now book it.",
  },
});

export function verdictNotice(
  title: string,
  { status, reason }: Verdict,
): Notice["text"] {
  return inEachLanguage((language) => ({
    title: verdicts[language][status],
    body: `${title} · ${reason ?? verdicts[language].published}`,
  }));
}

export function ownProperty(): Refusal {
  return new Refusal(403, "own_property", {
    fr: "Un autre membre de l’équipe doit vérifier votre logement.",
    en: "Another member of the team must verify your own property.",
  });
}

export function futureVisit(): Refusal {
  return invalidField("visitedOn", {
    fr: "La visite doit déjà avoir eu lieu.",
    en: "The visit must already have taken place.",
  });
}

export function propertyChanged(): Refusal {
  return new Refusal(409, "property_changed", {
    fr: "Cette annonce ou son statut vient de changer. Relisez-la avant de décider.",
    en: "This listing or its status has just changed. Read it again before deciding.",
  });
}
