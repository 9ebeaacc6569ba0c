import type { Platform } from "@/server/platform/platform.interface";
import type { ReportTarget } from "../moderation/report-target.interface";
import { getUser } from "../users/users.queries";
import { findProperty, lockProperty } from "./properties.queries";
import { createJudge, type TakeDownListener } from "./verification.service";

const REMOVAL_REASON = {
  fr: "Retiré par notre équipe à la suite d’un signalement.",
  en: "Removed by our team following a report.",
};

export function propertyReports(
  platform: Platform,
  onTakeDown: TakeDownListener,
): ReportTarget {
  const judge = createJudge(platform, onTakeDown);
  return {
    async findAuthor(tx, id) {
      const property = await findProperty(tx, id);
      return property?.submission ? property.hostId : undefined;
    },
    async readContext(connection, { targetId }) {
      const property = await findProperty(connection, targetId);
      return property?.submission
        ? { property: { ...property, pictureUrl: property.media[0]?.url } }
        : {};
    },
    async remove(tx, { targetId: id, authorId }, staffId) {
      const [property, { language }] = await Promise.all([
        lockProperty(tx, id),
        getUser(tx, authorId),
      ]);
      if (property?.status === "verified" || property?.status === "pending")
        await judge(
          tx,
          { id, staffId },
          { status: "suspended", reason: REMOVAL_REASON[language] },
        );
    },
  };
}
