import type { ReactNode } from "react";
import {
  RESOLUTIONS,
  type QueuedReport,
} from "@/contract/api/moderation.contract";
import {
  reinstateUser,
  resolveReport,
} from "@/core/moderation/moderation.actions";
import { ConfirmButton } from "@/presentation/components/ConfirmButton";
import { goBack } from "@/presentation/components/layout/ScreenFrame";
import { useTexts } from "@/presentation/hooks/useTexts";
import { reportQueueTexts } from "../report-queue.texts";

export function ReportActions({ report }: { report: QueuedReport }): ReactNode {
  const { actions } = useTexts(reportQueueTexts);
  const { id, status, targetType, authorId, isAuthorSuspended } = report;

  if (status === "resolved") {
    return (
      isAuthorSuspended && (
        <ConfirmButton
          {...actions.reinstated}
          title={actions.reinstated.label}
          variant="secondary"
          action={() => reinstateUser({ id: authorId })}
          onDone={goBack}
        />
      )
    );
  }
  return RESOLUTIONS.filter(
    (resolution) => resolution !== "removed" || targetType !== "user",
  ).map((resolution) => (
    <ConfirmButton
      key={resolution}
      {...actions[resolution]}
      title={actions[resolution].label}
      variant={resolution === "dismissed" ? "secondary" : "danger"}
      action={() => resolveReport({ id, resolution })}
      onDone={goBack}
    />
  ));
}
