import { router } from "expo-router";
import type { ReactNode } from "react";
import { conversationsQuery } from "@/core/chat/chat.actions";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { usePagedRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { chatTexts } from "../chat.texts";
import { ConversationRow } from "../components/ConversationRow";

export function ConversationsScreen(): ReactNode {
  const t = useTexts(chatTexts);
  return (
    <ListScreen
      place="tab"
      title={t.title}
      list={usePagedRead(conversationsQuery)}
      renderItem={(conversation) => (
        <ConversationRow conversation={conversation} />
      )}
      empty={{
        icon: "chatbubbles",
        title: t.none,
        detail: t.noneDetail,
        action: { label: t.findStay, onPress: () => router.push("/stays") },
      }}
    />
  );
}
