import { shiftDay } from "@/contract/rules/nights";

export interface Month {
  /** `YYYY-MM-01`. */
  firstDay: string;
  /** Monday first. Days of the months around it are null. */
  weeks: (string | null)[][];
}

const firstOfMonth = (day: string): string => `${day.slice(0, 8)}01`;

function layOut(firstDay: string): Month {
  const isInMonth = (day: string): boolean => firstOfMonth(day) === firstDay;
  const weeks: Month["weeks"] = [];
  let monday = shiftDay(firstDay, -((new Date(firstDay).getUTCDay() + 6) % 7));
  do {
    const days = [0, 1, 2, 3, 4, 5, 6].map((offset) =>
      shiftDay(monday, offset),
    );
    weeks.push(days.map((day) => (isInMonth(day) ? day : null)));
    monday = shiftDay(monday, 7);
  } while (isInMonth(monday));
  return { firstDay, weeks };
}

export function listMonths(from: string, to: string): Month[] {
  const months: Month[] = [];
  for (
    let first = firstOfMonth(from);
    first <= to;
    first = firstOfMonth(shiftDay(first, 31))
  )
    months.push(layOut(first));
  return months;
}
