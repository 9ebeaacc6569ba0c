import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { Conversation } from "@/contract/api/chat.contract";
import { conversationQuery } from "@/core/chat/chat.actions";
import { EmptyState } from "@/presentation/components/feedback/EmptyState";
import { Notice } from "@/presentation/components/feedback/Notice";
import { IconButton } from "@/presentation/components/IconButton";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { ScreenFrame } from "@/presentation/components/layout/ScreenFrame";
import { bothOf, useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { UnblockButton } from "@/presentation/moderation/components/UnblockButton";
import { moderationTexts } from "@/presentation/moderation/moderation.texts";
import { chatTexts } from "../chat.texts";
import { Composer } from "../components/Composer";
import { MessageList } from "../components/MessageList";
import { PropertyStrip } from "../components/PropertyStrip";
import { ThreadMenu } from "../components/ThreadMenu";
import { useThread } from "../hooks/useThread";

function BlockedThread({ otherId, otherName }: Conversation): ReactNode {
  const t = useTexts(moderationTexts);
  return (
    <View className="items-center p-4">
      <EmptyState
        icon="ban"
        title={t.youBlocked(otherName)}
        detail={t.blockedDetail}
      />
      <UnblockButton userId={otherId} />
    </View>
  );
}

export function ThreadScreen({ id }: { id: string }): ReactNode {
  const t = useTexts(chatTexts);
  const thread = useThread(id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <QueryScreen
      title={t.title}
      query={bothOf(useRead(conversationQuery(id)), thread)}
    >
      {([conversation]) => (
        <ScreenFrame
          title={conversation.otherName}
          actions={
            <IconButton
              icon="ellipsis-horizontal"
              label={t.options}
              onPress={() => setIsMenuOpen(true)}
            />
          }
          footer={
            !conversation.isBlocked &&
            (conversation.isClosed ? (
              <Notice text={t.closed} />
            ) : (
              <Composer conversationId={id} />
            ))
          }
        >
          {conversation.isBlocked ? (
            <BlockedThread {...conversation} />
          ) : (
            <>
              <PropertyStrip conversation={conversation} />
              <MessageList conversation={conversation} thread={thread} />
            </>
          )}
          {isMenuOpen && (
            <ThreadMenu
              conversation={conversation}
              onClose={() => setIsMenuOpen(false)}
            />
          )}
        </ScreenFrame>
      )}
    </QueryScreen>
  );
}
