import { router } from "expo-router";
import type { ReactNode } from "react";
import type { Report } from "@/contract/api/moderation.contract";
import { sendReport } from "@/core/moderation/moderation.actions";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { moderationTexts } from "../moderation.texts";

interface Props extends Pick<Report, "targetType" | "targetId"> {
  onSent?(): void;
}

/** Reports on the first tap. The screen that follows only asks for a reason. */
export function ReportButton({
  targetType,
  targetId,
  onSent,
}: Props): ReactNode {
  const t = useTexts(moderationTexts);
  const report = useWrite(sendReport, {
    onSuccess({ id }) {
      onSent?.();
      // Only a message leaves a screen to come back to.
      router[targetType === "message" ? "push" : "replace"](`/reports/${id}`);
    },
  });
  return (
    <WriteButton
      write={report}
      variant={targetType === "property" ? "link" : "danger"}
      icon="flag-outline"
      label={t.report[targetType]}
      onPress={() => report.run({ targetType, targetId })}
    />
  );
}
