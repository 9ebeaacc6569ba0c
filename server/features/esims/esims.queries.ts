import type { EsimOrder, EsimPlan } from "@/contract/api/esims.contract";
import type { Page, PageQuery } from "@/contract/page";
import { readActivation } from "@/contract/rules/esim";
import type { Connection, Transaction } from "@/server/platform/database";
import { selectPage } from "@/server/platform/paging";
import { sql, type Statement } from "@/server/platform/sql";
import { dueBatch } from "@/server/platform/sweeps";
import type { EsimProfile, EsimUsage } from "./esim-supplier.interface";

const statusAt = (now: Date): Statement =>
  sql`case when end_reason is not null or expires_at <= ${now} then 'expired' else status end`;

const selectEsims = (now: Date): Statement => sql`
  select id, seq, user_id, plan_id, country, data_gb, days, valid_from, amount, payment_id, created_at,
    iccid, activation, smdp_address, activation_code, needs_confirmation_code, confirmation_code, apn,
    remaining_mb, usage_read_at, expires_at, state as purchase_state,
    ${statusAt(now)} as status
  from purchases join esims using (id)`;

/** An eSIM in use can run out between two readings, so it is read more often. */
const nextReading = (now: Date, status: Statement): Statement => sql`
  ${now}::timestamptz + case ${status} when 'issued' then interval '1 hour' when 'installed' then interval '15 minutes' end`;

export function insertEsim(tx: Transaction, id: string, plan: EsimPlan): void {
  tx.queue(sql`
    insert into esims (id, plan_id, country, data_gb, days, valid_from)
    values (${id}, ${plan.id}, ${plan.country}, ${plan.dataGb}, ${plan.days}, ${plan.validFrom})`);
}

export function findEsim(
  connection: Connection,
  id: string,
  now: Date,
): Promise<EsimOrder | undefined> {
  return connection.first(sql`${selectEsims(now)} where id = ${id}`);
}

export function lockEsim(tx: Transaction, id: string): Promise<EsimOrder> {
  return tx.one(
    sql`${selectEsims(tx.now)} where id = ${id} for no key update of esims`,
  );
}

export function listEsims(
  connection: Connection,
  userId: string,
  page: PageQuery,
  now: Date,
): Promise<Page<EsimOrder>> {
  return selectPage(
    connection,
    page,
    sql`${selectEsims(now)} where user_id = ${userId} and state in ('paid', 'sending', 'delivered')`,
  );
}

export function saveProfile(
  tx: Transaction,
  id: string,
  profile: EsimProfile,
): void {
  const { smdpAddress, activationCode, needsConfirmationCode } = readActivation(
    profile.activation,
  );
  tx.queue(sql`
    update esims set iccid = ${profile.iccid}, activation = ${profile.activation}, apn = ${profile.apn},
      smdp_address = ${smdpAddress}, activation_code = ${activationCode},
      needs_confirmation_code = ${needsConfirmationCode}, confirmation_code = ${profile.confirmationCode}
    where id = ${id}`);
}

export function saveUsage(
  tx: Transaction,
  id: string,
  usage: EsimUsage,
  readAt: Date,
): void {
  tx.queue(sql`
    update esims set status = ${usage.status}, remaining_mb = ${usage.remainingMb}, expires_at = ${usage.expiresAt},
      usage_read_at = ${readAt}, next_read_at = ${nextReading(readAt, sql`${usage.status}::text`)}
    where id = ${id}`);
}

export function claimDueReadings(tx: Transaction): Promise<{ id: string }[]> {
  return tx.rows(sql`
    update esims
    set next_read_at = ${nextReading(tx.now, statusAt(tx.now))}
    from purchases
    where purchases.id = esims.id
      and esims.id = any(array(select id from esims where ${dueBatch(sql`next_read_at`, tx.now)}))
    returning esims.id`);
}

const withdrawn = sql`activation = null, activation_code = null, confirmation_code = null, next_read_at = null`;

/** A refunded eSIM can no longer be installed from the app. Its ICCID stays, for a claim on the supplier. */
export function withdrawEsim(tx: Transaction, id: string): void {
  tx.queue(sql`update esims set ${withdrawn} where id = ${id}`);
}

export function anonymiseEsims(tx: Transaction, userId: string): void {
  tx.queue(sql`
    update esims set iccid = null, ${withdrawn}
    where id in (select id from purchases where user_id = ${userId})`);
}
