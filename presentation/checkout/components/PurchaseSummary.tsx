import type { ReactNode } from "react";
import { View } from "react-native";
import type { Purchase } from "@/contract/api/purchases.contract";
import { formatXof } from "@/contract/rules/money";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { FactRows } from "@/presentation/components/FactRows";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { PurposeIcon } from "@/presentation/receipts/components/PurposeIcon";
import { checkoutTexts } from "../checkout.texts";

export function PurchaseSummary({
  purchase,
}: {
  purchase: Purchase;
}): ReactNode {
  const t = useTexts(checkoutTexts);
  const total = {
    label: t.total,
    value: formatXof(purchase.amount, useLanguage()),
  };
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <PurposeIcon purpose={purchase.purpose} size={36} />
        <AppText variant="cardTitle" className="flex-1">
          {purchase.description.title}
        </AppText>
      </View>
      <FactRows facts={purchase.description.lines} total={total} />
    </Card>
  );
}
