import type { ReactNode } from "react";
import { Platform, Pressable, View } from "react-native";
import { MAX_MESSAGE_LENGTH } from "@/contract/api/chat.contract";
import { formatNumber } from "@/contract/rules/money";
import { tidyParagraphs } from "@/contract/rules/text";
import { saveDraft, useDraftsStore } from "@/core/chat/drafts.store";
import { sendMessage } from "@/core/chat/outbox.store";
import { Notice } from "@/presentation/components/feedback/Notice";
import { InputBox } from "@/presentation/components/forms/InputBox";
import { Icon } from "@/presentation/components/Icon";
import { useIsOnline } from "@/presentation/hooks/useIsOnline";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { chatTexts } from "../chat.texts";

export function Composer({
  conversationId,
}: {
  conversationId: string;
}): ReactNode {
  const t = useTexts(chatTexts);
  const language = useLanguage();
  const draft = useDraftsStore((drafts) => drafts[conversationId] ?? "");
  const text = tidyParagraphs(draft);
  // Not `maxLength`, which would silently cut a pasted text.
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;
  const canSend = useIsOnline() && text !== "" && !isTooLong;

  return (
    <>
      {isTooLong && (
        <Notice
          tone="failure"
          text={t.tooLong(
            formatNumber(text.length, language),
            formatNumber(MAX_MESSAGE_LENGTH, language),
          )}
        />
      )}
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <InputBox
            multiline
            // A browser starts with two rows; on Android this would stop the field from growing.
            numberOfLines={Platform.OS === "web" ? 1 : undefined}
            className="max-h-32 web:[field-sizing:content]"
            label={t.composer}
            placeholder={t.composer}
            value={draft}
            onChangeText={(typed) => saveDraft(conversationId, typed)}
          />
        </View>
        <Pressable
          role="button"
          aria-label={t.send}
          disabled={!canSend}
          className={`h-14 w-14 items-center justify-center rounded-full active:opacity-70 ${canSend ? "bg-brand" : "bg-card"}`}
          onPress={() => {
            sendMessage(conversationId, text);
            saveDraft(conversationId, "");
          }}
        >
          <Icon name="arrow-up" color={canSend ? "main" : "muted"} />
        </Pressable>
      </View>
    </>
  );
}
