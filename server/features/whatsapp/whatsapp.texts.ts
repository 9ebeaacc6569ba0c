import { HOLD_MINUTES } from "@/contract/api/purchases.contract";
import { defineTexts, type Language } from "@/contract/language";
import { formatXof } from "@/contract/rules/money";
import type { PurchaseRow } from "../purchases/purchases.queries";

export const chatTexts = defineTexts({
  fr: {
    help: "Pour du crédit, écrivez le numéro puis le montant :\nrecharge 0700000000 500\n\nPour choisir un forfait :\ninternet 0700000000\n\nPour délier ce WhatsApp : stop",
    notLinked:
      "Bonjour, ici Somogo. Pour recharger par WhatsApp, liez d’abord votre compte dans l’application : Compte > Réglages > WhatsApp.\n\nUn proche vous a donné un code ? Envoyez-le ici.",
    textOnly:
      "Je ne lis que les messages écrits. Écrivez « aide » pour voir des exemples.",
    stale:
      "Votre message nous est arrivé en retard, et rien n’a été fait. Renvoyez-le si besoin.",
    fault:
      "Un problème est survenu de notre côté. Rien n’a été débité ; réessayez dans un instant.",
    badCode:
      "Ce code est inconnu, a expiré ou a déjà servi. Il en faut un nouveau, créé dans l’application Somogo.",
    linked: (name: string) =>
      `Ce WhatsApp est lié au compte Somogo de ${name}.`,
    unlinked: "Ce WhatsApp n’est plus lié à votre compte Somogo.",
    linkedNotice: {
      title: "WhatsApp est lié",
      body: "Vous pouvez recharger depuis la conversation.",
    },
    unlinkedNotice: {
      title: "WhatsApp est délié",
      body: "« Stop » a été envoyé depuis la conversation.",
    },
    cancelled: "C’est noté. Rien n’est débité tant que vous ne payez pas.",
    electricityInApp:
      "L’électricité et les factures se règlent dans l’application Somogo. Ici, j’envoie du crédit et des forfaits internet.",
    whichNumber: "Quel numéro faut-il recharger ?",
    airtimeFor: (phone: string) => `Crédit pour le ${phone}.`,
    unclearAmount: "Je ne suis pas sûr du montant.",
    whichAmount: (min: string, max: string) =>
      `Quel montant ? Écrivez-le en chiffres, de ${min} à ${max}.`,
    whichBundle: (phone: string) => `Quel forfait pour le ${phone} ?`,
    seeBundles: "Voir les forfaits",
    moreBundles: "Autres forfaits",
    noBundles: "Aucun forfait n’est proposé pour ce numéro en ce moment.",
    pay: "Payer",
    payWithin: `Vérifiez le numéro, puis payez dans les ${HOLD_MINUTES} minutes.`,
    outcomes: {
      delivered: "Recharge envoyée. Merci !",
      failed:
        "Le paiement n’a pas abouti, et rien n’a été débité. Renvoyez votre demande pour réessayer.",
      refunding: "La recharge n’a pas abouti. Nous vous remboursons.",
    },
    receipt: "Reçu",
    fact: (label: string, value: string) => `${label} : ${value}`,
  },
  en: {
    help: "For airtime, write the number and then the amount:\ntop up 0700000000 500\n\nTo choose a bundle:\ndata 0700000000\n\nTo unlink this WhatsApp: stop",
    notLinked:
      "Hello, this is Somogo. To top up on WhatsApp, first link your account in the app: Account > Settings > WhatsApp.\n\nDid a relative give you a code? Send it here.",
    textOnly: "I can only read written messages. Write “help” to see examples.",
    stale:
      "Your message reached us late, and nothing was done. Send it again if you still need to.",
    fault:
      "Something went wrong on our side. Nothing was charged; try again in a moment.",
    badCode:
      "This code is unknown, has expired or was already used. It takes a new one, made in the Somogo app.",
    linked: (name) => `This WhatsApp is linked to ${name}’s Somogo account.`,
    unlinked: "This WhatsApp is no longer linked to your Somogo account.",
    linkedNotice: {
      title: "WhatsApp is linked",
      body: "You can top up from the chat.",
    },
    unlinkedNotice: {
      title: "WhatsApp is unlinked",
      body: "“Stop” was sent from the chat.",
    },
    cancelled: "All right. Nothing is charged unless you pay.",
    electricityInApp:
      "Electricity and bills are paid in the Somogo app. Here, I send airtime and data.",
    whichNumber: "Which number should I top up?",
    airtimeFor: (phone) => `Airtime for ${phone}.`,
    unclearAmount: "I am not sure of the amount.",
    whichAmount: (min, max) =>
      `How much? Write it in figures, from ${min} to ${max}.`,
    whichBundle: (phone) => `Which bundle for ${phone}?`,
    seeBundles: "See the bundles",
    moreBundles: "More bundles",
    noBundles: "No bundle is offered for this number at the moment.",
    pay: "Pay",
    payWithin: `Check the number, then pay within ${HOLD_MINUTES} minutes.`,
    outcomes: {
      delivered: "Top-up sent. Thank you!",
      failed:
        "The payment did not go through, and nothing was charged. Send your request again to retry.",
      refunding: "The top-up did not go through. We are refunding you.",
    },
    receipt: "Receipt",
    fact: (label, value) => `${label}: ${value}`,
  },
});

export function summarise(
  { description, amount, receiptNo }: PurchaseRow,
  language: Language,
): string {
  const t = chatTexts[language];
  const { title, lines } = description[language];
  return [
    `${title} · ${formatXof(amount, language)}`,
    ...lines.map(({ label, value }) => t.fact(label, value)),
    ...(receiptNo ? [t.fact(t.receipt, receiptNo)] : []),
  ].join("\n");
}
