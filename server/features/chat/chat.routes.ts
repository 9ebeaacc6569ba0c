import { chatEndpoints } from "@/contract/api/chat.contract";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import { route } from "@/server/platform/route";
import {
  countUnreadMessages,
  findConversation,
  listConversations,
  type Member,
} from "./conversations.queries";
import {
  eraseConversations,
  openConversation,
  readConversation,
} from "./conversations.service";
import { notifyAbsentRecipients } from "./message-notices";
import { listMessages } from "./messages.queries";
import { handleSending } from "./sending.service";

function memberOf({
  user,
  input,
}: Record<"user" | "input", { id: string }>): Member {
  return { userId: user.id, conversationId: input.id };
}

export function chatFeature(platform: Platform): Feature {
  const { db } = platform;
  return {
    routes: [
      route(chatEndpoints.open, ({ user, input }) =>
        db.transaction((tx) => openConversation(tx, user.id, input)),
      ),
      route(chatEndpoints.list, ({ user, input }) =>
        listConversations(db, user.id, input),
      ),
      route(chatEndpoints.unread, ({ user }) =>
        countUnreadMessages(db, user.id),
      ),
      route(chatEndpoints.get, async (call) =>
        found(await findConversation(db, memberOf(call))),
      ),
      route(chatEndpoints.messages, async (call) => {
        const page = await listMessages(db, memberOf(call), call.input);
        // A stranger gets no rows either, and is told that there is no such thread.
        if (page.items.length === 0)
          found(await findConversation(db, memberOf(call)));
        return page;
      }),
      route(chatEndpoints.markRead, (call) =>
        db.transaction((tx) =>
          readConversation(platform, tx, memberOf(call), call.input.seq),
        ),
      ),
    ],
    socketHandlers: [handleSending(platform)],
    sweeps: [
      {
        name: "unread messages",
        everySeconds: 1,
        run: () => notifyAbsentRecipients(platform),
      },
    ],
    account: { erase: eraseConversations },
  };
}
