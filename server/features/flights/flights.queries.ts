import type {
  BookedSegment,
  FlightBooking,
  FlightOffer,
} from "@/contract/api/flights.contract";
import type { Page, PageQuery } from "@/contract/page";
import type { Connection, Transaction } from "@/server/platform/database";
import { selectPage } from "@/server/platform/paging";
import { sql } from "@/server/platform/sql";
import { dueBatch } from "@/server/platform/sweeps";

const selectBookings = sql`
  select id, seq, user_id, offer_id, pnr, ticket_numbers, segments, airports, cabin, bags, passengers,
    amount as total, state, payment_id, checked_at, created_at,
    case
      when ended_at is not null then 'cancelled'
      when state = 'delivered' then 'ticketed'
      else 'pending_payment'
    end as status
  from purchases join flight_bookings using (id)`;

export function insertFlightBooking(
  tx: Transaction,
  id: string,
  offer: FlightOffer,
  passengers: FlightBooking["passengers"],
  sealedPassports: Buffer,
): void {
  const segments = offer.segments.map((segment): BookedSegment => {
    const { departAt, arriveAt } = segment;
    return {
      ...segment,
      live: { status: "scheduled", departAt, arriveAt, gate: null },
    };
  });
  const names = JSON.stringify(passengers, ["type", "surname", "givenNames"]);
  tx.queue(sql`
    insert into flight_bookings (id, offer_id, segments, airports, cabin, bags, passengers, sealed_passports)
    values (${id}, ${offer.id}, ${JSON.stringify(segments)}, ${offer.airports}, ${offer.cabin}, ${offer.bags},
      ${names}, ${sealedPassports})`);
}

export function findFlightBooking(
  connection: Connection,
  id: string,
): Promise<FlightBooking | undefined> {
  return connection.first(sql`${selectBookings} where id = ${id}`);
}

export function findSealedOrder(
  connection: Connection,
  id: string,
): Promise<{ offerId: string; sealedPassports: Buffer | null }> {
  return connection.one(
    sql`select offer_id, sealed_passports from flight_bookings where id = ${id}`,
  );
}

export function listFlightBookings(
  connection: Connection,
  userId: string,
  page: PageQuery,
): Promise<Page<FlightBooking>> {
  return selectPage(
    connection,
    page,
    sql`${selectBookings} where user_id = ${userId} and paid_at is not null`,
  );
}

export function recordTickets(
  tx: Transaction,
  id: string,
  { pnr, ticketNumbers }: { pnr: string; ticketNumbers: string[] },
  followAt: Date | null,
): void {
  tx.queue(sql`
    update flight_bookings
    set pnr = ${pnr}, ticket_numbers = ${ticketNumbers}, sealed_passports = null,
      checked_at = ${tx.now}, follow_at = ${followAt}
    where id = ${id}`);
}

/** Moves each booking's turn a little later, so one whose check fails or is lost comes round again. */
export function claimBookingsToFollow(
  tx: Transaction,
): Promise<{ id: string }[]> {
  return tx.rows(sql`
    update flight_bookings set follow_at = ${tx.now}::timestamptz + interval '5 minutes'
    where id = any(array(select id from flight_bookings where ${dueBatch(sql`follow_at`, tx.now)}))
    returning id`);
}

export function recordLiveStatus(
  tx: Transaction,
  id: string,
  segments: BookedSegment[],
  checkedAt: Date,
  followAt: Date | null,
): void {
  tx.queue(sql`
    update flight_bookings set segments = ${JSON.stringify(segments)}, checked_at = ${checkedAt}, follow_at = ${followAt}
    where id = ${id}`);
}

export async function stopFollowing(
  connection: Connection,
  id: string,
): Promise<void> {
  await connection.run(
    sql`update flight_bookings set follow_at = null where id = ${id}`,
  );
}

export function anonymiseFlightBookings(tx: Transaction, userId: string): void {
  tx.queue(sql`
    update flight_bookings
    set passengers = '[]', sealed_passports = null, pnr = null, ticket_numbers = '{}', follow_at = null
    where id in (select id from purchases where user_id = ${userId})`);
}
