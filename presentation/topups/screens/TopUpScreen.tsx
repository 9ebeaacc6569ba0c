import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import {
  TOP_UP_KINDS,
  TOP_UP_LIMITS,
  type TopUpCatalogue,
  type TopUpKind,
} from "@/contract/api/topups.contract";
import { formatNumber, formatXof } from "@/contract/rules/money";
import { familyQuery } from "@/core/family/family.actions";
import {
  reserveTopUp,
  topUpCatalogueQuery,
} from "@/core/topups/topups.actions";
import { useReserve } from "@/presentation/checkout/hooks/useReserve";
import { commonTexts } from "@/presentation/components/common.texts";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { AmountField } from "@/presentation/components/forms/AmountField";
import { Segments } from "@/presentation/components/forms/Segments";
import { Screen } from "@/presentation/components/layout/Screen";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { BillRecipient } from "../components/BillRecipient";
import { BundleField } from "../components/BundleField";
import { PhoneRecipient } from "../components/PhoneRecipient";
import { RelativeChips } from "../components/RelativeChips";
import { isForPhone, useTopUpForm } from "../hooks/useTopUpForm";
import { TOP_UP_ICONS } from "../topup-icons";
import { topUpTexts } from "../topups.texts";

const SUGGESTED_AMOUNTS: Partial<Record<TopUpKind, number[]>> = {
  airtime: [500, 1000, 2000, 5000],
  electricity: [2000, 5000, 10_000, 20_000],
};

interface Props {
  /** The tab to open on. */
  tab?: string;
  relativeId?: string;
}

export function TopUpScreen({ tab, relativeId }: Props): ReactNode {
  const t = useTexts(topUpTexts);
  const common = useTexts(commonTexts);
  const language = useLanguage();
  const catalogue = useRead(topUpCatalogueQuery);
  const relatives = useRead(familyQuery).data?.relatives ?? [];
  const { form, switchKind } = useTopUpForm(
    TOP_UP_KINDS.find((one) => one === tab) ?? "airtime",
    relatives.find(({ id }) => id === relativeId),
  );
  const kind = useWatch({ control: form.control, name: "kind" });
  const reserve = useReserve("topup", reserveTopUp, form);

  function renderFields({ operators, bundles }: TopUpCatalogue): ReactNode {
    const { min, max } = TOP_UP_LIMITS[kind];
    const options = operators
      .filter(({ kinds }) => kinds.includes(kind))
      .map(({ id, name }) => ({ value: id, label: name }));
    return (
      <View key={kind} className="gap-4">
        <RelativeChips form={form} kind={kind} relatives={relatives} />
        {isForPhone(kind) ? (
          <PhoneRecipient form={form} operators={options} />
        ) : (
          <BillRecipient form={form} kind={kind} operators={options} />
        )}
        {kind === "data" ? (
          <BundleField form={form} bundles={bundles} />
        ) : (
          <AmountField
            control={form.control}
            name="amount"
            label={t.amount}
            hint={t.range(
              formatNumber(min, language),
              formatXof(max, language),
            )}
            suggestions={SUGGESTED_AMOUNTS[kind]}
          />
        )}
      </View>
    );
  }

  return (
    <Screen
      title={t.title}
      footer={
        catalogue.data && (
          <WriteButton
            write={reserve}
            label={common.continue}
            onPress={form.handleSubmit(reserve.run)}
          />
        )
      }
    >
      <Segments
        options={TOP_UP_KINDS.map((value) => ({
          value,
          label: t.kinds[value],
          icon: TOP_UP_ICONS[value],
        }))}
        value={kind}
        onChange={switchKind}
      />
      <Loaded query={catalogue}>{renderFields}</Loaded>
    </Screen>
  );
}
