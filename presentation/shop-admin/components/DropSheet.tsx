import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import type { Drop } from "@/contract/api/drops.contract";
import { toTypedDrop, typedDropSchema } from "@/core/shop/drop-validations";
import { saveDrop } from "@/core/shop/shop-admin.actions";
import { serverNow } from "@/core/system/server-time";
import { AppText } from "@/presentation/components/AppText";
import { ChoiceRow } from "@/presentation/components/forms/ChoiceRow";
import { DateField } from "@/presentation/components/forms/DateField";
import { TextField } from "@/presentation/components/forms/TextField";
import { FormSheet } from "@/presentation/components/layout/FormSheet";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useTexts } from "@/presentation/hooks/useTexts";
import { dropEditorTexts } from "../drop-editor.texts";

interface Props {
  /** Left out for a new drop. */
  drop?: Drop;
  onSaved?(id: string): void;
  onClose(): void;
}

export function DropSheet({ drop, ...sheet }: Props): ReactNode {
  const t = useTexts(dropEditorTexts);
  const form = useSchemaForm(typedDropSchema, toTypedDrop(drop, serverNow()));
  const { control } = form;
  const { field: noEnd } = useController({ control, name: "hasNoEnd" });

  const renderMoment = (edge: "start" | "end"): ReactNode => (
    <View className="flex-row gap-3">
      <View className="flex-[5]">
        <DateField
          control={control}
          name={`${edge}sAt`}
          label={t[`${edge}Day`]}
        />
      </View>
      <View className="flex-[4]">
        <DateField
          control={control}
          name={`${edge}Time`}
          label={t[`${edge}Time`]}
          mode="time"
        />
      </View>
    </View>
  );

  return (
    <FormSheet
      {...sheet}
      title={drop ? t.editDrop : t.newDrop}
      form={form}
      save={(values) => saveDrop(values, drop?.id)}
    >
      <TextField control={control} name="title" label={t.title} />
      {renderMoment("start")}
      {!noEnd.value && renderMoment("end")}
      <AppText variant="caption">{t.localTime}</AppText>
      <ChoiceRow
        role="checkbox"
        label={t.noEnd}
        detail={t.noEndDetail}
        checked={noEnd.value}
        onPress={() => noEnd.onChange(!noEnd.value)}
      />
    </FormSheet>
  );
}
