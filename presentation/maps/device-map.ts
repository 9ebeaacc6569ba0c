import Constants from "expo-constants";
import { lazy } from "react";
import { Platform } from "react-native";
import type { DeviceServices } from "@/core/interfaces/device-services.interface";

/** Google's view crashes in a build that has no key for it, so such a build has no map. */
export const DeviceMap: DeviceServices["MapView"] = Constants.expoConfig?.extra
  ?.hasMapKey?.[Platform.OS]
  ? lazy(() => import("./GoogleMap"))
  : undefined;
