import { useState, type ReactNode } from "react";
import type {
  ManagedDrop,
  StockedProduct,
} from "@/contract/api/drop-editor.contract";
import { compareSizes } from "@/contract/rules/drops";
import { formatXof } from "@/contract/rules/money";
import {
  managedDropQuery,
  publishDrop,
  removeDrop,
} from "@/core/shop/shop-admin.actions";
import { FOLLOW_STOCK } from "@/core/shop/shop.actions";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { ConfirmButton } from "@/presentation/components/ConfirmButton";
import { IconButton } from "@/presentation/components/IconButton";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { Screen } from "@/presentation/components/layout/Screen";
import { goBack } from "@/presentation/components/layout/ScreenFrame";
import { Section } from "@/presentation/components/layout/Section";
import { RowCard } from "@/presentation/components/RowCard";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { Thumbnail } from "@/presentation/shop/components/ArticleRow";
import { DropSheet } from "../components/DropSheet";
import { DropSummary } from "../components/DropSummary";
import { ProductSheet } from "../components/ProductSheet";
import { dropEditorTexts } from "../drop-editor.texts";

function describeStock({ sizes }: StockedProduct): string {
  return [...sizes]
    .sort((a, b) => compareSizes(a.size, b.size))
    .map(({ size, supply, taken }) => `${size}\u00a0×\u00a0${supply - taken}`)
    .join(" · ");
}

export function DropEditorScreen({ id }: { id: string }): ReactNode {
  const t = useTexts(dropEditorTexts);
  const language = useLanguage();
  const query = useRead(managedDropQuery(id), FOLLOW_STOCK);
  const publish = useWrite(publishDrop);
  const [isEditingDrop, setIsEditingDrop] = useState(false);
  const [editing, setEditing] = useState<{ product?: StockedProduct }>();

  const renderDrop = (drop: ManagedDrop): ReactNode => (
    <Screen
      title={drop.title}
      actions={
        <IconButton
          icon="create-outline"
          label={t.editDrop}
          onPress={() => setIsEditingDrop(true)}
        />
      }
      footer={
        <WriteButton
          write={publish}
          variant={drop.published ? "secondary" : "primary"}
          label={drop.published ? t.unpublish : t.publish}
          onPress={() => publish.run({ id, published: !drop.published })}
        />
      }
    >
      <DropSummary drop={drop} />
      <Section title={t.products}>
        {drop.products.map((product) => (
          <RowCard
            key={product.id}
            leading={<Thumbnail url={product.images[0]} />}
            title={product.name}
            detail={formatXof(product.priceXof, language)}
            onPress={() => setEditing({ product })}
          >
            <AppText variant="small" color="body">
              {describeStock(product)}
            </AppText>
          </RowCard>
        ))}
        <Button
          variant="secondary"
          icon="add"
          label={t.addProduct}
          onPress={() => setEditing({})}
        />
      </Section>
      {!drop.published && (
        <ConfirmButton
          label={t.removeDrop}
          title={t.removeTitle(drop.title)}
          detail={t.removeDetail}
          action={() => removeDrop({ id })}
          onDone={goBack}
        />
      )}
      {isEditingDrop && (
        <DropSheet drop={drop} onClose={() => setIsEditingDrop(false)} />
      )}
      {editing && (
        <ProductSheet
          dropId={id}
          // The latest copy, so that sales show while the sheet is open.
          product={
            drop.products.find((latest) => latest.id === editing.product?.id) ??
            editing.product
          }
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );

  return (
    <QueryScreen title="Drop" query={query}>
      {renderDrop}
    </QueryScreen>
  );
}
