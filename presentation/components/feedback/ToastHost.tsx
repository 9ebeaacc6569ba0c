import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { showToast, useToastStore } from "@/core/notifications/toast.store";
import { useTexts } from "../../hooks/useTexts";
import { AppText } from "../AppText";
import { commonTexts } from "../common.texts";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";

const LOOKS = {
  success: { name: "checkmark-circle", color: "success" },
  failure: { name: "alert-circle", color: "failure" },
  news: { name: "notifications", color: "accent" },
} as const;

const dismiss = (): void => showToast(undefined);

export function ToastHost(): ReactNode {
  const t = useTexts(commonTexts);
  const { toast } = useToastStore();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.title);
    const timer = setTimeout(dismiss, toast.body ? 5000 : 2500);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      role="alert"
      className="absolute inset-x-2 flex-row items-center rounded-2xl bg-line pr-1"
      style={{ top: top + 4 }}
    >
      <Pressable
        role="button"
        className="min-h-12 flex-1 flex-row items-center gap-3 py-2 pl-3 active:opacity-70"
        onPress={() => {
          dismiss();
          toast.onPress?.();
        }}
      >
        <Icon {...LOOKS[toast.kind ?? "success"]} />
        <View className="flex-1">
          <AppText variant="label">{toast.title}</AppText>
          {toast.body ? (
            <AppText variant="caption" color="body" numberOfLines={2}>
              {toast.body}
            </AppText>
          ) : null}
        </View>
      </Pressable>
      <IconButton icon="close" label={t.close} onPress={dismiss} />
    </View>
  );
}
