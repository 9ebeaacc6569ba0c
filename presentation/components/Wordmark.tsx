import type { ReactNode } from "react";
import { Image } from "react-native";

const ASPECT_RATIO = 312 / 72;

export function Wordmark({ height = 28 }: { height?: number }): ReactNode {
  return (
    <Image
      aria-label="Somogo"
      source={require("@/assets/images/wordmark.png")}
      style={{ height, width: height * ASPECT_RATIO, marginTop: height / 5 }}
    />
  );
}
