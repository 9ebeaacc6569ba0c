import type {
  Order,
  OrderItem,
  ShippingStatus,
} from "@/contract/api/orders.contract";
import type { Page, PageQuery } from "@/contract/page";
import type { Connection, Transaction } from "@/server/platform/database";
import { selectPage } from "@/server/platform/paging";
import { sql, type Statement } from "@/server/platform/sql";
import type { NewPurchase } from "../purchases/purchases.queries";

export interface OrderLine extends OrderItem {
  stockId: number;
  dropId: string;
}

export interface OrderRow extends Order {
  items: OrderLine[];
}

export type NewOrder = Pick<
  OrderRow,
  "items" | "zone" | "address" | "deliveryFee"
>;

// A product's photos may have been replaced since, so the picture is today's.
const selectOrders = sql`
  select id, orders.seq, orders.user_id, zone, address, delivery_fee, amount as total, end_reason, payment_id,
    receipt_no, tracking, deadline, created_at, paid_at, shipped_at, orders.delivered_at,
    ended_at as cancelled_at, refunded_at,
    array(
      select item || jsonb_build_object('image', (select images[1] from products where id = (item ->> 'productId')::uuid))
      from jsonb_array_elements(items) item) as items,
    case
      when ended_at is not null then 'cancelled'
      when orders.delivered_at is not null then 'delivered'
      when shipped_at is not null then 'shipped'
      when paid_at is not null then 'paid'
      else 'pending_payment'
    end as status
  from orders join purchases using (id)`;

const AT_STEP: Record<ShippingStatus, Statement> = {
  paid: sql`not released and shipped_at is null and paid_at is not null`,
  shipped: sql`not released and shipped_at is not null and orders.delivered_at is null`,
  delivered: sql`orders.delivered_at is not null`,
};

export function insertOrder(
  tx: Transaction,
  { id, userId, amount, deadline, createdAt }: NewPurchase,
  order: NewOrder,
): Order {
  const items = order.items.map(({ image, ...kept }) => kept);
  tx.queue(sql`
    insert into orders (id, user_id, items, zone, address, delivery_fee)
    values (${id}, ${userId}, ${JSON.stringify(items)}, ${order.zone}, ${order.address}, ${order.deliveryFee})`);
  return {
    ...order,
    id,
    userId,
    deadline,
    createdAt,
    total: amount,
    status: "pending_payment",
    endReason: null,
    paymentId: null,
    receiptNo: null,
    tracking: null,
    paidAt: null,
    shippedAt: null,
    deliveredAt: null,
    cancelledAt: null,
    refundedAt: null,
  };
}

export function findOrder(
  connection: Connection,
  id: string,
): Promise<OrderRow | undefined> {
  return connection.first(sql`${selectOrders} where id = ${id}`);
}

export async function findLastOrder(
  connection: Connection,
  userId: string,
  which: "any" | "paid",
): Promise<OrderRow | null> {
  const order = await connection.first<OrderRow>(sql`
    ${selectOrders} where orders.user_id = ${userId} and (${which === "any"} or paid_at is not null)
    order by orders.seq desc limit 1`);
  return order ?? null;
}

export function listOrders(
  connection: Connection,
  userId: string,
  page: PageQuery,
): Promise<Page<Order>> {
  return selectPage(
    connection,
    page,
    sql`${selectOrders} where orders.user_id = ${userId} and (paid_at is not null or not released)`,
  );
}

export function listOrdersAt(
  connection: Connection,
  status: ShippingStatus,
  page: PageQuery,
): Promise<Page<Order>> {
  return selectPage(
    connection,
    page,
    sql`${selectOrders} where ${AT_STEP[status]}`,
    status === "delivered" ? "newest" : "oldest",
  );
}

/** The units that a user has paid for and kept, by drop id. */
export async function countBought(
  connection: Connection,
  userId: string,
): Promise<Record<string, number>> {
  const orders = await connection.rows<Pick<OrderRow, "items">>(sql`
    select items from orders
    where user_id = ${userId} and not released and (select paid_at from purchases where id = orders.id) is not null`);
  const bought: Record<string, number> = {};
  for (const { dropId, qty } of orders.flatMap(({ items }) => items))
    bought[dropId] = (bought[dropId] ?? 0) + qty;
  return bought;
}

export function markReleased(
  tx: Transaction,
  id: string,
): Promise<Pick<OrderRow, "items" | "shippedAt">> {
  return tx.one(
    sql`update orders set released = true where id = ${id} returning items, shipped_at`,
  );
}

export function markShipped(
  tx: Transaction,
  id: string,
  tracking: string,
): void {
  tx.queue(sql`
    update orders set tracking = ${tracking}, shipped_at = coalesce(shipped_at, ${tx.now}) where id = ${id}`);
}

export function markDelivered(tx: Transaction, id: string): void {
  tx.queue(sql`update orders set delivered_at = ${tx.now} where id = ${id}`);
}

export async function hasOrderOnItsWay(
  tx: Transaction,
  userId: string,
): Promise<boolean> {
  const orders = await tx.run(sql`
    select from orders where user_id = ${userId} and not released and delivered_at is null`);
  return orders > 0;
}

export function anonymiseOrders(tx: Transaction, userId: string): void {
  tx.queue(
    sql`update orders set address = '{}', tracking = null where user_id = ${userId}`,
  );
}
