import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { managedDropsQuery } from "@/core/shop/shop-admin.actions";
import { formatInstant } from "@/contract/rules/dates";
import { Button } from "@/presentation/components/Button";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { RowCard } from "@/presentation/components/RowCard";
import { usePagedRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { Thumbnail } from "@/presentation/shop/components/ArticleRow";
import { DropSheet } from "../components/DropSheet";
import { ManagedDropPill } from "../components/ManagedDropPill";
import { dropEditorTexts } from "../drop-editor.texts";

const openDrop = (id: string): void => router.push(`/admin/drops/${id}`);

export function DropsScreen(): ReactNode {
  const t = useTexts(dropEditorTexts);
  const language = useLanguage();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <ListScreen
        title="Drops"
        list={usePagedRead(managedDropsQuery)}
        empty={{ icon: "shirt-outline", title: t.empty, detail: t.emptyDetail }}
        footer={
          <Button
            icon="add"
            label={t.newDrop}
            onPress={() => setIsCreating(true)}
          />
        }
        renderItem={(drop) => (
          <RowCard
            leading={<Thumbnail url={drop.products[0]?.images[0]} />}
            title={drop.title}
            detail={formatInstant(drop.startsAt, language)}
            trailing={<ManagedDropPill drop={drop} />}
            onPress={() => openDrop(drop.id)}
          />
        )}
      />
      {isCreating && (
        <DropSheet onSaved={openDrop} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}
