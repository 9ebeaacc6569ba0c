import { differenceInSeconds } from "date-fns/differenceInSeconds";
import {
  dropStatus,
  type DropDates,
  type DropStatus,
} from "@/contract/rules/drops";
import { useServerNow } from "@/presentation/hooks/useServerNow";
import { useTexts } from "@/presentation/hooks/useTexts";
import { shopTexts } from "../shop.texts";

const twoDigits = (value: number): string =>
  String(Math.floor(value)).padStart(2, "0");

/** Follows the server's clock, so a drop opens on screen at its second, with no request. */
export function useDropClock(drop: DropDates): {
  status: DropStatus;
  countdown: string;
} {
  const t = useTexts(shopTexts);
  const now = useServerNow();
  const status = dropStatus(drop, now);

  function timeUntil(instant: string): string {
    const seconds = differenceInSeconds(instant, now, {
      roundingMethod: "ceil",
    });
    const days = Math.floor(seconds / 86_400);
    const clock = [(seconds / 3600) % 24, (seconds / 60) % 60, seconds % 60]
      .map(twoDigits)
      .join(":");
    return days > 0 ? `${days}\u00a0${t.days}\u00a0${clock}` : clock;
  }

  if (status === "upcoming")
    return { status, countdown: t.opensIn(timeUntil(drop.startsAt)) };
  if (status === "ended") return { status, countdown: t.saleOver };
  return {
    status,
    countdown: drop.endsAt
      ? t.endsIn(timeUntil(drop.endsAt))
      : t.whileStockLasts,
  };
}
