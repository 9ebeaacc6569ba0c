import type { z } from "zod";
import {
  listingDraft,
  propertyEndpoints,
  type listingForm,
  type OwnProperty,
} from "@/contract/api/properties.contract";
import { isMediaUrl } from "@/contract/rules/media-urls";
import { formatPin } from "@/contract/rules/pin";
import { ABIDJAN } from "@/contract/rules/towns";
import { randomUuid } from "@/helpers/random-uuid";
import { callApi } from "../api/call-api";
import { queryClient, refreshQueries } from "../api/query-client";
import { createAccountStore } from "../auth/account-storage";
import { ownPropertyQuery } from "./hosting.actions";

export type ListingValues = z.input<typeof listingForm>;

export interface OpenListing {
  /** The property's id, or "new" until the server knows it. */
  slot: string;
  id: string;
  values: ListingValues;
}

/** What is typed stays on the phone until the server has it, so a killed app or a lost network loses nothing. */
const unsent = createAccountStore<Record<string, OpenListing | undefined>>(
  "listing-drafts",
  {},
);

const forget = (slot: string): void => unsent.setState({ [slot]: undefined });

function valuesOf(property: OwnProperty | undefined): ListingValues {
  if (!property) return listingDraft.parse({ title: "", city: ABIDJAN });
  const { draft, nightlyXof, tourUrl } = property;
  return (
    draft ??
    listingDraft.parse({
      ...property,
      pin: formatPin(property),
      nightlyXof: String(nightlyXof),
      tourUrl: tourUrl ?? "",
    })
  );
}

export function openListing(property: OwnProperty | undefined): OpenListing {
  const slot = property?.id ?? "new";
  return (
    unsent.getState()[slot] ?? {
      slot,
      id: property?.id ?? randomUuid(),
      values: valuesOf(property),
    }
  );
}

export function keepTyped(listing: OpenListing, values: ListingValues): void {
  const media = values.media.filter(({ type, url }) => isMediaUrl(type, url));
  unsent.setState({
    [listing.slot]: { ...listing, values: { ...values, media } },
  });
}

function showSaved(property: OwnProperty): void {
  queryClient.setQueryData(ownPropertyQuery(property.id).queryKey, property);
}

export async function sendDraft(slot: string): Promise<void> {
  const listing = unsent.getState()[slot];
  if (!listing) return;
  const { id, values } = listing;
  showSaved(
    await callApi(propertyEndpoints.saveDraft, {
      ...values,
      id,
      nightlyXof: String(values.nightlyXof),
      tourUrl: values.tourUrl ?? "",
    }),
  );
  if (unsent.getState()[slot] === listing) forget(slot);
  await refreshQueries();
}

export async function submitListing({
  slot,
  id,
  values,
}: OpenListing): Promise<void> {
  showSaved(await callApi(propertyEndpoints.submit, { ...values, id }));
  forget(slot);
}

export async function discardDraft(id: string): Promise<void> {
  await callApi(propertyEndpoints.discardDraft, { id });
  forget(id);
}
