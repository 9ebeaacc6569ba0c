import {
  calendarEndpoints,
  MAX_CALENDAR_BYTES,
  type CalendarSync,
  type HostCalendar,
} from "@/contract/api/calendars.contract";
import type { RequestOf } from "@/contract/endpoint";
import { IMPORT_FAILURE_TEXTS } from "@/contract/rules/import-failures";
import { RefusalError } from "../api/api-error";
import { actionFor, callApi } from "../api/call-api";
import { sendSignedRequest } from "../api/http-client";
import { liveQuery, type Read } from "../api/queries";
import { queryClient } from "../api/query-client";
import { useLanguageStore } from "../language/language.store";

export const hostCalendarQuery = (id: string): Read<HostCalendar> =>
  liveQuery(calendarEndpoints.get, { id });
export const setUsualPrice = actionFor(calendarEndpoints.setUsualPrice);

export async function changeNights(
  change: RequestOf<typeof calendarEndpoints.change>,
): Promise<void> {
  queryClient.setQueryData(
    hostCalendarQuery(change.id).queryKey,
    await callApi(calendarEndpoints.change, change),
  );
}

export const calendarSyncQuery = (id: string): Read<CalendarSync> =>
  liveQuery(calendarEndpoints.sync, { id });
export const renewExportLink = actionFor(calendarEndpoints.renewExportLink);
export const importCalendarLink = actionFor(calendarEndpoints.importLink);
export const refreshCalendarSource = actionFor(calendarEndpoints.refreshSource);
export const removeCalendarSource = actionFor(calendarEndpoints.removeSource);

/** Gives false when the host picks no file. */
export async function importCalendarFile({
  id,
  name,
}: RequestOf<typeof calendarEndpoints.importFile>): Promise<boolean> {
  const file = await (
    await import("@/helpers/adapters/text-file.adapter")
  ).pickTextFile();
  if (!file) return false;
  if (file.bytes > MAX_CALENDAR_BYTES) {
    const message =
      IMPORT_FAILURE_TEXTS.too_large[useLanguageStore.getState().language];
    throw new RefusalError(413, { code: "too_large", message });
  }
  const { method, path } = calendarEndpoints.importFile;
  await sendSignedRequest({
    method,
    url: path.replace(":id", id).replace(":name", encodeURIComponent(name)),
    headers: { "Content-Type": "text/calendar" },
    data: await file.text(),
  });
  return true;
}
