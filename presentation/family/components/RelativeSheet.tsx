import { useState, type ReactNode } from "react";
import {
  relativeFields,
  type Relative,
  type RelativeFields,
} from "@/contract/api/family.contract";
import { formatPhone } from "@/contract/rules/phone";
import { addRelative, editRelative } from "@/core/family/family.actions";
import { Chips } from "@/presentation/components/forms/Chips";
import { FieldFrame } from "@/presentation/components/forms/FieldFrame";
import { TextField } from "@/presentation/components/forms/TextField";
import { FormSheet } from "@/presentation/components/layout/FormSheet";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useTexts } from "@/presentation/hooks/useTexts";
import { familyTexts } from "../family.texts";

interface Props {
  title: string;
  /** The one to change. Without one, a relative is added. */
  relative?: Relative;
  /** A number from a receipt. */
  known?: Partial<RelativeFields>;
  /** Saved relatives to whom that number could be added instead. */
  candidates?: Relative[];
  onClose(): void;
}

function toTyped({
  name,
  phone,
  meter,
}: Partial<RelativeFields>): RelativeFields {
  return {
    name: name ?? "",
    phone: phone ? formatPhone(phone) : "",
    meter: meter ?? "",
  };
}

export function RelativeSheet({
  title,
  relative,
  known,
  candidates = [],
  onClose,
}: Props): ReactNode {
  const t = useTexts(familyTexts);
  const [id, setId] = useState(relative?.id ?? "");
  const form = useSchemaForm(
    relativeFields,
    toTyped({ ...relative, ...known }),
  );
  const save = (fields: RelativeFields): Promise<unknown> =>
    id ? editRelative({ ...fields, id }) : addRelative(fields);

  function addTo(chosenId: string): void {
    setId(chosenId);
    form.reset(
      toTyped({ ...candidates.find((one) => one.id === chosenId), ...known }),
    );
  }

  return (
    <FormSheet title={title} form={form} save={save} onClose={onClose}>
      {candidates.length > 0 && (
        <FieldFrame label={t.addTo}>
          <Chips
            label={t.addTo}
            options={[
              { value: "", label: t.someoneNew },
              ...candidates.map((one) => ({ value: one.id, label: one.name })),
            ]}
            value={id}
            onChange={addTo}
          />
        </FieldFrame>
      )}
      <TextField
        control={form.control}
        name="name"
        label={t.name}
        placeholder={t.namePlaceholder}
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="phone"
        label={t.phone}
        hint={t.phoneHint}
        inputMode="tel"
      />
      <TextField
        control={form.control}
        name="meter"
        label={t.meter}
        hint={t.meterHint}
        inputMode="numeric"
      />
    </FormSheet>
  );
}
