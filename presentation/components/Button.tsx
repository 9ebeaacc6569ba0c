import type { ReactNode } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { palette, type Color } from "../theme/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

const VARIANTS = {
  primary: { ground: "bg-brand", color: "main" },
  secondary: { ground: "bg-line", color: "main" },
  light: { ground: "bg-main", color: "brand" },
  danger: { ground: "bg-failure/10", color: "failure" },
  link: { ground: "", color: "accent" },
} satisfies Record<string, { ground: string; color: Color }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  compact,
  busy,
  disabled,
}: ButtonProps): ReactNode {
  const { ground, color } = VARIANTS[variant];
  const size =
    compact || variant === "link" ? "min-h-11 px-3" : "min-h-14 px-4";
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-70 ${size} ${ground} ${disabled || busy ? "opacity-50" : ""}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={20} />
      )}
      <AppText
        variant={compact ? "label" : "strong"}
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
