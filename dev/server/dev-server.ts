import path from "node:path";
import express from "express";
import type { Logger } from "pino";
import { PROVIDER_METHODS } from "@/contract/api/payments.contract";
import { createFolderMediaStore } from "@/server/adapters/folder-media-store";
import { createSmtpMailer } from "@/server/adapters/smtp-mailer";
import { createServer } from "@/server/create-server";
import { systemClock, type Clock } from "@/server/platform/clock";
import { Database, openPool } from "@/server/platform/database";
import type { Server } from "@/server/platform/server";
import type { Services } from "@/server/services.interface";
import { createDatabaseIfMissing } from "./database";
import { devPage } from "./dev-page";
import { loginsPanel } from "./samples/accounts.samples";
import { staysPanel } from "./samples/stays/tour-page";
import { standInCalendarSite } from "./stand-ins/calendar-site";
import { checkoutPanel } from "./stand-ins/checkout-page";
import { esimPanel } from "./stand-ins/esim-panel";
import { standInEsimSupplier } from "./stand-ins/esim-supplier";
import { flightPanel } from "./stand-ins/flight-panel";
import {
  flightBooks,
  standInFlightSupplier,
} from "./stand-ins/flight-supplier";
import { notificationPanel } from "./stand-ins/notification-panel";
import {
  catchMail,
  Outbox,
  outboxPanel,
  type SentMessage,
} from "./stand-ins/outbox";
import { standInProvider } from "./stand-ins/payment-provider";
import { standInPayoutSender } from "./stand-ins/payout-sender";
import { prepareRecords, Records } from "./stand-ins/records";
import { standInTopUpSupplier } from "./stand-ins/topup-supplier";
import { standInWhatsApp } from "./stand-ins/whatsapp";
import { whatsAppPanel } from "./stand-ins/whatsapp-panel";

export interface DevOptions {
  databaseUrl: string;
  port: number;
  log: Logger;
  publicUrl?: string;
  appUrl?: string;
  databasePoolSize?: number;
  clock?: Clock;
  onMessage?(message: SentMessage): void;
  /** Lets a test replace or wrap stand-ins. */
  replace?(services: Services): Partial<Services>;
}

export interface DevServer extends Server {
  services: Services;
  outbox: Outbox;
  records<Value>(book: string): Records<Value>;
}

/** Each database has its own folder of uploads. */
export const mediaFolderOf = (databaseUrl: string): string =>
  path.join(__dirname, "../../.cache/media", new URL(databaseUrl).pathname);

/** The real server, with a stand-in for everything outside it, and the /dev page. */
export async function createDevServer(options: DevOptions): Promise<DevServer> {
  const {
    databaseUrl,
    port,
    log,
    clock = systemClock,
    databasePoolSize = 16,
  } = options;
  const { publicUrl = `http://localhost:${port}`, appUrl = publicUrl } =
    options;
  await createDatabaseIfMissing(databaseUrl);

  const standInDb = new Database(openPool(databaseUrl, 3, log), clock);
  await prepareRecords(standInDb);
  const records: DevServer["records"] = (book) => new Records(standInDb, book);
  const outbox = new Outbox(options.onMessage);
  const mailCatcher = await catchMail(outbox);
  const pages = express.Router();

  const standIns: Services = {
    settings: {
      databaseUrl,
      databasePoolSize,
      publicUrl,
      appUrl,
      sessionSecret: "development session secret",
      dataSecret: "development data secret",
      trustedProxies: 0,
    },
    log,
    clock,
    pages,
    mediaStore: createFolderMediaStore(mediaFolderOf(databaseUrl)),
    mailer: createSmtpMailer(mailCatcher.url, "Somogo <bonjour@somogo.test>"),
    sms: {
      send: async ({ to, text }) => outbox.add({ channel: "sms", to, text }),
    },
    push: {
      send: async ({ token }, { title, route }) =>
        outbox.add({ channel: "push", to: token, text: `${title} → ${route}` }),
    },
    paymentProviders: Object.fromEntries(
      PROVIDER_METHODS.map((method) => [
        method,
        standInProvider(method, records("checkouts"), publicUrl, clock),
      ]),
    ),
    flightSupplier: standInFlightSupplier(flightBooks(records), clock),
    whatsApp: standInWhatsApp(outbox, records("whatsapp")),
    payoutSenders: { wave: standInPayoutSender(records("payouts")) },
    downloadCalendar: standInCalendarSite(clock),
    topUpSupplier: standInTopUpSupplier(records("topups")),
    esimSupplier: standInEsimSupplier(records("esims"), records("esim-usage")),
  };
  const services = { ...standIns, ...options.replace?.(standIns) };
  const server = await createServer(services);

  pages.use(
    "/dev",
    devPage([
      loginsPanel,
      outboxPanel(outbox),
      whatsAppPanel(records("whatsapp"), port, clock),
      checkoutPanel(records("checkouts"), port),
      flightPanel(server.platform, flightBooks(records)),
      notificationPanel(server.platform),
      staysPanel,
      esimPanel(server.platform, records("esim-usage")),
    ]),
  );

  return {
    ...server,
    services,
    outbox,
    records,
    async close() {
      await server.close();
      mailCatcher.close();
      await standInDb.pool.end();
    },
  };
}
