import type { ProductForm } from "@/contract/api/drop-editor.contract";
import type { Article, DropDates } from "@/contract/rules/drops";
import type { Connection, Transaction } from "@/server/platform/database";
import type { Numbered } from "@/server/platform/shared-read";
import { sql } from "@/server/platform/sql";

// Whatever locks several stock rows does so in the order of their ids, so nothing deadlocks.

export const STOCK_CONSTRAINT = "stock_not_oversold";

export interface Offer extends Article, DropDates {
  stockId: number;
  dropId: string;
  dropTitle: string;
  name: string;
  image: string;
  unitPrice: number;
  /** What is left, plus what the buyer's unpaid order holds: a new order replaces it. */
  available: number;
  isListed: boolean;
}

interface StockMove {
  stockId: number;
  qty: number;
}

/** Gives nothing for an article of a hidden drop. */
export function findOffers(
  connection: Connection,
  wanted: (Article & { userId: string })[],
): Promise<Numbered<Offer>[]> {
  return connection.rows(sql`
    select ordinality, offer.*
    from unnest((select ${wanted.map(({ userId }) => userId)}::uuid[]), (select ${wanted.map(({ productId }) => productId)}::uuid[]),
      (select ${wanted.map(({ size }) => size)}::text[])) with ordinality wanted (user_id, product_id, size),
    lateral (
      select stock.id as stock_id, product_id, size, drop_id, title as drop_title, starts_at, ends_at, name,
        images[1] as image, price_xof as unit_price, listed and not removed as is_listed,
        supply - taken + coalesce((
          select (item ->> 'qty')::integer
          from (select id, items from orders where user_id = wanted.user_id order by seq desc limit 1) latest,
            jsonb_array_elements(items) item
          where (item ->> 'stockId')::bigint = stock.id
            and (select state from purchases where id = latest.id) = 'awaiting_payment'), 0) as available
      from stock join products on products.id = product_id join drops on drops.id = drop_id
      where product_id = wanted.product_id and size = wanted.size and state = 'published' limit 1) offer`);
}

/** Taking more than is left fails the transaction on `STOCK_CONSTRAINT`. */
export function moveStock(
  tx: Transaction,
  direction: "take" | "return",
  moves: StockMove[],
): void {
  for (const { stockId, qty } of [...moves].sort(
    (a, b) => a.stockId - b.stockId,
  )) {
    tx.queue(
      sql`update stock set taken = taken + ${direction === "take" ? qty : -qty} where id = ${stockId}`,
    );
  }
}

/** For a transaction that will move stock more than once. */
export function lockStock(tx: Transaction, moves: StockMove[]): void {
  tx.queue(sql`
    select from stock where id = any(${moves.map(({ stockId }) => stockId)}) order by id for no key update`);
}

export function lockSizes(
  tx: Transaction,
  productId: string,
): Promise<{ size: string; taken: number }[]> {
  return tx.rows(
    sql`select size, taken from stock where product_id = ${productId} order by id for no key update`,
  );
}

/** A size that is left out keeps its row, which an order being placed may be about to take from. */
export function saveSupply(
  tx: Transaction,
  productId: string,
  sizes: ProductForm["sizes"],
): void {
  const names = sizes.map(({ size }) => size);
  tx.queue(sql`
    update stock set listed = false, supply = 0 where product_id = ${productId} and size <> all(${names})`);
  tx.queue(sql`
    insert into stock (product_id, size, supply)
    select ${productId}, * from unnest(${names}::text[], ${sizes.map(({ supply }) => supply)}::integer[])
    on conflict (product_id, size) do update set supply = excluded.supply, listed = true`);
}
