import type { HostDay } from "@/contract/api/calendars.contract";
import {
  HORIZON_DAYS,
  listNights,
  type StayDates,
} from "@/contract/rules/nights";
import type { Connection, Transaction } from "@/server/platform/database";
import { sql, type Statement } from "@/server/platform/sql";
import { refreshPriceBounds } from "../properties/properties.queries";

const rangeOf = ({ checkIn, checkOut }: StayDates): Statement =>
  sql`daterange(${checkIn}, ${checkOut})`;

export const isNightOf = ({ checkIn, checkOut }: StayDates): Statement =>
  sql`night >= ${checkIn} and night < ${checkOut}`;

/** A guest's own unpaid hold never stands in their way: booking again replaces it. */
const isNotHeldBy = (guestId: string | null): Statement => sql`
  booking_id <> all(array(select id from stay_bookings where guest_id = ${guestId} and status = 'pending_payment'))`;

/**
 * Whether the row of `properties` is free. `offset 0` keeps each test an index probe for one
 * home, where the planner might read the nights of all homes to join them.
 */
export function isFree(dates: StayDates, guestId: string | null): Statement {
  return sql`
    not blocked_nights && ${rangeOf(dates)}
    and not exists (
      select from booked_nights where property_id = properties.id and ${isNightOf(dates)} and ${isNotHeldBy(guestId)} offset 0)
    and not exists (
      select from calendar_sources where property_id = properties.id and nights && ${rangeOf(dates)} offset 0)`;
}

/** The sum of the nightly prices of the row of `properties`. */
export function subtotalOf(dates: StayDates): Statement {
  return sql`(
    select nightly_xof * (${dates.checkOut}::date - ${dates.checkIn}::date - count(*)) + coalesce(sum(price_xof), 0)
    from night_prices where property_id = properties.id and ${isNightOf(dates)})`;
}

export function listDays(
  connection: Connection,
  propertyId: string,
  today: string,
  guestId: string | null,
): Promise<HostDay[]> {
  return connection.rows(sql`
    with coming as (
      select ${today}::date + ahead as night from generate_series(0, ${HORIZON_DAYS}::integer) ahead
    ), priced as (
      select night, price_xof from night_prices where property_id = ${propertyId} and night >= ${today}
    ), booked as (
      select night, booking_id from booked_nights
      where property_id = ${propertyId} and night >= ${today} and ${isNotHeldBy(guestId)}
    ), blocked as (
      select night from coming where night <@ (select blocked_nights from properties where id = ${propertyId})
    ), imported as (
      select night, array_agg(name order by name) as names
      from coming join calendar_sources on night <@ nights where property_id = ${propertyId} group by night
    )
    select ${propertyId}::uuid as property_id, night as date, price_xof, booking_id,
      blocked.night is not null as blocked, coalesce(names, '{}') as imported_from,
      num_nonnulls(booking_id, blocked.night, names) = 0 as available
    from priced full join booked using (night) full join blocked using (night) full join imported using (night)
    order by night`);
}

export async function countBookedNights(
  connection: Connection,
  propertyId: string,
  dates: StayDates,
): Promise<number> {
  return connection.run(
    sql`select from booked_nights where property_id = ${propertyId} and ${isNightOf(dates)}`,
  );
}

export function setBlocked(
  tx: Transaction,
  propertyId: string,
  dates: StayDates,
  isBlocked: boolean,
): void {
  tx.queue(sql`
    update properties set blocked_nights = blocked_nights ${isBlocked ? sql`+` : sql`-`} datemultirange(${rangeOf(dates)})
    where id = ${propertyId}`);
}

export function setNightPrices(
  tx: Transaction,
  propertyId: string,
  dates: StayDates,
  priceXof: number | null,
): void {
  tx.queue(
    sql`delete from night_prices where property_id = ${propertyId} and ${isNightOf(dates)}`,
  );
  if (priceXof !== null) {
    tx.queue(sql`
      insert into night_prices (property_id, night, price_xof)
      select ${propertyId}, unnest(${listNights(dates)}::date[]), ${priceXof}`);
  }
  refreshPriceBounds(tx, propertyId);
}

/** The draft follows, or submitting it would bring the old price back. */
export function setUsualPrice(
  tx: Transaction,
  propertyId: string,
  priceXof: number,
): void {
  tx.queue(sql`
    update properties set nightly_xof = ${priceXof}, draft = draft || ${{ nightlyXof: String(priceXof) }}
    where id = ${propertyId}`);
  refreshPriceBounds(tx, propertyId);
}

export interface ExportedSpan extends StayDates {
  uid: string;
}

/** Imported blocks are left out: sent back to where they came from, they could never be lifted. */
export async function findExport(
  connection: Connection,
  token: string,
  today: string,
): Promise<ExportedSpan[] | undefined> {
  const property = await connection.first<{ id: string }>(
    sql`select id from properties where export_token = ${token}`,
  );
  return (
    property &&
    connection.rows(sql`
    select id::text as uid, check_in, check_out from stay_bookings
    where property_id = ${property.id} and check_out >= ${today} and status = 'confirmed'
    union all
    select id || '-' || lower(span), lower(span), upper(span) from properties, unnest(blocked_nights) span
    where id = ${property.id} and upper(span) >= ${today}
    order by check_in`)
  );
}

export function renewExportToken(tx: Transaction, propertyId: string): void {
  tx.queue(
    sql`update properties set export_token = default where id = ${propertyId}`,
  );
}

export function forgetCalendars(tx: Transaction, hostId: string): void {
  tx.queue(sql`
    with own as (update properties set export_token = default, blocked_nights = '{}' where host_id = ${hostId} returning id)
    delete from calendar_sources where property_id in (select id from own)`);
}
