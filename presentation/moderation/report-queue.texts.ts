import { defineTexts } from "@/contract/language";

export const reportQueueTexts = defineTexts({
  fr: {
    title: "Signalements",
    statuses: { open: "À traiter", resolved: "Traités" },
    none: "Aucun signalement",
    targets: {
      message: "Message signalé",
      property: "Logement signalé",
      user: "Compte signalé",
    },
    resolutions: {
      dismissed: "Classé sans suite",
      removed: "Contenu retiré",
      suspended: "Compte suspendu",
    },
    deletedAccount: "Compte supprimé",
    author: "Personne visée",
    reporter: "Signalé par",
    date: "Date",
    reporterCount: "Personnes l’ayant signalée",
    noReason: "Aucun motif donné",
    context: "Contexte",
    noContext:
      "Il n’y a rien à montrer : le contenu a été effacé, ou aucun message n’a été échangé.",
    reported: "Signalé",
    actions: {
      dismissed: {
        label: "Classer sans suite",
        detail:
          "Le contenu reste masqué pour la personne qui l’a signalé, et visible pour les autres.",
      },
      removed: {
        label: "Retirer le contenu",
        detail:
          "Il disparaît pour tout le monde, et son auteur en est informé.",
      },
      suspended: {
        label: "Suspendre le compte",
        detail:
          "Cette personne est déconnectée et ses logements sont masqués. Ses réservations payées restent à annuler au guichet.",
      },
      reinstated: {
        label: "Lever la suspension",
        detail: "Cette personne pourra de nouveau se connecter.",
      },
    },
  },
  en: {
    title: "Reports",
    statuses: { open: "Open", resolved: "Resolved" },
    none: "No reports",
    targets: {
      message: "Reported message",
      property: "Reported property",
      user: "Reported account",
    },
    resolutions: {
      dismissed: "Dismissed",
      removed: "Item removed",
      suspended: "Account suspended",
    },
    deletedAccount: "Deleted account",
    author: "About",
    reporter: "Reported by",
    date: "Date",
    reporterCount: "People who reported them",
    noReason: "No reason given",
    context: "Context",
    noContext:
      "There is nothing to show: the item was erased, or no message was exchanged.",
    reported: "Reported",
    actions: {
      dismissed: {
        label: "Dismiss",
        detail:
          "The item stays hidden from the reporter, and visible to everyone else.",
      },
      removed: {
        label: "Remove the item",
        detail: "It goes for everyone, and its author is told.",
      },
      suspended: {
        label: "Suspend the account",
        detail:
          "They are signed out and their properties are hidden. Their paid bookings stay until cancelled at the staff desk.",
      },
      reinstated: {
        label: "Lift the suspension",
        detail: "They will be able to sign in again.",
      },
    },
  },
});
