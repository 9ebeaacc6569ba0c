import {
  moderationEvents,
  type Report,
  type ReportFile,
  type Resolution,
} from "@/contract/api/moderation.contract";
import type { Transaction } from "@/server/platform/database";
import type { Platform } from "@/server/platform/platform.interface";
import { createRateLimit } from "@/server/platform/rate-limit";
import { found, Refusal } from "@/server/platform/refusal";
import { endAllSessions } from "../auth/sessions.service";
import { setSuspendedAt } from "../users/users.queries";
import type { ReportTargets } from "./report-target.interface";
import {
  countReporters,
  findReport,
  insertReport,
  resolveReports,
  type NewReport,
} from "./reports.queries";

const REFUSALS = {
  own_item: {
    fr: "Vous ne pouvez pas vous signaler vous-même.",
    en: "You cannot report yourself.",
  },
  own_report: {
    fr: "Ce signalement vous vise : un collègue doit le traiter.",
    en: "This report is about you, so a colleague must handle it.",
  },
  already_resolved: {
    fr: "Ce signalement a déjà été traité.",
    en: "This report has already been handled.",
  },
  not_removable: {
    fr: "Un compte ne se retire pas : suspendez-le.",
    en: "An account cannot be removed: suspend it.",
  },
  staff_account: {
    fr: "Retirez d’abord à ce compte son rôle dans l’équipe.",
    en: "First take this account's staff role away.",
  },
};

const refuse = (code: keyof typeof REFUSALS): Refusal =>
  new Refusal(409, code, REFUSALS[code]);

/** Lets later features end what a suspended account has under way. */
export type SuspensionListener = (
  tx: Transaction,
  userId: string,
) => Promise<void>;

interface Reports {
  submit(report: NewReport): Promise<Report>;
  readFile(id: string): Promise<ReportFile>;
  resolve(id: string, resolution: Resolution, staffId: string): Promise<void>;
}

export function createReports(
  platform: Platform,
  targets: ReportTargets,
  onSuspension: SuspensionListener,
): Reports {
  const { db, sockets } = platform;
  const limit = createRateLimit(platform, "reports", {
    times: 60,
    perMinutes: 60,
  });

  async function suspend(tx: Transaction, userId: string): Promise<void> {
    // First, since a payment locks its purchase and then its user.
    await onSuspension(tx, userId);
    if (!(await setSuspendedAt(tx, userId, tx.now)))
      throw refuse("staff_account");
    endAllSessions(platform, tx, userId);
  }

  return {
    async submit(request) {
      const { reporterId, targetType, targetId } = request;
      await limit.spend(reporterId);
      return db.transaction(async (tx) => {
        const authorId = found(
          await targets[targetType].findAuthor(tx, targetId, reporterId),
        );
        if (authorId === reporterId) throw refuse("own_item");
        const report = await insertReport(tx, request, authorId);
        await targets[targetType].hide?.(tx, report);
        tx.afterCommit(() =>
          sockets.publish(reporterId, moderationEvents.viewChanged, {}),
        );
        return report;
      });
    },

    async readFile(id) {
      const report = found(await findReport(db, id));
      const [context, reporters] = await Promise.all([
        targets[report.targetType].readContext(db, report),
        countReporters(db, report.authorId),
      ]);
      return { ...report, ...reporters, context };
    },

    resolve: (id, resolution, staffId) =>
      db.transaction(async (tx) => {
        const report = found(await findReport(tx, id));
        if (report.authorId === staffId) throw refuse("own_report");
        if (!(await resolveReports(tx, report, resolution)))
          throw refuse("already_resolved");
        if (resolution === "suspended") await suspend(tx, report.authorId);
        if (resolution === "removed") {
          const { remove } = targets[report.targetType];
          if (!remove) throw refuse("not_removable");
          await remove(tx, report, staffId);
        }
      }),
  };
}
