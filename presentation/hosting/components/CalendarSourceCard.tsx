import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { CalendarSource } from "@/contract/api/calendars.contract";
import { formatInstant } from "@/contract/rules/dates";
import { IMPORT_FAILURE_TEXTS } from "@/contract/rules/import-failures";
import { bookingRoute } from "@/contract/rules/stay-routes";
import { describeDates, stayWords } from "@/contract/rules/stay-words";
import {
  refreshCalendarSource,
  removeCalendarSource,
} from "@/core/hosting/calendar.actions";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { Card } from "@/presentation/components/Card";
import { Notice } from "@/presentation/components/feedback/Notice";
import { IconButton } from "@/presentation/components/IconButton";
import { ConfirmSheet } from "@/presentation/components/layout/ConfirmSheet";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { syncTexts } from "../calendar.texts";

export function CalendarSourceCard({
  id,
  source,
}: {
  id: string;
  source: CalendarSource;
}): ReactNode {
  const t = useTexts(syncTexts);
  const words = useTexts(stayWords);
  const language = useLanguage();
  const [isRemoving, setIsRemoving] = useState(false);
  const refresh = useWrite(refreshCalendarSource);
  const { name, kind, failure, clashes } = source;
  const target = { id, sourceId: source.id };

  return (
    <Card>
      <View className="-mr-2 flex-row items-center">
        <View className="flex-1">
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption">{`${t.kinds[kind]} · ${words.nightCount(source.nights)}`}</AppText>
        </View>
        {kind === "link" && (
          <IconButton
            icon="refresh"
            color="accent"
            label={t.refresh(name)}
            disabled={refresh.isDisabled}
            onPress={() => refresh.run(target)}
          />
        )}
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t.remove(name)}
          onPress={() => setIsRemoving(true)}
        />
      </View>
      <AppText variant="caption">
        {t.syncedAt(formatInstant(source.syncedAt, language))}
      </AppText>
      {refresh.notice && <Notice {...refresh.notice} />}
      {failure && (
        <Notice
          tone="waiting"
          text={`${IMPORT_FAILURE_TEXTS[failure][language]} ${t.blocksKept}`}
        />
      )}
      {clashes.length > 0 && (
        <AppText variant="caption" color="failure">
          {t.clashAdvice}
        </AppText>
      )}
      {clashes.map((clash) => (
        <Button
          key={clash.bookingId}
          variant="danger"
          compact
          icon="warning"
          label={t.clash(describeDates(clash, language))}
          onPress={() => router.push(bookingRoute(clash.bookingId, "host"))}
        />
      ))}
      {isRemoving && (
        <ConfirmSheet
          title={name}
          detail={t.removeDetail}
          label={t.remove(name)}
          action={() => removeCalendarSource(target)}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Card>
  );
}
