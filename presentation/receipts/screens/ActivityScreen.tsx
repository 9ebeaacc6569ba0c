import type { ReactNode } from "react";
import { purchasesQuery } from "@/core/purchases/purchases.actions";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { usePagedRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { PurchaseRow } from "../components/PurchaseRow";
import { receiptTexts } from "../receipts.texts";

export function ActivityScreen(): ReactNode {
  const t = useTexts(receiptTexts);
  return (
    <ListScreen
      title={t.operations}
      list={usePagedRead(purchasesQuery)}
      empty={{ icon: "receipt-outline", ...t.noActivity }}
      renderItem={(purchase) => <PurchaseRow purchase={purchase} />}
    />
  );
}
