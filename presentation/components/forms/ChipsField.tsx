import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Chips, type Option } from "./Chips";
import { FieldFrame, type FieldBinding } from "./FieldFrame";

interface Props<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output
> {
  options: Option<string>[];
  /** Tapping the chosen chip again empties the field. */
  optional?: boolean;
  fill?: boolean;
}

export function ChipsField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  optional,
  ...chips
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame
      label={chips.label}
      hint={hint}
      error={fieldState.error?.message}
    >
      <Chips
        {...chips}
        value={field.value}
        onChange={(value) =>
          field.onChange(optional && value === field.value ? null : value)
        }
      />
    </FieldFrame>
  );
}
