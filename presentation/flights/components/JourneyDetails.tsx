import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import type {
  Airport,
  BookedSegment,
  Itinerary,
  Segment,
} from "@/contract/api/flights.contract";
import {
  cityOf,
  journeysOf,
  localClock,
  localDay,
} from "@/contract/rules/itinerary";
import { formatDay } from "@/contract/rules/dates";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { Notice } from "@/presentation/components/feedback/Notice";
import { Pill } from "@/presentation/components/Pill";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { formatSpan } from "../flight-wording";
import { flightTexts } from "../flights.texts";
import { FlightStatusPill } from "./FlightStatusPill";

interface StopProps {
  airport: Airport | undefined;
  planned: string;
  expected: string;
  /** The day in the card's heading. Any other is spelled out. */
  day: string;
}

function Stop({ airport, planned, expected, day }: StopProps): ReactNode {
  const t = useTexts(flightTexts);
  const language = useLanguage();
  const hasMoved = expected !== planned;
  return (
    <View className="flex-row gap-3">
      <View className="min-w-16">
        <AppText variant="section" color={hasMoved ? "waiting" : "main"}>
          {localClock(expected)}
        </AppText>
        {localDay(expected) !== day && (
          <AppText variant="small" color="waiting">
            {formatDay(localDay(expected), language, "dayMonth")}
          </AppText>
        )}
      </View>
      <View className="flex-1 pt-0.5">
        <AppText variant="strong">{`${airport?.city[language]} (${airport?.code})`}</AppText>
        <AppText variant="caption">{airport?.name}</AppText>
        {hasMoved && (
          <AppText variant="caption">
            {t.plannedAt(localClock(planned))}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface Props {
  itinerary: Itinerary;
  /** Shows each flight's status and latest times, which only issued tickets have. */
  isLive?: boolean;
}

/** A card for the way out and one for the way back, flight by flight. */
export function JourneyDetails({ itinerary, isLive }: Props): ReactNode {
  const t = useTexts(flightTexts);
  const language = useLanguage();
  const isFollowed = (segment: Segment): segment is BookedSegment =>
    Boolean(isLive) && "live" in segment;
  const timesOf = (segment: Segment): Pick<Segment, "departAt" | "arriveAt"> =>
    isFollowed(segment) ? segment.live : segment;

  function renderFlight(
    segment: Segment,
    before: Segment | undefined,
    day: string,
  ): ReactNode {
    const { flightNo, airline, from, to } = segment;
    const { departAt, arriveAt } = timesOf(segment);
    const readyAt = before && timesOf(before).arriveAt;
    return (
      <Fragment key={flightNo + from}>
        {readyAt &&
          (Date.parse(readyAt) < Date.parse(departAt) ? (
            <Notice
              tone="progress"
              text={t.connection(
                cityOf(itinerary, from, language),
                formatSpan(readyAt, departAt),
              )}
            />
          ) : (
            <Notice tone="waiting" text={t.missedConnection} />
          ))}
        {isFollowed(segment) && (
          <View className="flex-row gap-2">
            <FlightStatusPill segment={segment} />
            {segment.live.gate ? (
              <Pill label={t.gate(segment.live.gate)} tone="body" />
            ) : null}
          </View>
        )}
        <Stop
          airport={itinerary.airports[from]}
          planned={segment.departAt}
          expected={departAt}
          day={day}
        />
        <View className="flex-row items-center gap-3">
          <View className="w-16 pl-6">
            <View className="h-6 w-0.5 rounded-full bg-line" />
          </View>
          <AppText variant="caption" className="flex-1">
            {`${airline} · ${flightNo} · ${formatSpan(departAt, arriveAt)}`}
          </AppText>
        </View>
        <Stop
          airport={itinerary.airports[to]}
          planned={segment.arriveAt}
          expected={arriveAt}
          day={day}
        />
      </Fragment>
    );
  }

  return journeysOf(itinerary.segments).map(
    ({ direction, departAt, segments }) => (
      <Card key={direction} className="gap-2 p-4">
        <View className="mb-1 flex-row items-center justify-between gap-3 border-b border-line pb-3">
          <AppText variant="cardTitle">{t[direction]}</AppText>
          <AppText variant="label" color="body">
            {formatDay(localDay(departAt), language, "weekday")}
          </AppText>
        </View>
        {segments.map((segment, index) =>
          renderFlight(segment, segments[index - 1], localDay(departAt)),
        )}
      </Card>
    ),
  );
}
