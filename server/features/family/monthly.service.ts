import { randomUUID } from "node:crypto";
import {
  MAX_MONTHLY_TOP_UPS,
  type MonthlyFields,
} from "@/contract/api/family.contract";
import { isSameTopUp } from "@/contract/api/topups.contract";
import { nextMonthlyDay } from "@/contract/rules/monthly";
import { dayInAbidjan, shiftDay } from "@/contract/rules/nights";
import type { Transaction } from "@/server/platform/database";
import { ownedBy, Refusal } from "@/server/platform/refusal";
import { findTopUp } from "../topups/topups.queries";
import { listMonthly, saveMonthly, type MonthlyRow } from "./monthly.queries";
import { lockFamily } from "./relatives.queries";

/**
 * A new one starts next month, so stopping and starting again never pays a month twice.
 * One that is changed keeps the month that it had yet to run in.
 */
function firstRun(
  dayOfMonth: number,
  running: MonthlyRow | undefined,
  today: string,
): string {
  if (!running) return nextMonthlyDay(dayOfMonth, today, today);
  if (running.dayOfMonth === dayOfMonth) return running.nextOn;
  const monthBefore = shiftDay(`${running.nextOn.slice(0, 7)}-01`, -1);
  return nextMonthlyDay(dayOfMonth, monthBefore, shiftDay(today, -1));
}

export async function startMonthly(
  tx: Transaction,
  userId: string,
  fields: MonthlyFields,
): Promise<{ id: string }> {
  const topUp = ownedBy(userId, await findTopUp(tx, fields.topUpId));
  if (topUp.status !== "success") {
    throw new Refusal(409, "not_repeatable", {
      fr: "Seule une opération réussie peut être répétée chaque mois.",
      en: "Only a successful operation can be repeated every month.",
    });
  }
  lockFamily(tx, userId);
  const running = await listMonthly(tx, userId);
  const twin = running.find((monthly) => isSameTopUp(monthly, topUp));
  if (!twin && running.length >= MAX_MONTHLY_TOP_UPS) {
    throw new Refusal(409, "too_many_monthly_topups", {
      fr: `Vous pouvez répéter ${MAX_MONTHLY_TOP_UPS} opérations au plus.`,
      en: `You can repeat ${MAX_MONTHLY_TOP_UPS} operations at most.`,
    });
  }
  const id = twin?.id ?? randomUUID();
  const nextOn = firstRun(fields.dayOfMonth, twin, dayInAbidjan(tx.now));
  saveMonthly(tx, { ...fields, id, userId, nextOn });
  return { id };
}
