import type { ReactNode } from "react";
import { formatXof } from "@/contract/rules/money";
import { countNights, type StayDates } from "@/contract/rules/nights";
import { stayWords } from "@/contract/rules/stay-words";
import { Card } from "@/presentation/components/Card";
import { FactRows } from "@/presentation/components/FactRows";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { listingTexts } from "../stays.texts";

export function PriceCard({
  dates,
  price: { total, fee },
}: {
  dates: StayDates;
  price: { total: number; fee: number };
}): ReactNode {
  const t = useTexts(listingTexts);
  const words = useTexts(stayWords);
  const language = useLanguage();
  return (
    <Card>
      <FactRows
        facts={[
          {
            label: words.nightCount(countNights(dates)),
            value: formatXof(total - fee, language),
          },
          { label: words.fee, value: formatXof(fee, language) },
        ]}
        total={{ label: t.total, value: formatXof(total, language) }}
      />
    </Card>
  );
}
