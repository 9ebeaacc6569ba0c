import type { DeviceServices } from "@/core/interfaces/device-services.interface";

/** react-native-maps does not run in a browser. */
export const DeviceMap: DeviceServices["MapView"] = undefined;
