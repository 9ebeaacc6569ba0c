import { useState, type ReactNode } from "react";
import { PAYMENT_METHOD_NAMES } from "@/contract/api/payments.contract";
import {
  PAYOUT_METHODS,
  payoutAccountForm,
  type PayoutAccount,
} from "@/contract/api/payouts.contract";
import {
  savePayoutAccount,
  sendPayoutCode,
} from "@/core/hosting/hosting.actions";
import { CodeForm } from "@/presentation/auth/components/CodeForm";
import { ChipsField } from "@/presentation/components/forms/ChipsField";
import { TextField } from "@/presentation/components/forms/TextField";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { payoutTexts } from "../payouts.texts";

export function PayoutNumberSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useTexts(payoutTexts);
  const language = useLanguage();
  const [asked, setAsked] = useState<{
    account: PayoutAccount;
    sentTo: string;
  }>();
  const form = useSchemaForm(payoutAccountForm, { method: "wave", phone: "" });
  const ask = useWrite(sendPayoutCode, {
    form,
    onSuccess: ({ sentTo }, account) => setAsked({ account, sentTo }),
  });

  return (
    <Sheet title={t.number} onClose={onClose}>
      {asked ? (
        <CodeForm
          identifier={asked.sentTo}
          sendCode={() => sendPayoutCode(asked.account)}
          verify={(code) => savePayoutAccount(asked.account, code)}
          onVerified={onClose}
        />
      ) : (
        <>
          <ChipsField
            control={form.control}
            name="method"
            label={t.wallet}
            fill
            options={PAYOUT_METHODS.map((value) => ({
              value,
              label: PAYMENT_METHOD_NAMES[value][language],
            }))}
          />
          <TextField
            control={form.control}
            name="phone"
            label={t.phone}
            hint={t.codeHint}
            inputMode="tel"
            placeholder="07 00 00 00 00"
          />
          <WriteButton
            write={ask}
            label={t.getCode}
            onPress={form.handleSubmit(ask.run)}
          />
        </>
      )}
    </Sheet>
  );
}
