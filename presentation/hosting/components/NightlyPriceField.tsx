import type { ReactNode } from "react";
import { useWatch, type FieldValues } from "react-hook-form";
import { formatXof, parseWholeNumber } from "@/contract/rules/money";
import { priceStay } from "@/contract/rules/stay-price";
import { AmountField } from "@/presentation/components/forms/AmountField";
import type { FieldBinding } from "@/presentation/components/forms/FieldFrame";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { listingFormTexts } from "../listing-form.texts";

export function NightlyPriceField<Values extends FieldValues, Output>(
  binding: Pick<FieldBinding<Values, Output>, "control" | "name">,
): ReactNode {
  const t = useTexts(listingFormTexts);
  const language = useLanguage();
  const { total, payout } = priceStay(
    parseWholeNumber(String(useWatch(binding))) ?? 0,
  );
  const hint = t.priceHint(
    formatXof(total, language),
    formatXof(payout, language),
  );
  return (
    <AmountField
      {...binding}
      label={t.price}
      hint={total > 0 ? hint : undefined}
    />
  );
}
