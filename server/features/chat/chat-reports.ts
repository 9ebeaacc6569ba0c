import { threadRoute } from "@/contract/rules/routes";
import type { Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import { insertBlock } from "../moderation/blocks.queries";
import type { ReportTarget } from "../moderation/report-target.interface";
import { notify } from "../notifications/notifications.service";
import { findUserId } from "../users/users.queries";
import { withdrawNotice } from "./message-notices";
import {
  findDelivered,
  listAround,
  listLeadingUpTo,
  markRemoved,
} from "./reported-messages.queries";

const REMOVAL_NOTICE = {
  fr: {
    title: "Message retiré",
    body: "Notre équipe a retiré un de vos messages, contraire aux règles de Somogo.",
  },
  en: {
    title: "Message removed",
    body: "Our team removed one of your messages, which broke Somogo's rules.",
  },
};

export function messageReports(platform: Platform): ReportTarget {
  return {
    findAuthor: async (tx, id, reporterId) =>
      (await findDelivered(tx, id, reporterId))?.senderId,
    readContext: async (connection, { targetId }) => ({
      messages: await listAround(connection, targetId),
    }),
    async hide(tx, { targetId, reporterId: userId }) {
      const { conversationId } = found(
        await findDelivered(tx, targetId, userId),
      );
      withdrawNotice(tx, { conversationId, userId });
    },
    async remove(tx, { targetId }) {
      const message = await markRemoved(tx, targetId);
      if (!message) return;
      notify(platform, tx, {
        userId: message.senderId,
        topic: "account",
        text: REMOVAL_NOTICE,
        route: threadRoute(message.conversationId),
      });
    },
  };
}

/** Users meet only in chat, so that is where the context of a report on one comes from. */
export const userReports: ReportTarget = {
  findAuthor: findUserId,
  readContext: async (connection, report) => ({
    messages: await listLeadingUpTo(connection, report),
  }),
  hide: (tx, { reporterId, targetId }) => insertBlock(tx, reporterId, targetId),
};
