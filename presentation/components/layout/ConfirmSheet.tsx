import type { ReactNode } from "react";
import { useWrite } from "../../hooks/useWrite";
import { AppText } from "../AppText";
import type { ButtonProps } from "../Button";
import { WriteButton } from "../WriteButton";
import { Sheet } from "./Sheet";

interface Props extends Pick<ButtonProps, "label" | "variant"> {
  title: string;
  /** What will happen, in a sentence or two. */
  detail: string;
  action(): Promise<unknown>;
  onDone?(): void;
  onClose(): void;
}

/** Asks before a write that cannot be undone, and closes once it has succeeded. */
export function ConfirmSheet({
  title,
  detail,
  label,
  variant = "danger",
  action,
  onDone,
  onClose,
}: Props): ReactNode {
  const write = useWrite(action, {
    onSuccess() {
      onClose();
      onDone?.();
    },
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <WriteButton
          write={write}
          variant={variant}
          label={label}
          onPress={write.run}
        />
      }
    >
      <AppText>{detail}</AppText>
    </Sheet>
  );
}
