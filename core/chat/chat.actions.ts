import { chatEndpoints, type Conversation } from "@/contract/api/chat.contract";
import { actionFor } from "../api/call-api";
import { liveQuery, pagedQuery, type Read } from "../api/queries";

export const conversationsQuery = pagedQuery(chatEndpoints.list, {});
export const unreadMessagesQuery = liveQuery(chatEndpoints.unread, {});
export const conversationQuery = (id: string): Read<Conversation> =>
  liveQuery(chatEndpoints.get, { id });

export const openConversation = actionFor(chatEndpoints.open);
export const markConversationRead = actionFor(chatEndpoints.markRead);
