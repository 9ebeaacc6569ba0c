import { router } from "expo-router";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSystemBack } from "../../hooks/useSystemBack";
import { useTexts } from "../../hooks/useTexts";
import { InboxButton } from "../../notifications/components/InboxButton";
import { AppText } from "../AppText";
import { commonTexts } from "../common.texts";
import { OfflineStrip } from "../feedback/OfflineStrip";
import { IconButton } from "../IconButton";
import { Wordmark } from "../Wordmark";

export interface FrameProps {
  /** Without one, the header shows the wordmark. */
  title?: string;
  /** A tab has the bell and no back button; a root has neither. */
  place?: "stack" | "tab" | "root";
  /** Icon buttons at the header's right. */
  actions?: ReactNode;
  onBack?(): void;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
}

/** After a deep link there is nothing to go back to, so Home stands in. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Header, offline banner, safe areas and footer, around content that does its own scrolling. */
export function ScreenFrame({
  title,
  place = "stack",
  actions,
  onBack = goBack,
  footer,
  children,
}: FrameProps & { children: ReactNode }): ReactNode {
  const t = useTexts(commonTexts);
  const insets = useSafeAreaInsets();
  useSystemBack(place === "stack" ? onBack : undefined, onBack === goBack);
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingBottom: place === "tab" ? 0 : insets.bottom }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="bg-header" style={{ paddingTop: insets.top }}>
          <View
            className={`min-h-14 flex-row items-center gap-1 pr-2 ${place === "stack" ? "pl-1" : "pl-4"}`}
          >
            {place === "stack" && (
              <IconButton icon="chevron-back" label={t.back} onPress={onBack} />
            )}
            <View className="flex-1">
              {title === undefined ? (
                <Wordmark />
              ) : (
                <AppText role="heading" variant="section" numberOfLines={1}>
                  {title}
                </AppText>
              )}
            </View>
            {actions}
            {place === "tab" && <InboxButton />}
          </View>
        </View>
        <OfflineStrip />
        <View role="main" className="flex-1">
          {children}
        </View>
        {footer ? (
          <View className="gap-2 border-t border-line bg-page px-4 py-3">
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
