import type { Airport } from "@/contract/api/flights.contract";
import { createAccountStore } from "../auth/account-storage";

/** The two airports last chosen, as most people fly the same route again. */
export const useFlightRouteStore = createAccountStore<
  Record<"from" | "to", Airport | null>
>("flight-route", {
  from: null,
  to: {
    code: "ABJ",
    name: "Félix-Houphouët-Boigny",
    city: { fr: "Abidjan", en: "Abidjan" },
    country: "CI",
  },
});
