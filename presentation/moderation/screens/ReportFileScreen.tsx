import type { ReactNode } from "react";
import { formatInstant } from "@/contract/rules/dates";
import { reportFileQuery } from "@/core/moderation/moderation.actions";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { FactRows } from "@/presentation/components/FactRows";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { Screen } from "@/presentation/components/layout/Screen";
import { Section } from "@/presentation/components/layout/Section";
import { Pill } from "@/presentation/components/Pill";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { ReportActions } from "../components/ReportActions";
import { ReportedItem } from "../components/ReportedItem";
import { reportQueueTexts } from "../report-queue.texts";

export function ReportFileScreen({ id }: { id: string }): ReactNode {
  const t = useTexts(reportQueueTexts);
  const language = useLanguage();
  return (
    <QueryScreen title={t.title} query={useRead(reportFileQuery(id))}>
      {(report) => (
        <Screen title={t.targets[report.targetType]}>
          <Card>
            {report.resolution && (
              <Pill label={t.resolutions[report.resolution]} tone="body" />
            )}
            <AppText variant={report.reason ? "strong" : "caption"}>
              {report.reason || t.noReason}
            </AppText>
            <FactRows
              facts={[
                {
                  label: t.author,
                  value: report.authorName || t.deletedAccount,
                },
                { label: t.reporterCount, value: String(report.reporterCount) },
                {
                  label: t.reporter,
                  value: report.reporterName || t.deletedAccount,
                },
                {
                  label: t.date,
                  value: formatInstant(report.createdAt, language),
                },
              ]}
            />
          </Card>
          <Section title={t.context}>
            <ReportedItem report={report} />
          </Section>
          <ReportActions report={report} />
        </Screen>
      )}
    </QueryScreen>
  );
}
