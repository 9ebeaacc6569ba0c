import type { ReactNode } from "react";
import type { ManagedDrop } from "@/contract/api/drop-editor.contract";
import { formatNumber } from "@/contract/rules/money";
import { formatInstant } from "@/contract/rules/dates";
import { Card } from "@/presentation/components/Card";
import { FactRows } from "@/presentation/components/FactRows";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { dropEditorTexts } from "../drop-editor.texts";
import { ManagedDropPill } from "./ManagedDropPill";

export function DropSummary({ drop }: { drop: ManagedDrop }): ReactNode {
  const t = useTexts(dropEditorTexts);
  const language = useLanguage();
  const { startsAt, endsAt, products } = drop;
  const total = (column: "taken" | "supply"): string =>
    formatNumber(
      products
        .flatMap(({ sizes }) => sizes)
        .reduce((sum, size) => sum + size[column], 0),
      language,
    );
  return (
    <Card>
      <ManagedDropPill drop={drop} />
      <FactRows
        facts={[
          { label: t.startDay, value: formatInstant(startsAt, language) },
          {
            label: t.endDay,
            value: endsAt ? formatInstant(endsAt, language) : t.noEnd,
          },
          { label: t.sales, value: t.share(total("taken"), total("supply")) },
        ]}
      />
    </Card>
  );
}
