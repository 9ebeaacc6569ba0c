import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useTexts } from "../../hooks/useTexts";
import { AppText } from "../AppText";
import { commonTexts } from "../common.texts";
import { Icon } from "../Icon";

export function OfflineStrip(): ReactNode {
  const t = useTexts(commonTexts);
  if (useIsOnline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center gap-2 bg-waiting px-4 py-1.5"
    >
      <Icon name="cloud-offline" color="ink" size={16} />
      <AppText variant="label" color="ink">
        {t.offline}
      </AppText>
      <AppText variant="small" color="ink" className="flex-1 text-right">
        {t.offlineDetail}
      </AppText>
    </View>
  );
}
