import { isDeepStrictEqual } from "node:util";
import { addMinutes } from "date-fns/addMinutes";
import type { BookedSegment } from "@/contract/api/flights.contract";
import { minutesBetween } from "@/contract/rules/itinerary";
import { productRoute } from "@/contract/rules/routes";
import { enqueueClaimed, handleJob, type Job } from "@/server/platform/jobs";
import { tryOutside } from "@/server/platform/outside-call";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import { notify } from "../notifications/notifications.service";
import { lockPurchase } from "../purchases/purchases.queries";
import type { Purchases } from "../purchases/purchases.service";
import { withOffset } from "./airport-directory";
import type { BookingNews, FlightSupplier } from "./flight-supplier.interface";
import {
  claimBookingsToFollow,
  findFlightBooking,
  recordLiveStatus,
  stopFollowing,
} from "./flights.queries";
import { describeNews } from "./flights.texts";

export const followJob: Job<{ id: string }> = { name: "flights_follow" };

const HOUR = 60;

/** More often as the next flight nears. Null once each has landed, or was due to two days ago. */
export function nextFollowUp(
  segments: BookedSegment[],
  now: Date,
): Date | null {
  const minutesTo = (time: string): number =>
    minutesBetween(now.toISOString(), time);
  const next = segments.find(
    ({ live }) =>
      live.status !== "landed" && minutesTo(live.arriveAt) > -48 * HOUR,
  );
  if (!next) return null;
  const wait = minutesTo(next.live.departAt);
  if (wait > 48 * HOUR) return addMinutes(now, 12 * HOUR);
  return addMinutes(now, wait > 4 * HOUR ? 30 : 5);
}

function withNews(
  segments: BookedSegment[],
  { flights }: BookingNews,
): BookedSegment[] {
  return segments.map((segment, index) => {
    const flight = flights[index];
    const live = flight && {
      status: flight.status,
      gate: flight.gate,
      departAt: withOffset(flight.departAt, segment.from),
      arriveAt: withOffset(flight.arriveAt, segment.to),
    };
    return !live || isDeepStrictEqual(live, segment.live)
      ? segment
      : { ...segment, live };
  });
}

export function flightJobs(
  platform: Platform,
  purchases: Purchases,
  supplier: FlightSupplier,
): Pick<Feature, "jobs" | "sweeps"> {
  const { db, clock, log } = platform;

  async function follow({ id }: { id: string }): Promise<void> {
    const askedAt = clock.now();
    const { status, segments } = found(await findFlightBooking(db, id));
    if (status !== "ticketed" || !nextFollowUp(segments, askedAt))
      return stopFollowing(db, id);
    const news = await tryOutside(log, `following flight ${id}`, (signal) =>
      supplier.follow(id, signal),
    );
    if (!news) return;

    await db.transaction(async (tx) => {
      const purchase = found(await lockPurchase(tx, id));
      const booking = found(await findFlightBooking(tx, id));
      const isOvertaken = new Date(booking.checkedAt ?? 0) > askedAt;
      if (booking.status !== "ticketed" || isOvertaken) return;
      if (news.isVoided) return purchases.cancel(tx, purchase);

      const updated = withNews(booking.segments, news);
      recordLiveStatus(tx, id, updated, askedAt, nextFollowUp(updated, tx.now));
      for (const segment of updated) {
        if (booking.segments.includes(segment)) continue;
        notify(platform, tx, {
          userId: booking.userId,
          topic: "trips",
          text: describeNews(booking, segment),
          route: productRoute("flight", id),
        });
      }
    });
  }

  return {
    jobs: [handleJob(followJob, follow)],
    sweeps: [
      {
        name: "flight statuses",
        everySeconds: 30,
        run: () => enqueueClaimed(db, followJob, claimBookingsToFollow),
      },
    ],
  };
}
