import type { ReactNode } from "react";
import type { PurchaseQueue } from "@/contract/api/desk.contract";
import { purchaseQueueQuery } from "@/core/desk/desk.actions";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { usePagedRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { DeskPurchaseRow } from "../components/DeskPurchaseRow";
import { deskTexts } from "../desk.texts";
import { openPurchaseFile } from "../open-purchase-file";

export function PurchaseQueueScreen({
  name,
}: {
  name: PurchaseQueue;
}): ReactNode {
  const t = useTexts(deskTexts);
  return (
    <ListScreen
      title={t.queues[name]}
      list={usePagedRead(purchaseQueueQuery(name), { staleTime: 0 })}
      empty={{
        icon: "checkmark-done",
        title: t.nothingWaits,
        detail: t.queueHints[name],
      }}
      renderItem={(purchase) => (
        <DeskPurchaseRow purchase={purchase} onOpen={openPurchaseFile} />
      )}
    />
  );
}
