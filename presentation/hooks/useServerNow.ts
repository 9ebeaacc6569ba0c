import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { serverNow } from "@/core/system/server-time";
import { configQuery } from "@/core/system/system.actions";
import { useRead } from "./useRead";

/** The server's time, ticking while the screen is shown. */
export function useServerNow(tickMs = 1000): Date {
  // It carries the server's time, which a screen opened by a link has yet to learn.
  useRead(configQuery);
  const [now, setNow] = useState(serverNow);
  useFocusEffect(
    useCallback(() => {
      setNow(serverNow());
      const timer = setInterval(() => setNow(serverNow()), tickMs);
      return () => clearInterval(timer);
    }, [tickMs]),
  );
  return now;
}
