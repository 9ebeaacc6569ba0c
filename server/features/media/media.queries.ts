import { mediaIdOf } from "@/contract/rules/media-urls";
import type { Connection, Transaction } from "@/server/platform/database";
import { sql, type Statement } from "@/server/platform/sql";
import { dueBatch } from "@/server/platform/sweeps";
import { unknownMedia } from "./media.texts";

const aDayAfter = (now: Date): Statement =>
  sql`${now}::timestamptz + interval '24 hours'`;

export async function insertUpload(
  connection: Connection,
  upload: { id: string; url: string; userId: string },
  now: Date,
): Promise<void> {
  await connection.run(sql`
    insert into media (id, url, user_id, discard_at)
    values (${upload.id}, ${upload.url}, ${upload.userId}, ${aDayAfter(now)})`);
}

interface Attachment {
  /** The product or property. */
  holderId: string;
  userId: string;
  /** All that the holder shows from now on. */
  urls: string[];
  /** Where a refusal is reported. */
  field: string;
  /** The files become Somogo's, and stay when their uploader's account is erased. */
  isOurs?: boolean;
}

/** Refuses unless each file is the user's fresh upload or already the holder's. Those left out go a day later. */
export async function attachMedia(
  tx: Transaction,
  { holderId, userId, urls, field, isOurs = false }: Attachment,
): Promise<void> {
  const ownerId = isOurs ? null : userId;
  // A host picks a new property's id, and could pick a product's.
  const isHeld = sql`holder_id = ${holderId} and user_id is not distinct from ${ownerId}`;
  tx.queue(sql`
    update media set holder_id = null, discard_at = ${aDayAfter(tx.now)}
    where ${isHeld} and url <> all(${urls})`);
  const attached = await tx.run(sql`
    update media set holder_id = ${holderId}, discard_at = null, user_id = ${ownerId}
    where id = any(${urls.map(mediaIdOf)}) and url = any(${urls})
      and ((${isHeld}) or (user_id = ${userId} and discard_at > ${tx.now}))`);
  if (attached !== urls.length) throw unknownMedia(field);
}

export function discardMediaOf(tx: Transaction, userId: string): void {
  tx.queue(
    sql`update media set holder_id = null, discard_at = ${tx.now} where user_id = ${userId}`,
  );
}

export function deleteDiscarded(tx: Transaction): Promise<{ id: string }[]> {
  return tx.rows(sql`
    delete from media
    where id = any(array(select id from media where ${dueBatch(sql`discard_at`, tx.now)}))
    returning id`);
}
