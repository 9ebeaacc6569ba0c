import type { ReactNode } from "react";
import { unreadMessagesQuery } from "@/core/chat/chat.actions";
import { CountBadge } from "@/presentation/components/CountBadge";
import { useRead } from "@/presentation/hooks/useRead";

export function UnreadBadge(): ReactNode {
  return <CountBadge count={useRead(unreadMessagesQuery).data?.count ?? 0} />;
}
