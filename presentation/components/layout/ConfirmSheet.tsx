import { use, type ReactNode } from "react";
import { useTexts } from "../../hooks/useTexts";
import { useWrite } from "../../hooks/useWrite";
import { AppText } from "../AppText";
import { Button, type ButtonProps } from "../Button";
import { commonTexts } from "../common.texts";
import { WriteButton } from "../WriteButton";
import { Sheet } from "./Sheet";
import { AskInSheetContext, SheetQuestion } from "./SheetQuestion";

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
  const t = useTexts(commonTexts);
  const write = useWrite(action, {
    onSuccess() {
      onClose();
      onDone?.();
    },
  });
  const confirm = (
    <WriteButton
      write={write}
      variant={variant}
      label={label}
      onPress={write.run}
    />
  );

  return use(AskInSheetContext) ? (
    <SheetQuestion title={title} detail={detail}>
      {confirm}
      <Button variant="link" label={t.back} onPress={onClose} />
    </SheetQuestion>
  ) : (
    <Sheet title={title} onClose={onClose} footer={confirm}>
      <AppText>{detail}</AppText>
    </Sheet>
  );
}
