import type { ReactNode } from "react";
import type { Difference, Reconciliation } from "@/contract/api/desk.contract";
import { formatXof } from "@/contract/rules/money";
import { reconcileNow, reconciliationQuery } from "@/core/desk/desk.actions";
import { formatInstant } from "@/contract/rules/dates";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { FactRows } from "@/presentation/components/FactRows";
import { EmptyState } from "@/presentation/components/feedback/EmptyState";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { Notice } from "@/presentation/components/feedback/Notice";
import { Screen } from "@/presentation/components/layout/Screen";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { deskTexts } from "../desk.texts";
import { openPurchaseFile } from "../open-purchase-file";

function DifferenceCard({
  kind,
  subject,
  purchaseId,
  expected,
  found,
}: Difference): ReactNode {
  const t = useTexts(deskTexts);
  const language = useLanguage();
  return (
    <Card onPress={purchaseId ? () => openPurchaseFile(purchaseId) : undefined}>
      <AppText variant="strong" color={purchaseId ? "accent" : "main"}>
        {t.differences[kind]}
      </AppText>
      <FactRows
        facts={[
          { label: t.expected, value: formatXof(expected, language) },
          { label: t.found, value: formatXof(found, language) },
          // With no case to open, this is what whoever mends the books needs.
          ...(purchaseId ? [] : [{ label: t.reference, value: subject }]),
        ]}
      />
    </Card>
  );
}

function Findings({
  checkedAt,
  count,
  differences,
}: Reconciliation): ReactNode {
  const t = useTexts(deskTexts);
  const language = useLanguage();
  return (
    <>
      {count === 0 ? (
        <EmptyState
          icon="checkmark-done"
          color="success"
          title={t.booksAgree}
          detail={t.booksAgreeDetail}
        />
      ) : (
        <Notice tone="waiting" text={t.differenceCount(count)} />
      )}
      {differences.map((difference) => (
        <DifferenceCard key={difference.id} {...difference} />
      ))}
      <AppText variant="caption" className="text-center">
        {t.checkedAt(formatInstant(checkedAt, language))}
      </AppText>
    </>
  );
}

export function BooksScreen(): ReactNode {
  const t = useTexts(deskTexts);
  const check = useWrite(reconcileNow);
  return (
    <Screen
      title={t.queues.differences}
      footer={
        <WriteButton
          write={check}
          variant="secondary"
          icon="refresh"
          label={t.checkNow}
          onPress={() => check.run({})}
        />
      }
    >
      <Loaded query={useRead(reconciliationQuery)}>
        {(reconciliation) => <Findings {...reconciliation} />}
      </Loaded>
    </Screen>
  );
}
