import type { ReactNode } from "react";
import type { TransferKind } from "@/contract/api/transfers.contract";
import { transfersQuery } from "@/core/desk/desk.actions";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { usePagedRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { TransferCard } from "../components/TransferCard";
import { deskTexts } from "../desk.texts";
import { openPurchaseFile } from "../open-purchase-file";

export function TransfersScreen({ kind }: { kind: TransferKind }): ReactNode {
  const t = useTexts(deskTexts);
  return (
    <ListScreen
      title={t.queues[kind]}
      list={usePagedRead(transfersQuery(kind), { staleTime: 0 })}
      empty={{
        icon: "checkmark-done",
        title: t.nothingWaits,
        detail: t.queueHints[kind],
      }}
      // The key stops a recycled row from carrying a typed reference to another transfer.
      renderItem={(transfer) => (
        <TransferCard
          key={transfer.id}
          transfer={transfer}
          onOpenPurchase={openPurchaseFile}
        />
      )}
    />
  );
}
