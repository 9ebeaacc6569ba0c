import { useEffect } from "react";
import type { UseFormReturn } from "react-hook-form";
import { listingForm, type Listing } from "@/contract/api/properties.contract";
import {
  keepTyped,
  sendDraft,
  type ListingValues,
  type OpenListing,
} from "@/core/hosting/listing-drafts";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";

export type ListingFormState = UseFormReturn<ListingValues, unknown, Listing>;

/** Each change is kept on the phone, and leaving the form sends it to the server as a draft. */
export function useListingForm(listing: OpenListing): ListingFormState {
  const form = useSchemaForm(listingForm, listing.values);
  const { subscribe } = form;

  useEffect(() => {
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ name, values }) => name && keepTyped(listing, values),
    });
    return () => {
      unsubscribe();
      // If this fails, the phone's copy is there when the form next opens.
      sendDraft(listing).catch(() => null);
    };
  }, [subscribe, listing]);

  return form;
}
