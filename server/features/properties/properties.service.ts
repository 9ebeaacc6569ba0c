import type { Media } from "@/contract/api/media.contract";
import type { Listing, ListingDraft } from "@/contract/api/properties.contract";
import type { Transaction } from "@/server/platform/database";
import { found } from "@/server/platform/refusal";
import { attachMedia } from "../media/media.queries";
import {
  deleteUnsubmitted,
  findProperty,
  lockProperty,
  openProperty,
  writeDraft,
  writeListing,
  type PropertyRow,
} from "./properties.queries";

/** Another host's record looks exactly like a missing one. */
export function hostedBy<Value extends { hostId: string }>(
  userId: string,
  value: Value | undefined,
): Value {
  return found(value?.hostId === userId ? value : undefined);
}

async function openOwn(
  tx: Transaction,
  id: string,
  hostId: string,
): Promise<PropertyRow> {
  openProperty(tx, id, hostId);
  return hostedBy(hostId, await lockProperty(tx, id));
}

function keepOnly(
  tx: Transaction,
  { id, hostId }: PropertyRow,
  media: Media[],
): Promise<void> {
  const urls = [...new Set(media.map(({ url }) => url))];
  return attachMedia(tx, {
    holderId: id,
    userId: hostId,
    urls,
    field: "media",
  });
}

const submittedMedia = ({ status, media }: PropertyRow): Media[] =>
  status === "draft" ? [] : media;

/** What guests see is untouched until the draft is submitted. */
export async function saveDraft(
  tx: Transaction,
  id: string,
  hostId: string,
  draft: ListingDraft,
): Promise<PropertyRow> {
  const property = await openOwn(tx, id, hostId);
  await keepOnly(tx, property, [...submittedMedia(property), ...draft.media]);
  writeDraft(tx, id, draft);
  return found(await findProperty(tx, id));
}

export async function discardDraft(
  tx: Transaction,
  id: string,
  hostId: string,
): Promise<void> {
  const property = hostedBy(hostId, await lockProperty(tx, id));
  await keepOnly(tx, property, submittedMedia(property));
  writeDraft(tx, id, null);
  deleteUnsubmitted(tx, id);
}

export async function submitListing(
  tx: Transaction,
  id: string,
  hostId: string,
  listing: Listing,
): Promise<PropertyRow> {
  await keepOnly(tx, await openOwn(tx, id, hostId), listing.media);
  writeListing(tx, id, listing);
  return found(await findProperty(tx, id));
}
