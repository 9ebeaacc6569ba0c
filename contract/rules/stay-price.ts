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

export function quoteStay(
  dates: StayDates,
  priceOf: (night: string) => number,
): StayPrice {
  return priceStay(
    listNights(dates).reduce((sum, night) => sum + priceOf(night), 0),
  );
}
