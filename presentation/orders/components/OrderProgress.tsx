import type { ReactNode } from "react";
import { View } from "react-native";
import type { Order } from "@/contract/api/orders.contract";
import { formatInstant } from "@/contract/rules/dates";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { CopyRow } from "@/presentation/components/CopyRow";
import { Notice } from "@/presentation/components/feedback/Notice";
import {
  Timeline,
  type TimelineStep,
} from "@/presentation/components/Timeline";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { orderTexts } from "../orders.texts";
import { OrderStatusPill } from "./OrderStatusPill";

export function OrderProgress({ order }: { order: Order }): ReactNode {
  const t = useTexts(orderTexts);
  const language = useLanguage();
  const { paidAt, cancelledAt, refundedAt, tracking } = order;
  const afterPayment: TimelineStep[] = cancelledAt
    ? [
        { label: t.statuses.cancelled, at: cancelledAt, isSetback: true },
        { label: t.refunded, at: refundedAt },
      ]
    : [
        { label: t.statuses.shipped, at: order.shippedAt },
        { label: t.statuses.delivered, at: order.deliveredAt },
      ];

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="strong" selectable>
          {order.receiptNo ?? formatInstant(order.createdAt, language)}
        </AppText>
        <OrderStatusPill status={order.status} />
      </View>
      {paidAt && (
        <Timeline steps={[{ label: t.paid, at: paidAt }, ...afterPayment]} />
      )}
      {tracking && <CopyRow label={t.tracking} value={tracking} />}
      {cancelledAt && !refundedAt && (
        <Notice
          {...(paidAt
            ? { text: t.refunding, tone: "progress" }
            : { text: t.nothingCharged })}
        />
      )}
    </Card>
  );
}
