import { subDays } from "date-fns/subDays";
import { topUpEndpoints } from "@/contract/api/topups.contract";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { available, ownedBy } from "@/server/platform/refusal";
import { route } from "@/server/platform/route";
import { markReviewPrompted } from "../users/users.queries";
import { anonymiseTopUps, findTopUp, listTopUps } from "./topups.queries";
import type { TopUps } from "./topups.service";

const REVIEW_PROMPT_GAP_DAYS = 90;

export function topUpsFeature(
  { db, clock }: Platform,
  topUps: TopUps | undefined,
): Feature {
  return {
    offers: topUps && "topups",
    routes: [
      route(topUpEndpoints.catalogue, () => available(topUps).catalogue()),
      route(topUpEndpoints.lookUp, ({ input }) =>
        available(topUps).lookUp(input),
      ),
      route(topUpEndpoints.create, (call) =>
        available(topUps).reserve(call, call.input, "app"),
      ),
      route(topUpEndpoints.list, ({ user, input }) =>
        listTopUps(db, user.id, input),
      ),
      route(topUpEndpoints.get, async ({ user, input }) =>
        ownedBy(user.id, await findTopUp(db, input.id)),
      ),
      route(topUpEndpoints.claimReviewPrompt, async ({ user, input }) => {
        const { status } = ownedBy(user.id, await findTopUp(db, input.id));
        const now = clock.now();
        const ask =
          status === "success" &&
          (await markReviewPrompted(
            db,
            user.id,
            now,
            subDays(now, REVIEW_PROMPT_GAP_DAYS),
          ));
        return { ask };
      }),
    ],
    account: { erase: anonymiseTopUps },
  };
}
