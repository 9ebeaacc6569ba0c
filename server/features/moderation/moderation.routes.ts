import {
  moderationEndpoints,
  moderationEvents,
} from "@/contract/api/moderation.contract";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { found, notFound } from "@/server/platform/refusal";
import { route } from "@/server/platform/route";
import { setSuspendedAt } from "../users/users.queries";
import { deleteBlock, insertBlock, listBlocked } from "./blocks.queries";
import type { ReportTargets } from "./report-target.interface";
import { eraseReasons, listReports, updateReason } from "./reports.queries";
import { createReports, type SuspensionListener } from "./reports.service";

export function moderationFeature(
  platform: Platform,
  targets: ReportTargets,
  onSuspension: SuspensionListener,
): Feature {
  const { db, sockets } = platform;
  const reports = createReports(platform, targets, onSuspension);
  return {
    routes: [
      route(moderationEndpoints.report, ({ user, input }) =>
        reports.submit({ ...input, reporterId: user.id }),
      ),
      route(moderationEndpoints.explain, async ({ user, input }) =>
        found(await updateReason(db, user.id, input)),
      ),
      route(moderationEndpoints.blocks, ({ user, input }) =>
        listBlocked(db, user.id, input),
      ),
      route(moderationEndpoints.block, async ({ user, input }) => {
        if (!(await insertBlock(db, user.id, input.id))) throw notFound();
        sockets.publish(user.id, moderationEvents.viewChanged, {});
      }),
      route(moderationEndpoints.unblock, async ({ user, input }) => {
        await deleteBlock(db, user.id, input.id);
        sockets.publish(user.id, moderationEvents.viewChanged, {});
      }),
      route(moderationEndpoints.queue, ({ input }) => listReports(db, input)),
      route(moderationEndpoints.file, ({ input }) =>
        reports.readFile(input.id),
      ),
      route(moderationEndpoints.resolve, ({ user, input }) =>
        reports.resolve(input.id, input.resolution, user.id),
      ),
      route(moderationEndpoints.reinstate, async ({ input }) => {
        if (!(await setSuspendedAt(db, input.id, null))) throw notFound();
      }),
    ],
    account: { erase: eraseReasons },
  };
}
