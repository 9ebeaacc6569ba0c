import { promisify } from "node:util";
import express, { type Request, type Response, type Router } from "express";
import {
  calendarEndpoints,
  MAX_CALENDAR_BYTES,
  type CalendarSync,
} from "@/contract/api/calendars.contract";
import { idField } from "@/contract/fields";
import { dayInAbidjan } from "@/contract/rules/nights";
import { enqueueClaimed, handleJob, type Job } from "@/server/platform/jobs";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { createRateLimit } from "@/server/platform/rate-limit";
import { available, found, notFound } from "@/server/platform/refusal";
import { route } from "@/server/platform/route";
import { findProperty } from "../properties/properties.queries";
import { hostedBy } from "../properties/properties.service";
import type { CalendarDownloader } from "./calendar-downloader.interface";
import {
  findExport,
  forgetCalendars,
  renewExportToken,
} from "./calendars.queries";
import { readCalendar, writeCalendar, type CalendarReading } from "./ical";
import {
  claimDueSources,
  deleteSource,
  findLinkedSource,
} from "./sources.queries";
import {
  downloadCalendar,
  EXPORT_PATH,
  importCalendar,
  readSync,
  refreshSource,
} from "./sync.service";

const refreshJob: Job<{ id: string }> = { name: "calendars_refresh" };

const readBody = promisify(
  express.raw({ type: () => true, limit: MAX_CALENDAR_BYTES }),
);

function receiveCalendar(
  request: Request,
  response: Response,
): Promise<CalendarReading> {
  return readBody(request, response).then(
    () =>
      Buffer.isBuffer(request.body)
        ? readCalendar(request.body)
        : "not_a_calendar",
    ({ status }: { status?: number }) =>
      status === 413 ? "too_large" : "not_a_calendar",
  );
}

function exportPage({ db, clock }: Platform): Router {
  return express
    .Router()
    .get(`${EXPORT_PATH}/:token.ics`, async (request, response) => {
      const token = found(idField.safeParse(request.params.token).data);
      const spans = found(
        await findExport(db, token, dayInAbidjan(clock.now())),
      );
      response
        .set("Cache-Control", "no-store")
        .type("text/calendar")
        .send(writeCalendar(spans, clock.now()));
    });
}

export function calendarSyncFeature(
  platform: Platform,
  download: CalendarDownloader | undefined,
): Feature {
  const { db } = platform;
  const imports = createRateLimit(platform, "calendar imports", {
    times: 120,
    perMinutes: 60,
  });

  async function syncAfter(
    { user, input }: { user: { id: string }; input: { id: string } },
    change?: (propertyId: string) => Promise<void>,
  ): Promise<CalendarSync> {
    hostedBy(user.id, await findProperty(db, input.id));
    await change?.(input.id);
    return readSync(platform, input.id);
  }

  return {
    routes: [
      route(calendarEndpoints.sync, (call) => syncAfter(call)),
      route(calendarEndpoints.renewExportLink, (call) =>
        syncAfter(call, (id) =>
          db.transaction((tx) => renewExportToken(tx, id)),
        ),
      ),
      route(calendarEndpoints.importLink, (call) =>
        syncAfter(call, async (propertyId) => {
          const { name, url } = call.input;
          await imports.spend(call.user.id);
          const reading = await downloadCalendar(
            platform,
            available(download),
            url,
          );
          await importCalendar(platform, { propertyId, name, url }, reading);
        }),
      ),
      route(calendarEndpoints.importFile, (call) =>
        syncAfter(call, async (propertyId) => {
          await imports.spend(call.user.id);
          const reading = await receiveCalendar(call.request, call.response);
          await importCalendar(
            platform,
            { propertyId, name: call.input.name, url: null },
            reading,
          );
        }),
      ),
      route(calendarEndpoints.refreshSource, (call) =>
        syncAfter(call, async (propertyId) => {
          const source = await findLinkedSource(db, call.input.sourceId);
          if (source?.propertyId !== propertyId) throw notFound();
          await imports.spend(call.user.id);
          await refreshSource(platform, available(download), source);
        }),
      ),
      route(calendarEndpoints.removeSource, (call) =>
        syncAfter(call, (id) =>
          db.transaction((tx) => deleteSource(tx, id, call.input.sourceId)),
        ),
      ),
    ],
    pages: exportPage(platform),
    jobs: [
      handleJob(refreshJob, async ({ id }) => {
        const source = await findLinkedSource(db, id);
        if (source && download) await refreshSource(platform, download, source);
      }),
    ],
    sweeps: [
      {
        name: "linked calendars",
        everySeconds: 30,
        run: () => enqueueClaimed(db, refreshJob, claimDueSources),
      },
    ],
    account: { close: forgetCalendars },
  };
}
