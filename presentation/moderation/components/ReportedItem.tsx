import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { ReportFile } from "@/contract/api/moderation.contract";
import { formatInstant } from "@/contract/rules/dates";
import { Bubble } from "@/presentation/chat/components/Bubble";
import { AppText } from "@/presentation/components/AppText";
import { Notice } from "@/presentation/components/feedback/Notice";
import { Icon } from "@/presentation/components/Icon";
import { RowCard } from "@/presentation/components/RowCard";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { Picture } from "@/presentation/media/components/Picture";
import { reportQueueTexts } from "../report-queue.texts";

export function ReportedItem({ report }: { report: ReportFile }): ReactNode {
  const t = useTexts(reportQueueTexts);
  const language = useLanguage();
  const { property, messages = [] } = report.context;

  if (property) {
    return (
      <RowCard
        leading={
          <Picture
            url={property.pictureUrl}
            width={80}
            className="h-20 w-20 rounded-xl"
          />
        }
        title={property.title}
        trailing={<Icon name="chevron-forward" color="muted" size={18} />}
        onPress={() => router.push(`/admin/properties/${report.targetId}`)}
      >
        <AppText variant="caption" numberOfLines={3}>
          {property.description}
        </AppText>
      </RowCard>
    );
  }
  if (messages.length === 0) return <Notice text={t.noContext} />;
  return (
    <View className="gap-2">
      {messages.map(({ id, senderId, text, sentAt }) => {
        const isAuthors = senderId === report.authorId;
        const author = isAuthors ? report.authorName : report.reporterName;
        const isTarget = id === report.targetId;
        return (
          <Bubble
            key={id}
            look={isTarget ? "reported" : isAuthors ? "theirs" : "mine"}
            author={author}
            text={text}
            note={`${isTarget ? t.reported : author} · ${formatInstant(sentAt, language)}`}
          />
        );
      })}
    </View>
  );
}
