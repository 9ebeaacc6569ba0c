import type { ReactNode } from "react";
import { askForHelp, helpRequestsQuery } from "@/core/help/help.actions";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { Notice } from "@/presentation/components/feedback/Notice";
import { Screen } from "@/presentation/components/layout/Screen";
import { bothOf, useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { PurchaseRow } from "@/presentation/receipts/components/PurchaseRow";
import { usePurchase } from "@/presentation/receipts/hooks/usePurchase";
import { HelpExchange } from "../components/HelpExchange";
import { HelpMessageForm } from "../components/HelpMessageForm";
import { helpTexts } from "../help.texts";

export function PurchaseHelpScreen({ id }: { id: string }): ReactNode {
  const t = useTexts(helpTexts);
  const query = bothOf(usePurchase(id), useRead(helpRequestsQuery(id)));
  return (
    <Screen title={t.title} onRefresh={query.refetch}>
      <Loaded query={query}>
        {([purchase, { items }]) => (
          <>
            <PurchaseRow purchase={purchase} />
            {items.map((request) => (
              <HelpExchange key={request.id} request={request} asker={t.you}>
                <Notice tone="progress" text={t.waiting} />
              </HelpExchange>
            ))}
            {items.every(({ answeredAt }) => answeredAt) && (
              <HelpMessageForm
                label={t.message}
                hint={t.hint}
                sendLabel={t.send}
                send={(text) => askForHelp({ id, text })}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
