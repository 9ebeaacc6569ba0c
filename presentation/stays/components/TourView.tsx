import type { ReactNode } from "react";
import { WebView } from "react-native-webview";

export default function TourView({
  url,
  title,
}: {
  url: string;
  title: string;
}): ReactNode {
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      incognito
      startInLoadingState
      allowsInlineMediaPlayback
      setSupportMultipleWindows
      onOpenWindow={() => undefined}
      // A link outside the list would be handed to other apps, so all are listed and then sifted.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={(request) =>
        request.url === url || /^(https|about):/.test(request.url)
      }
    />
  );
}
