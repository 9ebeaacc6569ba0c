import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { reportReasonSchema } from "@/contract/api/moderation.contract";
import { explainReport } from "@/core/moderation/moderation.actions";
import { Button } from "@/presentation/components/Button";
import { EmptyState } from "@/presentation/components/feedback/EmptyState";
import { Chips } from "@/presentation/components/forms/Chips";
import { TextField } from "@/presentation/components/forms/TextField";
import { AskBeforeLeaving } from "@/presentation/components/layout/AskBeforeLeaving";
import { Screen } from "@/presentation/components/layout/Screen";
import { goBack } from "@/presentation/components/layout/ScreenFrame";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { moderationTexts } from "../moderation.texts";

export function ReportSentScreen({ id }: { id: string }): ReactNode {
  const t = useTexts(moderationTexts);
  const form = useSchemaForm(reportReasonSchema, { reason: "" });
  const reason = useWatch({ control: form.control, name: "reason" });
  const explain = useWrite(explainReport, { form, onSuccess: goBack });
  // A chip is the reason's first words, so choosing one keeps whatever else was typed.
  const openings = t.reasons.map((label) => ({ label, value: `${label}. ` }));
  const opening =
    openings.find(({ value }) => reason.startsWith(value))?.value ?? "";

  return (
    <Screen
      title={t.title}
      footer={
        reason.trim() ? (
          <WriteButton
            write={explain}
            label={t.sendReason}
            onPress={form.handleSubmit((values) =>
              explain.run({ id, ...values }),
            )}
          />
        ) : (
          <Button label={t.done} onPress={goBack} />
        )
      }
    >
      <EmptyState
        icon="shield-checkmark"
        color="success"
        title={t.sent}
        detail={t.sentDetail}
      />
      <Chips
        label={t.reason}
        options={openings}
        value={opening}
        onChange={(chosen) =>
          form.setValue("reason", chosen + reason.slice(opening.length))
        }
      />
      <TextField
        multiline
        control={form.control}
        name="reason"
        label={t.reason}
      />
      <AskBeforeLeaving isDirty={reason.trim() !== ""} write={explain} />
    </Screen>
  );
}
