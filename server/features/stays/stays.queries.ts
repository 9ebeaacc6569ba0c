import type {
  BookingRequest,
  StayBooking,
} from "@/contract/api/stays.contract";
import type { Page, PageQuery } from "@/contract/page";
import { departureTime, listNights } from "@/contract/rules/nights";
import type { StayPrice } from "@/contract/rules/stay-price";
import type { Party } from "@/contract/rules/stay-routes";
import type { Place } from "@/contract/rules/towns";
import type { Connection, Transaction } from "@/server/platform/database";
import { selectPage } from "@/server/platform/paging";
import { sql, type Statement } from "@/server/platform/sql";
import { isFree, isNightOf, subtotalOf } from "../calendars/calendars.queries";
import { isBookable } from "../properties/properties.queries";
import {
  selectPurchases,
  type PurchaseRow,
} from "../purchases/purchases.queries";

export interface Offer extends Place {
  hostId: string;
  title: string;
  rules: string;
  capacity: number;
  subtotal: number;
  isFree: boolean;
}

/** With a `guestId`, that guest's unpaid holds count as free. */
export function findOffer(
  connection: Connection,
  request: BookingRequest,
  guestId: string | null,
): Promise<Offer | undefined> {
  return connection.first(sql`
    select host_id, title, city, commune, rules, capacity,
      ${subtotalOf(request)} as subtotal, (${isFree(request, guestId)}) as is_free
    from properties where id = ${request.propertyId} and ${isBookable}`);
}

export function insertBooking(
  tx: Transaction,
  { id, userId }: { id: string; userId: string },
  booking: BookingRequest & Offer & StayPrice,
): void {
  tx.queue(sql`
    insert into stay_bookings (id, property_id, guest_id, host_id, check_in, check_out, ends_at, guests, total, fee, rules)
    values (${id}, ${booking.propertyId}, ${userId}, ${booking.hostId}, ${booking.checkIn}, ${booking.checkOut},
      ${departureTime(booking.checkOut)}, ${booking.guests}, ${booking.total}, ${booking.fee}, ${booking.rules})`);
  tx.queue(sql`
    insert into booked_nights (property_id, night, booking_id)
    select ${booking.propertyId}, unnest(${listNights(booking)}::date[]), ${id}`);
}

function selectBookings(now: Date): Statement {
  const isOver = sql`ends_at <= ${now}`;
  return sql`
    select booking.id, booking.seq, property_id, guest_id, booking.host_id, check_in, check_out, guests, total, fee,
      booking.rules, cancelled_by, payment_id, receipt_no, title, city, commune, media -> 0 ->> 'url' as cover_url,
      (select name from users where id = guest_id) as guest_name,
      (select name from users where id = booking.host_id) as host_name,
      case when booking.status = 'confirmed' and ${isOver} then 'completed' else booking.status end as status,
      case when booking.status = 'confirmed' and not ${isOver}
        then json_build_object('address', address, 'notes', arrival_notes, 'lat', lat, 'lng', lng) end as arrival,
      case state when 'refunding' then 'in_progress' when 'refunded' then 'done' end as refund
    from stay_bookings booking
      join purchases on purchases.id = booking.id
      join properties on properties.id = property_id`;
}

export function findBooking(
  connection: Connection,
  id: string,
  now: Date,
): Promise<StayBooking | undefined> {
  return connection.first(sql`${selectBookings(now)} where booking.id = ${id}`);
}

const PARTY_COLUMNS: Record<Party, Statement> = {
  guest: sql`booking.guest_id`,
  host: sql`booking.host_id`,
};

export function listPaidBookings(
  connection: Connection,
  { party, userId }: { party: Party; userId: string },
  page: PageQuery,
  now: Date,
): Promise<Page<StayBooking>> {
  return selectPage(
    connection,
    page,
    sql`${selectBookings(now)} where ${PARTY_COLUMNS[party]} = ${userId} and confirmed_at is not null`,
  );
}

export function findComingStay(
  tx: Transaction,
  userId: string,
): Promise<StayBooking | undefined> {
  return tx.first(sql`
    ${selectBookings(tx.now)}
    where (guest_id = ${userId} or booking.host_id = ${userId}) and booking.status = 'confirmed' and ends_at > ${tx.now}
    order by check_in limit 1`);
}

export function listOverlappingHolds(
  tx: Transaction,
  guestId: string,
  request: BookingRequest,
): Promise<{ id: string }[]> {
  return tx.rows(sql`
    select id from stay_bookings
    where guest_id = ${guestId} and status = 'pending_payment' and property_id = ${request.propertyId}
      and check_in < ${request.checkOut} and check_out > ${request.checkIn}`);
}

export type HoldScope = { propertyId: string } | { hostId: string };

export function lockHolds(
  tx: Transaction,
  scope: HoldScope,
): Promise<PurchaseRow[]> {
  const isInScope =
    "hostId" in scope
      ? sql`host_id = ${scope.hostId}`
      : sql`property_id = ${scope.propertyId}`;
  return tx.rows(sql`
    ${selectPurchases} where id in (select id from stay_bookings where ${isInScope} and status = 'pending_payment')
    order by seq for no key update`);
}

export function markConfirmed(tx: Transaction, id: string): void {
  tx.queue(
    sql`update stay_bookings set status = 'confirmed', confirmed_at = ${tx.now} where id = ${id}`,
  );
}

/** Frees the nights. Whoever cancelled first stays on record. */
export function markCancelled(
  tx: Transaction,
  booking: StayBooking,
  by: StayBooking["cancelledBy"],
): void {
  tx.queue(sql`
    update stay_bookings set status = 'cancelled', cancelled_by = coalesce(cancelled_by, ${by}) where id = ${booking.id}`);
  tx.queue(sql`
    delete from booked_nights where property_id = ${booking.propertyId} and ${isNightOf(booking)} and booking_id = ${booking.id}`);
}

/** A title or a house rule can name its host, and the guests' records quote both. */
export function eraseListingCopies(tx: Transaction, hostId: string): void {
  tx.queue(sql`update stay_bookings set rules = '' where host_id = ${hostId}`);
  tx.queue(sql`
    with retitled as (
      update purchases
      set description = jsonb_set(jsonb_set(purchases.description, '{fr,title}', to_jsonb(city)), '{en,title}', to_jsonb(city))
      from stay_bookings booking join properties on properties.id = property_id
      where purchases.id = booking.id and booking.host_id = ${hostId} and purchases.description #>> '{fr,title}' <> city
      returning purchases.id, user_id)
    delete from notifications using retitled
    where notifications.user_id = retitled.user_id and route like '%/' || retitled.id`);
}
