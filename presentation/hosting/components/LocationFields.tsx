import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import {
  formatPin,
  isInIvoryCoast,
  readPin,
  type Pin,
} from "@/contract/rules/pin";
import { ABIDJAN, ABIDJAN_COMMUNES, placeKey } from "@/contract/rules/towns";
import { Button } from "@/presentation/components/Button";
import { Notice } from "@/presentation/components/feedback/Notice";
import { PickerField } from "@/presentation/components/forms/PickerField";
import { TextField } from "@/presentation/components/forms/TextField";
import { useDeviceServices } from "@/presentation/hooks/useDeviceServices";
import { useTexts } from "@/presentation/hooks/useTexts";
import { PlaceMap } from "@/presentation/maps/PlaceMap";
import { usePosition } from "@/presentation/maps/usePosition";
import type { ListingFormState } from "../hooks/useListingForm";
import { listingFormTexts } from "../listing-form.texts";

const COMMUNE_OPTIONS = ABIDJAN_COMMUNES.map((value) => ({
  value,
  label: value,
}));

export function LocationFields({
  form: { control, setValue },
}: {
  form: ListingFormState;
}): ReactNode {
  const t = useTexts(listingFormTexts);
  const { MapView } = useDeviceServices();
  const [city, typedPin] = useWatch({ control, name: ["city", "pin"] });
  const pin = readPin(typedPin);
  const movePin = (to: Pin): void =>
    setValue("pin", formatPin(to), { shouldValidate: true });
  const position = usePosition("High", movePin);

  return (
    <>
      <TextField
        control={control}
        name="city"
        label={t.city}
        autoCorrect={false}
        onChangeText={() => setValue("commune", "")}
      />
      {placeKey(city) === placeKey(ABIDJAN) ? (
        <PickerField
          control={control}
          name="commune"
          label={t.commune}
          options={COMMUNE_OPTIONS}
        />
      ) : (
        <TextField control={control} name="commune" label={t.district} />
      )}
      <TextField
        control={control}
        name="address"
        label={t.address}
        placeholder={t.addressExample}
        hint={t.onlyAfterPaying}
      />
      <TextField
        control={control}
        name="pin"
        label={t.pin}
        placeholder="5.3540, -4.0020"
        hint={MapView ? t.pinHint : t.pinHintWithoutMap}
        autoCorrect={false}
      />
      <PlaceMap
        name={t.pin}
        pin={pin && isInIvoryCoast(pin) ? pin : undefined}
        onMove={movePin}
      />
      {position.isError && <Notice tone="waiting" text={t.noPosition} />}
      <Button
        variant="secondary"
        compact
        icon="locate"
        label={t.usePosition}
        busy={position.isPending}
        onPress={position.mutate}
      />
    </>
  );
}
