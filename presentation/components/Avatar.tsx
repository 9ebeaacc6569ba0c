import type { ReactNode } from "react";
import { View } from "react-native";
import { tintOf } from "../theme/theme";
import { AppText } from "./AppText";

/** A person's initials on a disc. */
export function Avatar({
  name,
  size = 44,
}: {
  name: string;
  size?: number;
}): ReactNode {
  const initials = name
    .split(" ", 2)
    .map((word) => [...word][0])
    .join("");
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={[tintOf("accent"), { width: size, height: size }]}
    >
      <AppText
        variant={size > 48 ? "title" : "strong"}
        color="accent"
        allowFontScaling={false}
      >
        {initials.toUpperCase()}
      </AppText>
    </View>
  );
}
