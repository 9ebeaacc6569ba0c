import { z } from "zod";
import { AMENITIES, MAX_GUESTS } from "@/contract/api/properties.contract";
import {
  priceBoundField,
  priceBoundsInOrder,
} from "@/contract/api/stays.contract";
import { countField, dayField, parseWithin } from "@/contract/fields";
import {
  findDatesProblem,
  shiftDay,
  type StayDates,
} from "@/contract/rules/nights";
import type { Pin } from "@/contract/rules/pin";
import { ABIDJAN_COMMUNES, MAIN_TOWNS, placeKey } from "@/contract/rules/towns";

const USUAL_NIGHTS = 3;
const USUAL_DAYS_AHEAD = 7;

export type Destination =
  { city: string; near?: undefined } | { near: Pin; city?: undefined };

export interface TripPlan extends StayDates {
  guests: number;
}

export type TripParams = Partial<Record<keyof TripPlan, string>>;

/** Keeps what it can of a link's parameters, and proposes a short stay next week for the rest. */
export function readTripPlan(params: TripParams, today: string): TripPlan {
  const guests = countField(1, MAX_GUESTS).catch(1).parse(params.guests);
  const usualFrom = (checkIn: string): StayDates => ({
    checkIn,
    checkOut: shiftDay(checkIn, USUAL_NIGHTS),
  });
  const proposed = usualFrom(shiftDay(today, USUAL_DAYS_AHEAD));
  const checkIn = dayField.catch(proposed.checkIn).parse(params.checkIn);
  const checkOut = dayField.catch(checkIn).parse(params.checkOut);
  const dates = [{ checkIn, checkOut }, usualFrom(checkIn)].find(
    (option) => !findDatesProblem(option, today),
  );
  return { ...(dates ?? proposed), guests };
}

/** The known places whose name starts with what is typed. */
export function completePlace(typed: string): string[] {
  const start = placeKey(typed);
  return [...MAIN_TOWNS, ...(start ? ABIDJAN_COMMUNES : [])].filter((name) =>
    placeKey(name).startsWith(start),
  );
}

const optionalPrice = z
  .string()
  .transform((typed, context) =>
    typed.trim() ? parseWithin(context, priceBoundField, typed) : undefined,
  );

export const filtersForm = z
  .object({
    commune: z
      .string()
      .nullable()
      .transform((commune) => commune ?? undefined),
    minPrice: optionalPrice,
    maxPrice: optionalPrice,
    amenities: z.array(z.enum(AMENITIES)),
  })
  .superRefine(priceBoundsInOrder);
export type StayFilters = z.output<typeof filtersForm>;

export const NO_FILTERS: StayFilters = { amenities: [] };

export function countFilters({
  commune,
  minPrice,
  maxPrice,
  amenities,
}: StayFilters): number {
  return (
    amenities.length +
    [commune, minPrice ?? maxPrice].filter((value) => value !== undefined)
      .length
  );
}
