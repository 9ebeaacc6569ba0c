import { useState, type ReactNode } from "react";
import type { Relative } from "@/contract/api/family.contract";
import { destinationSchema } from "@/contract/delivery-address";
import { setRelativeDelivery } from "@/core/family/family.actions";
import { addressLines, toTypedDestination } from "@/core/shop/destinations";
import { FormSheet } from "@/presentation/components/layout/FormSheet";
import { Menu, MenuRow } from "@/presentation/components/MenuRow";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { DestinationFields } from "@/presentation/shop/components/DestinationFields";
import { familyTexts } from "../family.texts";

function DeliverySheet({
  relative,
  onClose,
}: {
  relative: Relative;
  onClose(): void;
}): ReactNode {
  const t = useTexts(familyTexts);
  const { id } = relative;
  const form = useSchemaForm(
    destinationSchema,
    toTypedDestination(relative, relative.delivery),
  );
  const remove = useWrite(setRelativeDelivery, { onSuccess: onClose });
  return (
    <FormSheet
      title={t.delivery}
      form={form}
      save={(delivery) => setRelativeDelivery({ id, delivery })}
      onClose={onClose}
    >
      <DestinationFields control={form.control} />
      {relative.delivery && (
        <WriteButton
          write={remove}
          variant="danger"
          label={t.removeDelivery}
          onPress={() => remove.run({ id, delivery: null })}
        />
      )}
    </FormSheet>
  );
}

export function DeliveryRow({ relative }: { relative: Relative }): ReactNode {
  const t = useTexts(familyTexts);
  const language = useLanguage();
  const [isEditing, setIsEditing] = useState(false);
  const { delivery } = relative;
  return (
    <Menu>
      <MenuRow
        icon="location"
        label={t.delivery}
        detail={
          delivery ? addressLines(delivery, language).join("\n") : t.noDelivery
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <DeliverySheet
          relative={relative}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Menu>
  );
}
