import type { BookingRequest } from "@/contract/api/stays.contract";
import {
  dayInAbidjan,
  findDatesProblem,
  type StayDates,
} from "@/contract/rules/nights";
import { priceStay } from "@/contract/rules/stay-price";
import type { Clock } from "@/server/platform/clock";
import type { Transaction } from "@/server/platform/database";
import type { Platform } from "@/server/platform/platform.interface";
import { invalidField } from "@/server/platform/refusal";
import { lockProperty } from "../properties/properties.queries";
import type { LifeCycle } from "../purchases/life-cycle";
import type { Reservation } from "../purchases/product.interface";
import { lockOtherUnpaid } from "../purchases/purchases.queries";
import {
  findOffer,
  insertBooking,
  listOverlappingHolds,
  lockHolds,
  type HoldScope,
  type Offer,
} from "./stays.queries";
import { describeStay, holdWithdrawn } from "./stays.texts";
import {
  homeUnlisted,
  nightsTaken,
  ownHome,
  rulesChanged,
  tooManyGuests,
} from "./stays.refusals";

const MAX_UNPAID_STAYS = 2;

export function checkDates(clock: Clock, dates: StayDates): void {
  const problem = findDatesProblem(dates, dayInAbidjan(clock.now()));
  if (problem) throw invalidField(problem.field, problem.text);
}

function onSale(offer: Offer | undefined): Offer {
  if (!offer) throw homeUnlisted();
  if (!offer.isFree) throw nightsTaken();
  return offer;
}

/** Ends the guest's holds on these nights, then their oldest ones until the new one fits. */
async function makeRoom(
  purchases: LifeCycle,
  tx: Transaction,
  purchase: { id: string; userId: string },
  request: BookingRequest,
): Promise<void> {
  const unpaid = await lockOtherUnpaid(tx, purchase, "stay");
  if (unpaid.length === 0) return;
  const overlapping = await listOverlappingHolds(tx, purchase.userId, request);
  const kept = unpaid
    .filter(({ id }) => !overlapping.some((hold) => hold.id === id))
    .slice(1 - MAX_UNPAID_STAYS);
  for (const hold of unpaid)
    if (!kept.includes(hold)) await purchases.fail(tx, hold, "abandoned");
}

/** `acceptedRules` is for a guest who books again without seeing the listing. */
export async function priceBooking(
  { db, clock }: Platform,
  purchases: LifeCycle,
  request: BookingRequest & { guestId: string; acceptedRules?: string },
): Promise<Reservation> {
  checkDates(clock, request);
  const offer = onSale(await findOffer(db, request, request.guestId));
  if (offer.hostId === request.guestId) throw ownHome();
  if (request.guests > offer.capacity) throw tooManyGuests(offer.capacity);
  if (offer.rules !== (request.acceptedRules ?? offer.rules))
    throw rulesChanged(request.propertyId);
  const booking = { ...request, ...offer, ...priceStay(offer.subtotal) };

  return {
    amount: booking.total,
    description: describeStay(booking, clock.now()),
    async hold(tx, purchase) {
      tx.track(lockProperty(tx, request.propertyId));
      await makeRoom(purchases, tx, purchase, request);
      onSale(await findOffer(tx, request, null));
      insertBooking(tx, purchase, booking);
    },
  };
}

/** Nobody may go on to pay for a home that was taken down, or whose host is suspended or deleted. */
export async function withdrawHolds(
  purchases: LifeCycle,
  tx: Transaction,
  scope: HoldScope,
): Promise<void> {
  for (const hold of await lockHolds(tx, scope)) {
    if (hold.state === "awaiting_payment")
      purchases.announce(
        tx,
        await purchases.fail(tx, hold, "abandoned"),
        holdWithdrawn,
      );
  }
}
