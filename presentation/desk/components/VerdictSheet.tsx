import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { verdictSchema, type PurchaseFile } from "@/contract/api/desk.contract";
import { giveVerdict } from "@/core/desk/desk.actions";
import { ChoiceRow } from "@/presentation/components/forms/ChoiceRow";
import { TextField } from "@/presentation/components/forms/TextField";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { fileTexts } from "../purchase-file.texts";

interface Props {
  file: PurchaseFile;
  onClose(): void;
}

export function VerdictSheet({ file, onClose }: Props): ReactNode {
  const t = useTexts(fileTexts);
  const form = useSchemaForm(verdictSchema, { reference: "", codes: "" });
  const outcome = useWatch({ control: form.control, name: "outcome" });
  const write = useWrite(giveVerdict, { form, onSuccess: onClose });
  const submit = form.handleSubmit(() =>
    write.run({ id: file.purchase.id, ...form.getValues() }),
  );

  return (
    <Sheet
      title={t.verdictTitle}
      onClose={onClose}
      footer={
        <WriteButton
          write={write}
          label={t.confirmVerdict}
          disabled={!outcome}
          onPress={submit}
        />
      }
    >
      {file.verdicts.map((verdict) => (
        <ChoiceRow
          key={verdict}
          role="radio"
          {...t.verdicts[verdict]}
          checked={verdict === outcome}
          onPress={() =>
            form.reset({ ...form.getValues(), outcome: verdict, codes: "" })
          }
        />
      ))}
      <TextField
        control={form.control}
        name="reference"
        label={t.verdictReference}
        hint={t.verdictHint}
        autoCorrect={false}
      />
      {outcome === "delivered" && file.needsCodes && (
        <TextField
          control={form.control}
          name="codes"
          label={t.codes}
          inputMode="numeric"
          multiline
        />
      )}
    </Sheet>
  );
}
