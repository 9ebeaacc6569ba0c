import {
  CABIN_NAMES,
  type Itinerary,
  type Segment,
} from "@/contract/api/flights.contract";
import type { Traveller } from "@/contract/api/travellers.contract";
import type { Language } from "@/contract/language";
import { minutesBetween, type Journey } from "@/contract/rules/itinerary";
import type { Fact } from "@/presentation/components/FactRows";
import { flightTexts } from "./flights.texts";

/** `6 h 30`, in either language. */
export function formatSpan(from: string, to: string): string {
  const minutes = minutesBetween(from, to);
  if (minutes < 60) return `${minutes}\u00a0min`;
  return `${Math.floor(minutes / 60)}\u00a0h\u00a0${String(minutes % 60).padStart(2, "0")}`;
}

export function stopsOf({ segments }: Journey, language: Language): string {
  const t = flightTexts[language];
  return segments.length === 1 ? t.direct : t.stops(segments.length - 1);
}

export function airlinesOf(segments: Segment[]): string {
  return [...new Set(segments.map(({ airline }) => airline))].join(", ");
}

export function fareFacts(
  { cabin, bags }: Itinerary,
  language: Language,
): Fact[] {
  const t = flightTexts[language];
  return [
    { label: t.cabin, value: CABIN_NAMES[cabin][language] },
    {
      label: t.bags,
      value: `${t.checkedBags(bags.checked, bags.checkedKg)},\n${t.cabinBag(bags.cabinKg)}`,
    },
  ];
}

export function fullName({ givenNames, surname }: Traveller): string {
  return givenNames ? `${givenNames} ${surname}` : surname;
}
