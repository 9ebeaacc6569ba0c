import type { FamilyRequest } from "@/contract/api/family.contract";
import { defineTexts, type Language } from "@/contract/language";
import { formatXof } from "@/contract/rules/money";

/** What a relative reads, on WhatsApp or by SMS. */
export const relativeTexts = defineTexts({
  fr: {
    wishes: { airtime: "# de crédit", electricity: "# d’électricité" },
    help: "Pour demander de l’électricité, écrivez :\ncourant 5000\n\nPour du crédit :\ncrédit 1000\n\nPour quitter : stop",
    joined: (payer: string) =>
      `Bienvenue sur Somogo ! Vous pouvez envoyer vos demandes à ${payer}.`,
    left: "C’est noté. Il vous faudra un nouveau code pour faire une demande.",
    noTarget: {
      airtime: "Votre proche doit d’abord ajouter votre numéro dans Somogo.",
      electricity:
        "Votre proche doit d’abord ajouter votre compteur dans Somogo.",
    },
    savedTargetsOnly:
      "Écrivez seulement le montant : la demande vaut pour le numéro ou le compteur que votre proche a enregistré.",
    askWhom: (wish: string) => `À qui demander ${wish} ?`,
    choose: "Choisir",
    asked: (payer: string, wish: string) =>
      `Votre demande de ${wish} est envoyée à ${payer}. Nous vous dirons sa réponse.`,
    alreadyAsked: (payer: string) =>
      `${payer} a déjà reçu cette demande. Nous vous dirons sa réponse.`,
    tooMany: (limit: number) =>
      `Vous pouvez faire ${limit} demandes par jour. Réessayez demain.`,
    declined: (payer: string, wish: string) =>
      `Somogo : ${payer} ne peut pas payer ${wish} pour le moment.`,
    paid: (payer: string, amount: string, what: string) =>
      `Somogo : ${payer} vous envoie ${amount} (${what}).`,
    enterToken: "Code à saisir sur le compteur :",
    enterTokens: "Codes à saisir sur le compteur, dans cet ordre :",
  },
  en: {
    wishes: { airtime: "# of airtime", electricity: "# of electricity" },
    help: "To ask for electricity, write:\npower 5000\n\nFor airtime:\nairtime 1000\n\nTo leave: stop",
    joined: (payer) =>
      `Welcome to Somogo! You can send your requests to ${payer}.`,
    left: "All right. You will need a new code to make a request.",
    noTarget: {
      airtime: "Your relative must first add your number in Somogo.",
      electricity: "Your relative must first add your meter in Somogo.",
    },
    savedTargetsOnly:
      "Write only the amount: a request is for the number or the meter that your relative has saved.",
    askWhom: (wish) => `Whom should we ask for ${wish}?`,
    choose: "Choose",
    asked: (payer, wish) =>
      `Your request for ${wish} was sent to ${payer}. We will tell you the answer.`,
    alreadyAsked: (payer) =>
      `${payer} already has this request. We will tell you the answer.`,
    tooMany: (limit) =>
      `You can make ${limit} requests a day. Try again tomorrow.`,
    declined: (payer, wish) =>
      `Somogo: ${payer} cannot pay for ${wish} at the moment.`,
    paid: (payer, amount, what) =>
      `Somogo: ${payer} has sent you ${amount} (${what}).`,
    enterToken: "Token to enter on the meter:",
    enterTokens: "Tokens to enter on the meter, in this order:",
  },
});

/** The payer's notifications. */
export const payerTexts = defineTexts({
  fr: {
    joined: (name: string) => ({
      title: `${name} a accepté votre invitation`,
      body: "Ses demandes WhatsApp arriveront ici.",
    }),
    asked: (name: string, wish: string) => ({
      title: `${name} demande ${wish}`,
      body: "Touchez pour payer ou refuser.",
    }),
    reminder: (topUp: string) => ({
      title: "C’est le jour de votre recharge",
      body: `${topUp}. Touchez pour payer.`,
    }),
    skipped: (topUp: string, reason: string) => ({
      title: "Recharge du mois non envoyée",
      body: `${topUp}. ${reason} Touchez pour la payer vous-même.`,
    }),
  },
  en: {
    joined: (name) => ({
      title: `${name} accepted your invitation`,
      body: "Their WhatsApp requests will arrive here.",
    }),
    asked: (name, wish) => ({
      title: `${name} asks for ${wish}`,
      body: "Tap to pay or decline.",
    }),
    reminder: (topUp) => ({
      title: "Your monthly top-up is due",
      body: `${topUp}. Tap to pay.`,
    }),
    skipped: (topUp, reason) => ({
      title: "This month’s top-up was skipped",
      body: `${topUp}. ${reason} Tap to pay it yourself.`,
    }),
  },
});

export function wordWish(
  { kind, amount }: Pick<FamilyRequest, "kind" | "amount">,
  language: Language,
): string {
  return relativeTexts[language].wishes[kind].replace(
    "#",
    formatXof(amount, language),
  );
}
