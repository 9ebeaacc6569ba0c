import { STUCK_MINUTES } from "@/contract/api/desk.contract";
import type { Localized } from "@/contract/language";
import { invalidField, Refusal } from "@/server/platform/refusal";

const CONFLICTS = {
  help_pending: {
    fr: "Votre message précédent attend encore notre réponse. Vous pourrez écrire de nouveau ensuite.",
    en: "Your last message is still waiting for our answer. You can write again after that.",
  },
  already_answered: {
    fr: "Cette demande a déjà reçu une réponse.",
    en: "This request has already been answered.",
  },
  transfer_taken: {
    fr: "Quelqu’un d’autre a pris cet envoi en charge. N’envoyez rien.",
    en: "Someone else has claimed this transfer. Do not send anything.",
  },
  transfer_not_claimed: {
    fr: "Vous n’avez pas pris cet envoi en charge.",
    en: "You have not claimed this transfer.",
  },
  transfer_closed: {
    fr: "Cet envoi n’est plus à faire. N’envoyez rien.",
    en: "This transfer is no longer due. Do not send anything.",
  },
  not_stuck: {
    fr: `Cette conclusion n’est pas possible : il faut un achat sans réponse du fournisseur depuis ${STUCK_MINUTES} minutes, et seule une recharge peut être confirmée à la main.`,
    en: `This verdict is not possible: the supplier must have given no outcome for ${STUCK_MINUTES} minutes, and only a top-up can be confirmed by hand.`,
  },
  supplier_answered: {
    fr: "Cet achat vient d’être réglé par le fournisseur ou par un collègue. Votre conclusion n’a pas été appliquée.",
    en: "The supplier or a colleague has just settled this purchase. Your verdict was not applied.",
  },
} satisfies Record<string, Localized>;

export function conflict(code: keyof typeof CONFLICTS): Refusal {
  return new Refusal(409, code, CONFLICTS[code]);
}

export function methodNeeded(): Refusal {
  return invalidField("method", {
    fr: "Indiquez par quel moyen l’argent est parti.",
    en: "Say how the money was sent.",
  });
}

export function codesNeeded(): Refusal {
  return invalidField("codes", {
    fr: "Saisissez le code de recharge donné par le fournisseur.",
    en: "Enter the token that the supplier gave you.",
  });
}

export const answerTitle: Localized = {
  fr: "Réponse de l’équipe Somogo",
  en: "Answer from the Somogo team",
};
