import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

interface Props {
  children: ReactNode;
  onPress?(): void;
  /** Replaces the default padding and gap. */
  className?: string;
}

export function Card({
  children,
  onPress,
  className = "gap-3 p-4",
}: Props): ReactNode {
  const classes = `overflow-hidden rounded-2xl bg-card ${className}`;
  if (!onPress) return <View className={classes}>{children}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`active:opacity-70 ${classes}`}
    >
      {children}
    </Pressable>
  );
}
