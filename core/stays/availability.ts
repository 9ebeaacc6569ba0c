import type { Stay } from "@/contract/api/stays.contract";
import { inEachLanguage, type Localized } from "@/contract/language";
import { formatDay } from "@/contract/rules/dates";
import {
  findDatesProblem,
  listNights,
  type StayDates,
} from "@/contract/rules/nights";

export interface Availability {
  isTaken(night: string): boolean;
  priceOf(night: string): number;
}

export function availabilityOf({
  days,
  nightlyXof,
}: Pick<Stay, "days" | "nightlyXof">): Availability {
  const byDate = new Map(days.map((day) => [day.date, day]));
  return {
    isTaken: (night) => byDate.get(night)?.available === false,
    priceOf: (night) => byDate.get(night)?.priceXof ?? nightlyXof,
  };
}

/** Why these dates cannot be booked. */
export function findObstacle(
  dates: StayDates,
  availability: Availability | undefined,
  today: string,
): Localized | undefined {
  const problem = findDatesProblem(dates, today);
  if (problem) return problem.text;
  const night = availability && listNights(dates).find(availability.isTaken);
  if (!night) return undefined;
  const named = inEachLanguage((language) =>
    formatDay(night, language, "dayMonth"),
  );
  return {
    fr: `La nuit du ${named.fr} n’est pas libre. Choisissez d’autres dates.`,
    en: `The night of ${named.en} is not free. Choose other dates.`,
  };
}
