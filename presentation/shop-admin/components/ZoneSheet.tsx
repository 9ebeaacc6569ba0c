import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import {
  zoneFormSchema,
  type DeliveryZone,
} from "@/contract/api/zones.contract";
import {
  addZone,
  removeZone,
  updateZone,
} from "@/core/shop/shop-admin.actions";
import { Button } from "@/presentation/components/Button";
import { ConfirmButton } from "@/presentation/components/ConfirmButton";
import { AmountField } from "@/presentation/components/forms/AmountField";
import { Chip } from "@/presentation/components/forms/Chips";
import { FieldFrame } from "@/presentation/components/forms/FieldFrame";
import { PickerSheet } from "@/presentation/components/forms/PickerSheet";
import { TextField } from "@/presentation/components/forms/TextField";
import { FormSheet } from "@/presentation/components/layout/FormSheet";
import { useCountryOptions } from "@/presentation/hooks/useCountryOptions";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useTexts } from "@/presentation/hooks/useTexts";
import { dropEditorTexts } from "../drop-editor.texts";
import { zoneTexts } from "../shipping.texts";

export function ZoneSheet({
  zone,
  onClose,
}: {
  zone: DeliveryZone | undefined;
  onClose(): void;
}): ReactNode {
  const t = useTexts(zoneTexts);
  const { removeTitle } = useTexts(dropEditorTexts);
  const countries = useCountryOptions();
  const [isPicking, setIsPicking] = useState(false);
  const form = useSchemaForm(
    zoneFormSchema,
    zone ?? { name: "", feeXof: "", countries: [] },
  );
  const { control } = form;
  const { field, fieldState } = useController({ control, name: "countries" });
  const chosen = field.value;

  return (
    <FormSheet
      title={zone ? t.edit : t.add}
      form={form}
      save={(values) =>
        zone ? updateZone({ ...values, id: zone.id }) : addZone(values)
      }
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t.name} />
      <AmountField control={control} name="feeXof" label={t.fee} />
      <FieldFrame
        label={t.countries}
        hint={chosen.length > 0 ? t.countriesHint : undefined}
        error={fieldState.error?.message}
      >
        <View className="flex-row flex-wrap gap-2">
          {countries
            .filter(({ value }) => chosen.includes(value))
            .map(({ value, label }) => (
              <Chip
                key={value}
                label={label}
                selected
                onPress={() =>
                  field.onChange(chosen.filter((code) => code !== value))
                }
              />
            ))}
          <Button
            variant="link"
            icon="add"
            label={t.addCountry}
            onPress={() => setIsPicking(true)}
          />
        </View>
      </FieldFrame>
      {isPicking && (
        <PickerSheet
          title={t.addCountry}
          options={countries.filter(({ value }) => !chosen.includes(value))}
          value={undefined}
          onChange={(code) => field.onChange([...chosen, code])}
          onClose={() => setIsPicking(false)}
        />
      )}
      {zone && (
        <ConfirmButton
          label={t.remove}
          title={removeTitle(zone.name)}
          detail={t.removeDetail}
          action={() => removeZone({ id: zone.id })}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
