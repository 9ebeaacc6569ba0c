import type { ReactNode } from "react";
import { View } from "react-native";
import {
  discardUnsent,
  sendMessage,
  type UnsentMessage,
} from "@/core/chat/outbox.store";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { commonTexts } from "@/presentation/components/common.texts";
import { useIsOnline } from "@/presentation/hooks/useIsOnline";
import { useServerNow } from "@/presentation/hooks/useServerNow";
import { useTexts } from "@/presentation/hooks/useTexts";
import { chatTexts } from "../chat.texts";
import { Bubble } from "./Bubble";

const PATIENCE_MS = 10_000;

export function UnsentBubble({
  message,
}: {
  message: UnsentMessage;
}): ReactNode {
  const t = useTexts(chatTexts);
  const common = useTexts(commonTexts);
  const isOnline = useIsOnline();
  const { clientId, conversationId, text, queuedAt, refusal } = message;
  const isLate = useServerNow().getTime() - queuedAt > PATIENCE_MS;

  if (!refusal)
    return (
      <Bubble
        look="unsent"
        author={t.you}
        text={text}
        note={isLate || !isOnline ? t.waiting : t.sending}
      />
    );
  return (
    <View className="gap-1">
      <Bubble look="unsent" author={t.you} text={text} />
      <AppText
        role="alert"
        variant="caption"
        color="failure"
        className="text-right"
      >
        {`${t.failed} ${refusal.message ?? ""}`}
      </AppText>
      <View className="flex-row justify-end">
        <Button
          variant="link"
          compact
          label={t.discard}
          onPress={() => discardUnsent(clientId)}
        />
        <Button
          variant="link"
          compact
          label={common.retry}
          disabled={!isOnline}
          onPress={() => sendMessage(conversationId, text, clientId)}
        />
      </View>
    </View>
  );
}
