import type { StayBooking } from "@/contract/api/stays.contract";
import type { StoredDestination } from "@/contract/delivery-address";
import { formatDay } from "@/contract/rules/dates";
import { ABIDJAN } from "@/contract/rules/towns";

/** Only a stay that is confirmed and not over has an address to deliver to. */
export function destinationOfStay({
  status,
  arrival,
  city,
  commune,
  checkIn,
  checkOut,
}: StayBooking): StoredDestination | null {
  if (status !== "confirmed" || !arrival) return null;
  // For the courier, who must come while the guest is there.
  const [from, to] = [checkIn, checkOut].map((day) =>
    formatDay(day, "fr", "dayMonth"),
  );
  const place = `${arrival.address} (du ${from} au ${to})`;
  if (city !== ABIDJAN)
    return {
      zone: "international",
      address: { country: "CI", street: place, city },
    };
  // An address in Abidjan starts with its neighbourhood.
  const [quartier = ""] = arrival.address.split(",");
  return { zone: "abidjan", address: { commune, quartier, landmark: place } };
}
