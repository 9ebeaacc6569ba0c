import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTexts } from "../../hooks/useTexts";
import { AppText } from "../AppText";
import { commonTexts } from "../common.texts";
import { OfflineStrip } from "../feedback/OfflineStrip";
import { IconButton } from "../IconButton";
import { AskInSheetContext } from "./SheetQuestion";
import { ScrollingColumn } from "./ScrollingColumn";

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
  /** Takes the full height, for children that scroll by themselves. */
  tall?: boolean;
}

/** Open for as long as it is rendered, so its content starts afresh each time. */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  tall,
}: Props): ReactNode {
  const t = useTexts(commonTexts);
  const insets = useSafeAreaInsets();
  const [question, ask] = useState<ReactNode>();
  // A notification can open another screen, which the sheet would cover.
  const isScreenShown = useIsFocused();
  const bottom = question ?? footer;

  function close(): void {
    ask(undefined);
    onClose();
  }

  return (
    <Modal
      visible={isScreenShown}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={close}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1 items-center justify-end bg-ink/60"
          style={{ paddingTop: insets.top + 40 }}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            className="absolute inset-0"
            onPress={close}
          />
          <View
            className={`w-full max-w-phone shrink rounded-t-3xl border-t border-line bg-page ${tall ? "flex-1" : ""}`}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center py-3 pl-4 pr-2">
              <AppText
                role="heading"
                aria-level={2}
                variant="section"
                className="flex-1"
              >
                {title}
              </AppText>
              <IconButton icon="close" label={t.close} onPress={close} />
            </View>
            <OfflineStrip />
            <AskInSheetContext value={ask}>
              {tall ? (
                children
              ) : (
                <ScrollingColumn contentContainerClassName="gap-4 px-4 pb-4 pt-1">
                  {children}
                </ScrollingColumn>
              )}
              {bottom ? (
                <View className="gap-2 px-4 pb-4 pt-2">{bottom}</View>
              ) : null}
            </AskInSheetContext>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
