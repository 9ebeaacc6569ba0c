import type { ReactNode } from "react";
import {
  PAYMENT_METHOD_NAMES,
  PROVIDER_METHODS,
} from "@/contract/api/payments.contract";
import { PAYOUT_METHODS } from "@/contract/api/payouts.contract";
import {
  sentTransferSchema,
  type Transfer,
} from "@/contract/api/transfers.contract";
import { formatPhone } from "@/contract/rules/phone";
import { recordTransfer, releaseTransfer } from "@/core/desk/desk.actions";
import { showToast } from "@/core/notifications/toast.store";
import { ConfirmButton } from "@/presentation/components/ConfirmButton";
import { CopyRow } from "@/presentation/components/CopyRow";
import { Notice } from "@/presentation/components/feedback/Notice";
import { ChipsField } from "@/presentation/components/forms/ChipsField";
import { TextField } from "@/presentation/components/forms/TextField";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { transferTexts } from "../transfers.texts";

type ClaimedTransfer = Transfer & {
  destination: NonNullable<Transfer["destination"]>;
};

function adviceFor({
  kind,
  method,
  destination,
}: ClaimedTransfer): keyof typeof transferTexts.fr.advice {
  if (kind === "refund") return "refund";
  if (!destination.phone && !destination.email) return "erased";
  return method ? "known" : "toAgree";
}

/** Where to send a claimed transfer, and the form that records it. */
export function SentTransferForm(transfer: ClaimedTransfer): ReactNode {
  const t = useTexts(transferTexts);
  const language = useLanguage();
  const { id, kind, method } = transfer;
  const { providerRef, phone, email } = transfer.destination;
  const form = useSchemaForm(sentTransferSchema.required(), {
    reference: "",
    method: method ?? undefined,
  });
  const record = useWrite(recordTransfer, {
    form,
    onSuccess: () => showToast({ title: t.recorded }),
  });

  return (
    <>
      <Notice tone="accent" text={t.advice[adviceFor(transfer)]} />
      {providerRef && <CopyRow label={t.providerRef} value={providerRef} />}
      {phone && (
        <CopyRow
          label={kind === "payout" && method ? t.payoutNumber : t.phone}
          value={phone}
          shownAs={formatPhone(phone)}
        />
      )}
      {email && <CopyRow label={t.email} value={email} />}
      {!method && (
        <ChipsField
          control={form.control}
          name="method"
          label={t.method}
          options={(kind === "payout" ? PAYOUT_METHODS : PROVIDER_METHODS).map(
            (value) => ({
              value,
              label: PAYMENT_METHOD_NAMES[value][language],
            }),
          )}
        />
      )}
      <TextField
        control={form.control}
        name="reference"
        label={t.reference}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <WriteButton
        write={record}
        label={t.record}
        onPress={form.handleSubmit((sent) => record.run({ id, ...sent }))}
      />
      <ConfirmButton
        variant="secondary"
        title={t.releaseTitle}
        detail={t.releaseDetail}
        label={t.release}
        action={() => releaseTransfer({ id })}
      />
    </>
  );
}
