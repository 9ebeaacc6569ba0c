import type { Platform } from "@/server/platform/platform.interface";
import { forEachClaimed, type Sweep } from "@/server/platform/sweeps";
import type { Notice } from "../notifications/notifications.queries";
import { notify } from "../notifications/notifications.service";
import { claimDueReminders } from "./reminders.queries";

function dropIsOpen(title: string): Notice["text"] {
  return {
    fr: {
      title: "Le drop est ouvert",
      body: `${title} est en vente, en quantité limitée.`,
    },
    en: {
      title: "The drop is open",
      body: `${title} is on sale, in limited numbers.`,
    },
  };
}

export function reminderSweep(platform: Platform): Sweep {
  return {
    name: "drop reminders",
    everySeconds: 2,
    run: () =>
      forEachClaimed(platform.db, claimDueReminders, (tx, { userId, title }) =>
        notify(platform, tx, {
          userId,
          topic: "shop",
          route: "/shop",
          text: dropIsOpen(title),
        }),
      ),
  };
}
