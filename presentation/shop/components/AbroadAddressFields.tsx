import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { View } from "react-native";
import type { DeliveryZone } from "@/contract/api/zones.contract";
import type {
  Destination,
  TypedDestination,
} from "@/contract/delivery-address";
import { formatXof } from "@/contract/rules/money";
import { deliveryFeeFor } from "@/core/shop/destinations";
import { Notice } from "@/presentation/components/feedback/Notice";
import { PickerField } from "@/presentation/components/forms/PickerField";
import { TextField } from "@/presentation/components/forms/TextField";
import { useCountryOptions } from "@/presentation/hooks/useCountryOptions";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { addressTexts } from "../address.texts";

interface Props {
  control: Control<TypedDestination, unknown, Destination>;
  zones: DeliveryZone[];
}

export function AbroadAddressFields({ control, zones }: Props): ReactNode {
  const t = useTexts(addressTexts);
  const language = useLanguage();
  const served = useCountryOptions().flatMap((country) => {
    const fee = deliveryFeeFor("international", country.value, zones);
    return fee === undefined
      ? []
      : { ...country, detail: formatXof(fee, language) };
  });

  if (served.length === 0)
    return <Notice tone="waiting" text={t.abroadClosed} />;
  return (
    <>
      <PickerField
        control={control}
        name="address.country"
        label={t.country}
        options={served}
      />
      <TextField
        control={control}
        name="address.street"
        label={t.street}
        autoComplete="street-address"
      />
      <View className="flex-row gap-3">
        <View className="flex-[2]">
          <TextField
            control={control}
            name="address.postcode"
            label={t.postcode}
            autoComplete="postal-code"
            autoCapitalize="characters"
          />
        </View>
        <View className="flex-[3]">
          <TextField
            control={control}
            name="address.city"
            label={t.city}
            autoCapitalize="words"
          />
        </View>
      </View>
    </>
  );
}
