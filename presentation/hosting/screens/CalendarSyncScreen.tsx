import { useState, type ReactNode } from "react";
import {
  calendarSyncQuery,
  renewExportLink,
} from "@/core/hosting/calendar.actions";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { Card } from "@/presentation/components/Card";
import { CopyRow } from "@/presentation/components/CopyRow";
import { ConfirmSheet } from "@/presentation/components/layout/ConfirmSheet";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { Screen } from "@/presentation/components/layout/Screen";
import { Section } from "@/presentation/components/layout/Section";
import { useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { syncTexts } from "../calendar.texts";
import { CalendarSourceCard } from "../components/CalendarSourceCard";
import { ImportCalendarSheet } from "../components/ImportCalendarSheet";
import { hostingTexts } from "../hosting.texts";

export function CalendarSyncScreen({ id }: { id: string }): ReactNode {
  const t = useTexts(syncTexts);
  const title = useTexts(hostingTexts).sync;
  const query = useRead(calendarSyncQuery(id));
  const [sheet, setSheet] = useState<"import" | "renew">();
  const closeSheet = (): void => setSheet(undefined);

  return (
    <QueryScreen title={title} query={query}>
      {({ exportUrl, sources }) => (
        <Screen
          title={title}
          onRefresh={query.refetch}
          footer={
            <Button
              icon="add"
              label={t.add}
              onPress={() => setSheet("import")}
            />
          }
        >
          <Section title={t.exportTitle}>
            <AppText variant="caption">{t.exportDetail}</AppText>
            <Card className="px-2 pt-2">
              <CopyRow label={t.exportLink} value={exportUrl} />
              <Button
                variant="link"
                compact
                label={t.renew}
                onPress={() => setSheet("renew")}
              />
            </Card>
          </Section>
          <Section title={t.importTitle}>
            <AppText variant="caption">{t.importDetail}</AppText>
            {sources.map((source) => (
              <CalendarSourceCard key={source.id} id={id} source={source} />
            ))}
          </Section>
          {sheet === "import" && (
            <ImportCalendarSheet
              id={id}
              sources={sources}
              onClose={closeSheet}
            />
          )}
          {sheet === "renew" && (
            <ConfirmSheet
              title={t.renew}
              detail={t.renewDetail}
              label={t.renew}
              action={() => renewExportLink({ id })}
              onClose={closeSheet}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
