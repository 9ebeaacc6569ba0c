import { createContext, useContext } from "react";
import type { DeviceServices } from "@/core/interfaces/device-services.interface";

export const DeviceServicesContext = createContext<DeviceServices | undefined>(
  undefined,
);

export function useDeviceServices(): DeviceServices {
  const services = useContext(DeviceServicesContext);
  if (!services)
    throw new Error("The entry point handed in no device services");
  return services;
}
