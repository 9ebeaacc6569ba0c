import { defineTexts } from "@/contract/language";

export const moderationTexts = defineTexts({
  fr: {
    report: {
      message: "Signaler ce message",
      property: "Signaler ce logement",
      user: "Signaler et bloquer",
    },
    block: "Bloquer",
    unblock: "Débloquer",
    blockOrReport:
      "Une personne bloquée ne peut plus vous écrire, et n’en est pas informée. Un signalement montre aussi vos derniers échanges à notre équipe. Vos réservations sont conservées.",
    youBlocked: (name: string) => `Vous avez bloqué ${name}`,
    unblockHint: "Vous pouvez débloquer cette personne dans les réglages.",
    blockedDetail:
      "Ce qu’une personne vous écrit pendant un blocage ne vous est jamais remis.",
    blockedUsers: "Utilisateurs bloqués",
    nobodyBlocked: "Vous n’avez bloqué personne",
    nobodyBlockedDetail:
      "Pour bloquer quelqu’un, ouvrez le menu de votre conversation.",
    title: "Signalement",
    sent: "Merci, c’est signalé",
    sentDetail:
      "Vous ne verrez plus ce contenu. Notre équipe va l’examiner, sans dire qui l’a signalé.",
    reason: "Motif (facultatif)",
    reasons: [
      "Arnaque",
      "Harcèlement",
      "Contenu choquant",
      "Fausses informations",
    ],
    done: "Terminé",
    sendReason: "Envoyer le motif",
  },
  en: {
    report: {
      message: "Report this message",
      property: "Report this property",
      user: "Report and block",
    },
    block: "Block",
    unblock: "Unblock",
    blockOrReport:
      "A blocked person can no longer write to you, and is not told. A report also shows your latest messages to our team. Your bookings stay.",
    youBlocked: (name) => `You blocked ${name}`,
    unblockHint: "You can unblock them in Settings.",
    blockedDetail:
      "What someone writes to you while blocked is never delivered.",
    blockedUsers: "Blocked users",
    nobodyBlocked: "No blocked users",
    nobodyBlockedDetail: "To block someone, open your conversation’s menu.",
    title: "Report",
    sent: "Thanks for reporting this",
    sentDetail:
      "You will no longer see it. Our team will look into it, without saying who reported it.",
    reason: "Reason (optional)",
    reasons: ["Scam", "Harassment", "Offensive content", "False information"],
    done: "Done",
    sendReason: "Send the reason",
  },
});
