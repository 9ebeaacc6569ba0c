import type {
  Drop,
  ListedDrop,
  ProductPage,
} from "@/contract/api/drops.contract";
import {
  dropStatus,
  type DropDates,
  type DropStatus,
} from "@/contract/rules/drops";
import type { Connection } from "@/server/platform/database";
import { sql } from "@/server/platform/sql";

export function withStatus<Row extends DropDates>(
  drop: Row,
  now: Date,
): Row & { status: DropStatus } {
  return { ...drop, status: dropStatus(drop, now) };
}

/** For `json_build_object`. */
export const productFields = sql`
  'id', products.id, 'dropId', drop_id, 'name', name, 'images', images, 'priceXof', price_xof`;

const stockBySize = sql`
  'stockBySize', (select json_object_agg(size, supply - taken order by id) from stock where product_id = products.id and listed)`;

export async function listCurrentDrops(
  connection: Connection,
  now: Date,
): Promise<ListedDrop[]> {
  const drops = await connection.rows<Omit<ListedDrop, "status">>(sql`
    select drops.id, title, starts_at, ends_at,
      json_agg(json_build_object(${productFields}, ${stockBySize}) order by products.seq) as products
    from drops join products on drop_id = drops.id and not removed
    where state = 'published' and coalesce(ends_at, 'infinity') > ${now}
    group by drops.id
    order by ends_at is null, greatest(starts_at, ${now}), drops.seq desc`);
  return drops.map((drop) => withStatus(drop, now));
}

export async function findProductPage(
  connection: Connection,
  id: string,
  now: Date,
): Promise<ProductPage | undefined> {
  const row = await connection.first<
    Omit<Drop, "status"> & { product: Omit<ProductPage, "drop"> }
  >(sql`
    select drops.id, title, starts_at, ends_at,
      json_build_object(${productFields}, ${stockBySize}, 'description', description) as product
    from products join drops on drops.id = drop_id
    where products.id = ${id} and not removed and state = 'published'`);
  return row && { ...row.product, drop: withStatus(row, now) };
}
