import { create } from "zustand";
import { isNotificationRoute } from "@/contract/rules/routes";

export const usePendingRouteStore = create<{ route?: string }>(() => ({}));

/** Opens a route that came from outside, as soon as the app is ready and someone is signed in. */
export function openWhenReady(route: unknown): void {
  if (isNotificationRoute(route)) usePendingRouteStore.setState({ route });
}
