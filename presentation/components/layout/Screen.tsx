import type { ReactNode } from "react";
import { Platform, ScrollView } from "react-native";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { ScreenFrame, type FrameProps } from "./ScreenFrame";

interface Props extends FrameProps {
  children: ReactNode;
  onRefresh?(): Promise<unknown>;
}

/** A scrolling screen. Its children are spaced 16 apart. */
export function Screen({ children, onRefresh, ...frame }: Props): ReactNode {
  return (
    <ScreenFrame {...frame}>
      <ScrollView
        contentContainerClassName="gap-4 p-4"
        // In a browser, a screen with no control must still scroll from the keyboard.
        tabIndex={Platform.select({ web: 0 })}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
