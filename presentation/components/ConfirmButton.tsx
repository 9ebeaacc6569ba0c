import { use, useState, type ComponentProps, type ReactNode } from "react";
import { useIsOnline } from "../hooks/useIsOnline";
import { Button } from "./Button";
import { ConfirmSheet } from "./layout/ConfirmSheet";
import { AskInSheetContext } from "./layout/SheetQuestion";

/** A button that asks before it writes. */
export function ConfirmButton(
  props: Omit<ComponentProps<typeof ConfirmSheet>, "onClose">,
): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  const askInSheet = use(AskInSheetContext);

  function ask(): void {
    if (askInSheet)
      askInSheet(
        <ConfirmSheet {...props} onClose={() => askInSheet(undefined)} />,
      );
    else setIsAsking(true);
  }

  return (
    <>
      <Button
        variant={props.variant ?? "danger"}
        label={props.label}
        disabled={!useIsOnline()}
        onPress={ask}
      />
      {isAsking && (
        <ConfirmSheet {...props} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}
