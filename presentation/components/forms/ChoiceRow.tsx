import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../AppText";
import { Icon } from "../Icon";

const MARKS = {
  radio: { on: "radio-button-on", off: "radio-button-off" },
  checkbox: { on: "checkbox", off: "square-outline" },
} as const;

interface Props {
  role: keyof typeof MARKS;
  label: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  checked: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A radio button or a checkbox, as a full-width card. */
export function ChoiceRow({
  role,
  label,
  detail,
  leading,
  trailing,
  checked,
  disabled,
  onPress,
}: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center gap-3 rounded-2xl border-2 bg-card px-3 py-2 active:opacity-70 ${checked && role === "radio" ? "border-badge" : "border-card"} ${disabled ? "opacity-60" : ""}`}
    >
      {leading}
      <View className="flex-1">
        <AppText variant="strong">{label}</AppText>
        {detail ? (
          <AppText variant="caption" color={disabled ? "main" : "muted"}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing}
      <Icon
        name={MARKS[role][checked ? "on" : "off"]}
        color={checked ? "accent" : "muted"}
      />
    </Pressable>
  );
}
