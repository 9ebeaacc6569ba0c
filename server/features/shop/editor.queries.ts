import type {
  DropForm,
  ManagedDrop,
  ProductForm,
} from "@/contract/api/drop-editor.contract";
import type { Page, PageQuery } from "@/contract/page";
import type { Connection, Transaction } from "@/server/platform/database";
import { selectPage } from "@/server/platform/paging";
import { sql, type Statement } from "@/server/platform/sql";
import { productFields } from "./catalogue.queries";

type DropRow = Omit<ManagedDrop, "status">;
type Written = Promise<{ id: string } | undefined>;

const selectDrops = sql`
  select id, seq, title, starts_at, ends_at, state = 'published' as published, array(
    select json_build_object(${productFields}, 'description', description, 'sizes', array(
      select json_build_object('size', size, 'supply', supply, 'taken', taken)
      from stock where product_id = products.id and listed order by id))
    from products where drop_id = drops.id and not removed order by seq) as products
  from drops where state <> 'removed'`;

export function listDrops(
  connection: Connection,
  page: PageQuery,
): Promise<Page<DropRow>> {
  return selectPage(connection, page, selectDrops);
}

export function findDrop(
  connection: Connection,
  id: string,
): Promise<DropRow | undefined> {
  return connection.first(sql`${selectDrops} and id = ${id}`);
}

export function lockDrop(
  tx: Transaction,
  id: string,
): Promise<DropRow | undefined> {
  tx.queue(sql`select from drops where id = ${id} for no key update`);
  return findDrop(tx, id);
}

export function insertDrop(
  connection: Connection,
  { title, startsAt, endsAt }: DropForm,
): Promise<{ id: string }> {
  return connection.one(sql`
    insert into drops (title, starts_at, ends_at) values (${title}, ${startsAt}, ${endsAt}) returning id`);
}

export function updateDrop(
  connection: Connection,
  id: string,
  { title, startsAt, endsAt }: DropForm,
): Written {
  return connection.first(sql`
    update drops set title = ${title}, starts_at = ${startsAt}, ends_at = ${endsAt}
    where id = ${id} and state <> 'removed' returning id`);
}

export async function setDropState(
  connection: Connection,
  id: string,
  state: "draft" | "published" | "removed",
): Promise<void> {
  await connection.run(sql`update drops set state = ${state} where id = ${id}`);
}

const productValues = ({
  name,
  description,
  priceXof,
  photos,
}: ProductForm): Statement =>
  sql`${name}, ${description}, ${priceXof}, ${photos.map(({ url }) => url)}`;

export function insertProduct(
  tx: Transaction,
  dropId: string,
  product: ProductForm,
): Promise<{ id: string }> {
  return tx.one(sql`
    insert into products (drop_id, name, description, price_xof, images)
    values (${dropId}, ${productValues(product)}) returning id`);
}

export function updateProduct(
  tx: Transaction,
  id: string,
  product: ProductForm,
): Written {
  return tx.first(sql`
    update products set (name, description, price_xof, images) = (${productValues(product)})
    where id = ${id} and not removed returning id`);
}

/** The row and its photos stay, for the orders that show them. */
export async function removeProduct(
  connection: Connection,
  id: string,
): Promise<void> {
  await connection.run(
    sql`update products set removed = true where id = ${id}`,
  );
}
