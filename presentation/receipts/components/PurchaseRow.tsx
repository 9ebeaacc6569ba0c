import { router } from "expo-router";
import type { ReactNode } from "react";
import type { Purchase } from "@/contract/api/purchases.contract";
import { formatXof } from "@/contract/rules/money";
import { checkoutRoute, receiptRoute } from "@/contract/rules/routes";
import { formatInstant } from "@/contract/rules/dates";
import { AppText } from "@/presentation/components/AppText";
import { RowCard } from "@/presentation/components/RowCard";
import { useLanguage } from "@/presentation/hooks/useTexts";
import { PurchaseStatePill } from "./PurchaseStatePill";
import { PurposeIcon } from "./PurposeIcon";

export function PurchaseRow({ purchase }: { purchase: Purchase }): ReactNode {
  const language = useLanguage();
  const { id, purpose, state, description, amount, createdAt } = purchase;
  return (
    <RowCard
      leading={<PurposeIcon purpose={purpose} faded={state === "failed"} />}
      title={description.title}
      detail={description.detail}
      onPress={() =>
        router.push(
          state === "awaiting_payment"
            ? checkoutRoute(purpose, id)
            : receiptRoute(id),
        )
      }
      trailing={
        <>
          <AppText variant="label">{formatXof(amount, language)}</AppText>
          <AppText variant="small">
            {formatInstant(createdAt, language, "date")}
          </AppText>
        </>
      }
    >
      {state !== "delivered" && <PurchaseStatePill state={state} />}
    </RowCard>
  );
}
