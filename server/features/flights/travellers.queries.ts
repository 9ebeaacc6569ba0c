import type { Traveller } from "@/contract/api/travellers.contract";
import type { Page, PageQuery } from "@/contract/page";
import type { Connection, Transaction } from "@/server/platform/database";
import { selectPage } from "@/server/platform/paging";
import { sql } from "@/server/platform/sql";

interface TravellerRow extends Omit<Traveller, "passportEnding"> {
  sealedNumber: Buffer;
}

/** The same name and date of birth is the same person, perhaps with a new passport. */
export function saveTraveller(
  tx: Transaction,
  userId: string,
  traveller: Omit<TravellerRow, "id">,
): void {
  tx.queue(sql`
    insert into travellers (user_id, surname, given_names, sex, birth_date, nationality, sealed_number, passport_expiry)
    values (${userId}, ${traveller.surname}, ${traveller.givenNames}, ${traveller.sex}, ${traveller.birthDate},
      ${traveller.nationality}, ${traveller.sealedNumber}, ${traveller.passportExpiry})
    on conflict (user_id, surname, coalesce(given_names, ''), birth_date) do update
    set sex = excluded.sex, nationality = excluded.nationality, sealed_number = excluded.sealed_number,
      passport_expiry = excluded.passport_expiry`);
}

export function findTraveller(
  connection: Connection,
  userId: string,
  id: string,
): Promise<TravellerRow | undefined> {
  return connection.first(
    sql`select * from travellers where id = ${id} and user_id = ${userId}`,
  );
}

export function listTravellers(
  connection: Connection,
  userId: string,
  page: PageQuery,
): Promise<Page<TravellerRow>> {
  return selectPage(
    connection,
    page,
    sql`select * from travellers where user_id = ${userId}`,
  );
}

export async function deleteTraveller(
  connection: Connection,
  userId: string,
  id: string,
): Promise<void> {
  await connection.run(
    sql`delete from travellers where id = ${id} and user_id = ${userId}`,
  );
}

export function eraseTravellers(tx: Transaction, userId: string): void {
  tx.queue(sql`delete from travellers where user_id = ${userId}`);
}
