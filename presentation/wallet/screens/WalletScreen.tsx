import { router } from "expo-router";
import type { ReactNode } from "react";
import { formatXof } from "@/contract/rules/money";
import { receiptRoute } from "@/contract/rules/routes";
import { refreshQueries } from "@/core/api/query-client";
import { walletHistoryQuery } from "@/core/wallet/wallet.actions";
import { formatInstant } from "@/contract/rules/dates";
import { AppText } from "@/presentation/components/AppText";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { Section } from "@/presentation/components/layout/Section";
import { RowCard } from "@/presentation/components/RowCard";
import { usePagedRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { PurposeIcon } from "@/presentation/receipts/components/PurposeIcon";
import { BalanceCard } from "../components/BalanceCard";
import { walletTexts } from "../wallet.texts";

export function WalletScreen(): ReactNode {
  const t = useTexts(walletTexts);
  const language = useLanguage();
  const history = usePagedRead(walletHistoryQuery);

  return (
    <ListScreen
      place="tab"
      title={t.title}
      list={{ ...history, refetch: refreshQueries }}
      header={
        <>
          <BalanceCard />
          <Section title={t.history} />
        </>
      }
      empty={{ icon: "swap-vertical", ...t.empty }}
      renderItem={({ purpose, title, kind, amount, purchaseId, createdAt }) => (
        <RowCard
          leading={<PurposeIcon purpose={purpose} />}
          title={title}
          detail={t.kinds[kind]}
          onPress={() => router.push(receiptRoute(purchaseId))}
          trailing={
            <>
              <AppText variant="label" color={amount > 0 ? "success" : "main"}>
                {`${amount > 0 ? "+" : "−"}${formatXof(Math.abs(amount), language)}`}
              </AppText>
              <AppText variant="small">
                {formatInstant(createdAt, language, "date")}
              </AppText>
            </>
          }
        />
      )}
    />
  );
}
