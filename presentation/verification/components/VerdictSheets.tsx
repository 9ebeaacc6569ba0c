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
import { FormSheet } from "@/presentation/components/layout/FormSheet";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useTexts } from "@/presentation/hooks/useTexts";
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
  return (
    <FormSheet
      title={t.verifyTitle}
      form={form}
      label={t.publish}
      save={(visit) => verifyProperty({ id, submission, ...visit })}
      onSaved={onDone}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="visitedOn"
        label={t.visitedOn}
        hint={t.visitHint}
        max={today}
      />
    </FormSheet>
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
  return (
    <FormSheet
      title={t[verdict]}
      form={form}
      variant="danger"
      label={t[verdict]}
      save={({ reason }) => takeDownActions[verdict]({ id, reason })}
      onSaved={onDone}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="reason"
        label={t.reason}
        hint={t.reasonHint}
        multiline
      />
    </FormSheet>
  );
}
