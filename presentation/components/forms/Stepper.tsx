import type { ReactNode } from "react";
import { View } from "react-native";
import { useTexts } from "../../hooks/useTexts";
import { AppText } from "../AppText";
import { commonTexts } from "../common.texts";
import { IconButton } from "../IconButton";

interface Props {
  /** Names the two buttons for screen readers. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
}: Props): ReactNode {
  const t = useTexts(commonTexts);
  return (
    <View className="flex-row items-center rounded-full border border-line">
      <IconButton
        icon="remove"
        color="accent"
        label={t.fewer(label)}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        aria-live="polite"
        variant="strong"
        className="min-w-6 text-center"
      >
        {value}
      </AppText>
      <IconButton
        icon="add"
        color="accent"
        label={t.more(label)}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

export function StepperRow({
  detail,
  ...stepper
}: Props & { detail?: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <AppText variant="strong">{stepper.label}</AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </View>
      <Stepper {...stepper} />
    </View>
  );
}
