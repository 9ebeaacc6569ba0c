import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import type { Traveller } from "@/contract/api/travellers.contract";
import { Chips } from "@/presentation/components/forms/Chips";
import { FieldFrame } from "@/presentation/components/forms/FieldFrame";
import { useTexts } from "@/presentation/hooks/useTexts";
import { fullName } from "../flight-wording";
import type { PassengerForm } from "../hooks/usePassengerForm";
import { passengerTexts } from "../passengers.texts";

interface Props {
  form: PassengerForm;
  index: number;
  /** Those of the right age for this seat. */
  travellers: Traveller[];
}

export function TravellerChips({ form, index, travellers }: Props): ReactNode {
  const t = useTexts(passengerTexts);
  const passengers = useWatch({ control: form.control, name: "passengers" });
  const seat = passengers[index];
  const free = travellers.filter(
    ({ id }) =>
      !passengers.some((other) => other !== seat && other.travellerId === id),
  );
  if (!seat || free.length === 0) return null;

  const fill = (travellerId: string): void => {
    const traveller = free.find(({ id }) => id === travellerId);
    form.setValue(`passengers.${index}`, {
      ...seat,
      ...traveller,
      travellerId,
      passportNumber: "",
      remember: true,
    });
    form.clearErrors(`passengers.${index}`);
  };

  return (
    <FieldFrame label={t.saved}>
      <Chips
        label={t.saved}
        options={free.map((one) => ({ value: one.id, label: fullName(one) }))}
        value={seat.travellerId}
        onChange={fill}
      />
    </FieldFrame>
  );
}
