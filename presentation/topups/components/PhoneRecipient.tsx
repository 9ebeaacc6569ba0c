import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { detectOperator } from "@/contract/rules/phone";
import { AppText } from "@/presentation/components/AppText";
import type { Option } from "@/presentation/components/forms/Chips";
import { ChipsField } from "@/presentation/components/forms/ChipsField";
import { TextField } from "@/presentation/components/forms/TextField";
import { useTexts } from "@/presentation/hooks/useTexts";
import type { TopUpForm } from "../hooks/useTopUpForm";
import { topUpTexts } from "../topups.texts";

export function PhoneRecipient({
  form,
  operators,
}: {
  form: TopUpForm;
  operators: Option<string>[];
}): ReactNode {
  const t = useTexts(topUpTexts);
  const target = useWatch({ control: form.control, name: "target" });

  // Only a new prefix overrides the user's choice, as a number can have moved to another operator.
  function followPrefix(typed: string): void {
    const detected = detectOperator(typed);
    if (detected !== detectOperator(target))
      form.setValue("operator", detected ?? "");
  }

  return (
    <>
      <TextField
        control={form.control}
        name="target"
        label={t.targets.airtime}
        inputMode="tel"
        placeholder="07 00 00 00 00"
        leading={
          !/^\s*(\+|00|225)/.test(target) && (
            <AppText variant="strong">+225</AppText>
          )
        }
        onChangeText={followPrefix}
      />
      <ChipsField
        control={form.control}
        name="operator"
        label={t.operator}
        options={operators}
        fill
      />
    </>
  );
}
