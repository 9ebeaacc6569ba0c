import type { ReactNode } from "react";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { ScreenFrame, type FrameProps } from "./ScreenFrame";
import { ScrollingColumn } from "./ScrollingColumn";

interface Props extends FrameProps {
  children: ReactNode;
  onRefresh?(): Promise<unknown>;
}

/** A scrolling screen. Its children are spaced 16 apart. */
export function Screen({ children, onRefresh, ...frame }: Props): ReactNode {
  return (
    <ScreenFrame {...frame}>
      <ScrollingColumn
        contentContainerClassName="gap-4 p-4"
        refreshControl={usePullToRefresh(onRefresh)}
      >
        {children}
      </ScrollingColumn>
    </ScreenFrame>
  );
}
