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
