import type { StayBooking } from "../api/stays.contract";
import { arrivalTime, freeCancellationEnd } from "./nights";
import type { Party } from "./stay-routes";

/** What cancelling now would mean for the guest. */
export function cancellationTerms(
  { status, checkIn }: Pick<StayBooking, "status" | "checkIn">,
  by: Party,
  now: Date,
): "refund" | "no_refund" | "closed" {
  if (status !== "confirmed") return "closed";
  if (by === "host") return now < arrivalTime(checkIn) ? "refund" : "closed";
  return now <= freeCancellationEnd(checkIn) ? "refund" : "no_refund";
}
