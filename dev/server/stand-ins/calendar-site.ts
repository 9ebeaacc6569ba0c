import { dayInAbidjan, shiftDay } from "@/contract/rules/nights";
import type { CalendarDownloader } from "@/server/features/calendars/calendar-downloader.interface";
import { writeCalendar } from "@/server/features/calendars/ical";
import type { Clock } from "@/server/platform/clock";

export const SAMPLE_CALENDAR_URL =
  "https://calendars.somogo.test/elsewhere.ics";

/** Stands in for another booking site, which has one link and two stays that slide with the days. */
export function standInCalendarSite(clock: Clock): CalendarDownloader {
  return async (url) => {
    if (url !== SAMPLE_CALENDAR_URL) throw new Error("No such calendar");
    const today = dayInAbidjan(clock.now());
    const spans = [12, 20].map((ahead) => ({
      uid: `elsewhere-${ahead}`,
      checkIn: shiftDay(today, ahead),
      checkOut: shiftDay(today, ahead + 3),
    }));
    return Buffer.from(writeCalendar(spans, clock.now()));
  };
}
