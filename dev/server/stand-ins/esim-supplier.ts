import { randomInt } from "node:crypto";
import { getCountries } from "libphonenumber-js/mobile";
import type { EsimPlan } from "@/contract/api/esims.contract";
import { allowanceMb } from "@/contract/rules/esim";
import type {
  EsimResult,
  EsimSupplier,
  EsimUsage,
} from "@/server/features/esims/esim-supplier.interface";
import { randomText } from "./random-text";
import type { Records } from "./records";

/** The destinations whose plans show a supplier's less common answers. */
export const ODD_DESTINATIONS = {
  refused: "TV",
  timesOut: "NR",
  needsConfirmation: "PW",
};

const NOT_COVERED = "AC CC CU CX EH IO KP NF SH SJ SY TA TK".split(" ");
const LOW_COST =
  "AT BE CH CZ DE DK ES FI FR GB GR IE IT LU NL NO PL PT RO SE TH TR US".split(
    " ",
  );
const MID_COST = "AE CA CI CN EG GH KE MA NG SN TN ZA".split(" ");
const SIZES = [
  { dataGb: 1, days: 7, baseXof: 2500 },
  { dataGb: 3, days: 15, baseXof: 5000 },
  { dataGb: 5, days: 30, baseXof: 7500 },
  { dataGb: 10, days: 30, baseXof: 12_000 },
  { dataGb: 20, days: 90, baseXof: 21_000 },
];

const COUNTRIES: string[] = getCountries().filter(
  (country) => !NOT_COVERED.includes(country),
);

function plansOf(country: string): EsimPlan[] {
  if (!COUNTRIES.includes(country)) return [];
  const factor = LOW_COST.includes(country)
    ? 1
    : MID_COST.includes(country)
      ? 1.4
      : 2;
  return SIZES.map(({ dataGb, days, baseXof }) => ({
    id: `${country}-${dataGb}gb-${days}d`,
    country,
    dataGb,
    days,
    priceXof: Math.round(baseXof * factor),
    validFrom: days > 30 ? "installation" : "first_use",
  }));
}

function newProfile({
  country,
}: EsimPlan): Extract<EsimResult, { status: "delivered" }> {
  const matchingId = Array.from({ length: 4 }, () =>
    randomText(4, "0123456789ABCDEF"),
  ).join("-");
  const iccid = `8900${randomText(15)}`;
  const activation = `LPA:1$smdp.somogo.test$${matchingId}`;
  return {
    status: "delivered",
    profile:
      country === ODD_DESTINATIONS.needsConfirmation
        ? {
            iccid,
            activation: `${activation}$$1`,
            confirmationCode: String(randomInt(1000, 10_000)),
            apn: "globaldata",
          }
        : { iccid, activation },
  };
}

/** `orders` is keyed by our reference, and `usages` by ICCID. */
export function standInEsimSupplier(
  orders: Records<EsimResult>,
  usages: Records<EsimUsage>,
): EsimSupplier {
  return {
    destinations: async () =>
      COUNTRIES.map((country) => ({
        country,
        fromXof: Math.min(...plansOf(country).map((plan) => plan.priceXof)),
      })),
    plans: async (country) => plansOf(country),
    async issue({ reference, planId }) {
      const plan = plansOf(planId.slice(0, 2)).find(({ id }) => id === planId);
      if (!plan || plan.country === ODD_DESTINATIONS.refused)
        return orders.setOnce(reference, { status: "refused" });
      const issued = newProfile(plan);
      await usages.set(issued.profile.iccid, {
        status: "issued",
        remainingMb: allowanceMb(plan),
        expiresAt: null,
      });
      const result = await orders.setOnce(reference, issued);
      if (plan.country === ODD_DESTINATIONS.timesOut)
        throw new Error("The supplier timed out");
      return result;
    },
    check: async (reference) =>
      (await orders.get(reference)) ?? { status: "missing" },
    async usage(iccid) {
      const usage = await usages.get(iccid);
      if (!usage) throw new Error("The supplier does not know this ICCID");
      return usage;
    },
  };
}
