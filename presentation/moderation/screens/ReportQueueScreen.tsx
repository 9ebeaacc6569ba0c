import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import {
  REPORT_STATUSES,
  type Report,
} from "@/contract/api/moderation.contract";
import { formatInstant } from "@/contract/rules/dates";
import { reportQueueQuery } from "@/core/moderation/moderation.actions";
import { AppText } from "@/presentation/components/AppText";
import { Segments } from "@/presentation/components/forms/Segments";
import { IconDisc, type IconName } from "@/presentation/components/Icon";
import { ListScreen } from "@/presentation/components/layout/ListScreen";
import { Pill } from "@/presentation/components/Pill";
import { RowCard } from "@/presentation/components/RowCard";
import { usePagedRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { reportQueueTexts } from "../report-queue.texts";

const ICONS: Record<Report["targetType"], IconName> = {
  message: "chatbubble",
  property: "bed",
  user: "person",
};

export function ReportQueueScreen(): ReactNode {
  const t = useTexts(reportQueueTexts);
  const language = useLanguage();
  const [status, setStatus] = useState<Report["status"]>("open");
  return (
    <ListScreen
      title={t.title}
      list={usePagedRead(reportQueueQuery(status))}
      header={
        <Segments<Report["status"]>
          options={REPORT_STATUSES.map((value) => ({
            value,
            label: t.statuses[value],
          }))}
          value={status}
          onChange={setStatus}
        />
      }
      empty={{ icon: "flag", title: t.none }}
      renderItem={({
        id,
        targetType,
        authorName,
        reason,
        resolution,
        createdAt,
      }) => (
        <RowCard
          leading={
            <IconDisc
              name={ICONS[targetType]}
              color={resolution ? "muted" : "failure"}
            />
          }
          title={t.targets[targetType]}
          detail={authorName || t.deletedAccount}
          trailing={
            <AppText variant="small">
              {formatInstant(createdAt, language, "dayMonth")}
            </AppText>
          }
          onPress={() => router.push(`/admin/reports/${id}`)}
        >
          {reason ? (
            <AppText variant="caption" color="body" numberOfLines={1}>
              {reason}
            </AppText>
          ) : null}
          {resolution && <Pill label={t.resolutions[resolution]} tone="body" />}
        </RowCard>
      )}
    />
  );
}
