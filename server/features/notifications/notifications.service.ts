import { randomUUID } from "node:crypto";
import { notificationEvents } from "@/contract/api/notifications.contract";
import type { Transaction } from "@/server/platform/database";
import type { Platform } from "@/server/platform/platform.interface";
import { insertNotification, type Notice } from "./notifications.queries";

/** Stores the notification with the change that it announces, and delivers it after the commit. */
export function notify(
  { sockets }: Platform,
  tx: Transaction,
  notice: Notice,
): void {
  const id = randomUUID();
  const stored = insertNotification(tx, id, notice);
  tx.track(stored);
  tx.afterCommit(async () => {
    const recipient = await stored;
    if (!recipient) return;
    const { topic, route, text } = notice;
    sockets.publish(notice.userId, notificationEvents.created, {
      muted: recipient.muted,
      notification: {
        id,
        topic,
        route,
        ...text[recipient.language],
        readAt: null,
        createdAt: tx.now.toISOString(),
      },
    });
  });
}
