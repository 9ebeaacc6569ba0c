import type { ReactNode } from "react";
import { helpMessageSchema } from "@/contract/api/help.contract";
import { TextField } from "@/presentation/components/forms/TextField";
import { AskBeforeLeaving } from "@/presentation/components/layout/AskBeforeLeaving";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useWrite } from "@/presentation/hooks/useWrite";

interface Props {
  label: string;
  hint?: string;
  sendLabel: string;
  send(text: string): Promise<unknown>;
}

export function HelpMessageForm({
  sendLabel,
  send,
  ...field
}: Props): ReactNode {
  const form = useSchemaForm(helpMessageSchema, { text: "" });
  const write = useWrite(send, { form });
  return (
    <>
      <TextField control={form.control} name="text" multiline {...field} />
      <WriteButton
        write={write}
        label={sendLabel}
        onPress={form.handleSubmit(({ text }) => write.run(text))}
      />
      <AskBeforeLeaving isDirty={form.formState.isDirty} write={write} />
    </>
  );
}
