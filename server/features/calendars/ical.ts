import ICAL from "ical.js";
import type { ImportFailure } from "@/contract/api/calendars.contract";
import { dayField } from "@/contract/fields";
import { shiftDay, type StayDates } from "@/contract/rules/nights";
import type { ExportedSpan } from "./calendars.queries";

// Some exporters write all-day dates without `VALUE=DATE`.
ICAL.design.strict = false;

export type CalendarReading = StayDates[] | ImportFailure;

function listEvents(text: string): ICAL.Component[] | undefined {
  try {
    const lines = text.split(/[\r\n]+/).map((line) => line.trimEnd());
    const parsed = ICAL.parse(lines.join("\n"));
    const roots: ICAL.Component[] = (
      typeof parsed[0] === "string" ? [parsed] : parsed
    ).map((root: unknown[]) => new ICAL.Component(root));
    const isCalendar =
      roots.length > 0 && roots.every(({ name }) => name === "vcalendar");
    return isCalendar
      ? roots.flatMap((root) => root.getAllSubcomponents("vevent"))
      : undefined;
  } catch {
    return undefined;
  }
}

/** The day as written, whatever its time zone. The library would roll 31 February over to March. */
function dayOf(event: ICAL.Component, property: string): string {
  return dayField.parse(
    String(event.getFirstProperty(property)?.toJSON()[3]).slice(0, 10),
  );
}

function lastDayOf(event: ICAL.Component, checkIn: string): string {
  if (event.hasProperty("dtend")) return dayOf(event, "dtend");
  const start = event.getFirstPropertyValue("dtstart");
  const duration = event.getFirstPropertyValue("duration");
  if (!(start instanceof ICAL.Time && duration instanceof ICAL.Duration))
    return checkIn;
  const hours = start.hour + start.minute / 60 + duration.toSeconds() / 3600;
  return dayField.parse(shiftDay(checkIn, Math.floor(hours / 24)));
}

/** An event's last day stays free, as a check-out does, but every event takes at least one night. */
function nightsOf(event: ICAL.Component): StayDates {
  const checkIn = dayOf(event, "dtstart");
  const end = lastDayOf(event, checkIn);
  if (end < checkIn) throw new RangeError("An event ends before it starts");
  return { checkIn, checkOut: end === checkIn ? shiftDay(checkIn, 1) : end };
}

/** Only dates are read. Titles, which can name guests, mean "taken" whatever they say. */
export function readCalendar(file: Uint8Array): CalendarReading {
  const events = listEvents(new TextDecoder().decode(file))?.filter(
    (event) =>
      !/^cancelled/i.test(String(event.getFirstPropertyValue("status"))),
  );
  if (!events) return "not_a_calendar";
  if (
    events.some(
      (event) => event.hasProperty("rrule") || event.hasProperty("rdate"),
    )
  )
    return "repeating";
  try {
    return events.map(nightsOf);
  } catch {
    return "bad_dates";
  }
}

export function writeCalendar(spans: ExportedSpan[], now: Date): string {
  const calendar = new ICAL.Component("vcalendar");
  calendar.addPropertyWithValue("version", "2.0");
  calendar.addPropertyWithValue("prodid", "-//Somogo//Stays//EN");
  for (const { uid, checkIn, checkOut } of spans) {
    const event = new ICAL.Component("vevent");
    event.addPropertyWithValue("uid", `${uid}@somogo`);
    event.addPropertyWithValue("dtstamp", ICAL.Time.fromJSDate(now, true));
    event.addPropertyWithValue("dtstart", ICAL.Time.fromDateString(checkIn));
    event.addPropertyWithValue("dtend", ICAL.Time.fromDateString(checkOut));
    event.addPropertyWithValue("summary", "Somogo (Not available)");
    calendar.addSubcomponent(event);
  }
  return `${calendar.toString()}\r\n`;
}
