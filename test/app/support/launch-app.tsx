import { onlineManager } from "@tanstack/react-query";
import { renderRouter } from "expo-router/testing-library";
import * as SecureStore from "expo-secure-store";
import { queryClient } from "@/core/api/query-client";
import { useSessionStore } from "@/core/auth/session.store";
import { DeviceServicesContext } from "@/presentation/hooks/useDeviceServices";
import { deviceServices } from "@/presentation/root/device-services";
import { tokensFor } from "./api-stand-in";
import { memorySocket } from "./memory-socket";

/** A cold start of the whole app: memory is empty, and only the phone's storage remains. */
export async function launchApp(initialUrl = "/", tokens = tokensFor()) {
  await SecureStore.setItemAsync(
    "somogo.tokens",
    tokens ? JSON.stringify(tokens) : "",
  );
  queryClient.clear();
  onlineManager.setOnline(true);
  useSessionStore.setState({ isRestored: false, session: undefined });

  const socket = memorySocket();
  const services = { ...deviceServices, openSocket: socket.open };
  const app = renderRouter("app", {
    initialUrl,
    wrapper: ({ children }) => (
      <DeviceServicesContext value={services}>{children}</DeviceServicesContext>
    ),
  });
  return { socket, quit: app.unmount };
}
