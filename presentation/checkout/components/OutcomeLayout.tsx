import type { ReactNode } from "react";
import { View } from "react-native";
import type { Purchase } from "@/contract/api/purchases.contract";
import { AppText } from "@/presentation/components/AppText";
import { Screen } from "@/presentation/components/layout/Screen";
import { useTexts } from "@/presentation/hooks/useTexts";
import { checkoutTexts } from "../checkout.texts";
import { PurchaseSummary } from "./PurchaseSummary";

interface Props {
  purchase: Purchase;
  symbol: ReactNode;
  heading: string;
  detail: string;
  footer: ReactNode;
  onBack?(): void;
  children?: ReactNode;
}

export function OutcomeLayout({
  purchase,
  symbol,
  heading,
  detail,
  footer,
  onBack,
  children,
}: Props): ReactNode {
  return (
    <Screen
      title={useTexts(checkoutTexts).title}
      footer={footer}
      onBack={onBack}
    >
      <View aria-live="polite" className="items-center gap-2 px-2 pb-2 pt-4">
        <View className="h-24 justify-center">{symbol}</View>
        <AppText
          role="heading"
          aria-level={2}
          variant="title"
          className="text-center"
        >
          {heading}
        </AppText>
        <AppText className="text-center">{detail}</AppText>
      </View>
      <PurchaseSummary purchase={purchase} />
      {children}
    </Screen>
  );
}
