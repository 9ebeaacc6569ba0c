import { deletionEndpoints } from "@/contract/api/deletion.contract";
import { PURPOSES } from "@/contract/api/payments.contract";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { route } from "@/server/platform/route";
import type { Purchases } from "../purchases/purchases.service";
import {
  deleteAccount,
  findBlocker,
  listOwed,
  oweRefundIfDeleted,
} from "./deletion.service";
import { erasureSweep } from "./erasure.sweep";

export function deletionFeature(
  platform: Platform,
  purchases: Purchases,
  otherFeatures: Feature[],
): Feature {
  const { db } = platform;
  const features = otherFeatures.flatMap(({ account }) => account ?? []);
  for (const purpose of PURPOSES)
    purchases.onOutcome(purpose, oweRefundIfDeleted);

  return {
    routes: [
      route(deletionEndpoints.outlook, ({ user, language }) =>
        db.transaction(async (tx) => {
          const blocker = await findBlocker(tx, features, user.id);
          return {
            blocker: blocker?.toBody(language) ?? null,
            owed: await listOwed(tx, features, user.id),
          };
        }),
      ),
      route(deletionEndpoints.delete, ({ user }) =>
        db.transaction((tx) => deleteAccount(tx, features, user.id)),
      ),
    ],
    sweeps: [erasureSweep(platform, features)],
  };
}
