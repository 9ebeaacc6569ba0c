import type { ReactNode } from "react";
import type { Message } from "@/contract/api/chat.contract";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { Card } from "@/presentation/components/Card";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { useCopy } from "@/presentation/hooks/useCopy";
import { useTexts } from "@/presentation/hooks/useTexts";
import { ReportButton } from "@/presentation/moderation/components/ReportButton";
import { chatTexts } from "../chat.texts";

interface Props {
  message: Message;
  canReport: boolean;
  onClose(): void;
}

export function MessageMenu({ message, canReport, onClose }: Props): ReactNode {
  const t = useTexts(chatTexts);
  const copy = useCopy();
  return (
    <Sheet title={t.message} onClose={onClose}>
      <Card>
        <AppText numberOfLines={4}>{message.text}</AppText>
      </Card>
      <Button
        variant="secondary"
        icon="copy-outline"
        label={t.copy}
        onPress={() => copy(message.text).then(onClose)}
      />
      {canReport && (
        <ReportButton
          targetType="message"
          targetId={message.id}
          onSent={onClose}
        />
      )}
    </Sheet>
  );
}
