import type { PushGateway } from "@/core/interfaces/push-gateway.interface";

/** Registers a made-up token and logs it. The /dev page fires test notifications and lists the pushes. */
export function localPushGateway(device: PushGateway): PushGateway {
  return {
    ...device,
    requestToken: async () => (await device.requestToken()) ?? "local-device",
    register(token, platform) {
      console.info(`Push token registered for ${platform}: ${token}`);
      return device.register(token, platform);
    },
  };
}
