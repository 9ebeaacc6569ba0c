import { useState, type ComponentProps, type ReactNode } from "react";
import { useIsOnline } from "../hooks/useIsOnline";
import { Button } from "./Button";
import { ConfirmSheet } from "./layout/ConfirmSheet";

/** A button that asks before it writes. */
export function ConfirmButton(
  props: Omit<ComponentProps<typeof ConfirmSheet>, "onClose">,
): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        variant={props.variant ?? "danger"}
        label={props.label}
        disabled={!useIsOnline()}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet {...props} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}
