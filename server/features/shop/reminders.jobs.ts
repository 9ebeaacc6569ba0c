import type { Platform } from "@/server/platform/platform.interface";
import type { Sweep } from "@/server/platform/sweeps";
import { notify } from "../notifications/notifications.service";
import { claimDueReminders } from "./reminders.queries";

function remindSome(platform: Platform): Promise<number> {
  return platform.db.transaction(async (tx) => {
    const due = await claimDueReminders(tx);
    for (const { userId, title } of due) {
      notify(platform, tx, {
        userId,
        topic: "shop",
        route: "/shop",
        text: {
          fr: {
            title: "Le drop est ouvert",
            body: `${title} est en vente, en quantité limitée.`,
          },
          en: {
            title: "The drop is open",
            body: `${title} is on sale, in limited numbers.`,
          },
        },
      });
    }
    return due.length;
  });
}

export function reminderSweep(platform: Platform): Sweep {
  return {
    name: "drop reminders",
    everySeconds: 2,
    async run() {
      while ((await remindSome(platform)) > 0);
    },
  };
}
