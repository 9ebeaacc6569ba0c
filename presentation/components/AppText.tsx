import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { palette, type Color } from "../theme/theme";

const VARIANTS = {
  headline: { classes: "text-3xl font-bold", color: "main" },
  title: { classes: "text-2xl font-bold", color: "main" },
  section: { classes: "text-xl font-bold", color: "main" },
  cardTitle: { classes: "text-lg font-bold", color: "main" },
  strong: { classes: "text-base font-semibold", color: "main" },
  body: { classes: "text-base", color: "body" },
  label: { classes: "text-sm font-semibold", color: "main" },
  caption: { classes: "text-sm", color: "muted" },
  small: { classes: "text-xs font-semibold", color: "muted" },
} satisfies Record<string, { classes: string; color: Color }>;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: Color;
}

export function AppText({
  variant = "body",
  color,
  className = "",
  style,
  children,
  ...props
}: Props): ReactNode {
  const look = VARIANTS[variant];
  return (
    <Text
      className={`${look.classes} ${className}`}
      style={[{ color: palette[color ?? look.color] }, style]}
      {...props}
    >
      {/* French puts a space before these marks, and a line must not break there. */}
      {typeof children === "string"
        ? children.replace(/ (?=[?!:;»])|(«) /g, "$1\u00a0")
        : children}
    </Text>
  );
}
