import type { ReactNode } from "react";
import type { Order } from "@/contract/api/orders.contract";
import { Pill } from "@/presentation/components/Pill";
import { useTexts } from "@/presentation/hooks/useTexts";
import type { Tone } from "@/presentation/theme/theme";
import { orderTexts } from "../orders.texts";

const TONES: Record<Order["status"], Tone> = {
  pending_payment: "waiting",
  paid: "accent",
  shipped: "progress",
  delivered: "success",
  cancelled: "body",
};

export function OrderStatusPill({ status }: Pick<Order, "status">): ReactNode {
  return (
    <Pill label={useTexts(orderTexts).statuses[status]} tone={TONES[status]} />
  );
}
