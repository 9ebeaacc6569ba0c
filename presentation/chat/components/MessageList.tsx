import { isSameDay } from "date-fns/isSameDay";
import { isToday } from "date-fns/isToday";
import { memo, useEffect, useRef, useState, type ReactNode } from "react";
import { FlatList, ScrollView, View } from "react-native";
import type { Conversation, Message } from "@/contract/api/chat.contract";
import { formatInstant } from "@/contract/rules/dates";
import { useOutboxStore } from "@/core/chat/outbox.store";
import { AppText } from "@/presentation/components/AppText";
import { EmptyState } from "@/presentation/components/feedback/EmptyState";
import { Spinner } from "@/presentation/components/feedback/Spinner";
import type { LoadableList } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { chatTexts } from "../chat.texts";
import { Bubble } from "./Bubble";
import { MessageMenu } from "./MessageMenu";
import { UnsentBubble } from "./UnsentBubble";

interface RowProps {
  message: Message;
  conversation: Conversation;
  startsDay: boolean;
  isLatest: boolean;
  onSelect(message: Message): void;
}

const MessageRow = memo(function MessageRow({
  message,
  conversation,
  startsDay,
  isLatest,
  onSelect,
}: RowProps): ReactNode {
  const t = useTexts(chatTexts);
  const language = useLanguage();
  const { senderId, text, sentAt } = message;
  const isMine = senderId !== conversation.otherId;
  const time = formatInstant(sentAt, language, "time");
  return (
    <View className="pt-2">
      {startsDay && (
        <AppText variant="small" className="pb-3 pt-2 text-center">
          {isToday(sentAt) ? t.today : formatInstant(sentAt, language, "date")}
        </AppText>
      )}
      <Bubble
        look={isMine ? "mine" : "theirs"}
        author={isMine ? t.you : conversation.otherName}
        text={text}
        note={isMine && isLatest ? `${time} · ${t.sent}` : time}
        onPress={() => onSelect(message)}
      />
    </View>
  );
});

export function MessageList({
  conversation,
  thread,
}: {
  conversation: Conversation;
  thread: LoadableList<Message>;
}): ReactNode {
  const t = useTexts(chatTexts);
  const list = useRef<FlatList<Message>>(null);
  const [selected, setSelected] = useState<Message>();
  const messages = thread.data ?? [];
  // The history can bring a message whose ack was lost.
  const unsent = useOutboxStore().unsent.filter(
    ({ conversationId, clientId }) =>
      conversationId === conversation.id &&
      !messages.some((message) => message.clientId === clientId),
  );

  const lastQueuedAt = unsent.at(-1)?.queuedAt;
  useEffect(() => {
    if (lastQueuedAt)
      list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [lastQueuedAt]);

  return (
    <>
      {messages.length + unsent.length === 0 ? (
        <ScrollView>
          <EmptyState
            icon="chatbubbles"
            title={t.start(conversation.otherName)}
            detail={t.safety}
          />
        </ScrollView>
      ) : (
        <FlatList
          ref={list}
          inverted
          data={messages}
          renderItem={({ item, index }) => (
            <MessageRow
              message={item}
              conversation={conversation}
              startsDay={
                !isSameDay(item.sentAt, messages[index + 1]?.sentAt ?? 0)
              }
              isLatest={index === 0}
              onSelect={setSelected}
            />
          )}
          initialNumToRender={15}
          contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 12 }}
          keyboardShouldPersistTaps="handled"
          onEndReached={thread.loadMore}
          ListHeaderComponent={
            <>
              {unsent.map((message) => (
                <View key={message.clientId} className="pt-2">
                  <UnsentBubble message={message} />
                </View>
              ))}
            </>
          }
          ListFooterComponent={thread.isLoadingMore ? <Spinner /> : null}
        />
      )}
      {selected && (
        <MessageMenu
          message={selected}
          canReport={selected.senderId === conversation.otherId}
          onClose={() => setSelected(undefined)}
        />
      )}
    </>
  );
}
