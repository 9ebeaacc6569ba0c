import { repeatRoute } from "@/contract/api/family.contract";
import { inEachLanguage } from "@/contract/language";
import { formatXof } from "@/contract/rules/money";
import { nextMonthlyDay } from "@/contract/rules/monthly";
import { dayInAbidjan } from "@/contract/rules/nights";
import type { Job } from "@/server/platform/jobs";
import type { Platform } from "@/server/platform/platform.interface";
import { available, Refusal } from "@/server/platform/refusal";
import type { Notice } from "../notifications/notifications.queries";
import { notify } from "../notifications/notifications.service";
import type { Purchases } from "../purchases/purchases.service";
import type { TopUps } from "../topups/topups.service";
import { payerTexts } from "./family.texts";
import {
  findMonthly,
  moveMonthlyOn,
  runTimeOn,
  type MonthlyRow,
} from "./monthly.queries";

export const monthlyJob: Job<{ id: string }> = { name: "family_monthly" };

async function payFromBalance(
  purchases: Purchases,
  topUps: TopUps | undefined,
  { id, userId, nextOn, kind, target, operator, bundleId, amount }: MonthlyRow,
): Promise<undefined> {
  // One key a month: however often this runs, it finds the same purchase and the same payment.
  const key = `monthly ${id} ${nextOn.slice(0, 7)}`;
  const buyer = { user: { id: userId }, requestKey: { key, hash: key } };
  // The amount is sent for a bundle too, so a new price is refused and never paid unasked.
  const topUp = await available(topUps).reserve(
    buyer,
    { kind, target, operator, amount, bundleId: bundleId ?? undefined },
    "app",
  );
  await purchases.pay(buyer, {
    method: "balance",
    purpose: "topup",
    targetId: topUp.id,
    amount,
    language: "fr",
    returnUrl: "",
  });
}

function noticeFor(
  { userId, topUpId, description, relativeName, amount }: MonthlyRow,
  refusal: Refusal | undefined,
): Notice {
  return {
    userId,
    // A skipped payment must be heard of, even with family notifications off.
    topic: refusal ? "payments" : "family",
    route: repeatRoute(topUpId),
    text: inEachLanguage((language) => {
      const t = payerTexts[language];
      const { title, detail } = description[language];
      const name = `${title} · ${relativeName ?? detail} · ${formatXof(amount, language)}`;
      return refusal
        ? t.skipped(name, refusal.text[language])
        : t.reminder(name);
    }),
  };
}

/** Pays or reminds, then moves on to the next month. Safe to repeat, even at the same time. */
export async function runMonthly(
  platform: Platform,
  purchases: Purchases,
  topUps: TopUps | undefined,
  id: string,
): Promise<void> {
  const { db, clock } = platform;
  const monthly = await findMonthly(db, id);
  if (!monthly || runTimeOn(monthly.nextOn) > clock.now()) return;
  const { isAutomatic, dayOfMonth, nextOn } = monthly;
  const today = dayInAbidjan(clock.now());

  const refusal = isAutomatic
    ? await payFromBalance(purchases, topUps, monthly).catch(
        (error: unknown) => {
          if (error instanceof Refusal) return error;
          throw error;
        },
      )
    : undefined;
  // A supplier that is down gets the rest of the day.
  if (refusal?.status === 503 && today === nextOn) return;

  await db.transaction(async (tx) => {
    const next = nextMonthlyDay(dayOfMonth, nextOn, today);
    if ((await moveMonthlyOn(tx, monthly, next)) && (refusal || !isAutomatic))
      notify(platform, tx, noticeFor(monthly, refusal));
  });
}
