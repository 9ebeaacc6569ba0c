import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { useTexts } from "../../hooks/useTexts";
import { AppText } from "../AppText";
import { commonTexts } from "../common.texts";
import { Icon, type IconName } from "../Icon";

interface Props {
  label: string;
  value: string | undefined;
  icon?: IconName;
  invalid?: boolean;
  onPress(): void;
}

/** Looks like a field, and opens a picker. */
export function PickerButton({
  label,
  value,
  icon = "chevron-down",
  invalid,
  onPress,
}: Props): ReactNode {
  const { choose } = useTexts(commonTexts);
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${value || choose}`}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center gap-2 rounded-2xl border-2 px-4 py-2 active:opacity-70 ${invalid ? "border-failure" : "border-line"}`}
    >
      <AppText color={value ? "main" : "muted"} className="flex-1">
        {value || choose}
      </AppText>
      <Icon name={icon} color="muted" size={20} />
    </Pressable>
  );
}
