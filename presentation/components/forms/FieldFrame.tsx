import type { ReactNode } from "react";
import type { Control, FieldValues, Path } from "react-hook-form";
import { View } from "react-native";
import { AppText } from "../AppText";

/** What ties a field to a react-hook-form form. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

interface Props {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, children }: Props): ReactNode {
  return (
    <View className="gap-2">
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText
          role="alert"
          aria-live="polite"
          variant="caption"
          color="failure"
        >
          {error}
        </AppText>
      ) : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  );
}
