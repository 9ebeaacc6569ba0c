import type { ComponentType } from "react";
import type { MapViewProps } from "./map-view.interface";
import type { PushGateway } from "./push-gateway.interface";
import type { OpenSocket } from "./socket.interface";

/** What an entry point hands to the app. */
export interface DeviceServices {
  push: PushGateway;
  openSocket: OpenSocket;
  /** Without it, stays are shown as a list alone. */
  MapView?: ComponentType<MapViewProps>;
  requestReview(): Promise<void>;
  /** Drawn above every screen, for a service that has something of its own to show. */
  Overlay?: ComponentType;
}
