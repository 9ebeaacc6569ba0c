import { useNavigation } from "expo-router";
import {
  usePreventRemove,
  type NavigationAction,
} from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";
import { useTexts } from "../../hooks/useTexts";
import type { Write } from "../../hooks/useWrite";
import { commonTexts } from "../common.texts";
import { DiscardAnswers } from "./DiscardAnswers";
import { Sheet } from "./Sheet";

interface Props {
  isDirty: boolean;
  /** What saves the form. Its success may itself close the screen. */
  write: Write<never>;
}

/** Keeps the screen, whichever way the user goes back, until they agree to lose what they typed. */
export function AskBeforeLeaving({ isDirty, write }: Props): ReactNode {
  const t = useTexts(commonTexts);
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const stay = (): void => setLeaving(undefined);
  usePreventRemove(isDirty && !write.isPending && !write.isDone, ({ data }) =>
    setLeaving(data.action),
  );

  return (
    leaving && (
      <Sheet title={t.discardTitle} onClose={stay}>
        <DiscardAnswers
          onKeep={stay}
          onDiscard={() => {
            stay();
            navigation.dispatch(leaving);
          }}
        />
      </Sheet>
    )
  );
}
