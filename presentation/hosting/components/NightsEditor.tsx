import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import type { HostCalendar } from "@/contract/api/calendars.contract";
import { formatDay } from "@/contract/rules/dates";
import { countNights } from "@/contract/rules/nights";
import { bookingRoute } from "@/contract/rules/stay-routes";
import { stayWords } from "@/contract/rules/stay-words";
import { changeNights } from "@/core/hosting/calendar.actions";
import { AppText } from "@/presentation/components/AppText";
import { Button, type ButtonProps } from "@/presentation/components/Button";
import { Notice } from "@/presentation/components/feedback/Notice";
import { IconButton } from "@/presentation/components/IconButton";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { calendarTexts } from "../calendar.texts";
import { PriceSheet } from "./PriceSheet";

export interface NightRange {
  first: string;
  last: string;
}

interface Props {
  id: string;
  calendar: HostCalendar;
  range: NightRange;
  onDone(): void;
}

/** Offers only what would change something for the selected nights. */
export function NightsEditor({
  id,
  calendar,
  range: { first, last },
  onDone,
}: Props): ReactNode {
  const t = useTexts(calendarTexts);
  const words = useTexts(stayWords);
  const language = useLanguage();
  const [isPricing, setIsPricing] = useState(false);
  const open = useWrite(
    (available: boolean) => changeNights({ id, first, last, available }),
    { onSuccess: onDone },
  );
  const setPrice = (priceXof: number | null): Promise<void> =>
    changeNights({ id, first, last, priceXof }).then(onDone);

  const nights = countNights({ checkIn: first, checkOut: last }) + 1;
  const days = calendar.days.filter(
    ({ date }) => date >= first && date <= last,
  );
  const booked = days.flatMap(({ bookingId }) => bookingId ?? []);
  const blocked = days.filter((day) => day.blocked && !day.bookingId);
  const sources = [
    ...new Set(days.flatMap(({ importedFrom }) => importedFrom)),
  ];
  const span = [...new Set([first, last])]
    .map((day) => formatDay(day, language, "dayMonth"))
    .join(" – ");

  const actions: (ButtonProps & { isOffered: boolean })[] = [
    {
      label: t.block,
      isOffered: booked.length + blocked.length < nights,
      onPress: () => open.run(false),
    },
    {
      label: t.unblock,
      isOffered: blocked.length > 0,
      onPress: () => open.run(true),
    },
    {
      label: t.price,
      isOffered: booked.length < nights,
      onPress: () => setIsPricing(true),
    },
    {
      label: t.seeBooking,
      isOffered: booked.length === nights,
      onPress: () => router.push(bookingRoute(booked[0] ?? "", "host")),
    },
  ];

  return (
    <>
      <View className="-mr-2 -mt-2 flex-row items-center">
        <AppText
          variant="strong"
          aria-live="polite"
          className="flex-1"
        >{`${span} · ${words.nightCount(nights)}`}</AppText>
        <IconButton icon="close" label={t.clear} onPress={onDone} />
      </View>
      {sources.length > 0 && (
        <AppText variant="caption">
          {t.importedFrom(sources.join(", "))}
        </AppText>
      )}
      {open.notice && <Notice {...open.notice} />}
      <View className="flex-row gap-2">
        {actions
          .filter(({ isOffered }) => isOffered)
          .map(({ label, onPress }, index) => (
            <View key={label} className="grow">
              <Button
                compact
                variant={index === 0 ? "primary" : "secondary"}
                label={label}
                disabled={open.isDisabled}
                onPress={onPress}
              />
            </View>
          ))}
      </View>
      {isPricing && (
        <PriceSheet
          title={span}
          priceXof={
            days.find(({ date }) => date === first)?.priceXof ??
            calendar.nightlyXof
          }
          save={setPrice}
          reset={
            days.some(({ priceXof }) => priceXof !== null)
              ? () => setPrice(null)
              : undefined
          }
          onClose={() => setIsPricing(false)}
        />
      )}
    </>
  );
}
