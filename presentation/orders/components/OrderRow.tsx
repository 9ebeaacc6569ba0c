import { router } from "expo-router";
import type { ReactNode } from "react";
import type { Order } from "@/contract/api/orders.contract";
import { formatXof } from "@/contract/rules/money";
import { productRoute } from "@/contract/rules/routes";
import { formatInstant } from "@/contract/rules/dates";
import { Icon } from "@/presentation/components/Icon";
import { RowCard } from "@/presentation/components/RowCard";
import { useLanguage } from "@/presentation/hooks/useTexts";
import { Thumbnail } from "@/presentation/shop/components/ArticleRow";
import { OrderStatusPill } from "./OrderStatusPill";

export function OrderRow({ order }: { order: Order }): ReactNode {
  const language = useLanguage();
  const { id, items, total, status, createdAt } = order;
  return (
    <RowCard
      leading={<Thumbnail url={items[0]?.image} />}
      title={[...new Set(items.map(({ name }) => name))].join(", ")}
      detail={`${formatInstant(createdAt, language, "date")} · ${formatXof(total, language)}`}
      trailing={<Icon name="chevron-forward" color="muted" size={18} />}
      onPress={() => router.push(productRoute("order", id))}
    >
      <OrderStatusPill status={status} />
    </RowCard>
  );
}
