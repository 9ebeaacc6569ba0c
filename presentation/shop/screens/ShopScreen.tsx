import { router } from "expo-router";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import type { ListedDrop, ShopProduct } from "@/contract/api/drops.contract";
import {
  dropsQuery,
  FOLLOW_STOCK,
  shopperQuery,
} from "@/core/shop/shop.actions";
import { IconButton } from "@/presentation/components/IconButton";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { OrderRow } from "@/presentation/orders/components/OrderRow";
import { orderTexts } from "@/presentation/orders/orders.texts";
import { CartButton } from "../components/CartButton";
import { DropHeading } from "../components/DropHeading";
import { ProductTile } from "../components/ProductTile";
import { shopTexts } from "../shop.texts";

/** A drop's heading, or two of its products side by side. */
type Shelf = ListedDrop | { id: string; pair: ShopProduct[] };

function toShelves(drop: ListedDrop): Shelf[] {
  const pairs = drop.products.flatMap(({ id }, index) =>
    index % 2 ? [] : { id, pair: drop.products.slice(index, index + 2) },
  );
  return [drop, ...pairs];
}

function renderShelf(shelf: Shelf, index: number): ReactElement {
  if (!("pair" in shelf))
    return <DropHeading drop={shelf} isFirst={index === 0} />;
  const [left, right] = shelf.pair;
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">{left && <ProductTile product={left} />}</View>
      <View className="flex-1">{right && <ProductTile product={right} />}</View>
    </View>
  );
}

export function ShopScreen(): ReactNode {
  const t = useTexts(shopTexts);
  const { data, error, refetch } = useRead(dropsQuery, FOLLOW_STOCK);
  const shelves = useMemo(() => data?.items.flatMap(toShelves), [data]);
  const lastOrder = useRead(shopperQuery).data?.lastOrder;
  return (
    <ListScreen
      title={t.title}
      actions={
        <>
          <IconButton
            icon="cube-outline"
            label={useTexts(orderTexts).myOrders}
            onPress={() => router.push("/orders")}
          />
          <CartButton />
        </>
      }
      header={
        lastOrder?.status === "pending_payment" && (
          <OrderRow order={lastOrder} />
        )
      }
      list={{ data: shelves, error, refetch }}
      renderItem={renderShelf}
      empty={{ icon: "shirt-outline", title: t.empty, detail: t.emptyDetail }}
    />
  );
}
