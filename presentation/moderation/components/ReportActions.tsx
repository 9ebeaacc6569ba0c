import { useState, type ReactNode } from "react";
import {
  RESOLUTIONS,
  type QueuedReport,
  type Resolution,
} from "@/contract/api/moderation.contract";
import {
  reinstateUser,
  resolveReport,
} from "@/core/moderation/moderation.actions";
import { Button, type ButtonProps } from "@/presentation/components/Button";
import { ConfirmSheet } from "@/presentation/components/layout/ConfirmSheet";
import { goBack } from "@/presentation/components/layout/ScreenFrame";
import { useTexts } from "@/presentation/hooks/useTexts";
import { reportQueueTexts } from "../report-queue.texts";

type Action = Resolution | "reinstated";

const VARIANTS: Record<Action, ButtonProps["variant"]> = {
  dismissed: "secondary",
  removed: "danger",
  suspended: "danger",
  reinstated: "secondary",
};

function actionsOn({
  status,
  targetType,
  isAuthorSuspended,
}: QueuedReport): Action[] {
  if (status === "resolved") return isAuthorSuspended ? ["reinstated"] : [];
  return RESOLUTIONS.filter(
    (resolution) => resolution !== "removed" || targetType !== "user",
  );
}

export function ReportActions({ report }: { report: QueuedReport }): ReactNode {
  const { actions } = useTexts(reportQueueTexts);
  const [chosen, setChosen] = useState<Action>();
  return (
    <>
      {actionsOn(report).map((action) => (
        <Button
          key={action}
          variant={VARIANTS[action]}
          label={actions[action].label}
          onPress={() => setChosen(action)}
        />
      ))}
      {chosen && (
        <ConfirmSheet
          {...actions[chosen]}
          title={actions[chosen].label}
          variant={VARIANTS[chosen]}
          action={() =>
            chosen === "reinstated"
              ? reinstateUser({ id: report.authorId })
              : resolveReport({ id: report.id, resolution: chosen })
          }
          onDone={goBack}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
