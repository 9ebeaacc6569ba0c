import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import type { DataBundle } from "@/contract/api/topups.contract";
import { formatDataSize } from "@/contract/rules/data-size";
import { formatXof } from "@/contract/rules/money";
import { AppText } from "@/presentation/components/AppText";
import { ChoiceRow } from "@/presentation/components/forms/ChoiceRow";
import { FieldFrame } from "@/presentation/components/forms/FieldFrame";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import type { TopUpForm } from "../hooks/useTopUpForm";
import { topUpTexts } from "../topups.texts";

export function BundleField({
  form: { control },
  bundles,
}: {
  form: TopUpForm;
  bundles: DataBundle[];
}): ReactNode {
  const t = useTexts(topUpTexts);
  const language = useLanguage();
  const operator = useWatch({ control, name: "operator" });
  const { field, fieldState } = useController({ control, name: "bundleId" });

  return (
    <FieldFrame
      label={t.bundle}
      error={fieldState.error?.message}
      hint={operator ? undefined : t.bundleHint}
    >
      <View role="radiogroup" aria-label={t.bundle} className="gap-2">
        {bundles
          .filter((bundle) => bundle.operator === operator)
          .map(({ id, dataMb, days, priceXof }) => (
            <ChoiceRow
              key={id}
              role="radio"
              label={formatDataSize(dataMb, language)}
              detail={t.validity(days)}
              trailing={
                <AppText variant="strong">
                  {formatXof(priceXof, language)}
                </AppText>
              }
              checked={id === field.value}
              onPress={() => field.onChange(id)}
            />
          ))}
      </View>
    </FieldFrame>
  );
}
