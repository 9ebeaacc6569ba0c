import { esimEndpoints } from "@/contract/api/esims.contract";
import { enqueueClaimed, handleJob, type Job } from "@/server/platform/jobs";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { available, found, ownedBy } from "@/server/platform/refusal";
import { route } from "@/server/platform/route";
import type { Purchases } from "../purchases/purchases.service";
import type { EsimSupplier } from "./esim-supplier.interface";
import {
  anonymiseEsims,
  claimDueReadings,
  findEsim,
  listEsims,
} from "./esims.queries";
import { createEsimStore } from "./esims.service";
import { withFreshUsage } from "./usage.service";

const readUsageJob: Job<{ id: string }> = { name: "esims_read_usage" };

export function esimsFeature(
  platform: Platform,
  purchases: Purchases,
  supplier: EsimSupplier | undefined,
): Feature {
  const { db, clock } = platform;
  const store = supplier && createEsimStore(platform, purchases, supplier);
  return {
    offers: store && "esims",
    routes: [
      route(esimEndpoints.destinations, async () => ({
        items: await available(store).destinations(),
      })),
      route(esimEndpoints.plans, async ({ input }) => ({
        items: await available(store).plans(input.country),
      })),
      route(esimEndpoints.create, (call) =>
        available(store).reserve(call, call.input),
      ),
      route(esimEndpoints.list, ({ user, input }) =>
        listEsims(db, user.id, input, clock.now()),
      ),
      route(esimEndpoints.get, async ({ user, input }) =>
        withFreshUsage(
          platform,
          supplier,
          ownedBy(user.id, await findEsim(db, input.id, clock.now())),
        ),
      ),
    ],
    jobs: [
      handleJob(readUsageJob, async ({ id }) => {
        await withFreshUsage(
          platform,
          supplier,
          found(await findEsim(db, id, clock.now())),
        );
      }),
    ],
    sweeps: [
      {
        name: "eSIM usage",
        everySeconds: 10,
        run: () => enqueueClaimed(db, readUsageJob, claimDueReadings),
      },
    ],
    account: { erase: anonymiseEsims },
  };
}
