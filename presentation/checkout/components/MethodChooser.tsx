import { openURL } from "expo-linking";
import { useState, type ReactNode } from "react";
import { Platform, View } from "react-native";
import {
  PAYMENT_METHOD_NAMES,
  type PaymentMethod,
} from "@/contract/api/payments.contract";
import type { Purchase } from "@/contract/api/purchases.contract";
import type { User } from "@/contract/api/users.contract";
import { formatAsEuros, formatXof } from "@/contract/rules/money";
import { checkoutRoute } from "@/contract/rules/routes";
import { useCheckoutStore } from "@/core/purchases/checkout.store";
import {
  methodOptions,
  selectMethod,
  type MethodOption,
} from "@/core/purchases/payment-methods";
import { startPayment } from "@/core/purchases/purchases.actions";
import { ChoiceRow } from "@/presentation/components/forms/ChoiceRow";
import { IconDisc, type IconName } from "@/presentation/components/Icon";
import { Screen } from "@/presentation/components/layout/Screen";
import { Section } from "@/presentation/components/layout/Section";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import type { Color } from "@/presentation/theme/theme";
import { checkoutTexts } from "../checkout.texts";
import { AbandonButton } from "./AbandonButton";
import { HoldCountdown } from "./HoldCountdown";
import { PurchaseSummary } from "./PurchaseSummary";

const LOOKS: Record<PaymentMethod, { name: IconName; color: Color }> = {
  card: { name: "card", color: "body" },
  wave: { name: "water", color: "wave" },
  orange_money: { name: "swap-horizontal", color: "orange" },
  balance: { name: "wallet", color: "accent" },
};

interface Props {
  purchase: Purchase;
  user: User;
  offered: PaymentMethod[];
  onStarted(): void;
}

export function MethodChooser({
  purchase,
  user,
  offered,
  onStarted,
}: Props): ReactNode {
  const t = useTexts(checkoutTexts);
  const language = useLanguage();
  const { id, purpose, amount } = purchase;
  const [picked, setPicked] = useState<PaymentMethod>();
  const options = methodOptions(offered, purchase, user);
  const method = selectMethod(
    options,
    user,
    picked,
    useCheckoutStore((state) => state.lastMethod),
  );

  // The method proposed comes first, or a small screen would hide what Pay is about to use.
  const [proposed] = useState(method);
  options.sort(
    (a, b) => Number(b.method === proposed) - Number(a.method === proposed),
  );
  const payment = useWrite(startPayment, {
    keyed: true,
    onSuccess({ checkoutUrl }) {
      onStarted();
      // The system browser, because Wave's page hands over to its app.
      if (checkoutUrl) void openURL(checkoutUrl);
    },
  });

  function pay(): void {
    if (!method) return;
    useCheckoutStore.setState({
      lastMethod: method,
      unfinishedRoute: checkoutRoute(purpose, id),
    });
    payment.run({
      method,
      amount,
      purpose,
      targetId: id,
      returnTo: Platform.OS === "web" ? "web" : "app",
    });
  }

  function detailOf(option: MethodOption): string {
    if (option.method === "card")
      return t.card(formatAsEuros(amount, language));
    if (option.method !== "balance") return t[option.method];
    return (option.isUsable ? t.available : t.insufficient)(
      formatXof(user.balanceXof, language),
    );
  }

  return (
    <Screen
      title={t.title}
      footer={
        <>
          <HoldCountdown deadline={purchase.deadline} />
          <WriteButton
            write={payment}
            icon="lock-closed"
            label={t.pay(formatXof(amount, language))}
            disabled={!method}
            onPress={pay}
          />
        </>
      }
    >
      <PurchaseSummary purchase={purchase} />
      <Section title={t.method}>
        <View role="radiogroup" aria-label={t.method} className="gap-2">
          {options.map((option) => (
            <ChoiceRow
              key={option.method}
              role="radio"
              leading={<IconDisc {...LOOKS[option.method]} size={40} />}
              label={PAYMENT_METHOD_NAMES[option.method][language]}
              detail={detailOf(option)}
              checked={option.method === method}
              disabled={!option.isUsable || payment.isPending}
              onPress={() => setPicked(option.method)}
            />
          ))}
        </View>
      </Section>
      <AbandonButton id={id} />
    </Screen>
  );
}
