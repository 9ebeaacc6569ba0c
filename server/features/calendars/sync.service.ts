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
import type { Notice } from "../notifications/notifications.queries";
import { notify } from "../notifications/notifications.service";
import {
  findProperty,
  lockProperty,
  type PropertyRow,
} from "../properties/properties.queries";
import type { CalendarDownloader } from "./calendar-downloader.interface";
import {
  brokenLinkNotice,
  clashNotice,
  importRefused,
  tooManySources,
} from "./calendars.texts";
import { readCalendar, type CalendarReading } from "./ical";
import {
  listSources,
  recordRefresh,
  replaceSource,
  type LinkedSource,
  type Source,
} from "./sources.queries";

export const EXPORT_PATH = "/calendars";
/** About an hour: a shorter outage is not worth a notification. */
const FAILURES_BEFORE_WARNING = 4;

const clashingBookings = (sources: CalendarSource[]): string[] =>
  sources.flatMap(({ clashes }) => clashes.map(({ bookingId }) => bookingId));

function warnHost(
  platform: Platform,
  tx: Transaction,
  property: { id: string; hostId: string },
  text: Notice["text"],
): void {
  notify(platform, tx, {
    userId: property.hostId,
    topic: "hosting",
    text,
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
    warnHost(
      platform,
      tx,
      { ...booking, id: booking.propertyId },
      clashNotice(booking.title),
    );
}

/** The host hears of each clash once, when it appears. */
function changeSources(
  platform: Platform,
  propertyId: string,
  write: (tx: Transaction, property: PropertyRow) => Promise<void> | void,
): Promise<void> {
  return platform.db.transaction(async (tx) => {
    const property = await lockProperty(tx, propertyId);
    if (!property) return;
    const known = clashingBookings(await listSources(tx, propertyId));
    await write(tx, property);
    const sources = await listSources(tx, propertyId);
    if (sources.length > MAX_CALENDAR_SOURCES) throw tooManySources();
    if (clashingBookings(sources).some((id) => !known.includes(id)))
      warnHost(platform, tx, property, clashNotice(property.title));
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
  await changeSources(platform, source.propertyId, async (tx, property) => {
    const refresh = await recordRefresh(tx, source, reading);
    if (refresh?.failures === FAILURES_BEFORE_WARNING)
      warnHost(
        platform,
        tx,
        property,
        brokenLinkNotice(property.title, source.name),
      );
  });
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
