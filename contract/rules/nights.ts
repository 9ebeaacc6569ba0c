import { differenceInHours } from "date-fns/differenceInHours";
import type { Localized } from "../language";

// Days are `YYYY-MM-DD` strings, which sort as text. Abidjan keeps UTC all year, so they are read in UTC.

export const MAX_NIGHTS = 90;
/** How far ahead a night can be booked, blocked or priced. */
export const HORIZON_DAYS = 731;
export const CHECK_IN_TIME = "15:00";
export const CHECK_OUT_TIME = "11:00";

/** The nights from `checkIn` up to `checkOut`, which stays free. */
export interface StayDates {
  checkIn: string;
  checkOut: string;
}

export function dayInAbidjan(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

export function shiftDay(day: string, days: number): string {
  const date = new Date(day);
  date.setUTCDate(date.getUTCDate() + days);
  return dayInAbidjan(date);
}

export function countNights({ checkIn, checkOut }: StayDates): number {
  return differenceInHours(new Date(checkOut), new Date(checkIn)) / 24;
}

export function listNights(dates: StayDates): string[] {
  return Array.from({ length: countNights(dates) }, (_, index) =>
    shiftDay(dates.checkIn, index),
  );
}

export function arrivalTime(day: string): Date {
  return new Date(`${day}T${CHECK_IN_TIME}:00Z`);
}

export function departureTime(day: string): Date {
  return new Date(`${day}T${CHECK_OUT_TIME}:00Z`);
}

/** A guest who cancels until 48 hours before check-in gets everything back. */
export function freeCancellationEnd(checkIn: string): Date {
  return arrivalTime(shiftDay(checkIn, -2));
}

export function payoutTime(checkIn: string): Date {
  return arrivalTime(shiftDay(checkIn, 1));
}

interface DatesProblem {
  field: keyof StayDates;
  text: Localized;
}

export function findDatesProblem(
  dates: StayDates,
  today: string,
): DatesProblem | undefined {
  if (dates.checkIn < today) {
    return {
      field: "checkIn",
      text: {
        fr: "La date d’arrivée est déjà passée.",
        en: "The check-in date has already passed.",
      },
    };
  }
  const onCheckOut = (fr: string, en: string): DatesProblem => ({
    field: "checkOut",
    text: { fr, en },
  });
  if (dates.checkOut <= dates.checkIn) {
    return onCheckOut(
      "Le départ doit suivre l’arrivée d’au moins une nuit.",
      "Check-out must be at least one night after check-in.",
    );
  }
  if (countNights(dates) > MAX_NIGHTS) {
    return onCheckOut(
      `Un séjour dure ${MAX_NIGHTS} nuits au plus.`,
      `A stay lasts ${MAX_NIGHTS} nights at most.`,
    );
  }
  if (dates.checkOut > shiftDay(today, HORIZON_DAYS)) {
    return onCheckOut(
      "Les réservations ouvrent deux ans à l’avance.",
      "Bookings open two years ahead.",
    );
  }
}
