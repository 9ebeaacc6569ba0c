import { propertyEndpoints } from "@/contract/api/properties.contract";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { route } from "@/server/platform/route";
import {
  anonymiseProperties,
  findProperty,
  listOwnProperties,
  listSubmitted,
  unlistProperties,
  type PropertyRow,
  type Verdict,
} from "./properties.queries";
import {
  discardDraft,
  hostedBy,
  saveDraft,
  submitListing,
} from "./properties.service";
import {
  createJudge,
  submitted,
  type Review,
  type TakeDownListener,
} from "./verification.service";

export function propertiesFeature(
  platform: Platform,
  onTakeDown: TakeDownListener,
): Feature {
  const { db } = platform;
  const judge = createJudge(platform, onTakeDown);
  const decide = (
    { user, input }: { user: { id: string }; input: Omit<Review, "staffId"> },
    verdict: Verdict,
  ): Promise<PropertyRow> =>
    db.transaction((tx) => judge(tx, { ...input, staffId: user.id }, verdict));

  return {
    routes: [
      route(propertyEndpoints.listOwn, ({ user, input }) =>
        listOwnProperties(db, user.id, input),
      ),
      route(propertyEndpoints.getOwn, async ({ user, input }) =>
        hostedBy(user.id, await findProperty(db, input.id)),
      ),
      route(propertyEndpoints.saveDraft, ({ user, input: { id, ...draft } }) =>
        db.transaction((tx) => saveDraft(tx, id, user.id, draft)),
      ),
      route(propertyEndpoints.discardDraft, ({ user, input }) =>
        db.transaction((tx) => discardDraft(tx, input.id, user.id)),
      ),
      route(propertyEndpoints.submit, ({ user, input }) =>
        db.transaction((tx) => submitListing(tx, input.id, user.id, input)),
      ),
      route(propertyEndpoints.queue, ({ input }) => listSubmitted(db, input)),
      route(propertyEndpoints.review, async ({ input }) =>
        submitted(await findProperty(db, input.id)),
      ),
      route(propertyEndpoints.verify, (call) =>
        decide(call, { status: "verified", visitedOn: call.input.visitedOn }),
      ),
      route(propertyEndpoints.reject, (call) =>
        decide(call, { status: "rejected", reason: call.input.reason }),
      ),
      route(propertyEndpoints.suspend, (call) =>
        decide(call, { status: "suspended", reason: call.input.reason }),
      ),
    ],
    account: { close: unlistProperties, erase: anonymiseProperties },
  };
}
