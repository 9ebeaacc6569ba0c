import {
  deskEndpoints,
  type Reconciliation,
} from "@/contract/api/desk.contract";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import { route } from "@/server/platform/route";
import type { PaymentProviders } from "../payments/payment-provider.interface";
import { lockPurchase } from "../purchases/purchases.queries";
import type { Purchases } from "../purchases/purchases.service";
import { deleteHelpRequests } from "./help.queries";
import { helpRoutes } from "./help.routes";
import { unlessOwn } from "./own-money";
import { readFile, recheck } from "./purchase-file.service";
import { countQueues, listQueue } from "./queues.queries";
import { lockTodaysReconciliation, reconcile } from "./reconciliation.queries";
import { searchPurchases } from "./search.queries";
import { transferRoutes } from "./transfers.routes";
import { applyVerdict } from "./verdict.service";

export function deskFeature(
  platform: Platform,
  purchases: Purchases,
  providers: PaymentProviders,
): Feature {
  const { db, clock } = platform;
  const reconcileOnceADay = (): Promise<Reconciliation> =>
    db.transaction(
      async (tx) => (await lockTodaysReconciliation(tx)) ?? reconcile(tx),
    );

  return {
    routes: [
      route(deskEndpoints.overview, () => countQueues(db, clock.now())),
      route(deskEndpoints.search, ({ input, language }) =>
        searchPurchases(db, language, input),
      ),
      route(deskEndpoints.queue, ({ input, language }) =>
        listQueue(db, language, input, clock.now()),
      ),
      route(deskEndpoints.file, ({ user, input, language }) =>
        db.transaction((tx) =>
          readFile(tx, purchases, { id: user.id, language }, input.id),
        ),
      ),
      route(deskEndpoints.recheck, async ({ input }) => ({
        answers: await recheck(platform, purchases, providers, input.id),
      })),
      route(deskEndpoints.refund, ({ user, input }) =>
        db.transaction(async (tx) => {
          const purchase = found(await lockPurchase(tx, input.id));
          await purchases.cancel(tx, unlessOwn(user.id, purchase));
        }),
      ),
      route(deskEndpoints.verdict, ({ user, input }) =>
        applyVerdict(platform, purchases, user.id, input),
      ),
      route(deskEndpoints.reconciliation, reconcileOnceADay),
      route(deskEndpoints.reconcile, () => db.transaction(reconcile)),
      ...helpRoutes(platform),
      ...transferRoutes(platform, purchases),
    ],
    sweeps: [
      { name: "reconciliation", everySeconds: 600, run: reconcileOnceADay },
    ],
    account: { erase: deleteHelpRequests },
  };
}
