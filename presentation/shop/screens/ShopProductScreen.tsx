import type { ReactNode } from "react";
import {
  FOLLOW_STOCK,
  previewProduct,
  productQuery,
} from "@/core/shop/shop.actions";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { bothOf, useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { ProductView } from "../components/ProductView";
import { useReviewedCart } from "../hooks/useReviewedCart";
import { shopTexts } from "../shop.texts";

export function ShopProductScreen({ id }: { id: string }): ReactNode {
  const product = useRead(productQuery(id), {
    ...FOLLOW_STOCK,
    placeholderData: () => previewProduct(id),
  });
  return (
    <QueryScreen
      title={useTexts(shopTexts).title}
      query={bothOf(product, useReviewedCart())}
    >
      {([page, { shopper, lines }]) => (
        <ProductView key={id} product={page} shopper={shopper} cart={lines} />
      )}
    </QueryScreen>
  );
}
