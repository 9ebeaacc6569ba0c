import { formatDay } from "@/contract/rules/dates";
import { expect } from "./fixtures";
import type { Phone } from "./phone";

/** Scrolls the month grid until the day is drawn, and gives its cell. */
export async function dayCell({ page }: Phone, day: string) {
  const cell = page.getByRole("checkbox", {
    name: new RegExp(`^${formatDay(day, "fr")}`),
  });
  const cells = page.getByRole("checkbox", { name: /^\d+ \S+ \d{4}/ });
  await cells.first().waitFor();
  await expect(async () => {
    if ((await cell.count()) === 0) await cells.last().scrollIntoViewIfNeeded();
    await expect(cell).toHaveCount(1, { timeout: 300 });
  }).toPass({ intervals: [50], timeout: 30_000 });
  return cell;
}

export async function tapDays(phone: Phone, ...days: string[]) {
  for (const day of days) await (await dayCell(phone, day)).click();
  phone.taps += days.length;
}
