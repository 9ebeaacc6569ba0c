import { useState, type ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { defineTexts } from "@/contract/language";
import { useTexts } from "../../hooks/useTexts";
import { useWrite } from "../../hooks/useWrite";
import { Button } from "../Button";
import { commonTexts } from "../common.texts";
import { FormProblems } from "../forms/FormProblems";
import { WriteButton } from "../WriteButton";
import { Sheet } from "./Sheet";

const texts = defineTexts({
  fr: {
    discardTitle: "Abandonner vos modifications ?",
    keep: "Reprendre la saisie",
    discard: "Abandonner",
  },
  en: {
    discardTitle: "Discard your changes?",
    keep: "Keep editing",
    discard: "Discard",
  },
});

interface Props<Values extends FieldValues, Output, Saved> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Of the main button. */
  label?: string;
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
  save,
  onSaved,
  onClose,
  children,
}: Props<Values, Output, Saved>): ReactNode {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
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
      onClose={isDirty ? () => setIsLeaving(true) : onClose}
      footer={
        <>
          <FormProblems errors={errors} />
          <WriteButton
            write={write}
            label={label ?? common.save}
            onPress={form.handleSubmit(write.run)}
          />
        </>
      }
    >
      {children}
      {isLeaving && (
        <Sheet title={t.discardTitle} onClose={() => setIsLeaving(false)}>
          <Button
            variant="secondary"
            label={t.keep}
            onPress={() => setIsLeaving(false)}
          />
          <Button variant="danger" label={t.discard} onPress={onClose} />
        </Sheet>
      )}
    </Sheet>
  );
}
