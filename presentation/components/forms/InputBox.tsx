import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { palette } from "../../theme/theme";

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A bare input, for searches and composers. Forms use `TextField`. */
export function InputBox({
  label,
  invalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  className = "",
  ...input
}: InputBoxProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const idleBorder = isFocused ? "border-badge" : "border-line";
  return (
    <View
      className={`min-h-14 flex-row items-center gap-2 rounded-2xl border-2 px-4 ${invalid ? "border-failure" : idleBorder}`}
    >
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={palette.muted}
        selectionColor={palette.accent}
        keyboardAppearance="dark"
        className={`min-w-0 flex-1 py-3.5 text-[16px] text-main web:outline-none ${className}`}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {trailing}
    </View>
  );
}
