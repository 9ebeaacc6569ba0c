import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { Color } from "../theme/theme";
import { CountBadge } from "./CountBadge";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: Color;
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  count = 0,
  disabled,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={count > 0 ? `${label} (${count})` : label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:bg-line ${disabled ? "opacity-40" : ""}`}
    >
      <Icon name={icon} color={color} />
      <View className="absolute right-0 top-0">
        <CountBadge count={count} />
      </View>
    </Pressable>
  );
}
