import { router } from "expo-router";
import type { ReactNode } from "react";
import { unreadCountQuery } from "@/core/notifications/notifications.actions";
import { IconButton } from "@/presentation/components/IconButton";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { notificationTexts } from "../notifications.texts";

export function InboxButton(): ReactNode {
  const t = useTexts(notificationTexts);
  const { data } = useRead(unreadCountQuery);
  return (
    <IconButton
      icon="notifications-outline"
      label={t.title}
      count={data?.count}
      onPress={() => router.push("/inbox")}
    />
  );
}
