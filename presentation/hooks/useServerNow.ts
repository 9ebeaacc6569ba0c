import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { serverNow } from "@/core/system/server-time";

/** The server's time, ticking while the screen is shown. */
export function useServerNow(tickMs = 1000): Date {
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
