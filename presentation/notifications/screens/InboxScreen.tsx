import type { ReactNode } from "react";
import { View } from "react-native";
import {
  inboxQuery,
  markNotificationsRead,
  openNotification,
} from "@/core/notifications/notifications.actions";
import { formatInstant } from "@/contract/rules/dates";
import { AppText } from "@/presentation/components/AppText";
import { IconDisc } from "@/presentation/components/Icon";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { RowCard } from "@/presentation/components/RowCard";
import { WriteButton } from "@/presentation/components/WriteButton";
import { usePagedRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { notificationTexts } from "../notifications.texts";
import { TOPIC_ICONS } from "../topic-icons";

export function InboxScreen(): ReactNode {
  const t = useTexts(notificationTexts);
  const language = useLanguage();
  const inbox = usePagedRead(inboxQuery);
  const markAll = useWrite(markNotificationsRead);
  const hasUnread = inbox.data?.some(({ readAt }) => !readAt);

  return (
    <ListScreen
      title={t.title}
      list={inbox}
      empty={{
        icon: "notifications-outline",
        title: t.empty,
        detail: t.emptyDetail,
      }}
      footer={
        hasUnread && (
          <WriteButton
            write={markAll}
            variant="link"
            icon="checkmark-done"
            label={t.markAllRead}
            onPress={() => markAll.run({})}
          />
        )
      }
      renderItem={(item) => (
        <RowCard
          leading={
            <IconDisc
              name={TOPIC_ICONS[item.topic]}
              color={item.readAt ? "muted" : "accent"}
            />
          }
          title={item.title}
          isSentence
          trailing={
            !item.readAt && (
              <View
                role="img"
                aria-label={t.unread}
                className="h-2.5 w-2.5 rounded-full bg-badge"
              />
            )
          }
          onPress={() => openNotification(item)}
        >
          <AppText variant="caption" color="body">
            {item.body}
          </AppText>
          <AppText variant="small">
            {formatInstant(item.createdAt, language)}
          </AppText>
        </RowCard>
      )}
    />
  );
}
