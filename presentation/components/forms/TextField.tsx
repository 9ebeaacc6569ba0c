import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { FieldFrame, type FieldBinding } from "./FieldFrame";
import { InputBox, type InputBoxProps } from "./InputBox";

export type TextFieldProps<Values extends FieldValues, Output> = FieldBinding<
  Values,
  Output
> &
  InputBoxProps;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  onChangeText,
  ...input
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame
      label={input.label}
      hint={hint}
      error={fieldState.error?.message}
    >
      <InputBox
        ref={ref}
        value={String(value ?? "")}
        invalid={fieldState.invalid}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        {...(input.multiline && {
          className: "min-h-28",
          textAlignVertical: "top",
        })}
        {...input}
      />
    </FieldFrame>
  );
}
