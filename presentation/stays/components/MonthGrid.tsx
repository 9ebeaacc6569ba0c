import { useMemo, useState, type ReactNode } from "react";
import { FlatList, View } from "react-native";
import { formatDay } from "@/contract/rules/dates";
import { HORIZON_DAYS, shiftDay } from "@/contract/rules/nights";
import { listMonths, type Month } from "@/core/stays/months";
import { AppText } from "@/presentation/components/AppText";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { datesTexts } from "../stays.texts";
import { DAY_HEIGHT, DayCell, type DayLook } from "./DayCell";

const TITLE_HEIGHT = 48;
const heightOf = (months: Month[]): number =>
  months.reduce(
    (sum, { weeks }) => sum + TITLE_HEIGHT + weeks.length * DAY_HEIGHT,
    0,
  );

interface Props {
  today: string;
  /** Its month is the first one shown. */
  openOn?: string;
  lookOf(day: string): DayLook;
  onPress(day: string): void;
}

/** Every month that can be booked, for guests and hosts alike. It fills its parent and scrolls. */
export function MonthGrid({
  today,
  openOn = today,
  lookOf,
  onPress,
}: Props): ReactNode {
  const language = useLanguage();
  const { weekdays } = useTexts(datesTexts);
  const lastDay = shiftDay(today, HORIZON_DAYS);
  const months = useMemo(() => listMonths(today, lastDay), [today, lastDay]);
  const [firstShown] = useState(() =>
    Math.max(0, months.filter(({ firstDay }) => firstDay <= openOn).length - 1),
  );

  const renderDay = (day: string | null, index: number): ReactNode =>
    day ? (
      <DayCell
        key={day}
        day={day}
        {...(day >= today && day <= lastDay && { ...lookOf(day), onPress })}
      />
    ) : (
      <View key={index} className="flex-1" />
    );

  return (
    <View className="flex-1">
      <View aria-hidden className="flex-row border-b border-line px-4 py-2">
        {weekdays.map((initial, index) => (
          <AppText key={index} variant="small" className="flex-1 text-center">
            {initial}
          </AppText>
        ))}
      </View>
      <FlatList
        data={months}
        keyExtractor={({ firstDay }) => firstDay}
        initialScrollIndex={firstShown}
        initialNumToRender={2}
        windowSize={3}
        getItemLayout={(_, index) => ({
          index,
          offset: heightOf(months.slice(0, index)),
          length: heightOf(months.slice(index, index + 1)),
        })}
        renderItem={({ item: { firstDay, weeks } }) => (
          <View className="px-4">
            <View className="justify-center" style={{ height: TITLE_HEIGHT }}>
              <AppText
                variant="strong"
                className="capitalize"
                maxFontSizeMultiplier={1.5}
              >
                {formatDay(firstDay, language, "month")}
              </AppText>
            </View>
            {weeks.map((week, index) => (
              <View key={index} className="flex-row">
                {week.map(renderDay)}
              </View>
            ))}
          </View>
        )}
      />
    </View>
  );
}
