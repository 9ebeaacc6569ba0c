import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { useState, type ReactNode } from "react";
import { z } from "zod";
import { codeField, formatIdentifier } from "@/contract/api/auth.contract";
import { serverNow } from "@/core/system/server-time";
import { AppText } from "@/presentation/components/AppText";
import { TextField } from "@/presentation/components/forms/TextField";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useServerNow } from "@/presentation/hooks/useServerNow";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { authTexts } from "../auth.texts";

const RESEND_AFTER_SECONDS = 30;
const codeFormSchema = z.object({ code: codeField });

interface Props {
  identifier: string;
  sendCode(identifier: string): Promise<unknown>;
  verify(code: string): Promise<unknown>;
  onVerified?(): void;
}

export function CodeForm({
  identifier,
  sendCode,
  verify,
  onVerified,
}: Props): ReactNode {
  const t = useTexts(authTexts);
  const form = useSchemaForm(codeFormSchema, { code: "" });
  const check = useWrite(verify, { form, onSuccess: onVerified });
  const submit = form.handleSubmit(({ code }) => check.run(code));

  const [sentAt, setSentAt] = useState(serverNow);
  const resend = useWrite(sendCode, {
    onSuccess: () => setSentAt(serverNow()),
  });
  const wait =
    RESEND_AFTER_SECONDS -
    Math.abs(differenceInSeconds(useServerNow(), sentAt));

  return (
    <>
      <AppText>
        {t.codeSent(formatIdentifier(identifier).replaceAll(" ", "\u00a0"))}
      </AppText>
      <TextField
        control={form.control}
        name="code"
        label={t.code}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={{
          fontSize: 28,
          fontWeight: "700",
          letterSpacing: 8,
          textAlign: "center",
        }}
        onChangeText={(typed) => codeField.safeParse(typed).success && submit()}
      />
      <WriteButton write={check} label={t.confirm} onPress={submit} />
      <WriteButton
        write={resend}
        variant="link"
        label={wait > 0 ? t.resendIn(wait) : t.resend}
        disabled={wait > 0}
        onPress={() => resend.run(identifier)}
      />
    </>
  );
}
