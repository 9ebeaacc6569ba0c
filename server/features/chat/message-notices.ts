import { inEachLanguage } from "@/contract/language";
import { threadRoute } from "@/contract/rules/routes";
import { tidyLine } from "@/contract/rules/text";
import type { Transaction } from "@/server/platform/database";
import type { Platform } from "@/server/platform/platform.interface";
import { forEachClaimed } from "@/server/platform/sweeps";
import { withdrawNotifications } from "../notifications/notifications.queries";
import { notify } from "../notifications/notifications.service";
import type { Member } from "./conversations.queries";
import { claimDueNotices, type DueNotice } from "./messages.queries";

export function withdrawNotice(
  tx: Transaction,
  { userId, conversationId }: Member,
): void {
  withdrawNotifications(tx, {
    userId,
    topic: "messages",
    route: threadRoute(conversationId),
  });
}

/** A thread has one notification at most, for its latest unread message. */
function announce(platform: Platform, tx: Transaction, due: DueNotice): void {
  if (due.text === null) return;
  const body = tidyLine(due.text).replace(/^(.{140}).+/u, "$1…");
  withdrawNotice(tx, due);
  notify(platform, tx, {
    userId: due.userId,
    topic: "messages",
    route: threadRoute(due.conversationId),
    text: inEachLanguage(() => ({ title: due.senderName, body })),
  });
}

/** Absence is judged by what stays unread, since an open socket may belong to a phone in a pocket. */
export async function notifyAbsentRecipients(
  platform: Platform,
): Promise<void> {
  await forEachClaimed(platform.db, claimDueNotices, (tx, due) =>
    announce(platform, tx, due),
  );
}
