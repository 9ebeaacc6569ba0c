import { sql } from "@/server/platform/sql";
import { hasBlocked } from "../moderation/blocks.queries";
import { isReportedBy } from "../moderation/reports.queries";

// Conditions on `me`, a row of conversation_members, and on `messages`.

export const iBlockedOther = hasBlocked(sql`me.user_id`, sql`me.other_id`);

export const isShownToMe = sql`
  messages.conversation_id = me.conversation_id and not is_removed
  and (sender_id = me.user_id or not is_withheld)
  and not ${isReportedBy(sql`me.user_id`, "message", sql`messages.id`)} and not ${iBlockedOther}`;

export const isUnreadByMe = sql`
  me.received_seq > me.read_seq and messages.seq > me.read_seq and sender_id = me.other_id and ${isShownToMe}`;
