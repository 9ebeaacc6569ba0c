import type { ReactNode } from "react";
import { unblockUser } from "@/core/moderation/moderation.actions";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { moderationTexts } from "../moderation.texts";

export function UnblockButton({ userId }: { userId: string }): ReactNode {
  const t = useTexts(moderationTexts);
  const unblock = useWrite(unblockUser);
  return (
    <WriteButton
      write={unblock}
      variant="secondary"
      compact
      label={t.unblock}
      onPress={() => unblock.run({ id: userId })}
    />
  );
}
