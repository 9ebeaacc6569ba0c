import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import type {
  Destination,
  TypedDestination,
} from "@/contract/delivery-address";
import { zonesQuery } from "@/core/shop/shop.actions";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { Segments } from "@/presentation/components/forms/Segments";
import { TextField } from "@/presentation/components/forms/TextField";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { addressTexts } from "../address.texts";
import { AbidjanAddressFields } from "./AbidjanAddressFields";
import { AbroadAddressFields } from "./AbroadAddressFields";

const ZONES = [
  { value: "abidjan", label: "Abidjan" },
  { value: "international", label: "International" },
];

export function DestinationFields({
  control,
}: {
  control: Control<TypedDestination, unknown, Destination>;
}): ReactNode {
  const t = useTexts(addressTexts);
  const zones = useRead(zonesQuery);
  const { field: zone } = useController({ control, name: "zone" });
  return (
    <>
      <Segments options={ZONES} value={zone.value} onChange={zone.onChange} />
      {zone.value === "abidjan" ? (
        <AbidjanAddressFields control={control} />
      ) : (
        <Loaded query={zones}>
          {({ items }) => (
            <AbroadAddressFields control={control} zones={items} />
          )}
        </Loaded>
      )}
      <TextField
        control={control}
        name="address.name"
        label={t.name}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="address.phone"
        label={t.phone}
        hint={t.phoneHint}
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
