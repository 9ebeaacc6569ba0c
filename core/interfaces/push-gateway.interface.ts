export type DevicePlatform = "ios" | "android" | "web";

export interface PushGateway {
  /** Asks for permission, and gives the device's token. Having none is normal. */
  requestToken(): Promise<string | null>;
  register(token: string, platform: DevicePlatform): Promise<void>;
  /** Gives false when the system may not show it, so that the app does instead. */
  present(notification: {
    title: string;
    body: string;
    route: string;
  }): Promise<boolean>;
  /** Reports each tapped notification's route, including the one that launched the app. */
  onNotification(open: (route: unknown) => void): () => void;
}
