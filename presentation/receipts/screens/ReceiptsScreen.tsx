import type { ReactNode } from "react";
import { receiptsQuery } from "@/core/purchases/purchases.actions";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { PurchaseRow } from "../components/PurchaseRow";
import { receiptTexts } from "../receipts.texts";

export function ReceiptsScreen(): ReactNode {
  const t = useTexts(receiptTexts);
  return (
    <ListScreen
      title={t.receipts}
      list={useRead(receiptsQuery)}
      empty={{ icon: "receipt-outline", ...t.noReceipts }}
      renderItem={(purchase) => <PurchaseRow purchase={purchase} />}
    />
  );
}
