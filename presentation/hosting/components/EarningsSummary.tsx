import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { PAYMENT_METHOD_NAMES } from "@/contract/api/payments.contract";
import { formatXof } from "@/contract/rules/money";
import { formatPhone } from "@/contract/rules/phone";
import { earningsQuery } from "@/core/hosting/hosting.actions";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { Notice } from "@/presentation/components/feedback/Notice";
import { Menu, MenuRow } from "@/presentation/components/MenuRow";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { payoutTexts } from "../payouts.texts";
import { PayoutNumberSheet } from "./PayoutNumberSheet";

export function EarningsSummary(): ReactNode {
  const t = useTexts(payoutTexts);
  const language = useLanguage();
  const earnings = useRead(earningsQuery).data;
  const [isChanging, setIsChanging] = useState(false);
  if (!earnings) return null;

  const { account } = earnings;
  const figures = [
    { label: t.upcoming, amount: earnings.upcomingXof },
    { label: t.received, amount: earnings.sentXof },
  ];
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {figures.map(({ label, amount }) => (
          <Card key={label} className="min-w-[45%] grow p-3">
            <AppText variant="caption">{label}</AppText>
            <AppText variant="cardTitle">{formatXof(amount, language)}</AppText>
          </Card>
        ))}
      </View>
      {!account && <Notice tone="waiting" text={t.noNumber} />}
      <Menu>
        <MenuRow
          icon="phone-portrait"
          label={account ? t.number : t.addNumber}
          detail={
            account
              ? `${PAYMENT_METHOD_NAMES[account.method][language]}\n${formatPhone(account.phone)}`
              : undefined
          }
          onPress={() => setIsChanging(true)}
        />
      </Menu>
      {isChanging && <PayoutNumberSheet onClose={() => setIsChanging(false)} />}
    </>
  );
}
