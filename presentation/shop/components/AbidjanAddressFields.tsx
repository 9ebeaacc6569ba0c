import type { ReactNode } from "react";
import type { Control, FieldValues, Path } from "react-hook-form";
import type { AbidjanAddress } from "@/contract/delivery-address";
import { ABIDJAN_COMMUNES } from "@/contract/rules/towns";
import type { FieldBinding } from "@/presentation/components/forms/FieldFrame";
import { PickerField } from "@/presentation/components/forms/PickerField";
import { TextField } from "@/presentation/components/forms/TextField";
import { useTexts } from "@/presentation/hooks/useTexts";
import { addressTexts } from "../address.texts";

const COMMUNES = ABIDJAN_COMMUNES.map((value) => ({ value, label: value }));

/** The place alone, for any form whose `address` has a commune, a quartier and a landmark. */
export function AbidjanAddressFields<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactNode {
  const t = useTexts(addressTexts);
  const bind = (part: keyof AbidjanAddress): FieldBinding<Values, Output> => ({
    control,
    name: `address.${part}` as Path<Values>,
    label: t[part],
  });
  return (
    <>
      <PickerField {...bind("commune")} options={COMMUNES} />
      <TextField {...bind("quartier")} autoCapitalize="words" />
      <TextField {...bind("landmark")} hint={t.landmarkHint} />
    </>
  );
}
