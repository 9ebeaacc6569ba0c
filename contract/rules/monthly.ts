import { dayInAbidjan } from "./nights";

/**
 * The next day for a monthly top-up: after `today`, and in a later month than `lastOn`.
 * A short month uses its last day.
 */
export function nextMonthlyDay(
  dayOfMonth: number,
  lastOn: string,
  today: string,
): string {
  const last = new Date(lastOn);
  const year = last.getUTCFullYear();
  for (let month = last.getUTCMonth() + 1; ; month++) {
    const monthEnd = Date.UTC(year, month + 1, 0);
    const day = dayInAbidjan(
      new Date(Math.min(Date.UTC(year, month, dayOfMonth), monthEnd)),
    );
    if (day > today) return day;
  }
}
