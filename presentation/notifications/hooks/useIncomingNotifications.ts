import { useEffect } from "react";
import { Platform } from "react-native";
import { notificationEvents } from "@/contract/api/notifications.contract";
import { onLiveEvent } from "@/core/api/live-connection";
import { refreshQueries } from "@/core/api/query-client";
import type { DevicePlatform } from "@/core/interfaces/push-gateway.interface";
import { openNotification } from "@/core/notifications/notifications.actions";
import { showToast } from "@/core/notifications/toast.store";
import { syncOfflineLists } from "@/core/system/offline-sync";
import { useDeviceServices } from "@/presentation/hooks/useDeviceServices";

export function useIncomingNotifications(): void {
  const { push } = useDeviceServices();

  useEffect(() => {
    // A failure costs nothing: the socket still delivers, and the next launch registers again.
    push
      .requestToken()
      .then((token) =>
        token ? push.register(token, Platform.OS as DevicePlatform) : null,
      )
      .catch(() => null);
  }, [push]);

  useEffect(
    () =>
      onLiveEvent(
        notificationEvents.created,
        async ({ notification, muted }) => {
          void refreshQueries();
          if (
            notification.topic === "payments" ||
            notification.topic === "trips"
          )
            void syncOfflineLists();
          if (muted || (await push.present(notification).catch(() => false)))
            return;
          showToast({
            ...notification,
            kind: "news",
            onPress: () => openNotification(notification),
          });
        },
      ),
    [push],
  );
}
