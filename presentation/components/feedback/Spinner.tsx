import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useTexts } from "../../hooks/useTexts";
import { palette } from "../../theme/theme";
import { commonTexts } from "../common.texts";

export function Spinner({ size }: { size?: "large" }): ReactNode {
  return (
    <ActivityIndicator
      aria-label={useTexts(commonTexts).loading}
      color={palette.accent}
      size={size}
    />
  );
}
