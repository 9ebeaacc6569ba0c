import type { ReactNode } from "react";
import { View } from "react-native";
import type { DeskPurchase } from "@/contract/api/desk.contract";
import { formatXof } from "@/contract/rules/money";
import { formatInstant } from "@/contract/rules/dates";
import { AppText } from "@/presentation/components/AppText";
import { Pill } from "@/presentation/components/Pill";
import { RowCard } from "@/presentation/components/RowCard";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { PurchaseStatePill } from "@/presentation/receipts/components/PurchaseStatePill";
import { PurposeIcon } from "@/presentation/receipts/components/PurposeIcon";
import { deskTexts } from "../desk.texts";

interface Props {
  purchase: DeskPurchase;
  onOpen?(id: string): void;
}

export function DeskPurchaseRow({ purchase, onOpen }: Props): ReactNode {
  const t = useTexts(deskTexts);
  const language = useLanguage();
  const { id, purpose, state, customerName, question, stuckStep } = purchase;
  return (
    <RowCard
      leading={<PurposeIcon purpose={purpose} faded={state === "failed"} />}
      title={purchase.title}
      detail={`${customerName || t.deletedAccount}\n${formatInstant(purchase.createdAt, language)}`}
      onPress={onOpen && (() => onOpen(id))}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2 pt-1">
        <AppText variant="label">
          {formatXof(purchase.amount, language)}
        </AppText>
        {stuckStep ? (
          <Pill tone="waiting" label={t.stuckSteps[stuckStep]} />
        ) : (
          <PurchaseStatePill state={state} />
        )}
      </View>
      {question ? (
        <AppText numberOfLines={3} className="pt-1">
          {question}
        </AppText>
      ) : null}
    </RowCard>
  );
}
