import type { PushGateway } from "./push-gateway.interface";
import type { OpenSocket } from "./socket.interface";

/** What an entry point hands to the app. */
export interface DeviceServices {
  push: PushGateway;
  openSocket: OpenSocket;
  requestReview(): Promise<void>;
}
