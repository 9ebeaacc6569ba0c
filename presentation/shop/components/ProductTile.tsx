import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { ShopProduct } from "@/contract/api/drops.contract";
import { compareSizes } from "@/contract/rules/drops";
import { formatXof } from "@/contract/rules/money";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { Picture } from "@/presentation/media/components/Picture";
import { PriceBadge } from "@/presentation/media/components/PriceBadge";
import { LOW_STOCK, ONE_SIZE, shopTexts } from "../shop.texts";

export const TILE_WIDTH = 180;

export function ProductTile({ product }: { product: ShopProduct }): ReactNode {
  const t = useTexts(shopTexts);
  const { id, name, images, priceXof, stockBySize } = product;
  const units = Object.values(stockBySize).reduce((sum, left) => sum + left, 0);
  const sizesLeft = Object.keys(stockBySize)
    .filter((size) => stockBySize[size])
    .sort(compareSizes)
    .join(" · ");

  return (
    <Card className="grow" onPress={() => router.push(`/shop/product/${id}`)}>
      <Picture url={images[0]} width={TILE_WIDTH} className="aspect-[4/5]">
        {units === 0 && (
          <View className="flex-1 items-center justify-center bg-ink/50">
            <View className="rounded-md bg-main px-3 py-1.5">
              <AppText
                variant="label"
                color="ink"
                className="uppercase tracking-wider"
              >
                {t.soldOut}
              </AppText>
            </View>
          </View>
        )}
        <PriceBadge label={formatXof(priceXof, useLanguage())} />
      </Picture>
      <View className="gap-0.5 p-3">
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
        {units > 0 && (
          <AppText variant="caption">
            {sizesLeft === ONE_SIZE ? t.oneSize : sizesLeft}
          </AppText>
        )}
        {units > 0 && units <= LOW_STOCK && (
          <AppText variant="small" color="waiting">
            {t.unitsLeft(units)}
          </AppText>
        )}
      </View>
    </Card>
  );
}
