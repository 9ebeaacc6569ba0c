import {
  notificationEndpoints,
  type InboxItem,
} from "@/contract/api/notifications.contract";
import { actionFor } from "../api/call-api";
import { liveQuery, pagedQuery } from "../api/queries";
import { refreshQueries } from "../api/query-client";
import { openWhenReady } from "./pending-route.store";

export const inboxQuery = pagedQuery(notificationEndpoints.list, {});
export const unreadCountQuery = liveQuery(notificationEndpoints.unread, {});
export const markNotificationsRead = actionFor(notificationEndpoints.markRead);
export const saveDeviceToken = actionFor(notificationEndpoints.registerDevice);

/** The screen opens even offline; the notification then simply stays unread. */
export function openNotification({ id, route, readAt }: InboxItem): void {
  openWhenReady(route);
  if (!readAt) markNotificationsRead({ id }).then(refreshQueries, () => null);
}
