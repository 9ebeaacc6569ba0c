import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import type { DateInputProps } from "./date-input.interface";
import { DateInput } from "./DateInput";
import { FieldFrame, type FieldBinding } from "./FieldFrame";

type Props<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Pick<DateInputProps, "mode" | "min" | "max">;

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...input
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame
      label={input.label}
      hint={hint}
      error={fieldState.error?.message}
    >
      <DateInput
        {...input}
        value={field.value ?? ""}
        invalid={fieldState.invalid}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
