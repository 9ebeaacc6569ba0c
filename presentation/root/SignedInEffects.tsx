import { useQuery } from "@tanstack/react-query";
import { router, usePathname } from "expo-router";
import { useEffect } from "react";
import { connectionEvents } from "@/contract/socket";
import { keepConnected, onLiveEvent } from "@/core/api/live-connection";
import { refreshQueries } from "@/core/api/query-client";
import { accountQuery, updateAccount } from "@/core/auth/auth.actions";
import { watchChat } from "@/core/chat/live-chat";
import {
  openWhenReady,
  usePendingRouteStore,
} from "@/core/notifications/pending-route.store";
import { useCheckoutStore } from "@/core/purchases/checkout.store";
import { syncOfflineLists } from "@/core/system/offline-sync";
import { useQrPreload } from "../esims/hooks/useQrPreload";
import { useDeviceServices } from "../hooks/useDeviceServices";
import { useIsOnline } from "../hooks/useIsOnline";
import { useLanguage } from "../hooks/useTexts";
import { useIncomingNotifications } from "../notifications/hooks/useIncomingNotifications";

function useLiveData(): void {
  const { openSocket } = useDeviceServices();
  useEffect(() => {
    void syncOfflineLists();
    let connections = 0;
    // The first connection follows the launch's own requests; a later one may have missed events.
    return onLiveEvent(connectionEvents.ready, () => {
      if (connections++ > 0)
        void Promise.all([refreshQueries(), syncOfflineLists()]);
    });
  }, []);
  useEffect(() => watchChat(), []);
  useEffect(() => keepConnected(openSocket), [openSocket]);
}

function usePendingRoute(): void {
  const { route } = usePendingRouteStore();
  const pathname = usePathname();

  useEffect(() => {
    // A tapped notification outranks a payment left unfinished.
    if (!usePendingRouteStore.getState().route)
      openWhenReady(useCheckoutStore.getState().unfinishedRoute);
  }, []);
  useEffect(() => {
    if (!route || pathname.startsWith("/auth")) return;
    usePendingRouteStore.setState({ route: undefined });
    if (route !== pathname) router.push(route);
  }, [route, pathname]);
}

/** Notifications and e-mails are written by the server, so it must know the app's language. */
function useLanguageOnServer(): void {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const stored = useQuery({ ...accountQuery, enabled: false }).data?.language;
  useEffect(() => {
    if (isOnline && stored && stored !== language)
      updateAccount({ language }).catch(() => null);
  }, [isOnline, stored, language]);
}

/** What runs for as long as someone is signed in. */
export function SignedInEffects(): null {
  useLiveData();
  useIncomingNotifications();
  usePendingRoute();
  useLanguageOnServer();
  useQrPreload();
  return null;
}
