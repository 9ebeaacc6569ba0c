import { productRoute } from "./routes";

export type Party = "guest" | "host";

export const PAYOUTS_ROUTE = "/host/payouts";

export function bookingRoute(id: string, party: Party): string {
  return party === "guest" ? productRoute("stay", id) : `/host/bookings/${id}`;
}

export function propertyRoute(
  id: string,
  page?: "edit" | "calendar" | "sync",
): string {
  return `/host/properties/${id}${page ? `/${page}` : ""}`;
}
