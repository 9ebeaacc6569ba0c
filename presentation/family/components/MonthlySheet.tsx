import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { monthlyFields } from "@/contract/api/family.contract";
import { formatDay } from "@/contract/rules/dates";
import { nextMonthlyDay } from "@/contract/rules/monthly";
import { dayInAbidjan } from "@/contract/rules/nights";
import { startMonthly } from "@/core/family/family.actions";
import { serverNow } from "@/core/system/server-time";
import { ChoiceRow } from "@/presentation/components/forms/ChoiceRow";
import { TextField } from "@/presentation/components/forms/TextField";
import { FormSheet } from "@/presentation/components/layout/FormSheet";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { monthlyTexts } from "../monthly.texts";

export function MonthlySheet({
  topUpId,
  onClose,
}: {
  topUpId: string;
  onClose(): void;
}): ReactNode {
  const t = useTexts(monthlyTexts);
  const language = useLanguage();
  const today = dayInAbidjan(serverNow());
  const form = useSchemaForm(monthlyFields, {
    topUpId,
    dayOfMonth: new Date(today).getUTCDate(),
    isAutomatic: false,
  });
  const values = useWatch({ control: form.control });
  const day = monthlyFields.safeParse(values).data?.dayOfMonth;

  function explain(dayOfMonth: number): string {
    const first = t.firstOn(
      formatDay(nextMonthlyDay(dayOfMonth, today, today), language),
    );
    return dayOfMonth > 28 ? `${first} ${t.shortMonths}` : first;
  }

  return (
    <FormSheet
      title={t.title}
      form={form}
      label={t.start}
      save={startMonthly}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t.title} className="gap-2">
        {[t.reminder, t.automatic].map((mode) => (
          <ChoiceRow
            key={mode.label}
            {...mode}
            role="radio"
            checked={values.isAutomatic === (mode === t.automatic)}
            onPress={() => form.setValue("isAutomatic", mode === t.automatic)}
          />
        ))}
      </View>
      <TextField
        control={form.control}
        name="dayOfMonth"
        label={t.day}
        hint={day ? explain(day) : undefined}
        inputMode="numeric"
        maxLength={2}
        selectTextOnFocus
      />
    </FormSheet>
  );
}
