import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { View } from "react-native";
import {
  CURRENCY_NAMES,
  formatAsEuros,
  formatNumber,
  parseWholeNumber,
} from "@/contract/rules/money";
import { useLanguage } from "../../hooks/useTexts";
import { AppText } from "../AppText";
import { Chips } from "./Chips";
import { TextField, type TextFieldProps } from "./TextField";

type Props<Values extends FieldValues, Output> = TextFieldProps<
  Values,
  Output
> & { suggestions?: number[] };

/** An XOF amount, with its value in euros and optional one-tap amounts. */
export function AmountField<Values extends FieldValues, Output>({
  suggestions,
  ...props
}: Props<Values, Output>): ReactNode {
  const language = useLanguage();
  const { field, fieldState } = useController({
    control: props.control,
    name: props.name,
  });
  const amount = parseWholeNumber(String(field.value ?? ""));
  const euros = amount ? ` ≈ ${formatAsEuros(amount, language)}` : "";
  return (
    <View className="gap-3">
      <TextField
        inputMode="numeric"
        maxLength={16}
        trailing={
          <AppText variant="caption">
            {CURRENCY_NAMES[language] + euros}
          </AppText>
        }
        // A saved amount is grouped; one being typed is left alone, or the caret would jump.
        {...(amount &&
          !fieldState.isDirty && { value: formatNumber(amount, language) })}
        {...props}
      />
      {suggestions && (
        <Chips
          label={props.label}
          options={suggestions.map((value) => ({
            value,
            label: formatNumber(value, language),
          }))}
          value={amount}
          onChange={(value) => field.onChange(formatNumber(value, language))}
          fill
        />
      )}
    </View>
  );
}
