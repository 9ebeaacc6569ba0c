import { router } from "expo-router";
import type { ReactNode } from "react";
import { refreshQueries } from "@/core/api/query-client";
import { accountQuery } from "@/core/auth/auth.actions";
import { familyQuery } from "@/core/family/family.actions";
import { recentPurchasesQuery } from "@/core/purchases/purchases.actions";
import { AppText } from "@/presentation/components/AppText";
import { commonTexts } from "@/presentation/components/common.texts";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { IconDisc } from "@/presentation/components/Icon";
import { Screen } from "@/presentation/components/layout/Screen";
import { Section } from "@/presentation/components/layout/Section";
import { RowCard } from "@/presentation/components/RowCard";
import { RequestRow } from "@/presentation/family/components/RequestRow";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { PurchaseRow } from "@/presentation/receipts/components/PurchaseRow";
import { receiptTexts } from "@/presentation/receipts/receipts.texts";
import { BalanceCard } from "@/presentation/wallet/components/BalanceCard";
import { RelativeCards } from "../components/RelativeCards";
import { ServiceTiles } from "../components/ServiceTiles";
import { homeTexts } from "../home.texts";

export function HomeScreen(): ReactNode {
  const t = useTexts(homeTexts);
  const { seeAll } = useTexts(commonTexts);
  const { noActivity } = useTexts(receiptTexts);
  const firstName = useRead(accountQuery).data?.name.split(" ")[0];
  const recent = useRead(recentPurchasesQuery);
  const family = useRead(familyQuery).data;

  return (
    <Screen place="tab" onRefresh={refreshQueries}>
      <AppText role="heading" variant="title" numberOfLines={1}>
        {t.hello} {firstName}
      </AppText>
      {family?.requests.map((request) => (
        <RequestRow key={request.id} request={request} />
      ))}
      <BalanceCard />
      <ServiceTiles />
      <RelativeCards relatives={family?.relatives ?? []} />
      <Section
        title={t.recent}
        action={
          recent.data?.items.length
            ? { label: seeAll, onPress: () => router.push("/activity") }
            : undefined
        }
      >
        <Loaded query={recent}>
          {({ items }) =>
            items.length === 0 ? (
              <RowCard
                leading={<IconDisc name="receipt-outline" color="muted" />}
                {...noActivity}
              />
            ) : (
              items.map((purchase) => (
                <PurchaseRow key={purchase.id} purchase={purchase} />
              ))
            )
          }
        </Loaded>
      </Section>
    </Screen>
  );
}
