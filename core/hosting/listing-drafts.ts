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
import type { Read } from "../api/queries";
import { queryClient, refreshQueries } from "../api/query-client";
import { accountStorage } from "../auth/account-storage";
import { ownPropertyQuery } from "./hosting.actions";

export type ListingValues = z.input<typeof listingForm>;

export interface OpenListing {
  id: string;
  /** Where the phone keeps what is typed until the server has it, so a killed app or a lost network loses nothing. */
  slot: string;
  isVerified: boolean;
  values: ListingValues;
}

const slotOf = (id = "new"): string => `listing-draft.${id}`;

async function readTyped(
  slot: string,
): Promise<Pick<OpenListing, "id" | "values"> | null> {
  return JSON.parse((await accountStorage.getItem(slot)) ?? "null");
}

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

/** With no id, a new property. */
export function openListingQuery(id: string | undefined): Read<OpenListing> {
  const slot = slotOf(id);
  return {
    queryKey: [slot],
    async queryFn() {
      const typed = await readTyped(slot);
      const property = id ? await ownPropertyQuery(id).queryFn() : undefined;
      return {
        id: id ?? randomUuid(),
        slot,
        isVerified: property?.status === "verified",
        values: valuesOf(property),
        ...typed,
      };
    },
  };
}

export function keepTyped(
  { id, slot }: OpenListing,
  values: ListingValues,
): Promise<void> {
  const media = values.media.filter(({ type, url }) => isMediaUrl(type, url));
  return accountStorage.setItem(
    slot,
    JSON.stringify({ id, values: { ...values, media } }),
  );
}

export async function sendDraft({ slot }: OpenListing): Promise<void> {
  const typed = await readTyped(slot);
  if (!typed) return;
  const { id, values } = typed;
  await callApi(propertyEndpoints.saveDraft, {
    ...values,
    id,
    nightlyXof: String(values.nightlyXof),
    tourUrl: values.tourUrl ?? "",
  });
  // The host may have reopened the form and typed more meanwhile.
  if ((await accountStorage.getItem(slot)) === JSON.stringify(typed))
    await accountStorage.removeItem(slot);
  await refreshQueries();
}

export async function submitListing(
  { id, slot }: OpenListing,
  values: ListingValues,
): Promise<void> {
  queryClient.setQueryData(
    ownPropertyQuery(id).queryKey,
    await callApi(propertyEndpoints.submit, { ...values, id }),
  );
  await accountStorage.removeItem(slot);
}

export async function discardDraft(id: string): Promise<void> {
  await callApi(propertyEndpoints.discardDraft, { id });
  await accountStorage.removeItem(slotOf(id));
}
