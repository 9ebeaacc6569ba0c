import "../theme/global.css";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import Head from "expo-router/head";
import type { ReactNode } from "react";
import type { DeviceServices } from "@/core/interfaces/device-services.interface";
import { DeviceServicesContext } from "../hooks/useDeviceServices";

const routes = require.context("../../app", true, /\.tsx$/);

/** Starts the app with the services that an entry point chose. */
export function registerApp(services: DeviceServices): void {
  function Root(): ReactNode {
    return (
      <DeviceServicesContext value={services}>
        <Head.Provider>
          <ExpoRoot context={routes} />
        </Head.Provider>
      </DeviceServicesContext>
    );
  }
  registerRootComponent(Root);
}
