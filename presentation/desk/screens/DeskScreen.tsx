import { useState, type ReactNode } from "react";
import { MIN_SEARCH_LENGTH } from "@/contract/api/desk.contract";
import {
  deskOverviewQuery,
  purchaseSearchQuery,
} from "@/core/desk/desk.actions";
import { SearchBox } from "@/presentation/components/forms/SearchBox";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { useDebounced } from "@/presentation/hooks/useDebounced";
import { usePagedRead, useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { DeskPurchaseRow } from "../components/DeskPurchaseRow";
import { QueueMenus } from "../components/QueueMenus";
import { deskTexts } from "../desk.texts";
import { openPurchaseFile } from "../open-purchase-file";

export function DeskScreen(): ReactNode {
  const t = useTexts(deskTexts);
  const [typed, setTyped] = useState("");
  const query = useDebounced(typed.trim());
  const isSearching = query.length >= MIN_SEARCH_LENGTH;
  const matches = usePagedRead(purchaseSearchQuery(query), {
    enabled: isSearching,
  });
  const {
    data: counts,
    error,
    refetch,
  } = useRead(deskOverviewQuery, { staleTime: 0, refetchInterval: 30_000 });

  return (
    <ListScreen
      title={t.title}
      header={
        <>
          <SearchBox
            label={t.search}
            autoCapitalize="none"
            value={typed}
            onChangeText={setTyped}
          />
          {!isSearching && counts && <QueueMenus counts={counts} />}
        </>
      }
      list={isSearching ? matches : { data: counts && [], error, refetch }}
      empty={isSearching ? { icon: "search", ...t.noMatch } : undefined}
      renderItem={(purchase) => (
        <DeskPurchaseRow purchase={purchase} onOpen={openPurchaseFile} />
      )}
    />
  );
}
