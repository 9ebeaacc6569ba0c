import { differenceInSeconds } from "date-fns/differenceInSeconds";
import type { ReactNode } from "react";
import { AppText } from "@/presentation/components/AppText";
import { useServerNow } from "@/presentation/hooks/useServerNow";
import { useTexts } from "@/presentation/hooks/useTexts";
import { checkoutTexts } from "../checkout.texts";

export function HoldCountdown({ deadline }: { deadline: string }): ReactNode {
  const t = useTexts(checkoutTexts);
  const seconds = Math.max(0, differenceInSeconds(deadline, useServerNow()));
  return (
    <AppText
      role="timer"
      variant="caption"
      color={seconds < 120 ? "waiting" : "muted"}
      className="text-center"
    >
      {t.timeLeft(
        `${Math.floor(seconds / 60)} min ${String(seconds % 60).padStart(2, "0")} s`,
      )}
    </AppText>
  );
}
