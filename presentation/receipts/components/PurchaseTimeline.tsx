import type { ReactNode } from "react";
import type { Purchase } from "@/contract/api/purchases.contract";
import { Card } from "@/presentation/components/Card";
import { Section } from "@/presentation/components/layout/Section";
import {
  Timeline,
  type TimelineStep,
} from "@/presentation/components/Timeline";
import { useTexts } from "@/presentation/hooks/useTexts";
import { receiptTexts } from "../receipts.texts";

export function PurchaseTimeline({
  purchase,
}: {
  purchase: Purchase;
}): ReactNode {
  const t = useTexts(receiptTexts);
  const {
    createdAt,
    paidAt,
    sentAt,
    deliveredAt,
    endedAt,
    endReason,
    refundedAt,
  } = purchase;

  const steps: TimelineStep[] = [{ label: t.steps.created, at: createdAt }];
  if (paidAt || !endReason) steps.push({ label: t.steps.paid, at: paidAt });
  if (sentAt) steps.push({ label: t.steps.sent, at: sentAt });
  if (deliveredAt || !endReason)
    steps.push({ label: t.steps.delivered, at: deliveredAt });
  if (endReason)
    steps.push({ label: t.endings[endReason], at: endedAt, isSetback: true });
  if (endReason && paidAt)
    steps.push({ label: t.steps.refunded, at: refundedAt });

  return (
    <Section title={t.timeline}>
      <Card>
        <Timeline steps={steps} />
      </Card>
    </Section>
  );
}
