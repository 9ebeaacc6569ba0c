import { notificationEndpoints } from "@/contract/api/notifications.contract";
import { handleJob } from "@/server/platform/jobs";
import { tryOutside } from "@/server/platform/outside-call";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { route } from "@/server/platform/route";
import {
  countUnread,
  deleteNotifications,
  listNotifications,
  listPushes,
  markRead,
  pushJob,
  saveDeviceToken,
} from "./notifications.queries";
import type { PushSender } from "./push-sender.interface";

export function notificationsFeature(
  { db, clock, log }: Platform,
  sender: PushSender | undefined,
): Feature {
  return {
    routes: [
      route(notificationEndpoints.list, ({ user, language, input }) =>
        listNotifications(db, user.id, language, input),
      ),
      route(notificationEndpoints.unread, ({ user }) =>
        countUnread(db, user.id),
      ),
      route(notificationEndpoints.markRead, ({ user, input }) =>
        markRead(db, user.id, input.id, clock.now()),
      ),
      route(notificationEndpoints.registerDevice, ({ user, input }) =>
        db.transaction((tx) => saveDeviceToken(tx, user, input)),
      ),
    ],
    jobs: [
      handleJob(pushJob, async ({ userId, id }) => {
        if (!sender) return;
        for (const { token, platform, ...message } of await listPushes(
          db,
          userId,
          id,
        )) {
          await tryOutside(log, "sending a push", (signal) =>
            sender.send({ token, platform }, message, signal),
          );
        }
      }),
    ],
    account: { erase: deleteNotifications },
  };
}
