import {
  MAX_CALENDAR_SOURCES,
  type CalendarSource,
  type CalendarSync,
} from "@/contract/api/calendars.contract";
import { propertyRoute } from "@/contract/rules/stay-routes";
import type { Transaction } from "@/server/platform/database";
import { tryOutside } from "@/server/platform/outside-call";
import type { Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import { notify } from "../notifications/notifications.service";
import { findProperty, lockProperty } from "../properties/properties.queries";
import type { CalendarDownloader } from "./calendar-downloader.interface";
import { clashNotice, importRefused, tooManySources } from "./calendars.texts";
import { readCalendar, type CalendarReading } from "./ical";
import {
  listSources,
  recordRefresh,
  replaceSource,
  type LinkedSource,
  type Source,
} from "./sources.queries";

export const EXPORT_PATH = "/calendars";

const clashingBookings = (sources: CalendarSource[]): string[] =>
  sources.flatMap(({ clashes }) => clashes.map(({ bookingId }) => bookingId));

function warnOfClash(
  platform: Platform,
  tx: Transaction,
  property: { id: string; hostId: string; title: string },
): void {
  notify(platform, tx, {
    userId: property.hostId,
    topic: "hosting",
    text: clashNotice(property.title),
    route: propertyRoute(property.id, "sync"),
  });
}

/** An import may have taken the nights while the guest was paying. */
export async function warnIfClashing(
  platform: Platform,
  tx: Transaction,
  booking: { id: string; propertyId: string; hostId: string; title: string },
): Promise<void> {
  if (
    clashingBookings(await listSources(tx, booking.propertyId)).includes(
      booking.id,
    )
  )
    warnOfClash(platform, tx, { ...booking, id: booking.propertyId });
}

/** The host hears of each clash once, when it appears. */
function changeSources(
  platform: Platform,
  propertyId: string,
  write: (tx: Transaction) => void,
): Promise<void> {
  return platform.db.transaction(async (tx) => {
    const property = await lockProperty(tx, propertyId);
    if (!property) return;
    const known = clashingBookings(await listSources(tx, propertyId));
    write(tx);
    const sources = await listSources(tx, propertyId);
    if (sources.length > MAX_CALENDAR_SOURCES) throw tooManySources();
    if (clashingBookings(sources).some((id) => !known.includes(id)))
      warnOfClash(platform, tx, property);
  });
}

export async function downloadCalendar(
  { log }: Platform,
  download: CalendarDownloader,
  url: string,
): Promise<CalendarReading> {
  const file = await tryOutside(log, "downloading a calendar", (signal) =>
    download(url, signal),
  );
  return file instanceof Uint8Array
    ? readCalendar(file)
    : (file ?? "unreachable");
}

export function importCalendar(
  platform: Platform,
  source: Source,
  reading: CalendarReading,
): Promise<void> {
  if (typeof reading === "string")
    throw importRefused(reading, source.url ? "url" : "file");
  return changeSources(platform, source.propertyId, (tx) =>
    replaceSource(tx, source, reading),
  );
}

export async function refreshSource(
  platform: Platform,
  download: CalendarDownloader,
  source: LinkedSource,
): Promise<void> {
  const reading = await downloadCalendar(platform, download, source.url);
  await changeSources(platform, source.propertyId, (tx) =>
    recordRefresh(tx, source, reading),
  );
}

export function readSync(
  { db, settings }: Platform,
  propertyId: string,
): Promise<CalendarSync> {
  return db.transaction(async (tx) => {
    const [property, sources] = await Promise.all([
      findProperty(tx, propertyId),
      listSources(tx, propertyId),
    ]);
    return {
      exportUrl: `${settings.publicUrl}${EXPORT_PATH}/${found(property).exportToken}.ics`,
      sources,
    };
  });
}
