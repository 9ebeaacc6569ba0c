import {
  moderationEndpoints,
  type QueuedReport,
  type Report,
  type ReportFile,
} from "@/contract/api/moderation.contract";
import { actionFor, callApi } from "../api/call-api";
import {
  liveQuery,
  pagedQuery,
  type PagedRead,
  type Read,
} from "../api/queries";
import { hideFromFetchedLists } from "./hide-at-once";

export const blockedUsersQuery = pagedQuery(moderationEndpoints.blocks, {});
export const reportQueueQuery = (
  status: Report["status"],
): PagedRead<QueuedReport> => pagedQuery(moderationEndpoints.queue, { status });
export const reportFileQuery = (id: string): Read<ReportFile> =>
  liveQuery(moderationEndpoints.file, { id });

export async function sendReport(
  target: Pick<Report, "targetType" | "targetId">,
): Promise<Report> {
  const report = await callApi(moderationEndpoints.report, target);
  hideFromFetchedLists(target.targetId);
  return report;
}

export async function blockUser(id: string): Promise<void> {
  await callApi(moderationEndpoints.block, { id });
  hideFromFetchedLists(id);
}

export const explainReport = actionFor(moderationEndpoints.explain);
export const unblockUser = actionFor(moderationEndpoints.unblock);
export const resolveReport = actionFor(moderationEndpoints.resolve);
export const reinstateUser = actionFor(moderationEndpoints.reinstate);
