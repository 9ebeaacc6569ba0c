import { percentOf } from "./money";
import { listNights, type StayDates } from "./nights";

export const SERVICE_FEE_PERCENT = 10;
export const COMMISSION_PERCENT = 3;

export interface StayPrice {
  /** The sum of the nightly prices. */
  subtotal: number;
  fee: number;
  total: number;
  /** What the host receives. */
  payout: number;
}

export function priceStay(subtotal: number): StayPrice {
  const fee = percentOf(subtotal, SERVICE_FEE_PERCENT);
  return {
    subtotal,
    fee,
    total: subtotal + fee,
    payout: subtotal - percentOf(subtotal, COMMISSION_PERCENT),
  };
}

/** `days` holds the nights that have a price of their own. */
export function quoteStay(
  dates: StayDates,
  nightlyXof: number,
  days: { date: string; priceXof: number | null }[],
): StayPrice {
  const prices = new Map(days.map((day) => [day.date, day.priceXof]));
  return priceStay(
    listNights(dates).reduce(
      (sum, night) => sum + (prices.get(night) ?? nightlyXof),
      0,
    ),
  );
}
