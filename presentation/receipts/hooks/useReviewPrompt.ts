import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import type { Purchase } from "@/contract/api/purchases.contract";
import { serverNow } from "@/core/system/server-time";
import { claimReviewPrompt } from "@/core/topups/topups.actions";
import { useDeviceServices } from "@/presentation/hooks/useDeviceServices";

const TIME_TO_READ_MS = 1500;

/** Asks after a fresh top-up's receipt has been seen. The server keeps it to once in 90 days. */
export function useReviewPrompt({ id, purpose, deliveredAt }: Purchase): void {
  const { requestReview } = useDeviceServices();
  const isOnScreen = useIsFocused();
  useEffect(() => {
    if (
      !isOnScreen ||
      purpose !== "topup" ||
      !deliveredAt ||
      differenceInMinutes(serverNow(), deliveredAt) > 60
    )
      return;
    const timer = setTimeout(() => {
      claimReviewPrompt({ id })
        .then(({ ask }) => (ask ? requestReview() : null))
        .catch(() => null);
    }, TIME_TO_READ_MS);
    return () => clearTimeout(timer);
  }, [isOnScreen, id, purpose, deliveredAt, requestReview]);
}
