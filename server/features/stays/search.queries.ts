import { MAX_NIGHTLY_XOF } from "@/contract/api/properties.contract";
import {
  NEARBY_KM,
  type StayResult,
  type StaySearch,
} from "@/contract/api/stays.contract";
import type { Page } from "@/contract/page";
import { countNights } from "@/contract/rules/nights";
import type { Pin } from "@/contract/rules/pin";
import { priceStay } from "@/contract/rules/stay-price";
import { placeKey, readPlace } from "@/contract/rules/towns";
import type { Connection } from "@/server/platform/database";
import { sql, type Statement } from "@/server/platform/sql";
import { isFree, subtotalOf } from "../calendars/calendars.queries";
import { hasBlocked } from "../moderation/blocks.queries";
import { isShownTo, publicColumns } from "../properties/properties.queries";

/** So near the equator, a degree is as long in both directions to within 2%. */
const KM_PER_DEGREE = 111;

/** An order that an index gives, so that a search reads homes only until its page is full. */
interface Ranking {
  rank: Statement;
  scope: Statement;
  order: Statement;
}

function byUsualPrice(city: string): Ranking {
  return {
    rank: sql`nightly_xof`,
    scope: sql`city_key = ${placeKey(city)}`,
    order: sql`nightly_xof, seq`,
  };
}

function byDistance({ lat, lng }: Pin): Ranking {
  const centre = sql`point(${lng}, ${lat})`;
  return {
    rank: sql`area <-> ${centre}`,
    scope: sql`area <@ circle(${centre}, ${NEARBY_KM / KM_PER_DEGREE})`,
    order: sql`rank`,
  };
}

function isWithinBudget(search: StaySearch): Statement {
  const { minPrice = 0, maxPrice = MAX_NIGHTLY_XOF } = search;
  if (minPrice === 0 && maxPrice === MAX_NIGHTLY_XOF) return sql`true`;
  const nights = countNights(search);
  return sql`${subtotalOf(search)} <@ int8range(${minPrice * nights}, ${maxPrice * nights}, '[]')`;
}

/**
 * The parts of the price index to read. A home whose usual price is under the minimum can match
 * only through dearer nights on these dates, which that index can rule out by itself.
 */
function priceBands({
  minPrice,
  near,
  checkIn,
  checkOut,
}: StaySearch): Statement[] {
  if (!minPrice) return [sql`true`];
  const canBeDearEnough = sql`highest_xof >= ${minPrice}`;
  if (near) return [canBeDearEnough];
  return [
    sql`nightly_xof < ${minPrice} and ${canBeDearEnough} and first_priced_night < ${checkOut} and last_priced_night >= ${checkIn}`,
    sql`nightly_xof >= ${minPrice}`,
  ];
}

type Row = Omit<StayResult, "total" | "fee" | "distanceKm"> & {
  rank: number;
  seq: number;
  subtotal: number;
};

export async function searchStays(
  connection: Connection,
  guestId: string,
  search: StaySearch,
): Promise<Page<StayResult>> {
  const { near, guests, amenities, maxPrice, limit } = search;
  const { city, commune } = readPlace(search.city ?? "", search.commune);
  const { rank, scope, order } = near ? byDistance(near) : byUsualPrice(city);
  const [afterRank = 0, afterSeq = 0] =
    search.cursor?.split("_").map(Number) ?? [];

  // `case` fixes the order of the costly tests, so that a taken home costs one probe.
  const firstMatches = (band: Statement): Statement => sql`(
    select *, ${rank} as rank from properties
    where status = 'verified' and ${scope} and ${band} and capacity >= ${guests}
      ${search.cursor ? sql`and (${rank}, seq) > (${near ? afterRank : Math.trunc(afterRank)}, ${afterSeq})` : sql``}
      ${commune ? sql`and commune_key = ${placeKey(commune)}` : sql``}
      ${maxPrice === undefined ? sql`` : sql`and lowest_xof <= ${maxPrice}`}
      ${amenities.length > 0 ? sql`and amenities @> ${amenities}` : sql``}
      and case when ${isFree(search, guestId)} and ${isWithinBudget(search)}
        then ${isShownTo(guestId)} and not ${hasBlocked(guestId, sql`host_id`)} end
    order by ${order} fetch first (${limit + 1}) rows with ties)`;
  const matches = priceBands(search)
    .map(firstMatches)
    .reduce((all, next) => sql`${all} union all ${next}`);

  const rows = await connection.rows<Row>(sql`
    select ${publicColumns}, rank, seq, ${subtotalOf(search)} as subtotal from (${matches}) properties
    order by rank, seq limit ${limit + 1}`);

  const last = rows[limit] && rows[limit - 1];
  return {
    items: rows.slice(0, limit).map((row) => ({
      ...row,
      ...priceStay(row.subtotal),
      distanceKm: near ? Math.round(row.rank * KM_PER_DEGREE * 10) / 10 : null,
    })),
    nextCursor: last ? `${last.rank}_${last.seq}` : null,
  };
}
