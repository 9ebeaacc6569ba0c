import type { ReactNode } from "react";
import { Platform, ScrollView, type ScrollViewProps } from "react-native";

export function ScrollingColumn(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // The number pads of iOS have no key that closes them.
      keyboardDismissMode="interactive"
      // In a browser, content with no control must still scroll from the keyboard.
      tabIndex={Platform.select({ web: 0 })}
      {...props}
    />
  );
}
