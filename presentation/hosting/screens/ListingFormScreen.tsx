import { router } from "expo-router";
import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import {
  MAX_GUESTS,
  MAX_PROPERTY_MEDIA,
} from "@/contract/api/properties.contract";
import { propertyRoute } from "@/contract/rules/stay-routes";
import {
  openListingQuery,
  submitListing,
  type OpenListing,
} from "@/core/hosting/listing-drafts";
import { Notice } from "@/presentation/components/feedback/Notice";
import { FormProblems } from "@/presentation/components/forms/FormProblems";
import { StepperRow } from "@/presentation/components/forms/Stepper";
import { TextField } from "@/presentation/components/forms/TextField";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { Screen } from "@/presentation/components/layout/Screen";
import { Section } from "@/presentation/components/layout/Section";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { MediaField } from "@/presentation/media/components/MediaField";
import { AmenitiesField } from "@/presentation/stays/components/AmenitiesField";
import { listingTexts } from "@/presentation/stays/stays.texts";
import { LocationFields } from "../components/LocationFields";
import { NightlyPriceField } from "../components/NightlyPriceField";
import { useListingForm } from "../hooks/useListingForm";
import { hostingTexts } from "../hosting.texts";
import { listingFormTexts } from "../listing-form.texts";

function ListingEditor({
  title,
  listing,
}: {
  title: string;
  listing: OpenListing;
}): ReactNode {
  const t = useTexts(listingFormTexts);
  const { rules } = useTexts(listingTexts);
  const form = useListingForm(listing);
  const {
    control,
    formState: { errors, isSubmitted },
  } = form;
  const submit = useWrite(() => submitListing(listing, form.getValues()), {
    form,
    onSuccess: () => router.dismissTo(propertyRoute(listing.id)),
  });

  return (
    <Screen
      title={title}
      footer={
        <>
          {isSubmitted &&
            (errors.media?.message ? (
              <Notice tone="failure" text={errors.media.message} />
            ) : (
              <FormProblems errors={errors} />
            ))}
          <WriteButton
            write={submit}
            label={t.submit}
            onPress={form.handleSubmit(() => submit.run())}
          />
        </>
      }
    >
      {listing.isVerified ? (
        <Notice tone="waiting" text={t.leavesSearch} />
      ) : (
        <Notice text={t.draftKept} />
      )}
      <MediaField
        control={control}
        name="media"
        label={t.media}
        hint={t.mediaHint}
        max={MAX_PROPERTY_MEDIA}
        withVideos
      />
      <TextField
        control={control}
        name="title"
        label={t.title}
        placeholder={t.titleExample}
      />
      <TextField
        control={control}
        name="description"
        label={t.description}
        multiline
      />
      <Controller
        control={control}
        name="capacity"
        render={({ field: { value, onChange } }) => (
          <StepperRow
            label={t.capacity}
            detail={t.capacityDetail}
            value={Number(value)}
            min={1}
            max={MAX_GUESTS}
            onChange={onChange}
          />
        )}
      />
      <NightlyPriceField control={control} name="nightlyXof" />
      <AmenitiesField control={control} name="amenities" />
      <TextField
        control={control}
        name="tourUrl"
        label={t.tourUrl}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Section title={t.location} />
      <LocationFields form={form} />
      <Section title={t.welcome} />
      <TextField
        control={control}
        name="rules"
        label={rules}
        placeholder={t.rulesExample}
        multiline
      />
      <TextField
        control={control}
        name="arrivalNotes"
        label={t.arrivalNotes}
        hint={t.onlyAfterPaying}
        multiline
      />
    </Screen>
  );
}

/** Read when the screen opens and never again, as the form then holds the newest values. */
const ONCE = {
  staleTime: "static",
  gcTime: 0,
  subscribed: true,
  networkMode: "offlineFirst",
} as const;

export function ListingFormScreen({ id }: { id?: string }): ReactNode {
  const { newTitle } = useTexts(listingFormTexts);
  const { edit } = useTexts(hostingTexts);
  const title = id ? edit : newTitle;
  return (
    <QueryScreen title={title} query={useRead(openListingQuery(id), ONCE)}>
      {(listing) => <ListingEditor title={title} listing={listing} />}
    </QueryScreen>
  );
}
