import { requestReview } from "expo-store-review";
import { openWebSocket } from "@/core/api/web-socket";
import type { DeviceServices } from "@/core/interfaces/device-services.interface";
import { saveDeviceToken } from "@/core/notifications/notifications.actions";
import {
  onNotification,
  present,
  requestToken,
} from "@/helpers/adapters/system-notifications.adapter";
import { DeviceMap } from "../maps/device-map";

/** The real services of the device on which the app runs. */
export const deviceServices: DeviceServices = {
  push: {
    requestToken,
    present,
    onNotification,
    register: (token, platform) => saveDeviceToken({ token, platform }),
  },
  MapView: DeviceMap,
  openSocket: openWebSocket,
  requestReview,
};
