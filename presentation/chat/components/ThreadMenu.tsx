import type { ReactNode } from "react";
import type { Conversation } from "@/contract/api/chat.contract";
import { blockUser } from "@/core/moderation/moderation.actions";
import { showToast } from "@/core/notifications/toast.store";
import { AppText } from "@/presentation/components/AppText";
import { goBack } from "@/presentation/components/layout/ScreenFrame";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { ReportButton } from "@/presentation/moderation/components/ReportButton";
import { moderationTexts } from "@/presentation/moderation/moderation.texts";

export function ThreadMenu({
  conversation,
  onClose,
}: {
  conversation: Conversation;
  onClose(): void;
}): ReactNode {
  const t = useTexts(moderationTexts);
  const { otherId, otherName } = conversation;
  const block = useWrite(blockUser, {
    onSuccess() {
      onClose();
      goBack();
      showToast({ title: t.youBlocked(otherName), body: t.unblockHint });
    },
  });
  return (
    <Sheet title={otherName} onClose={onClose}>
      <AppText>{t.blockOrReport}</AppText>
      <WriteButton
        write={block}
        variant="secondary"
        icon="ban"
        label={t.block}
        onPress={() => block.run(otherId)}
      />
      <ReportButton targetType="user" targetId={otherId} onSent={onClose} />
    </Sheet>
  );
}
