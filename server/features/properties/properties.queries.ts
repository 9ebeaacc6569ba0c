import type {
  Listing,
  ListingDraft,
  OwnProperty,
  Property,
  PropertyStatus,
  ReviewedProperty,
} from "@/contract/api/properties.contract";
import type { Page, PageQuery } from "@/contract/page";
import { placeKey, readPlace } from "@/contract/rules/towns";
import type { Connection, Transaction } from "@/server/platform/database";
import { selectPage } from "@/server/platform/paging";
import { sql, type Statement } from "@/server/platform/sql";
import { isReportedBy } from "../moderation/reports.queries";

export interface PropertyRow extends OwnProperty, ReviewedProperty {
  exportToken: string;
}

const sharedColumns = sql`
  id, host_id, title, city, commune, media, tour_url, rules, amenities, capacity, nightly_xof, status, visited_on, verified_at`;
const detailColumns = sql`description, (select name from users where id = host_id) as host_name`;

/** What a guest may see before paying. */
export const publicColumns = sql`${sharedColumns}, area[1] as lat, area[0] as lng`;

const privateColumns = sql`
  ${sharedColumns}, ${detailColumns}, lat, lng, address, arrival_notes, status_reason, submission, draft, export_token,
  (select coalesce(phone, email) from users where id = host_id) as host_contact`;

/** Whether guests can find and book the row of `properties`. */
export const isBookable = sql`
  properties.status = 'verified' and (select suspended_at is null from users where id = properties.host_id)`;

/** A guest no longer sees a property that they reported. */
export const isShownTo = (guestId: string): Statement =>
  sql`${isBookable} and not ${isReportedBy(guestId, "property", sql`properties.id`)}`;

export function findBookable(
  connection: Connection,
  id: string,
  guestId: string,
): Promise<Property | undefined> {
  return connection.first(sql`
    select ${publicColumns}, ${detailColumns} from properties where id = ${id} and ${isShownTo(guestId)}`);
}

export function findProperty(
  connection: Connection,
  id: string,
): Promise<PropertyRow | undefined> {
  return connection.first(
    sql`select ${privateColumns} from properties where id = ${id}`,
  );
}

/** Whatever takes a night or changes a status holds this lock, and takes it before any purchase's. */
export function lockProperty(
  tx: Transaction,
  id: string,
): Promise<PropertyRow | undefined> {
  return tx.first(
    sql`select ${privateColumns} from properties where id = ${id} for no key update`,
  );
}

export function listOwnProperties(
  connection: Connection,
  hostId: string,
  page: PageQuery,
): Promise<Page<PropertyRow>> {
  return selectPage(
    connection,
    page,
    sql`select seq, ${privateColumns} from properties where host_id = ${hostId}`,
  );
}

export function listSubmitted(
  connection: Connection,
  { status, ...page }: PageQuery & { status: PropertyStatus },
): Promise<Page<PropertyRow>> {
  return selectPage(
    connection,
    page,
    sql`select submission as seq, ${privateColumns} from properties where status = ${status}`,
    "oldest",
  );
}

/** Does nothing if the id is taken. A customer becomes a host; staff stay staff. */
export function openProperty(
  tx: Transaction,
  id: string,
  hostId: string,
): void {
  tx.queue(sql`
    with host as (
      update users set role = case role when 'customer' then 'host' else role end
      where id = ${hostId} and deleted_at is null returning id)
    insert into properties (id, host_id, created_at) select ${id}, id, ${tx.now} from host on conflict do nothing`);
}

/** A property never submitted shows its draft's title and pictures on the dashboard. */
export function writeDraft(
  tx: Transaction,
  id: string,
  draft: ListingDraft | null,
): void {
  tx.queue(sql`update properties set draft = ${draft} where id = ${id}`);
  if (!draft) return;
  tx.queue(sql`
    update properties set title = ${draft.title}, city = ${draft.city}, media = ${JSON.stringify(draft.media)}
    where id = ${id} and status = 'draft'`);
}

export function deleteUnsubmitted(tx: Transaction, id: string): void {
  tx.queue(sql`delete from properties where id = ${id} and status = 'draft'`);
}

export function writeListing(
  tx: Transaction,
  id: string,
  listing: Listing,
): void {
  const { city, commune } = readPlace(listing.city, listing.commune);
  tx.queue(sql`
    update properties set
      title = ${listing.title}, description = ${listing.description},
      city = ${city}, city_key = ${placeKey(city)}, commune = ${commune}, commune_key = ${placeKey(commune)},
      address = ${listing.address}, arrival_notes = ${listing.arrivalNotes}, lat = ${listing.pin.lat}, lng = ${listing.pin.lng},
      media = ${JSON.stringify(listing.media)}, tour_url = ${listing.tourUrl}, rules = ${listing.rules},
      amenities = ${listing.amenities}, capacity = ${listing.capacity}, nightly_xof = ${listing.nightlyXof},
      status = 'pending', status_reason = null, verified_at = null, draft = null, submission = nextval('property_submissions')
    where id = ${id}`);
  refreshPriceBounds(tx, id);
}

export function refreshPriceBounds(tx: Transaction, id: string): void {
  tx.queue(sql`
    update properties set (lowest_xof, highest_xof, first_priced_night, last_priced_night) = (
      select least(min(price_xof), nightly_xof), greatest(max(price_xof), nightly_xof), min(night), max(night)
      from night_prices where property_id = id)
    where id = ${id}`);
}

export type Verdict =
  | { status: "verified"; visitedOn: string; reason?: undefined }
  | { status: "rejected" | "suspended"; reason: string; visitedOn?: undefined };

export function writeVerdict(
  tx: Transaction,
  id: string,
  { status, visitedOn, reason }: Verdict,
): void {
  tx.queue(sql`
    update properties set status = ${status}, status_reason = ${reason},
      visited_on = coalesce(${visitedOn}, visited_on), verified_at = ${status === "verified" ? tx.now : null}
    where id = ${id}`);
}

/** With no submission, a property is in no queue, so staff cannot publish it again. */
export function unlistProperties(tx: Transaction, hostId: string): void {
  tx.queue(
    sql`update properties set status = 'suspended', submission = null where host_id = ${hostId}`,
  );
}

/** The rows stay, with only their town, for the bookings that point to them. */
export function anonymiseProperties(tx: Transaction, hostId: string): void {
  tx.queue(sql`
    update properties set title = city, description = '', address = '', arrival_notes = '', lat = 0, lng = 0,
      media = '[]', tour_url = null, rules = '', draft = null, status_reason = null
    where host_id = ${hostId}`);
}
