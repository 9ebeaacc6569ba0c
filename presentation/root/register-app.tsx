import "../theme/global.css";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import Head from "expo-router/head";
import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import type { DeviceServices } from "@/core/interfaces/device-services.interface";
import { DeviceServicesContext } from "../hooks/useDeviceServices";

const routes = require.context("../../app", true, /\.tsx$/);

/** Starts the app with the services that an entry point chose. `overlay` is drawn above every screen. */
export function registerApp(
  services: DeviceServices,
  overlay?: ReactNode,
): void {
  function Root(): ReactNode {
    return (
      <DeviceServicesContext value={services}>
        <Head.Provider>
          <SafeAreaProvider>
            <ExpoRoot context={routes} />
            {overlay}
          </SafeAreaProvider>
        </Head.Provider>
      </DeviceServicesContext>
    );
  }
  registerRootComponent(Root);
}
