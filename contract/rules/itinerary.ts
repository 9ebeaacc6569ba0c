import type { Itinerary, Segment } from "../api/flights.contract";
import type { Language } from "../language";

/** The way out or the way back: one flight, or several with connections. */
export interface Journey<Flight extends Segment = Segment> extends Pick<
  Segment,
  "direction" | "from" | "to" | "departAt" | "arriveAt"
> {
  segments: Flight[];
  minutes: number;
}

// A flight's times carry their airport's offset, so slicing gives the same clock on any phone.
export const localDay = (time: string): string => time.slice(0, 10);
export const localClock = (time: string): string => time.slice(11, 16);

export function minutesBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / 60_000;
}

export function journeysOf<Flight extends Segment>(
  flights: Flight[],
): [outbound: Journey<Flight>, ...back: Journey<Flight>[]] {
  const [outbound, ...back] = (["outbound", "return"] as const).flatMap(
    (direction) => {
      const segments = flights.filter((one) => one.direction === direction);
      const [first, last] = [segments[0], segments.at(-1)];
      if (!first || !last) return [];
      return {
        direction,
        segments,
        from: first.from,
        to: last.to,
        departAt: first.departAt,
        arriveAt: last.arriveAt,
        minutes: minutesBetween(first.departAt, last.arriveAt),
      };
    },
  );
  if (!outbound) throw new Error("An itinerary has no flight");
  return [outbound, ...back];
}

/** The way back or, for a one-way trip, the way out. */
export function lastJourney<Flight extends Segment>(
  flights: Flight[],
): Journey<Flight> {
  const [outbound, back] = journeysOf(flights);
  return back ?? outbound;
}

export function cityOf(
  { airports }: Pick<Itinerary, "airports">,
  code: string,
  language: Language,
): string {
  return airports[code]?.city[language] ?? code;
}

/** `Paris – Abidjan`. */
export function routeName(itinerary: Itinerary, language: Language): string {
  const [{ from, to }] = journeysOf(itinerary.segments);
  return `${cityOf(itinerary, from, language)} – ${cityOf(itinerary, to, language)}`;
}
