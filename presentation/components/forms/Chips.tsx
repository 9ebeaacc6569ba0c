import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { AppText } from "../AppText";

export interface Option<Value> {
  value: Value;
  label: string;
  disabled?: boolean;
}

interface ChipProps {
  label: string;
  selected: boolean;
  onPress(): void;
  role?: "radio" | "checkbox";
  disabled?: boolean;
  fill?: boolean;
}

/** On its own, a filter that turns on and off. */
export function Chip({
  label,
  selected,
  onPress,
  role = "checkbox",
  disabled,
  fill,
}: ChipProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-11 min-w-12 max-w-full items-center justify-center rounded-full border active:opacity-70 ${selected ? "border-brand bg-brand" : "border-line bg-card"} ${fill ? "grow px-3" : "px-4"} ${disabled ? "opacity-40" : ""}`}
    >
      <AppText variant="label" className={disabled ? "line-through" : ""}>
        {label}
      </AppText>
    </Pressable>
  );
}

export interface ChipsProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: NoInfer<(value: Value) => void>;
  /** Stretches the chips across the row. */
  fill?: boolean;
}

/** One choice among a few. */
export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  fill,
}: ChipsProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2"
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          {...option}
          role="radio"
          fill={fill}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
