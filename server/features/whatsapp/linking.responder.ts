import { inEachLanguage } from "@/contract/language";
import type { Transaction } from "@/server/platform/database";
import type { Platform } from "@/server/platform/platform.interface";
import { notify } from "../notifications/notifications.service";
import { deleteLink, replaceLink, spendLinkCode } from "./links.queries";
import type { Responder } from "./responder.interface";
import { chatTexts } from "./whatsapp.texts";

/** Links the chat that sends a code from Settings, and unlinks the one that says "stop". */
export function linkingResponder(platform: Platform): Responder {
  function announce(
    tx: Transaction,
    userId: string,
    notice: "linkedNotice" | "unlinkedNotice",
  ): void {
    notify(platform, tx, {
      userId,
      topic: "account",
      route: "/settings/whatsapp",
      text: inEachLanguage((language) => chatTexts[language][notice]),
    });
  }

  return (turn) => {
    const { said, userId } = turn;
    const t = chatTexts[turn.language];
    if (said.code) {
      return async (tx) => {
        const owner = await spendLinkCode(tx, platform.digest(said.code));
        if (!owner) return { text: t.badCode };
        replaceLink(tx, owner.id, turn);
        announce(tx, owner.id, "linkedNotice");
        const { linked, help } = chatTexts[owner.language];
        return { text: `${linked(owner.name)}\n\n${help}` };
      };
    }
    if (said.command !== "stop" || !userId) return undefined;
    return (tx) => {
      deleteLink(tx, userId);
      announce(tx, userId, "unlinkedNotice");
      return { text: t.unlinked };
    };
  };
}
