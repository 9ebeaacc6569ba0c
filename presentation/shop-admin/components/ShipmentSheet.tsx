import { openURL } from "expo-linking";
import { useState, type ReactNode } from "react";
import { shipmentSchema, type Order } from "@/contract/api/orders.contract";
import {
  cancelOrderAsStaff,
  deliverOrder,
  shipOrder,
} from "@/core/shop/shop-admin.actions";
import { Button } from "@/presentation/components/Button";
import { ConfirmButton } from "@/presentation/components/ConfirmButton";
import { TextField } from "@/presentation/components/forms/TextField";
import { FormSheet } from "@/presentation/components/layout/FormSheet";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useTexts } from "@/presentation/hooks/useTexts";
import { CancelOrderButton } from "@/presentation/orders/components/CancelOrderButton";
import { OrderProgress } from "@/presentation/orders/components/OrderProgress";
import { orderTexts } from "@/presentation/orders/orders.texts";
import { AddressCard } from "@/presentation/shop/components/AddressCard";
import { ArticleRow } from "@/presentation/shop/components/ArticleRow";
import { shippingTexts } from "../shipping.texts";

/** What to pack, where it goes, and the order's next step. */
export function ShipmentSheet({
  order,
  onClose,
}: {
  order: Order;
  onClose(): void;
}): ReactNode {
  const t = useTexts(shippingTexts);
  const { tracking } = useTexts(orderTexts);
  const form = useSchemaForm(shipmentSchema, {
    tracking: order.tracking ?? "",
  });
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { id, status, items, address } = order;
  const frame = { title: order.receiptNo ?? "", onClose };
  const parcel = (
    <>
      {items.map((item) => (
        <ArticleRow key={item.productId + item.size} item={item} />
      ))}
      {address.phone && (
        <>
          <AddressCard destination={order} />
          <Button
            variant="link"
            icon="call"
            label={t.call}
            onPress={() => openURL(`tel:${address.phone}`).catch(() => null)}
          />
        </>
      )}
    </>
  );

  if (status === "paid" || isCorrecting) {
    return (
      <FormSheet
        {...frame}
        form={form}
        label={isCorrecting ? t.correctTracking : t.ship}
        save={(values) => shipOrder({ ...values, id })}
      >
        {!isCorrecting && parcel}
        <TextField
          control={form.control}
          name="tracking"
          label={tracking}
          hint={t.trackingHint}
        />
        <CancelOrderButton
          order={order}
          cancel={cancelOrderAsStaff}
          onDone={onClose}
        />
      </FormSheet>
    );
  }
  const isOnItsWay = status === "shipped";
  return (
    <Sheet
      {...frame}
      footer={
        isOnItsWay && (
          <ConfirmButton
            variant="primary"
            label={t.deliver}
            title={t.deliverTitle}
            detail={t.deliverDetail}
            action={() => deliverOrder({ id })}
            onDone={onClose}
          />
        )
      }
    >
      {parcel}
      <OrderProgress order={order} />
      {isOnItsWay && (
        <Button
          variant="secondary"
          label={t.correctTracking}
          onPress={() => setIsCorrecting(true)}
        />
      )}
    </Sheet>
  );
}
