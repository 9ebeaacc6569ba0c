import type { ReactNode } from "react";
import {
  filtersForm,
  NO_FILTERS,
  type StayFilters,
} from "@/core/stays/search-criteria";
import { Button } from "@/presentation/components/Button";
import { AmountField } from "@/presentation/components/forms/AmountField";
import { ChipsField } from "@/presentation/components/forms/ChipsField";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useTexts } from "@/presentation/hooks/useTexts";
import { searchTexts } from "../stays.texts";
import { AmenitiesField } from "./AmenitiesField";

const USUAL_BUDGETS = [20_000, 40_000, 80_000];

interface Props {
  filters: StayFilters;
  communes: readonly string[];
  onChange(filters: StayFilters): void;
  onClose(): void;
}

export function StayFiltersSheet({
  filters,
  communes,
  onChange,
  onClose,
}: Props): ReactNode {
  const t = useTexts(searchTexts);
  const { control, handleSubmit } = useSchemaForm(filtersForm, {
    commune: filters.commune ?? null,
    minPrice: String(filters.minPrice ?? ""),
    maxPrice: String(filters.maxPrice ?? ""),
    amenities: filters.amenities,
  });
  function apply(next: StayFilters): void {
    onChange(next);
    onClose();
  }

  return (
    <Sheet
      title={t.filters}
      onClose={onClose}
      footer={
        <>
          <Button label={t.apply} onPress={handleSubmit(apply)} />
          <Button
            variant="link"
            label={t.clearFilters}
            onPress={() => apply(NO_FILTERS)}
          />
        </>
      }
    >
      <AmountField control={control} name="minPrice" label={t.minPrice} />
      <AmountField
        control={control}
        name="maxPrice"
        label={t.maxPrice}
        suggestions={USUAL_BUDGETS}
      />
      {communes.length > 0 && (
        <ChipsField
          control={control}
          name="commune"
          label={t.commune}
          optional
          options={communes.map((value) => ({ value, label: value }))}
        />
      )}
      <AmenitiesField control={control} name="amenities" />
    </Sheet>
  );
}
