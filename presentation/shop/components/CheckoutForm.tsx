import { useEffect, useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import type { Order } from "@/contract/api/orders.contract";
import type { User } from "@/contract/api/users.contract";
import {
  destinationSchema,
  type StoredDestination,
} from "@/contract/delivery-address";
import { subtotalOf } from "@/contract/rules/drops";
import { formatXof } from "@/contract/rules/money";
import type { ReviewedLine } from "@/core/shop/cart-rules";
import { useCart } from "@/core/shop/cart.store";
import { deliveryFeeFor, toTypedDestination } from "@/core/shop/destinations";
import { reserveCart, zonesQuery } from "@/core/shop/shop.actions";
import { HoldCountdown } from "@/presentation/checkout/components/HoldCountdown";
import { useReserve } from "@/presentation/checkout/hooks/useReserve";
import { AppText } from "@/presentation/components/AppText";
import { FormProblems } from "@/presentation/components/forms/FormProblems";
import { Screen } from "@/presentation/components/layout/Screen";
import { Section } from "@/presentation/components/layout/Section";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useRead } from "@/presentation/hooks/useRead";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { addressTexts } from "../address.texts";
import { cartTexts } from "../cart.texts";
import { AddressCard } from "./AddressCard";
import { CartLineRow } from "./CartLineRow";
import { DestinationFields } from "./DestinationFields";
import { KnownDestinations } from "./KnownDestinations";
import { TotalsCard } from "./TotalsCard";

interface Props {
  lines: ReviewedLine[];
  user: User;
  lastOrder: Order | null;
}

export function CheckoutForm({ lines, user, lastOrder }: Props): ReactNode {
  const t = useTexts(cartTexts);
  const { change } = useTexts(addressTexts);
  const language = useLanguage();

  const [initial] = useState(() =>
    toTypedDestination(user, useCart.getState().draft ?? lastOrder),
  );
  const [remembered, setRemembered] = useState(
    () => destinationSchema.safeParse(initial).data,
  );
  const form = useSchemaForm(destinationSchema, initial);
  const { control, subscribe, clearErrors } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values: { zone, address } }) =>
          useCart.setState({ draft: { zone, address: { ...address } } }),
      }),
    [subscribe],
  );

  const [zone, country] = useWatch({
    control,
    name: ["zone", "address.country"],
  });
  // The other zone's mistakes go with its fields.
  useEffect(() => clearErrors(), [zone, clearErrors]);
  const deliveryFee = deliveryFeeFor(
    zone,
    country,
    useRead(zonesQuery).data?.items ?? [],
  );
  const subtotal = subtotalOf(lines);
  const reserve = useReserve("order", reserveCart, form);
  // The server may refuse an old address, such as one in a country that we no longer serve.
  if (remembered && form.formState.errors.address) setRemembered(undefined);

  function deliverTo(known: StoredDestination): void {
    const typed = toTypedDestination(user, known);
    form.reset(typed);
    setRemembered(destinationSchema.safeParse(typed).data);
  }

  return (
    <Screen
      title={t.title}
      footer={
        <>
          {lastOrder?.status === "pending_payment" && (
            <HoldCountdown deadline={lastOrder.deadline} />
          )}
          <FormProblems errors={form.formState.errors} />
          <WriteButton
            write={reserve}
            label={
              subtotal === 0 || deliveryFee === undefined
                ? t.order
                : `${t.order} · ${formatXof(subtotal + deliveryFee, language)}`
            }
            disabled={subtotal === 0}
            onPress={form.handleSubmit((destination) =>
              reserve.run({ ...destination, lines }),
            )}
          />
        </>
      }
    >
      <View className="gap-3">
        {lines.map((line) => (
          <CartLineRow key={line.productId + line.size} line={line} />
        ))}
      </View>
      {subtotal > 0 && (
        <>
          <Section
            title={t.delivery}
            action={
              remembered && {
                label: change,
                onPress: () => setRemembered(undefined),
              }
            }
          >
            <KnownDestinations control={control} onChoose={deliverTo} />
            {remembered ? (
              <AddressCard destination={remembered} />
            ) : (
              <DestinationFields control={control} />
            )}
          </Section>
          <TotalsCard items={lines} deliveryFee={deliveryFee} />
          <AppText variant="caption" className="text-center">
            {t.notHeldYet}
          </AppText>
        </>
      )}
    </Screen>
  );
}
