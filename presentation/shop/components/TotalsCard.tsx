import type { ReactNode } from "react";
import type { OrderItem } from "@/contract/api/orders.contract";
import { subtotalOf } from "@/contract/rules/drops";
import { formatXof } from "@/contract/rules/money";
import { Card } from "@/presentation/components/Card";
import { FactRows } from "@/presentation/components/FactRows";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { cartTexts } from "../cart.texts";

interface Props {
  items: OrderItem[];
  /** Without it there is no total yet. */
  deliveryFee: number | undefined;
}

export function TotalsCard({ items, deliveryFee }: Props): ReactNode {
  const t = useTexts(cartTexts);
  const language = useLanguage();
  const subtotal = subtotalOf(items);
  const hasFee = deliveryFee !== undefined;
  return (
    <Card>
      <FactRows
        facts={[
          { label: t.subtotal, value: formatXof(subtotal, language) },
          {
            label: t.delivery,
            value: hasFee ? formatXof(deliveryFee, language) : t.feeByCountry,
          },
        ]}
        total={
          hasFee
            ? {
                label: t.total,
                value: formatXof(subtotal + deliveryFee, language),
              }
            : undefined
        }
      />
    </Card>
  );
}
