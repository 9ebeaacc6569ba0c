import { useState, type ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { useTexts } from "../../hooks/useTexts";
import { useWrite } from "../../hooks/useWrite";
import type { ButtonProps } from "../Button";
import { commonTexts } from "../common.texts";
import { FormProblems } from "../forms/FormProblems";
import { WriteButton } from "../WriteButton";
import { DiscardAnswers } from "./DiscardAnswers";
import { Sheet } from "./Sheet";
import { SheetQuestion } from "./SheetQuestion";

interface Props<Values extends FieldValues, Output, Saved> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Of the main button. */
  label?: string;
  variant?: ButtonProps["variant"];
  save(values: Output): Promise<Saved>;
  onSaved?(saved: Saved): void;
  onClose(): void;
  children: ReactNode;
}

/** A form in a sheet, which closes once saved and asks before dropping what was typed. */
export function FormSheet<Values extends FieldValues, Output, Saved>({
  title,
  form,
  label,
  variant,
  save,
  onSaved,
  onClose,
  children,
}: Props<Values, Output, Saved>): ReactNode {
  const t = useTexts(commonTexts);
  const [isLeaving, setIsLeaving] = useState(false);
  const { isDirty, errors } = form.formState;
  const write = useWrite(save, {
    form,
    onSuccess(saved) {
      onClose();
      onSaved?.(saved);
    },
  });

  return (
    <Sheet
      title={title}
      onClose={isDirty ? () => setIsLeaving(!isLeaving) : onClose}
      footer={
        isLeaving ? (
          <SheetQuestion title={t.discardTitle}>
            <DiscardAnswers
              onKeep={() => setIsLeaving(false)}
              onDiscard={onClose}
            />
          </SheetQuestion>
        ) : (
          <>
            <FormProblems errors={errors} />
            <WriteButton
              write={write}
              variant={variant}
              label={label ?? t.save}
              onPress={form.handleSubmit(write.run)}
            />
          </>
        )
      }
    >
      {children}
    </Sheet>
  );
}
