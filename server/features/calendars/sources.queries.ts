import { randomUUID } from "node:crypto";
import { addMinutes } from "date-fns/addMinutes";
import {
  CALENDAR_REFRESH_MINUTES,
  sourceKey,
  type CalendarSource,
} from "@/contract/api/calendars.contract";
import { dayInAbidjan, type StayDates } from "@/contract/rules/nights";
import type { Connection, Transaction } from "@/server/platform/database";
import { sql } from "@/server/platform/sql";
import { dueBatch } from "@/server/platform/sweeps";
import type { CalendarReading } from "./ical";

export interface Source {
  propertyId: string;
  name: string;
  /** Null for a file. */
  url: string | null;
}

export interface LinkedSource extends Source {
  id: string;
  url: string;
}

const asMultirange = (spans: StayDates[]): string =>
  `{${spans.map(({ checkIn, checkOut }) => `[${checkIn},${checkOut})`).join(",")}}`;

const nextRefresh = (tx: Transaction): Date =>
  addMinutes(tx.now, CALENDAR_REFRESH_MINUTES);

export function listSources(
  tx: Transaction,
  propertyId: string,
): Promise<CalendarSource[]> {
  const coming = sql`nights * datemultirange(daterange(${dayInAbidjan(tx.now)}, null))`;
  return tx.rows(sql`
    select id, name, synced_at, failure, case when url is null then 'file' else 'link' end as kind,
      (select coalesce(sum(upper(span) - lower(span)), 0) from unnest(${coming}) span) as nights,
      to_json(array(
        select json_build_object('bookingId', id, 'checkIn', check_in, 'checkOut', check_out) from stay_bookings
        where property_id = ${propertyId} and status = 'confirmed' and daterange(check_in, check_out) && (${coming})
        order by check_in)) as clashes
    from calendar_sources where property_id = ${propertyId} order by name_key`);
}

export function findLinkedSource(
  connection: Connection,
  id: string,
): Promise<LinkedSource | undefined> {
  return connection.first(
    sql`select id, property_id, name, url from calendar_sources where id = ${id} and url is not null`,
  );
}

export function replaceSource(
  tx: Transaction,
  { propertyId, name, url }: Source,
  spans: StayDates[],
): void {
  tx.queue(sql`
    insert into calendar_sources (id, property_id, name, name_key, url, nights, synced_at, refresh_at)
    values (${randomUUID()}, ${propertyId}, ${name}, ${sourceKey(name)}, ${url}, ${asMultirange(spans)},
      ${tx.now}, ${url && nextRefresh(tx)})
    on conflict (property_id, name_key) do update set url = excluded.url, nights = excluded.nights,
      synced_at = excluded.synced_at, refresh_at = excluded.refresh_at, failure = null, failures_in_a_row = 0`);
}

/** A failure keeps the earlier nights. Gives nothing if the link was replaced during the download. */
export function recordRefresh(
  tx: Transaction,
  { id, url }: LinkedSource,
  reading: CalendarReading,
): Promise<{ failures: number } | undefined> {
  const changes =
    typeof reading === "string"
      ? sql`failure = ${reading}, failures_in_a_row = failures_in_a_row + 1`
      : sql`failure = null, failures_in_a_row = 0, nights = ${asMultirange(reading)}, synced_at = ${tx.now}`;
  return tx.first(sql`
    update calendar_sources set ${changes} where id = ${id} and url = ${url} returning failures_in_a_row as failures`);
}

export function deleteSource(
  tx: Transaction,
  propertyId: string,
  id: string,
): void {
  tx.queue(
    sql`delete from calendar_sources where id = ${id} and property_id = ${propertyId}`,
  );
}

export function claimDueSources(tx: Transaction): Promise<{ id: string }[]> {
  return tx.rows(sql`
    update calendar_sources set refresh_at = ${nextRefresh(tx)}
    where id = any(array(select id from calendar_sources where ${dueBatch(sql`refresh_at`, tx.now)}))
    returning id`);
}
