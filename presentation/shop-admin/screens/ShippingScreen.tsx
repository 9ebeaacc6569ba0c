import { useState, type ReactNode } from "react";
import {
  SHIPPING_STATUSES,
  type Order,
  type ShippingStatus,
} from "@/contract/api/orders.contract";
import { ordersAtQuery } from "@/core/shop/shop-admin.actions";
import { formatInstant } from "@/contract/rules/dates";
import { AppText } from "@/presentation/components/AppText";
import { Segments } from "@/presentation/components/forms/Segments";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { RowCard } from "@/presentation/components/RowCard";
import { usePagedRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { Thumbnail } from "@/presentation/shop/components/ArticleRow";
import { ShipmentSheet } from "../components/ShipmentSheet";
import { shippingTexts } from "../shipping.texts";

export function ShippingScreen(): ReactNode {
  const t = useTexts(shippingTexts);
  const language = useLanguage();
  const [step, setStep] = useState<ShippingStatus>("paid");
  const [opened, setOpened] = useState<Order>();
  return (
    <>
      <ListScreen
        title={t.title}
        header={
          <Segments
            options={SHIPPING_STATUSES.map((value) => ({
              value,
              label: t.steps[value],
            }))}
            value={step}
            onChange={(value) => setStep(value)}
          />
        }
        list={usePagedRead(ordersAtQuery(step))}
        empty={{ icon: "cube-outline", title: t.empty[step] }}
        renderItem={(order) => {
          const { items, address, receiptNo, createdAt } = order;
          return (
            <RowCard
              leading={<Thumbnail url={items[0]?.image} />}
              title={items
                .map(({ qty, name, size }) => `${qty} × ${name} (${size})`)
                .join(", ")}
              detail={
                address.name &&
                `${address.name} · ${address.commune ?? address.city}`
              }
              onPress={() => setOpened(order)}
            >
              <AppText variant="small">{`${receiptNo} · ${formatInstant(createdAt, language, "dayMonth")}`}</AppText>
            </RowCard>
          );
        }}
      />
      {opened && (
        <ShipmentSheet order={opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
