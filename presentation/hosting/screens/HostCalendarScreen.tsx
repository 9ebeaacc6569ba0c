import { router } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import type { HostCalendar, HostDay } from "@/contract/api/calendars.contract";
import { formatXof } from "@/contract/rules/money";
import { propertyRoute } from "@/contract/rules/stay-routes";
import {
  hostCalendarQuery,
  setUsualPrice,
} from "@/core/hosting/calendar.actions";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { Icon } from "@/presentation/components/Icon";
import { IconButton } from "@/presentation/components/IconButton";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { ScreenFrame } from "@/presentation/components/layout/ScreenFrame";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import {
  selectionOf,
  type DayLook,
} from "@/presentation/stays/components/DayCell";
import { MonthGrid } from "@/presentation/stays/components/MonthGrid";
import { useToday } from "@/presentation/stays/hooks/useToday";
import { calendarTexts } from "../calendar.texts";
import { NightsEditor, type NightRange } from "../components/NightsEditor";
import { PriceSheet } from "../components/PriceSheet";
import { hostingTexts } from "../hosting.texts";

/** The first cause that applies is the one drawn. */
const CAUSES = [
  {
    name: "booked",
    icon: "person",
    color: "success",
    applies: (day: HostDay) => day.bookingId !== null,
  },
  {
    name: "blocked",
    icon: "lock-closed",
    color: "muted",
    applies: (day: HostDay) => day.blocked,
  },
  {
    name: "imported",
    icon: "link",
    color: "progress",
    applies: (day: HostDay) => day.importedFrom.length > 0,
  },
] as const;

function extend(
  range: NightRange | undefined,
  day: string,
): NightRange | undefined {
  if (!range || range.first !== range.last) return { first: day, last: day };
  if (day === range.first) return undefined;
  return day < range.first ? { ...range, first: day } : { ...range, last: day };
}

function Legend({
  id,
  nightlyXof,
}: {
  id: string;
  nightlyXof: number;
}): ReactNode {
  const t = useTexts(calendarTexts);
  const language = useLanguage();
  const [isPricing, setIsPricing] = useState(false);
  return (
    <>
      <AppText variant="label" className="text-center">
        {t.hint}
      </AppText>
      <View className="flex-row flex-wrap justify-center gap-x-5">
        {CAUSES.map(({ name, icon, color }) => (
          <View key={name} className="flex-row items-center gap-1">
            <Icon name={icon} color={color} size={16} />
            <AppText variant="caption">{t[name]}</AppText>
          </View>
        ))}
      </View>
      <Button
        variant="secondary"
        compact
        icon="pricetag-outline"
        label={`${t.usualPrice} · ${formatXof(nightlyXof, language)}`}
        onPress={() => setIsPricing(true)}
      />
      {isPricing && (
        <PriceSheet
          title={t.usualPrice}
          priceXof={nightlyXof}
          save={(priceXof) => setUsualPrice({ id, priceXof })}
          onClose={() => setIsPricing(false)}
        />
      )}
    </>
  );
}

function Planner({
  id,
  calendar,
}: {
  id: string;
  calendar: HostCalendar;
}): ReactNode {
  const t = useTexts(calendarTexts);
  const { sync } = useTexts(hostingTexts);
  const [range, setRange] = useState<NightRange>();
  const days = useMemo(
    () => new Map(calendar.days.map((day) => [day.date, day])),
    [calendar],
  );

  function lookOf(date: string): DayLook {
    const day = days.get(date);
    const cause = day && CAUSES.find(({ applies }) => applies(day));
    return {
      selection: range && selectionOf(date, range.first, range.last),
      priceXof: day?.priceXof ?? calendar.nightlyXof,
      isRepriced: Boolean(day?.priceXof),
      taken: cause && { ...cause, name: t[cause.name] },
    };
  }

  return (
    <ScreenFrame
      title={calendar.title}
      actions={
        <IconButton
          icon="sync-outline"
          label={sync}
          onPress={() => router.push(propertyRoute(id, "sync"))}
        />
      }
      footer={
        range ? (
          <NightsEditor
            id={id}
            calendar={calendar}
            range={range}
            onDone={() => setRange(undefined)}
          />
        ) : (
          <Legend id={id} nightlyXof={calendar.nightlyXof} />
        )
      }
    >
      <MonthGrid
        today={useToday()}
        lookOf={lookOf}
        onPress={(day) => setRange(extend(range, day))}
      />
    </ScreenFrame>
  );
}

export function HostCalendarScreen({ id }: { id: string }): ReactNode {
  return (
    <QueryScreen
      title={useTexts(calendarTexts).title}
      query={useRead(hostCalendarQuery(id))}
    >
      {(calendar) => <Planner id={id} calendar={calendar} />}
    </QueryScreen>
  );
}
