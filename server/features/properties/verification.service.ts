import type { PropertyStatus } from "@/contract/api/properties.contract";
import { dayInAbidjan } from "@/contract/rules/nights";
import { propertyRoute } from "@/contract/rules/stay-routes";
import type { Transaction } from "@/server/platform/database";
import type { Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import { notify } from "../notifications/notifications.service";
import {
  findProperty,
  lockProperty,
  writeVerdict,
  type PropertyRow,
  type Verdict,
} from "./properties.queries";
import {
  futureVisit,
  ownProperty,
  propertyChanged,
  verdictNotice,
} from "./properties.texts";

const ALLOWED_FROM: Record<Verdict["status"], PropertyStatus[]> = {
  verified: ["pending", "rejected", "suspended"],
  rejected: ["pending"],
  suspended: ["pending", "verified"],
};

/** Lets stays end the unpaid bookings of a property that staff have taken down. */
export type TakeDownListener = (
  tx: Transaction,
  propertyId: string,
) => Promise<void>;

export interface Review {
  id: string;
  staffId: string;
  /** The submission that staff were looking at. */
  submission?: number | null;
}

type JudgeProperty = (
  tx: Transaction,
  review: Review,
  verdict: Verdict,
) => Promise<PropertyRow>;

/** Drafts are their host's alone. */
export function submitted(property: PropertyRow | undefined): PropertyRow {
  return found(property?.submission ? property : undefined);
}

export function createJudge(
  platform: Platform,
  onTakeDown: TakeDownListener,
): JudgeProperty {
  return async (tx, { id, staffId, submission }, verdict) => {
    const property = submitted(await lockProperty(tx, id));
    if (verdict.status === "verified") {
      if (property.hostId === staffId) throw ownProperty();
      if (verdict.visitedOn > dayInAbidjan(tx.now)) throw futureVisit();
    }
    const isAsSeen =
      (submission ?? property.submission) === property.submission;
    if (!isAsSeen || !ALLOWED_FROM[verdict.status].includes(property.status))
      throw propertyChanged();

    writeVerdict(tx, id, verdict);
    if (verdict.status !== "verified") await onTakeDown(tx, id);
    notify(platform, tx, {
      userId: property.hostId,
      topic: "hosting",
      text: verdictNotice(property.title, verdict),
      route: propertyRoute(id),
    });
    return found(await findProperty(tx, id));
  };
}
