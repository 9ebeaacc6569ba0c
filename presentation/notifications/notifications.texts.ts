import { defineTexts } from "@/contract/language";

export const notificationTexts = defineTexts({
  fr: {
    title: "Notifications",
    markAllRead: "Tout marquer comme lu",
    unread: "Non lue",
    empty: "Aucune notification",
    emptyDetail:
      "Vos confirmations de paiement et les nouvelles de vos achats arriveront ici.",
  },
  en: {
    title: "Notifications",
    markAllRead: "Mark all as read",
    unread: "Unread",
    empty: "No notifications",
    emptyDetail:
      "Payment confirmations and news of your purchases will arrive here.",
  },
});
