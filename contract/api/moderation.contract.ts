import { z } from "zod";
import { defineEndpoints, noOutput } from "../endpoint";
import { byId, idField, paragraphsField } from "../fields";
import { pageOf, pageQuery } from "../page";
import { defineEvent } from "../socket";
import { messageSchema } from "./chat.contract";

export const REPORT_STATUSES = ["open", "resolved"] as const;
export const RESOLUTIONS = ["dismissed", "removed", "suspended"] as const;
export type Resolution = (typeof RESOLUTIONS)[number];

const targetType = z.enum(["message", "property", "user"]);
export const reportReasonSchema = z.object({ reason: paragraphsField(500, 0) });

const reportSchema = z.object({
  id: z.string(),
  reporterId: z.string(),
  targetType,
  targetId: z.string(),
  reason: z.string(),
  status: z.enum(REPORT_STATUSES),
  createdAt: z.string(),
});
export type Report = z.infer<typeof reportSchema>;

const queuedReportSchema = reportSchema.extend({
  /** Names are empty once an account is deleted. */
  reporterName: z.string(),
  /** The message's sender, the property's host or the reported user. */
  authorId: z.string(),
  authorName: z.string(),
  isAuthorSuspended: z.boolean(),
  resolution: z.enum(RESOLUTIONS).nullable(),
});
export type QueuedReport = z.infer<typeof queuedReportSchema>;

const contextSchema = z.object({
  /** Oldest first. */
  messages: z.array(messageSchema).optional(),
  property: z
    .object({
      title: z.string(),
      description: z.string(),
      pictureUrl: z.string().optional(),
    })
    .optional(),
});
export type ReportContext = z.infer<typeof contextSchema>;

const reportFileSchema = queuedReportSchema.extend({
  context: contextSchema,
  /** How many people have reported this author, for anything. */
  reporterCount: z.number().int(),
});
export type ReportFile = z.infer<typeof reportFileSchema>;

const blockedUserSchema = z.object({ id: z.string(), name: z.string() });
export type BlockedUser = z.infer<typeof blockedUserSchema>;

export const moderationEvents = {
  /** Something was hidden from this user, or shown again: their devices fetch afresh. */
  viewChanged: defineEvent("view.changed", z.object({})),
};

export const moderationEndpoints = defineEndpoints({
  report: {
    method: "POST",
    path: "/reports",
    access: "user",
    summary:
      "Report something and hide it from the reporter; a reported user is also blocked",
    input: reportReasonSchema
      .partial()
      .extend({ targetType, targetId: idField }),
    output: reportSchema,
  },
  explain: {
    method: "PATCH",
    path: "/reports/:id",
    access: "user",
    summary: "Give the reason for a report",
    input: reportReasonSchema.merge(byId),
    output: reportSchema,
  },
  blocks: {
    method: "GET",
    path: "/blocks",
    access: "user",
    summary: "Blocked users, latest first",
    input: pageQuery,
    output: pageOf(blockedUserSchema),
  },
  block: {
    method: "PUT",
    path: "/blocks/:id",
    access: "user",
    summary: "Block a user",
    input: byId,
    output: noOutput,
  },
  unblock: {
    method: "DELETE",
    path: "/blocks/:id",
    access: "user",
    summary: "Unblock a user",
    input: byId,
    output: noOutput,
  },
  queue: {
    method: "GET",
    path: "/admin/reports",
    access: "staff",
    summary: "Open reports, oldest first, or resolved ones, newest first",
    input: pageQuery.extend({
      status: z.enum(REPORT_STATUSES).default("open"),
    }),
    output: pageOf(queuedReportSchema),
  },
  file: {
    method: "GET",
    path: "/admin/reports/:id",
    access: "staff",
    summary: "A report, with the item in its context",
    input: byId,
    output: reportFileSchema,
  },
  resolve: {
    method: "POST",
    path: "/admin/reports/:id/resolve",
    access: "staff",
    summary: "Dismiss a report, remove the item or suspend its author",
    input: byId.extend({ resolution: z.enum(RESOLUTIONS) }),
    output: noOutput,
  },
  reinstate: {
    method: "POST",
    path: "/admin/users/:id/reinstate",
    access: "staff",
    summary: "Lift a suspension",
    input: byId,
    output: noOutput,
  },
});
