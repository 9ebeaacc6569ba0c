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

function priceFilter(search: StaySearch): Statement {
  const { minPrice = 0, maxPrice = MAX_NIGHTLY_XOF } = search;
  if (minPrice === 0 && maxPrice === MAX_NIGHTLY_XOF) return sql``;
  const nights = countNights(search);
  return sql`
    and highest_xof >= ${minPrice} and lowest_xof <= ${maxPrice}
    and ${subtotalOf(search)} <@ int8range(${minPrice * nights}, ${maxPrice * nights}, '[]')`;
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
  const { near, guests, amenities, limit } = search;
  const { city, commune } = readPlace(search.city ?? "", search.commune);
  const { rank, scope, order } = near ? byDistance(near) : byUsualPrice(city);
  const [afterRank = -1, afterSeq = 0] =
    search.cursor?.split("_").map(Number) ?? [];

  const rows = await connection.rows<Row>(sql`
    select ${publicColumns}, rank, seq, ${subtotalOf(search)} as subtotal from (
      select *, ${rank} as rank from properties
      where ${scope} and (${rank}, seq) > (${near ? afterRank : Math.trunc(afterRank)}, ${afterSeq})
        and capacity >= ${guests}
        ${commune ? sql`and commune_key = ${placeKey(commune)}` : sql``}
        ${amenities.length > 0 ? sql`and amenities @> ${amenities}` : sql``}
        and ${isFree(search, guestId)} ${priceFilter(search)}
        and ${isShownTo(guestId)} and not ${hasBlocked(guestId, sql`host_id`)}
      order by ${order} fetch first (${limit + 1}) rows with ties
    ) properties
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
