export interface DeviceToken {
  token: string;
  platform: "ios" | "android" | "web";
}

export interface PushMessage {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  route: string;
}

/** Reaches a closed app. Without one, notifications travel over the socket and wait in the inbox. */
export interface PushSender {
  send(
    device: DeviceToken,
    message: PushMessage,
    signal: AbortSignal,
  ): Promise<void>;
}
