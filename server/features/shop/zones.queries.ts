import type { DeliveryZone } from "@/contract/api/zones.contract";
import type { Connection, Transaction } from "@/server/platform/database";
import { sql } from "@/server/platform/sql";

export type ZoneDraft = Omit<DeliveryZone, "id"> & { id?: string };

export function listZones(connection: Connection): Promise<DeliveryZone[]> {
  return connection.rows(
    sql`select id, name, fee_xof, countries from delivery_zones order by fee_xof, name`,
  );
}

export async function findDeliveryFee(
  connection: Connection,
  country: string,
): Promise<number | undefined> {
  const zone = await connection.first<{ feeXof: number }>(
    sql`select fee_xof from delivery_zones where ${country} = any(countries)`,
  );
  return zone?.feeXof;
}

/** Makes editors take turns. Buyers still read the table. */
export function lockZones(tx: Transaction): Promise<DeliveryZone[]> {
  tx.queue(sql`lock table delivery_zones in exclusive mode`);
  return listZones(tx);
}

export function writeZone(
  tx: Transaction,
  { id, name, feeXof, countries }: ZoneDraft,
): Promise<DeliveryZone | undefined> {
  const values = sql`(${name}, ${feeXof}, ${[...new Set(countries)]})`;
  const write = id
    ? sql`update delivery_zones set (name, fee_xof, countries) = ${values} where id = ${id}`
    : sql`insert into delivery_zones (name, fee_xof, countries) values ${values}`;
  return tx.first(sql`${write} returning id, name, fee_xof, countries`);
}

export async function deleteZone(
  connection: Connection,
  id: string,
): Promise<void> {
  await connection.run(sql`delete from delivery_zones where id = ${id}`);
}
