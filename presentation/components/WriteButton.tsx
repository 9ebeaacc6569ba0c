import type { ReactNode } from "react";
import { View } from "react-native";
import type { WriteState } from "../hooks/useWrite";
import { Button, type ButtonProps } from "./Button";
import { Notice } from "./feedback/Notice";

/** Off while offline, busy while it runs, and topped by the reason when it fails. */
export function WriteButton({
  write,
  disabled,
  ...button
}: ButtonProps & { write: WriteState }): ReactNode {
  return (
    <View className="gap-3">
      {write.notice && <Notice {...write.notice} />}
      <Button
        {...button}
        busy={write.isPending}
        disabled={disabled || write.isDisabled}
      />
    </View>
  );
}
