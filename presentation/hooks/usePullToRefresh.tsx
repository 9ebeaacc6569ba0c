import { useState, type ReactElement } from "react";
import {
  Platform,
  RefreshControl,
  type RefreshControlProps,
} from "react-native";
import { palette } from "../theme/theme";
import { useIsOnline } from "./useIsOnline";

export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  if (!refresh || Platform.OS === "web") return undefined;
  return (
    <RefreshControl
      tintColor={palette.accent}
      colors={[palette.brand]}
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
