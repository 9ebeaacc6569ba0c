import { useEffect, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { TOP_UP_FIELDS } from "@/contract/api/topups.contract";
import { formatNumber, formatXof } from "@/contract/rules/money";
import { billAccountQuery } from "@/core/topups/topups.actions";
import { Notice } from "@/presentation/components/feedback/Notice";
import type { Option } from "@/presentation/components/forms/Chips";
import { ChipsField } from "@/presentation/components/forms/ChipsField";
import { TextField } from "@/presentation/components/forms/TextField";
import { useDebounced } from "@/presentation/hooks/useDebounced";
import { useErrorText } from "@/presentation/hooks/useErrorText";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import type { TopUpForm } from "../hooks/useTopUpForm";
import { topUpTexts } from "../topups.texts";

interface Props {
  form: TopUpForm;
  kind: "electricity" | "bill";
  operators: Option<string>[];
}

/** A meter or customer number, with its holder's name so that nobody pays a stranger's bill. */
export function BillRecipient({
  form: { control, setValue },
  kind,
  operators,
}: Props): ReactNode {
  const t = useTexts(topUpTexts);
  const language = useLanguage();
  const [typed, operator] = useWatch({ control, name: ["target", "operator"] });
  const target = TOP_UP_FIELDS[kind].target.safeParse(typed).data ?? "";
  const hasChoice = operators.length > 1;
  const isComplete =
    useDebounced(target) === target &&
    target !== "" &&
    (!hasChoice || operator !== "");
  const {
    data: account,
    error,
    isLoading,
  } = useRead(billAccountQuery({ kind, target, operator }), {
    enabled: isComplete,
  });
  const errorText = useErrorText(error);
  const due = account?.amountDue ?? undefined;

  useEffect(() => {
    if (due) setValue("amount", formatNumber(due, language));
  }, [due, language, setValue]);

  return (
    <>
      {hasChoice && (
        <ChipsField
          control={control}
          name="operator"
          label={t.biller}
          options={operators}
          fill
        />
      )}
      <TextField
        control={control}
        name="target"
        label={t.targets[kind]}
        autoCorrect={false}
        {...(kind === "electricity"
          ? { inputMode: "numeric", hint: t.meterHint }
          : { autoCapitalize: "characters" })}
      />
      {isLoading && <Notice tone="progress" text={t.lookingUp} />}
      {errorText && <Notice tone="failure" text={errorText} />}
      {account && (
        <Notice
          tone="success"
          text={
            t.holder(account.holder) +
            (due === undefined ? "" : `\n${t.due(formatXof(due, language))}`)
          }
        />
      )}
    </>
  );
}
