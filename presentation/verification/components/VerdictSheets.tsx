import { useState, type ReactNode } from "react";
import {
  reasonForm,
  visitForm,
  type ReviewedProperty,
} from "@/contract/api/properties.contract";
import {
  takeDownActions,
  verifyProperty,
} from "@/core/hosting/verification.actions";
import { DateField } from "@/presentation/components/forms/DateField";
import { TextField } from "@/presentation/components/forms/TextField";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { useToday } from "@/presentation/stays/hooks/useToday";
import { verificationTexts } from "../verification.texts";

interface Props {
  property: ReviewedProperty;
  onDone(): void;
  onClose(): void;
}

export function VerifySheet({ property, onDone, onClose }: Props): ReactNode {
  const t = useTexts(verificationTexts);
  const today = useToday();
  // What staff have read, even if the listing is refetched behind the sheet.
  const [{ id, submission }] = useState(property);
  const form = useSchemaForm(visitForm, {
    visitedOn: property.visitedOn ?? today,
  });
  const verify = useWrite(verifyProperty, { form, onSuccess: onDone });
  return (
    <Sheet title={t.verifyTitle} onClose={onClose}>
      <DateField
        control={form.control}
        name="visitedOn"
        label={t.visitedOn}
        hint={t.visitHint}
        max={today}
      />
      <WriteButton
        write={verify}
        label={t.publish}
        onPress={form.handleSubmit((visit) =>
          verify.run({ id, submission, ...visit }),
        )}
      />
    </Sheet>
  );
}

export function TakeDownSheet({
  property: { id },
  verdict,
  onDone,
  onClose,
}: Props & { verdict: keyof typeof takeDownActions }): ReactNode {
  const t = useTexts(verificationTexts);
  const form = useSchemaForm(reasonForm, { reason: "" });
  const takeDown = useWrite(takeDownActions[verdict], {
    form,
    onSuccess: onDone,
  });
  return (
    <Sheet title={t[verdict]} onClose={onClose}>
      <TextField
        control={form.control}
        name="reason"
        label={t.reason}
        hint={t.reasonHint}
        multiline
      />
      <WriteButton
        write={takeDown}
        variant="danger"
        label={t[verdict]}
        onPress={form.handleSubmit(({ reason }) =>
          takeDown.run({ id, reason }),
        )}
      />
    </Sheet>
  );
}
