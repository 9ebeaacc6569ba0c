import { router } from "expo-router";
import type { ReactNode } from "react";
import type { CartLine } from "@/core/shop/cart-rules";
import { Button } from "@/presentation/components/Button";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { useTexts } from "@/presentation/hooks/useTexts";
import { shopTexts } from "../shop.texts";
import { ArticleRow } from "./ArticleRow";
import { openCart } from "./CartButton";

export function AddedSheet({
  line,
  onClose,
}: {
  line: CartLine;
  onClose(): void;
}): ReactNode {
  const t = useTexts(shopTexts);
  const closeThen = (go: () => void) => () => {
    onClose();
    go();
  };
  return (
    <Sheet
      title={t.added}
      onClose={onClose}
      footer={
        <>
          <Button label={t.seeCart} onPress={closeThen(openCart)} />
          <Button
            variant="link"
            label={t.keepShopping}
            onPress={closeThen(() => router.dismissTo("/shop"))}
          />
        </>
      }
    >
      <ArticleRow item={line} />
    </Sheet>
  );
}
