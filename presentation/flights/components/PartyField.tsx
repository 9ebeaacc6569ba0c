import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import {
  CABIN_NAMES,
  CABINS,
  MAX_PASSENGERS,
  type Party,
} from "@/contract/api/flights.contract";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { ChipsField } from "@/presentation/components/forms/ChipsField";
import { FieldFrame } from "@/presentation/components/forms/FieldFrame";
import { PickerButton } from "@/presentation/components/forms/PickerButton";
import { StepperRow } from "@/presentation/components/forms/Stepper";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { flightTexts } from "../flights.texts";
import type { FlightSearchForm } from "../hooks/useFlightSearchForm";
import { flightSearchTexts } from "../search.texts";

export function PartyField({
  form: { control, setValue },
}: {
  form: FlightSearchForm;
}): ReactNode {
  const t = useTexts(flightSearchTexts);
  const flight = useTexts(flightTexts);
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const cabin = useWatch({ control, name: "cabin" }) ?? "economy";
  const [adults = 1, children = 0, infants = 0] = useWatch({
    control,
    name: ["adults", "children", "infants"],
  }).map(Number);
  const count = adults + children + infants;

  const stepper = (
    group: keyof Party,
    value: number,
    min: number,
    max = MAX_PASSENGERS,
  ): ReactNode => (
    <StepperRow
      {...t.groups[group]}
      value={value}
      min={min}
      max={Math.min(max, value + MAX_PASSENGERS - count)}
      onChange={(next) => setValue(group, next)}
    />
  );

  return (
    <FieldFrame label={t.party}>
      <PickerButton
        label={t.party}
        value={`${flight.passengerCount(count)} · ${CABIN_NAMES[cabin][language]}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t.party}
          onClose={close}
          footer={<Button label={t.done} onPress={close} />}
        >
          {stepper("adults", adults, Math.max(1, infants))}
          {stepper("children", children, 0)}
          {stepper("infants", infants, 0, adults)}
          <AppText variant="caption">{t.ageRule}</AppText>
          <ChipsField
            fill
            control={control}
            name="cabin"
            label={flight.cabin}
            options={CABINS.map((value) => ({
              value,
              label: CABIN_NAMES[value][language],
            }))}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}
