import type { DeskPurchase } from "@/contract/api/desk.contract";
import { idField } from "@/contract/fields";
import type { Language } from "@/contract/language";
import type { Page, PageQuery } from "@/contract/page";
import { readMobile } from "@/contract/rules/phone";
import { foldText } from "@/contract/rules/text";
import type { Connection } from "@/server/platform/database";
import { selectPage } from "@/server/platform/paging";
import { sql } from "@/server/platform/sql";
import { receiptNumber } from "../purchases/life-cycle";
import { summaryColumns } from "./queues.queries";

/** A number read out with no calling code may be Ivorian or French, so both are tried. */
function possiblePhones(typed: string): string[] {
  return [
    readMobile(typed),
    readMobile(typed, "FR"),
    readMobile(`+${typed}`),
  ].flatMap((reading) => ("phone" in reading ? reading.phone : []));
}

function possibleReceipt(typed: string): string | undefined {
  const [, year, position] =
    /^(?:smg ?)?(20\d\d) ?(\d+)$/.exec(foldText(typed)) ?? [];
  return year && receiptNumber(Number(year), Number(position));
}

/** The text is tried as every kind of identifier at once, each on its own index. */
export function searchPurchases(
  connection: Connection,
  language: Language,
  { query, ...page }: PageQuery & { query: string },
): Promise<Page<DeskPurchase>> {
  const phones = possiblePhones(query);
  const id = idField.safeParse(query).data;
  const [lower, upper] = [query.toLowerCase(), query.toUpperCase()];
  const isCustomer = sql`phone = any(${phones}) or email = ${lower}`;
  return selectPage(
    connection,
    page,
    sql`
    select ${summaryColumns(language)}, seq from purchases
    where user_id = any(array(select id from users where ${isCustomer} union select user_id from erasures where ${isCustomer}))
      or receipt_no = ${possibleReceipt(query)}
      or id = any(array(
        select ${id}::uuid
        union all select purchase_id from payments where provider_ref = any(${[query, lower, upper]}) or id = ${id}
        union all select purchase_id from payments where upper(transaction_id) = ${upper} and transaction_id is not null
        union all select purchase_id from refunds join payments on id = payment_id
          where upper(reference) = ${upper} and reference is not null
        union all select id from topups where target = any(${[...phones, upper.replace(/(?<=\w)[ .-]+/g, "")]})))`,
  );
}
