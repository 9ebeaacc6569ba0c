import { useState, type ReactNode } from "react";
import type { Localized } from "@/contract/language";
import { shiftDay, type StayDates } from "@/contract/rules/nights";
import { findObstacle, type Availability } from "@/core/stays/availability";
import { Button } from "@/presentation/components/Button";
import { Notice } from "@/presentation/components/feedback/Notice";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { useToday } from "../hooks/useToday";
import { datesTexts } from "../stays.texts";
import { selectionOf } from "./DayCell";
import { MonthGrid } from "./MonthGrid";

interface Props {
  dates: StayDates;
  /** Of one home. A search has none. */
  availability?: Availability;
  onChange(dates: StayDates): void;
  onClose(): void;
}

/** Two taps: the day of arrival, then the day of departure. */
export function DatesSheet({
  dates,
  availability,
  onChange,
  onClose,
}: Props): ReactNode {
  const t = useTexts(datesTexts);
  const language = useLanguage();
  const today = useToday();
  const [checkIn, setCheckIn] = useState<string>();
  const [refusal, setRefusal] = useState<Localized>();

  function choose(day: string): void {
    const isDeparture = checkIn !== undefined && day > checkIn;
    const chosen = isDeparture
      ? { checkIn, checkOut: day }
      : { checkIn: day, checkOut: shiftDay(day, 1) };
    const obstacle = findObstacle(chosen, availability, today);
    setRefusal(obstacle);
    if (obstacle) return;
    if (!isDeparture) return setCheckIn(day);
    onChange(chosen);
    onClose();
  }

  function startAgain(): void {
    setCheckIn(undefined);
    setRefusal(undefined);
  }

  return (
    <Sheet
      tall
      title={checkIn ? t.chooseCheckOut : t.chooseCheckIn}
      onClose={onClose}
      footer={
        (refusal ?? checkIn) && (
          <>
            {refusal && <Notice tone="failure" text={refusal[language]} />}
            {checkIn && (
              <Button
                variant="link"
                label={t.startAgain}
                onPress={startAgain}
              />
            )}
          </>
        )
      }
    >
      <MonthGrid
        today={today}
        openOn={dates.checkIn}
        onPress={choose}
        lookOf={(day) => ({
          selection: selectionOf(
            day,
            checkIn ?? dates.checkIn,
            checkIn ?? dates.checkOut,
          ),
          priceXof: availability?.priceOf(day),
          taken: availability?.isTaken(day) ? { name: t.taken } : undefined,
        })}
      />
    </Sheet>
  );
}
