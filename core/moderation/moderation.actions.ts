import {
  moderationEndpoints,
  type QueuedReport,
  type Report,
  type ReportFile,
} from "@/contract/api/moderation.contract";
import { actionFor } from "../api/call-api";
import {
  liveQuery,
  pagedQuery,
  type PagedRead,
  type Read,
} from "../api/queries";

export const blockedUsersQuery = pagedQuery(moderationEndpoints.blocks, {});
export const reportQueueQuery = (
  status: Report["status"],
): PagedRead<QueuedReport> => pagedQuery(moderationEndpoints.queue, { status });
export const reportFileQuery = (id: string): Read<ReportFile> =>
  liveQuery(moderationEndpoints.file, { id });

export const sendReport = actionFor(moderationEndpoints.report);
export const explainReport = actionFor(moderationEndpoints.explain);
export const blockUser = actionFor(moderationEndpoints.block);
export const unblockUser = actionFor(moderationEndpoints.unblock);
export const resolveReport = actionFor(moderationEndpoints.resolve);
export const reinstateUser = actionFor(moderationEndpoints.reinstate);
