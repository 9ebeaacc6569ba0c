import type { ReactNode } from "react";
import type { Loadable } from "../../hooks/useRead";
import { Loaded } from "../feedback/Loaded";
import { Screen } from "./Screen";
import type { FrameProps } from "./ScreenFrame";

interface Props<Data> extends FrameProps {
  query: Loadable<Data>;
  /** Draws the whole screen, frame included. */
  children(data: Data): ReactNode;
}

/** Stands in for a screen, loading, failed or offline, until the data that it needs is there. */
export function QueryScreen<Data>({
  query,
  children,
  ...frame
}: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen {...frame}>
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}
