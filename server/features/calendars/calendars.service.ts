import type {
  calendarEndpoints,
  HostCalendar,
} from "@/contract/api/calendars.contract";
import type { InputOf } from "@/contract/endpoint";
import {
  countNights,
  dayInAbidjan,
  HORIZON_DAYS,
  shiftDay,
} from "@/contract/rules/nights";
import type { Transaction } from "@/server/platform/database";
import { found } from "@/server/platform/refusal";
import { findProperty } from "../properties/properties.queries";
import {
  countBookedNights,
  listDays,
  setBlocked,
  setNightPrices,
} from "./calendars.queries";
import { nightsBooked, outsideCalendar } from "./calendars.texts";

export async function readHostCalendar(
  tx: Transaction,
  propertyId: string,
): Promise<HostCalendar> {
  const [property, days] = await Promise.all([
    findProperty(tx, propertyId),
    listDays(tx, propertyId, dayInAbidjan(tx.now), null),
  ]);
  return { ...found(property), days };
}

/** Unblocking lifts only the host's own blocks: bookings and imports keep their nights. */
export async function changeNights(
  tx: Transaction,
  {
    id,
    first,
    last,
    available,
    priceXof,
  }: InputOf<typeof calendarEndpoints.change>,
): Promise<void> {
  const today = dayInAbidjan(tx.now);
  if (first < today || last < first || last > shiftDay(today, HORIZON_DAYS))
    throw outsideCalendar();
  const dates = { checkIn: first, checkOut: shiftDay(last, 1) };
  if (
    available &&
    (await countBookedNights(tx, id, dates)) === countNights(dates)
  )
    throw nightsBooked();

  if (available !== undefined) setBlocked(tx, id, dates, !available);
  if (priceXof !== undefined) setNightPrices(tx, id, dates, priceXof);
}
