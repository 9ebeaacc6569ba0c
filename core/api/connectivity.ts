import { onlineManager } from "@tanstack/react-query";
import { systemEndpoints } from "@/contract/api/system.contract";
import { watchNetwork } from "@/helpers/adapters/network.adapter";
import { callApi } from "./call-api";

const PROBE_EVERY_MS = 3000;

/** Online means that our server answers. A failed call turns it off, and a probe back on. */
export function watchConnectivity(): () => void {
  let isProbing = false;

  async function probe(): Promise<void> {
    if (isProbing || onlineManager.isOnline()) return;
    isProbing = true;
    onlineManager.setOnline(
      await callApi(systemEndpoints.health, {}).then(
        () => true,
        () => false,
      ),
    );
    isProbing = false;
  }

  onlineManager.setEventListener((setOnline) =>
    watchNetwork((isConnected) => (isConnected ? probe() : setOnline(false))),
  );
  const timer = setInterval(probe, PROBE_EVERY_MS);
  return () => clearInterval(timer);
}
