import { isToday } from "date-fns/isToday";
import { router } from "expo-router";
import type { ReactNode } from "react";
import type { Conversation } from "@/contract/api/chat.contract";
import { formatInstant } from "@/contract/rules/dates";
import { threadRoute } from "@/contract/rules/routes";
import { AppText } from "@/presentation/components/AppText";
import { Avatar } from "@/presentation/components/Avatar";
import { CountBadge } from "@/presentation/components/CountBadge";
import { RowCard } from "@/presentation/components/RowCard";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { chatTexts } from "../chat.texts";

export function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactNode {
  const t = useTexts(chatTexts);
  const language = useLanguage();
  const {
    id,
    otherId,
    otherName,
    unreadCount,
    lastText,
    lastSenderId,
    lastSentAt,
  } = conversation;
  return (
    <RowCard
      leading={<Avatar name={otherName} />}
      title={otherName}
      onPress={() => router.push(threadRoute(id))}
      trailing={
        lastSentAt && (
          <>
            <AppText variant="small">
              {formatInstant(
                lastSentAt,
                language,
                isToday(lastSentAt) ? "time" : "dayMonth",
              )}
            </AppText>
            <CountBadge count={unreadCount} />
          </>
        )
      }
    >
      {lastText ? (
        <AppText
          variant={unreadCount > 0 ? "label" : "caption"}
          color={unreadCount > 0 ? "main" : "body"}
          numberOfLines={1}
        >
          {lastSenderId === otherId ? lastText : t.fromMe(lastText)}
        </AppText>
      ) : null}
      <AppText variant="small" numberOfLines={1}>
        {conversation.propertyTitle}
      </AppText>
    </RowCard>
  );
}
