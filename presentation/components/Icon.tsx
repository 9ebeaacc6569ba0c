import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { View } from "react-native";
import { palette, tintOf, type Color } from "../theme/theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: Color;
  size?: number;
}

/** Decoration only: what it means goes in a label beside it or on its button. */
export function Icon({ name, color = "main", size = 24 }: Props): ReactNode {
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <Ionicons name={name} color={palette[color]} size={size} />
    </View>
  );
}

export function IconDisc({
  name,
  color = "accent",
  size = 44,
}: Props): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={[tintOf(color), { width: size, height: size }]}
    >
      <Icon name={name} color={color} size={size / 2} />
    </View>
  );
}
