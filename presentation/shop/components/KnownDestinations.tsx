import type { ReactNode } from "react";
import { useWatch, type Control } from "react-hook-form";
import type {
  Destination,
  StoredDestination,
  TypedDestination,
} from "@/contract/delivery-address";
import { defineTexts } from "@/contract/language";
import { formatDay } from "@/contract/rules/dates";
import { familyQuery } from "@/core/family/family.actions";
import { deliveryFeeFor } from "@/core/shop/destinations";
import { destinationOfStay } from "@/core/shop/known-destinations";
import { zonesQuery } from "@/core/shop/shop.actions";
import { stayBookingsQuery } from "@/core/stays/stays.actions";
import { Chips } from "@/presentation/components/forms/Chips";
import { FieldFrame } from "@/presentation/components/forms/FieldFrame";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";

const texts = defineTexts({
  fr: {
    deliverTo: "Livrer à",
    stay: (day: string) => `Mon séjour du ${day}`,
    notServed: "Nous ne livrons pas encore aux adresses barrées.",
  },
  en: {
    deliverTo: "Deliver to",
    stay: (day) => `My stay on ${day}`,
    notServed: "We do not yet deliver to the addresses that are struck out.",
  },
});

interface Props {
  control: Control<TypedDestination, unknown, Destination>;
  onChoose(destination: StoredDestination): void;
}

/** The buyer's coming stays and saved relatives, each a tap away. */
export function KnownDestinations({ control, onChoose }: Props): ReactNode {
  const t = useTexts(texts);
  const language = useLanguage();
  const zones = useRead(zonesQuery).data?.items;
  const stays = useRead(stayBookingsQuery).data ?? [];
  const relatives = useRead(familyQuery).data?.relatives ?? [];
  const typed: Partial<StoredDestination["address"]> = useWatch({
    control,
    name: "address",
  });

  const options = [
    ...stays.map((stay) => ({
      id: stay.id,
      name: t.stay(formatDay(stay.checkIn, language, "dayMonth")),
      delivery: destinationOfStay(stay),
    })),
    ...relatives,
  ].flatMap(({ id, name, delivery }) => {
    if (!delivery) return [];
    const country = delivery.address.country ?? "";
    const disabled =
      zones && deliveryFeeFor(delivery.zone, country, zones) === undefined;
    return { value: id, label: name, delivery, disabled };
  });
  if (options.length === 0) return null;

  const isTypedIn = ({ address }: StoredDestination): boolean =>
    Object.entries(address).every(
      ([part, value]) => part === "phone" || typed[part] === value,
    );

  return (
    <FieldFrame
      label={t.deliverTo}
      hint={options.some(({ disabled }) => disabled) ? t.notServed : undefined}
    >
      <Chips
        label={t.deliverTo}
        options={options}
        value={options.find(({ delivery }) => isTypedIn(delivery))?.value}
        onChange={(id) => {
          const chosen = options.find(({ value }) => value === id);
          if (chosen) onChoose(chosen.delivery);
        }}
      />
    </FieldFrame>
  );
}
