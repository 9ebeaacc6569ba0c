import type { ReactNode } from "react";
import type { Order } from "@/contract/api/orders.contract";
import { formatXof } from "@/contract/rules/money";
import { ConfirmButton } from "@/presentation/components/ConfirmButton";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { orderTexts } from "../orders.texts";

interface Props {
  order: Order;
  cancel(order: { id: string }): Promise<unknown>;
  onDone?(): void;
}

/** Shows only while the order can still be cancelled. */
export function CancelOrderButton({ order, cancel, onDone }: Props): ReactNode {
  const t = useTexts(orderTexts);
  const total = formatXof(order.total, useLanguage());
  const { id, status } = order;
  if (status !== "pending_payment" && status !== "paid") return null;
  return (
    <ConfirmButton
      label={t.cancel}
      title={t.cancelTitle}
      detail={status === "paid" ? t.cancelPaid(total) : t.cancelUnpaid}
      action={() => cancel({ id })}
      onDone={onDone}
    />
  );
}
