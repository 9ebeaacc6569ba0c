import type { ReactNode } from "react";
import type { BookedSegment } from "@/contract/api/flights.contract";
import { Pill } from "@/presentation/components/Pill";
import { useServerNow } from "@/presentation/hooks/useServerNow";
import { useTexts } from "@/presentation/hooks/useTexts";
import { flightTexts } from "../flights.texts";

const TONES = {
  scheduled: "success",
  rescheduled: "waiting",
  delayed: "waiting",
  boarding: "accent",
  departed: "progress",
  landed: "body",
  cancelled: "failure",
} as const;

export function FlightStatusPill({
  segment: { departAt, live },
}: {
  segment: BookedSegment;
}): ReactNode {
  const { statuses } = useTexts(flightTexts);
  const isPast = new Date(live.arriveAt) < useServerNow(60_000);
  // A copy saved before the flight says nothing of how it went.
  if (isPast && live.status !== "landed" && live.status !== "cancelled")
    return null;
  const status =
    live.status === "scheduled" && live.departAt !== departAt
      ? "rescheduled"
      : live.status;
  return <Pill label={statuses[status]} tone={TONES[status]} />;
}
