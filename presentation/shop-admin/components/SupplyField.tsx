import type { ReactNode } from "react";
import { useController, useFieldArray, type Control } from "react-hook-form";
import { View } from "react-native";
import {
  MAX_SIZES,
  type ProductForm,
  type StockedProduct,
  type TypedProduct,
} from "@/contract/api/drop-editor.contract";
import { parseWholeNumber } from "@/contract/rules/money";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { FieldFrame } from "@/presentation/components/forms/FieldFrame";
import { InputBox } from "@/presentation/components/forms/InputBox";
import { IconButton } from "@/presentation/components/IconButton";
import { useTexts } from "@/presentation/hooks/useTexts";
import { dropEditorTexts } from "../drop-editor.texts";

interface Props {
  control: Control<TypedProduct, unknown, ProductForm>;
  /** As the server has them now. */
  stored: StockedProduct["sizes"];
}

function SupplyRow({
  control,
  stored,
  index,
  onRemove,
}: Props & { index: number; onRemove?(): void }): ReactNode {
  const t = useTexts(dropEditorTexts);
  const size = useController({ control, name: `sizes.${index}.size` });
  const supply = useController({ control, name: `sizes.${index}.supply` });
  const taken = stored.find((row) => row.size === size.field.value)?.taken ?? 0;
  const left = Math.max(
    0,
    (parseWholeNumber(String(supply.field.value)) ?? 0) - taken,
  );
  const error = (size.fieldState.error ?? supply.fieldState.error)?.message;

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-[2]">
          <InputBox
            label={`${t.size} ${index + 1}`}
            placeholder={t.size}
            autoCapitalize="characters"
            value={size.field.value}
            invalid={size.fieldState.invalid}
            onChangeText={size.field.onChange}
          />
        </View>
        <View className="flex-[3]">
          <InputBox
            label={`${t.units} ${size.field.value}`}
            placeholder={t.units}
            inputMode="numeric"
            value={String(supply.field.value)}
            invalid={supply.fieldState.invalid}
            onChangeText={supply.field.onChange}
          />
        </View>
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t.removeSize(size.field.value)}
          disabled={!onRemove}
          onPress={() => onRemove?.()}
        />
      </View>
      {error ? (
        <AppText role="alert" variant="caption" color="failure">
          {error}
        </AppText>
      ) : (
        taken > 0 && <AppText variant="caption">{t.stock(taken, left)}</AppText>
      )}
    </View>
  );
}

export function SupplyField(props: Props): ReactNode {
  const t = useTexts(dropEditorTexts);
  const { fields, append, remove } = useFieldArray({
    control: props.control,
    name: "sizes",
  });
  return (
    <FieldFrame label={t.supply}>
      <AppText variant="caption">{t.supplyHint}</AppText>
      {fields.map(({ id }, index) => (
        <SupplyRow
          key={id}
          {...props}
          index={index}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_SIZES && (
        <Button
          variant="link"
          icon="add"
          label={t.addSize}
          onPress={() => append({ size: "", supply: "" })}
        />
      )}
    </FieldFrame>
  );
}
