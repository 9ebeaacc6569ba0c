import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { FieldFrame, type FieldBinding } from "./FieldFrame";
import { PickerButton } from "./PickerButton";
import { PickerSheet, type PickerOption } from "./PickerSheet";

interface Props<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output
> {
  options: PickerOption[];
}

export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find(({ value }) => value === field.value);
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerButton
        label={label}
        value={
          chosen?.detail ? `${chosen.label} (${chosen.detail})` : chosen?.label
        }
        invalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={label}
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
