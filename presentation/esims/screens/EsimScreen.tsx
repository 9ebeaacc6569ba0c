import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { receiptRoute } from "@/contract/rules/routes";
import { esimQuery, esimsQuery } from "@/core/esims/esims.actions";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { Screen } from "@/presentation/components/layout/Screen";
import { useSavedItem } from "@/presentation/hooks/useRead";
import { EsimDetails } from "../components/EsimDetails";

const PENDING_POLL_MS = 3000;

export function EsimScreen({ id }: { id: string }): ReactNode {
  const query = useSavedItem(esimsQuery, esimQuery, id, {
    refetchInterval: ({ state }) =>
      state.data?.status === "pending" && PENDING_POLL_MS,
  });
  return (
    <Screen title="eSIM" onRefresh={query.refetch}>
      <Loaded query={query}>
        {(esim) =>
          ["paid", "sending", "delivered"].includes(esim.purchaseState) ? (
            <EsimDetails esim={esim} />
          ) : (
            <Redirect href={receiptRoute(id)} />
          )
        }
      </Loaded>
    </Screen>
  );
}
