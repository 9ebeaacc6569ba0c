import type { ReactNode } from "react";
import { useTexts } from "../../hooks/useTexts";
import { Button } from "../Button";
import { commonTexts } from "../common.texts";

interface Props {
  onKeep(): void;
  onDiscard(): void;
}

export function DiscardAnswers({ onKeep, onDiscard }: Props): ReactNode {
  const t = useTexts(commonTexts);
  return (
    <>
      <Button variant="secondary" label={t.keepEditing} onPress={onKeep} />
      <Button variant="danger" label={t.discard} onPress={onDiscard} />
    </>
  );
}
