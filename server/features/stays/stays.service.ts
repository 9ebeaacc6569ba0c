import type { StayBooking } from "@/contract/api/stays.contract";
import { payoutTime } from "@/contract/rules/nights";
import { cancellationTerms } from "@/contract/rules/stay-cancellation";
import { bookingRoute, type Party } from "@/contract/rules/stay-routes";
import { priceStay } from "@/contract/rules/stay-price";
import type { Transaction } from "@/server/platform/database";
import type { Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import { warnIfClashing } from "../calendars/sync.service";
import { notify } from "../notifications/notifications.service";
import { schedulePayout, voidPayout } from "../payouts/payouts.queries";
import type { LifeCycle } from "../purchases/life-cycle";
import type { Product } from "../purchases/product.interface";
import { lockPurchase } from "../purchases/purchases.queries";
import { priceBooking } from "./holds.service";
import { findBooking, markCancelled, markConfirmed } from "./stays.queries";
import { notCancellable, payoutStarted, refundLapsed } from "./stays.refusals";
import { bookingNotice, type BookingNews } from "./stays.texts";

/** To anyone but its guest or its host, a booking looks like a missing one. */
export function seenBy(
  userId: string,
  booking: StayBooking | undefined,
): StayBooking {
  return found(
    [booking?.guestId, booking?.hostId].includes(userId) ? booking : undefined,
  );
}

function tell(
  platform: Platform,
  tx: Transaction,
  party: Party,
  booking: StayBooking,
  news: BookingNews,
): void {
  notify(platform, tx, {
    ...(party === "guest"
      ? { userId: booking.guestId, topic: "trips" }
      : { userId: booking.hostId, topic: "hosting" }),
    text: bookingNotice(booking, news),
    route: bookingRoute(booking.id, party),
  });
}

export function stayProduct(platform: Platform, purchases: LifeCycle): Product {
  return {
    deliveredTitle: { fr: "Séjour confirmé", en: "Stay confirmed" },

    async repeat({ id }) {
      const booking = found(
        await findBooking(platform.db, id, platform.clock.now()),
      );
      return priceBooking(platform, purchases, {
        ...booking,
        acceptedRules: booking.rules,
      });
    },

    async confirm(tx, { id }) {
      markConfirmed(tx, id);
      const booking = found(await findBooking(tx, id, tx.now));
      const amount = priceStay(booking.total - booking.fee).payout;
      schedulePayout(
        tx,
        { bookingId: id, hostId: booking.hostId, amount },
        payoutTime(booking.checkIn),
      );
      tell(platform, tx, "host", booking, "booked");
      await warnIfClashing(platform, tx, booking);
    },

    async release(tx, { id, state }) {
      const booking = found(await findBooking(tx, id, tx.now));
      if (state !== "delivered") return markCancelled(tx, booking, null);
      if (!(await voidPayout(tx, id))) throw payoutStarted();
      markCancelled(tx, booking, "staff");
      if (booking.cancelledBy !== "host")
        tell(platform, tx, "host", booking, "refunded");
    },
  };
}

/** Safe to repeat: a booking already cancelled is left as it is. */
export async function cancelBooking(
  platform: Platform,
  purchases: LifeCycle,
  tx: Transaction,
  {
    id,
    userId,
    withoutRefund,
  }: { id: string; userId: string; withoutRefund: boolean },
): Promise<void> {
  const purchase = found(await lockPurchase(tx, id));
  const booking = seenBy(userId, await findBooking(tx, id, tx.now));
  const party = booking.guestId === userId ? "guest" : "host";
  if (booking.status === "cancelled") return;
  if (booking.status === "pending_payment" && party === "guest")
    return void (await purchases.fail(tx, purchase, "abandoned"));

  const terms = cancellationTerms(booking, party, tx.now);
  if (terms === "closed") throw notCancellable();
  // The free period may have ended while the guest was reading the question.
  if (terms === "no_refund" && !withoutRefund) throw refundLapsed();
  markCancelled(tx, booking, party);
  if (terms === "refund") await purchases.cancel(tx, purchase);
  else tell(platform, tx, "host", booking, "cancelledLate");
  if (party === "host") tell(platform, tx, "guest", booking, "cancelledByHost");
}
