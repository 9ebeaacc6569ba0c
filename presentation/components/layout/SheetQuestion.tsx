import { createContext, useEffect, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { AppText } from "../AppText";

/**
 * Puts a question in place of the open sheet's footer. It cannot be a second sheet: when two close
 * at once, iOS dismisses only the upper one, and the other then blocks the screen.
 */
export const AskInSheetContext = createContext<
  ((question: ReactNode) => void) | undefined
>(undefined);

interface Props {
  title: string;
  detail?: string;
  /** The answers. */
  children: ReactNode;
}

export function SheetQuestion({ title, detail, children }: Props): ReactNode {
  // A small phone has no room for both.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View className="gap-3 rounded-2xl bg-card p-4">
      <AppText role="alert" aria-live="polite" variant="cardTitle">
        {title}
      </AppText>
      {detail ? <AppText>{detail}</AppText> : null}
      {children}
    </View>
  );
}
