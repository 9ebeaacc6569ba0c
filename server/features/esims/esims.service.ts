import type {
  EsimDestination,
  EsimOrder,
  EsimPlan,
  EsimRequest,
} from "@/contract/api/esims.contract";
import { allowanceMb } from "@/contract/rules/esim";
import { askOutside } from "@/server/platform/outside-call";
import type { Platform } from "@/server/platform/platform.interface";
import { found, invalidField } from "@/server/platform/refusal";
import type {
  DeliveryOutcome,
  Reservation,
} from "../purchases/product.interface";
import type { Buyer, Purchases } from "../purchases/purchases.service";
import type { EsimResult, EsimSupplier } from "./esim-supplier.interface";
import {
  findEsim,
  insertEsim,
  lockEsim,
  saveProfile,
  saveUsage,
  withdrawEsim,
} from "./esims.queries";
import { describeEsim } from "./esims.texts";

/** Where our users travel most, in the order shown. */
const POPULAR_COUNTRIES = ["CI", "FR", "SN", "MA", "BE", "GH", "US", "AE"];

interface EsimStore {
  destinations(): Promise<EsimDestination[]>;
  plans(country: string): Promise<EsimPlan[]>;
  reserve(buyer: Buyer, request: EsimRequest): Promise<EsimOrder>;
}

function toOutcome(result: EsimResult): DeliveryOutcome {
  if (result.status !== "delivered") return result;
  return {
    status: "delivered",
    async record(tx, { id }) {
      const remainingMb = allowanceMb(await lockEsim(tx, id));
      saveProfile(tx, id, result.profile);
      saveUsage(
        tx,
        id,
        { status: "issued", remainingMb, expiresAt: null },
        tx.now,
      );
    },
  };
}

export function createEsimStore(
  { db, clock, log }: Platform,
  purchases: Purchases,
  supplier: EsimSupplier,
): EsimStore {
  const getEsim = async (id: string): Promise<EsimOrder> =>
    found(await findEsim(db, id, clock.now()));

  async function plans(country: string): Promise<EsimPlan[]> {
    const offered = await askOutside(log, "reading eSIM plans", (signal) =>
      supplier.plans(country, signal),
    );
    return [...offered].sort((a, b) => a.priceXof - b.priceXof);
  }

  async function price({ country, planId }: EsimRequest): Promise<Reservation> {
    const plan = (await plans(country)).find(({ id }) => id === planId);
    if (!plan) {
      throw invalidField("planId", {
        fr: "Ce forfait n’est plus proposé. Choisissez-en un autre.",
        en: "This plan is no longer offered. Choose another.",
      });
    }
    return {
      amount: plan.priceXof,
      description: describeEsim(plan),
      hold: (tx, { id }) => insertEsim(tx, id, plan),
    };
  }

  purchases.sell("esim", {
    deliveredTitle: { fr: "Votre eSIM est prête", en: "Your eSIM is ready" },
    repeat: async ({ id }) => price(await getEsim(id)),
    release: (tx, { id }) => withdrawEsim(tx, id),
    fulfilment: {
      async send({ id }, signal) {
        const { planId } = await getEsim(id);
        return toOutcome(
          await supplier.issue({ reference: id, planId }, signal),
        );
      },
      check: async ({ id }, signal) =>
        toOutcome(await supplier.check(id, signal)),
    },
  });

  return {
    plans,
    async destinations() {
      const offered = await askOutside(
        log,
        "reading eSIM destinations",
        (signal) => supplier.destinations(signal),
      );
      const rank = ({ country, isPopular }: EsimDestination): number =>
        isPopular
          ? POPULAR_COUNTRIES.indexOf(country)
          : POPULAR_COUNTRIES.length;
      return offered
        .map((destination) => ({
          ...destination,
          isPopular: POPULAR_COUNTRIES.includes(destination.country),
        }))
        .sort((a, b) => rank(a) - rank(b));
    },
    reserve: async (buyer, request) =>
      getEsim(await purchases.reserve(buyer, "esim", () => price(request))),
  };
}
