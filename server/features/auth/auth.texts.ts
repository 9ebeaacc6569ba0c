import { CODE_LIFETIME_MINUTES } from "@/contract/api/auth.contract";
import { defineTexts } from "@/contract/language";
import { invalidField, Refusal } from "@/server/platform/refusal";

export const codeTexts = defineTexts({
  fr: {
    subject: "Votre code Somogo",
    message: (code: string) =>
      `Votre code Somogo : ${code}. Il expire dans ${CODE_LIFETIME_MINUTES} minutes. Ne le donnez à personne.`,
  },
  en: {
    subject: "Your Somogo code",
    message: (code) =>
      `Your Somogo code: ${code}. It expires in ${CODE_LIFETIME_MINUTES} minutes. Do not give it to anyone.`,
  },
});

export function wrongCode(): Refusal {
  return new Refusal(
    422,
    "wrong_code",
    {
      fr: "Ce code n’est pas le bon. Vérifiez-le et réessayez.",
      en: "This code is not right. Check it and try again.",
    },
    { field: "code" },
  );
}

export function expiredCode(): Refusal {
  return new Refusal(
    422,
    "code_expired",
    {
      fr: "Ce code a expiré ou a été essayé trop de fois. Demandez-en un nouveau.",
      en: "This code has expired or was tried too many times. Ask for a new one.",
    },
    { field: "code" },
  );
}

export function smsUnavailable(): Refusal {
  return invalidField("identifier", {
    fr: "L’envoi de SMS n’est pas disponible. Utilisez une adresse e-mail.",
    en: "Text messages are not available. Use an e-mail address.",
  });
}

export function accountSuspended(): Refusal {
  return new Refusal(403, "account_suspended", {
    fr: "Ce compte a été suspendu par l’équipe Somogo.",
    en: "This account has been suspended by the Somogo team.",
  });
}

export const identifierChanged = defineTexts({
  fr: {
    title: "Connexion à Somogo modifiée",
    body: "Un nouveau numéro ou e-mail donne accès à votre compte Somogo. Ce n’est pas vous ? Vérifiez vos réglages.",
  },
  en: {
    title: "Your Somogo sign-in has changed",
    body: "A new number or e-mail now opens your Somogo account. Not you? Check your settings.",
  },
});

export function identifierTaken(): Refusal {
  return new Refusal(409, "identifier_taken", {
    fr: "Un autre compte Somogo utilise déjà ce numéro ou cet e-mail. Connectez-vous à ce compte pour l’en retirer ou le supprimer.",
    en: "Another Somogo account already uses this number or e-mail. Sign in to that account to remove it there, or to delete the account.",
  });
}

export function lastIdentifier(): Refusal {
  return new Refusal(409, "last_identifier", {
    fr: "C’est votre seul moyen de recevoir un code de connexion. Vous pouvez le remplacer, mais pas le retirer.",
    en: "This is your only way to get a sign-in code. You can replace it, but not remove it.",
  });
}
