import { useState, type ComponentProps, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import type { ProductPage } from "@/contract/api/drops.contract";
import type { Shopper } from "@/contract/api/orders.contract";
import {
  ABIDJAN_DELIVERY_XOF,
  compareSizes,
  countUnits,
  isSameArticle,
} from "@/contract/rules/drops";
import { formatAsEuros, formatXof } from "@/contract/rules/money";
import {
  allowanceLeft,
  toCartLine,
  unitsAvailable,
  type CartLine,
} from "@/core/shop/cart-rules";
import { putInCart } from "@/core/shop/cart.store";
import { AppText } from "@/presentation/components/AppText";
import { Notice } from "@/presentation/components/feedback/Notice";
import { Chips } from "@/presentation/components/forms/Chips";
import { FieldFrame } from "@/presentation/components/forms/FieldFrame";
import { StepperRow } from "@/presentation/components/forms/Stepper";
import { Screen } from "@/presentation/components/layout/Screen";
import { Pill } from "@/presentation/components/Pill";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { MediaCarousel } from "@/presentation/media/components/MediaCarousel";
import { LOW_STOCK, ONE_SIZE, shopTexts } from "../shop.texts";
import { AddedSheet } from "./AddedSheet";
import { BuyBar } from "./BuyBar";
import { CartButton } from "./CartButton";
import { TILE_WIDTH } from "./ProductTile";

interface Props {
  product: ProductPage;
  shopper: Shopper;
  cart: CartLine[];
}

export function ProductView({ product, shopper, cart }: Props): ReactNode {
  const t = useTexts(shopTexts);
  const language = useLanguage();
  // The sizes must show without scrolling.
  const isShortScreen = useWindowDimensions().height < 720;
  const { id, drop, name, description, images, priceXof } = product;
  const sizes = Object.keys(product.stockBySize).sort(compareSizes);
  const [picked, setPicked] = useState(
    sizes.length === 1 ? sizes[0] : undefined,
  );
  const [wantedQty, setWantedQty] = useState(1);
  const [forgotSize, setForgotSize] = useState(false);
  const [added, setAdded] = useState<CartLine>();

  const soldOut = sizes.filter(
    (size) => unitsAvailable(product, size, shopper) === 0,
  );
  // The picked size may sell out while the buyer looks at it.
  const left = picked ? unitsAvailable(product, picked, shopper) : 0;
  const size = left > 0 ? picked : undefined;
  const allowance = allowanceLeft(drop.id, cart, shopper);
  const inCart = countUnits(
    cart.filter((line) => size && isSameArticle(line, { productId: id, size })),
  );
  const maxQty = size ? Math.min(allowance, left - inCart) : allowance;
  const qty = Math.max(1, Math.min(wantedQty, maxQty));

  function findObstacle(): ComponentProps<typeof BuyBar>["obstacle"] {
    if (soldOut.length === sizes.length) return "soldOut";
    if (allowance === 0) return "limitReached";
    if (maxQty <= 0) return "allInCart";
    return forgotSize && !size ? "chooseSize" : undefined;
  }

  function add(): void {
    setForgotSize(!size);
    if (!size || added) return;
    const line = toCartLine(product, size, qty);
    putInCart(line);
    setAdded(line);
  }

  return (
    <Screen
      title={drop.title}
      actions={<CartButton />}
      footer={<BuyBar drop={drop} obstacle={findObstacle()} onAdd={add} />}
    >
      <MediaCarousel
        media={images.map((url) => ({ type: "photo", url }))}
        label={name}
        previewWidth={TILE_WIDTH}
        aspectRatio={isShortScreen ? 1.15 : 1}
      />
      <View className="gap-1">
        <AppText role="heading" aria-level={2} variant="title">
          {name}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="section" color="accent">
            {formatXof(priceXof, language)}
          </AppText>
          <AppText
            variant="caption"
            className="grow"
          >{`≈ ${formatAsEuros(priceXof, language)}`}</AppText>
          {size && left <= LOW_STOCK && (
            <Pill label={t.unitsLeft(left)} tone="waiting" />
          )}
        </View>
      </View>
      <FieldFrame
        label={t.size}
        hint={
          soldOut.length > 0 && sizes.length > 1
            ? t.soldOutSizes(soldOut.join(", "))
            : undefined
        }
      >
        <Chips
          label={t.size}
          options={sizes.map((value) => ({
            value,
            label: value === ONE_SIZE ? t.oneSize : value,
            disabled: soldOut.includes(value),
          }))}
          value={size}
          onChange={(value) => setPicked(value)}
        />
      </FieldFrame>
      <StepperRow
        label={t.quantity}
        detail={t.limit}
        value={qty}
        min={1}
        max={maxQty}
        onChange={setWantedQty}
      />
      {description ? <AppText>{description}</AppText> : null}
      <Notice
        text={t.deliveryTerms(formatXof(ABIDJAN_DELIVERY_XOF, language))}
      />
      {added && <AddedSheet line={added} onClose={() => setAdded(undefined)} />}
    </Screen>
  );
}
