import { Records } from "@/dev/server/stand-ins/records";
import { sql } from "@/server/platform/sql";
import { ok } from "../support/api-client";
import { NIGHTLY_XOF, UNITS_PER_SIZE } from "./town";

const SUPPLIER_BOOKS = { topup: "topups", flight: "flights", esim: "esims" };

async function idsOnDesk(staff, kind: string) {
  const ids = new Set();
  for (let cursor = ""; cursor !== null;) {
    const page = await ok(
      staff(
        "GET",
        `/admin/desk/transfers?kind=${kind}&limit=50${cursor && `&cursor=${cursor}`}`,
      ),
    );
    for (const { id } of page.items) ids.add(id);
    cursor = page.nextCursor;
  }
  return ids;
}

/** Each taking has exactly one fate, and we count no money that a provider did not take. */
async function* auditTakings({ db, providers, people }) {
  const onDesk = await idsOnDesk(people.staff, "refund");
  const takings = new Map(
    (await providers.takings()).map((taking) => [taking.ref, taking]),
  );
  for (const payment of await db.rows(sql`
    select payments.id, provider_ref, payments.amount, status,
      payment_id = payments.id and state = 'delivered' as is_delivered
    from payments join purchases on purchases.id = purchase_id where payments.method <> 'balance'`)) {
    const taking = takings.get(payment.providerRef);
    takings.delete(payment.providerRef);
    const fates = [
      payment.isDelivered && "delivered",
      taking?.isRefunded && "refunded",
      onDesk.has(payment.id) && "on the desk",
    ].filter(Boolean);

    if (fates.length !== (taking ? 1 : 0))
      yield `payment ${payment.id} was ${taking ? "" : "not "}taken, and is ${fates.join(" and ") || "lost"}`;
    if (taking && taking.amount !== payment.amount)
      yield `payment ${payment.id} of ${payment.amount} took ${taking.amount}`;
    if ((payment.status === "refunded") !== Boolean(taking?.isRefunded))
      yield `payment ${payment.id} is ${payment.status}, and its provider disagrees about the refund`;
  }
  for (const ref of takings.keys())
    yield `${ref} was taken, and has no payment`;
}

async function* auditDeliveries({ db }) {
  for (const [purpose, book] of Object.entries(SUPPLIER_BOOKS)) {
    const orders = new Map(
      (await new Records(db, book).list()).map((order) => [order.key, order]),
    );
    for (const { id, state } of await db.rows(
      sql`select id, state from purchases where purpose = ${purpose}`,
    )) {
      const order = orders.get(id);
      orders.delete(id);
      if (order?.writes > 1)
        yield `${purpose} ${id} was sent ${order.writes} times`;
      if ((order?.value.status === "delivered") !== (state === "delivered"))
        yield `${purpose} ${id} is ${state}, and ${order?.value.status ?? "unknown"} at its supplier`;
    }
    for (const reference of orders.keys())
      yield `${purpose} ${reference} was sent, and has no purchase`;
  }
}

async function* auditPurchases({ db, reserved }) {
  for (const { id, state, receiptNo } of await db.rows(
    sql`select id, state, receipt_no from purchases`,
  )) {
    if (!reserved.has(id))
      yield `purchase ${id} is the twin of a repeated request`;
    if (state === "delivered" && !receiptNo)
      yield `purchase ${id} has no receipt`;
  }
}

async function* auditStock({ db }) {
  for (const { id, taken, sold } of await db.rows(sql`
    select id, taken, (
      select coalesce(sum(qty), 0)::int
      from orders join purchases using (id), jsonb_to_recordset(items) as item ("productId" uuid, size text, qty int)
      where state = 'delivered' and "productId" = product_id and item.size = stock.size) as sold
    from stock`)) {
    if (sold > UNITS_PER_SIZE)
      yield `stock ${id} is oversold: ${sold} of ${UNITS_PER_SIZE}`;
    if (taken !== sold)
      yield `stock ${id} holds ${taken} units for ${sold} sold`;
  }
}

async function* auditNights({ db }) {
  for (const { propertyId, night, sold, held } of await db.rows(sql`
    select property_id, night, count(stay.booking_id) as sold, count(booked_nights.booking_id) as held
    from (
      select id as booking_id, property_id, check_in + generate_series(0, check_out - check_in - 1) as night
      from stay_bookings join purchases using (id) where state = 'delivered'
    ) stay full join booked_nights using (property_id, night, booking_id)
    group by property_id, night`)) {
    if (sold !== 1 || held !== 1)
      yield `night ${night} at ${propertyId} is sold ${sold} and held ${held} times`;
  }
}

/** Worked out from what was loaded and bought, without the ledger. */
async function* auditBalances({ db }) {
  for (const { id, balanceXof, expected } of await db.rows(sql`
    select id, balance_xof, (
      select coalesce(sum(case purpose when 'wallet' then amount else -amount end), 0)::int from purchases
      where user_id = users.id and state = 'delivered' and (purpose = 'wallet' or method = 'balance')) as expected
    from users`)) {
    if (balanceXof !== expected || expected < 0)
      yield `balance of ${id} is ${balanceXof}, after loads and purchases worth ${expected}`;
  }
}

/** By now every stay is over, so each host has been paid for it once, or is on the desk. */
async function* auditPayouts({ db, providers, people }) {
  const onDesk = [...(await idsOnDesk(people.staff, "payout"))];
  for (const { phone, nights, waiting } of await db.rows(sql`
    select phone,
      (select coalesce(sum(check_out - check_in), 0)::int from stay_bookings join purchases using (id)
        where host_id = account.host_id and state = 'delivered') as nights,
      (select coalesce(sum(amount), 0)::int from payouts where host_id = account.host_id and id = any(${onDesk})) as waiting
    from payout_accounts account`)) {
    const earned = (nights * NIGHTLY_XOF * 97) / 100;
    const received = [...providers.wave.payouts.values()]
      .filter(({ mobile }) => mobile === phone)
      .reduce((sum, payout) => sum + Number(payout.receive_amount), 0);
    if (received + waiting !== earned)
      yield `host ${phone} earned ${earned}, received ${received} and has ${waiting} on the desk`;
  }
}

async function* auditLedger({ people }) {
  const { differences } = await ok(
    people.staff("POST", "/admin/desk/reconciliation"),
  );
  for (const { id, expected, found } of differences)
    yield `the desk's check of ${id} expects ${expected} and finds ${found}`;
}

/** Every way in which our records disagree with each other, or with those of providers and suppliers. */
export async function audit(run) {
  const differences: string[] = [];
  for (const check of [
    auditTakings,
    auditDeliveries,
    auditPurchases,
    auditStock,
    auditNights,
    auditBalances,
    auditPayouts,
    auditLedger,
  ]) {
    for await (const difference of check(run)) differences.push(difference);
  }
  return differences;
}
