import { z } from "zod";
import { defineEndpoints } from "../endpoint";
import { byId, dayField, idField, lineField } from "../fields";
import { httpsLinkField } from "../property-fields";
import { foldText } from "../rules/text";
import { nightlyPriceField } from "./properties.contract";

export const MAX_CALENDAR_MB = 2;
export const MAX_CALENDAR_BYTES = MAX_CALENDAR_MB * 1024 * 1024;
export const MAX_CALENDAR_SOURCES = 8;
export const CALENDAR_REFRESH_MINUTES = 15;

/** Calendars list only the coming nights that are taken or have a price of their own. */
export const calendarDaySchema = z.object({
  propertyId: z.string(),
  date: z.string(),
  available: z.boolean(),
  priceXof: z.number().int().nullable(),
});

/** A night can be taken for several of these reasons at once. */
const hostDaySchema = calendarDaySchema.extend({
  bookingId: z.string().nullable(),
  blocked: z.boolean(),
  /** The names of the imported calendars that hold it. */
  importedFrom: z.array(z.string()),
});
export type HostDay = z.infer<typeof hostDaySchema>;

const hostCalendarSchema = z.object({
  title: z.string(),
  nightlyXof: z.number().int(),
  days: z.array(hostDaySchema),
});
export type HostCalendar = z.infer<typeof hostCalendarSchema>;

export const IMPORT_FAILURES = [
  "unreachable",
  "too_large",
  "not_a_calendar",
  "bad_dates",
  "repeating",
] as const;
export type ImportFailure = (typeof IMPORT_FAILURES)[number];

const calendarSourceSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The link is a secret of the host's, and is never sent back. */
  kind: z.enum(["link", "file"]),
  /** How many coming nights it blocks. */
  nights: z.number().int(),
  syncedAt: z.string(),
  /** Why the last refresh failed. The nights are then those of `syncedAt`. */
  failure: z.enum(IMPORT_FAILURES).nullable(),
  /** Stays sold here whose nights it also holds. */
  clashes: z.array(
    z.object({
      bookingId: z.string(),
      checkIn: z.string(),
      checkOut: z.string(),
    }),
  ),
});
export type CalendarSource = z.infer<typeof calendarSourceSchema>;

const calendarSyncSchema = z.object({
  exportUrl: z.string(),
  sources: z.array(calendarSourceSchema),
});
export type CalendarSync = z.infer<typeof calendarSyncSchema>;

/** Two imports whose names have the same key are one source. */
export const sourceKey = (name: string): string => foldText(name) || name;

export const calendarLinkForm = z.object({
  name: lineField(40),
  url: httpsLinkField,
});
const bySource = byId.extend({ sourceId: idField });

export const calendarEndpoints = defineEndpoints({
  get: {
    method: "GET",
    path: "/host/properties/:id/calendar",
    access: "user",
    summary: "A property's coming nights, with the reason why each is taken",
    input: byId,
    output: hostCalendarSchema,
  },
  change: {
    method: "PATCH",
    path: "/host/properties/:id/calendar",
    access: "user",
    summary:
      "Block, unblock or price the nights from `first` to `last`; a null price is the usual one",
    input: byId.extend({
      first: dayField,
      last: dayField,
      available: z.boolean().optional(),
      priceXof: nightlyPriceField.nullish(),
    }),
    output: hostCalendarSchema,
  },
  setUsualPrice: {
    method: "PUT",
    path: "/host/properties/:id/price",
    access: "user",
    summary: "Change the usual nightly price, with no new verification",
    input: byId.extend({ priceXof: nightlyPriceField }),
    output: hostCalendarSchema,
  },
  sync: {
    method: "GET",
    path: "/host/properties/:id/sync",
    access: "user",
    summary: "The export link and the imported calendars",
    input: byId,
    output: calendarSyncSchema,
  },
  renewExportLink: {
    method: "POST",
    path: "/host/properties/:id/sync/export-link",
    access: "user",
    summary: "Replace the export link; the old one stops working",
    input: byId,
    output: calendarSyncSchema,
  },
  importLink: {
    method: "POST",
    path: "/host/properties/:id/sync/links",
    access: "user",
    summary:
      "Import a calendar from a link and keep it fresh, replacing the one of that name",
    input: calendarLinkForm.merge(byId),
    output: calendarSyncSchema,
  },
  importFile: {
    method: "PUT",
    path: "/host/properties/:id/sync/files/:name",
    access: "user",
    upload: { mediaType: "text/calendar" },
    summary: "Import an iCalendar file, replacing the calendar of that name",
    input: calendarLinkForm.pick({ name: true }).merge(byId),
    output: calendarSyncSchema,
  },
  refreshSource: {
    method: "POST",
    path: "/host/properties/:id/sync/sources/:sourceId/refresh",
    access: "user",
    summary: "Download a linked calendar now",
    input: bySource,
    output: calendarSyncSchema,
  },
  removeSource: {
    method: "DELETE",
    path: "/host/properties/:id/sync/sources/:sourceId",
    access: "user",
    summary: "Forget an imported calendar and its blocks",
    input: bySource,
    output: calendarSyncSchema,
  },
});
