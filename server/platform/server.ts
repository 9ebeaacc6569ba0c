import { once } from "node:events";
import type { Logger } from "pino";
import type { Endpoint } from "@/contract/endpoint";
import type { Authenticate } from "./api-router";
import type { Clock } from "./clock";
import { Database, openPool } from "./database";
import { createHttpApp } from "./http-app";
import { createHttpServer, drain } from "./http-server";
import { startWorker } from "./jobs";
import { createDigest } from "./keys";
import type { Feature, Platform, Settings } from "./platform.interface";
import { openSocketHub } from "./socket-hub";
import { serveSockets } from "./socket-server";
import { startSweeps, type Sweep } from "./sweeps";

export interface Server {
  platform: Platform;
  endpoints: Endpoint[];
  sweeps: Sweep[];
  /** Starts taking requests, jobs and sweeps. */
  listen(port: number): Promise<void>;
  /** Lets requests and jobs under way finish. */
  close(): Promise<void>;
}

export async function openPlatform(
  settings: Settings,
  clock: Clock,
  log: Logger,
): Promise<Platform> {
  const db = new Database(
    openPool(settings.databaseUrl, settings.databasePoolSize, log),
    clock,
  );
  const sockets = await openSocketHub(db, settings.databaseUrl, log);
  return {
    settings,
    clock,
    log,
    db,
    sockets,
    digest: createDigest(settings.sessionSecret),
  };
}

export function assembleServer(
  platform: Platform,
  authenticate: Authenticate,
  features: Feature[],
): Server {
  const { db, log } = platform;
  const server = createHttpServer(
    createHttpApp(platform, authenticate, features),
  );
  const closeSockets = serveSockets(
    platform,
    server,
    authenticate,
    features.flatMap((feature) => feature.socketHandlers ?? []),
  );
  const sweeps = features.flatMap((feature) => feature.sweeps ?? []);
  const stops: (() => Promise<unknown>)[] = [() => drain(server)];

  return {
    platform,
    sweeps,
    endpoints: features
      .flatMap((feature) => feature.routes ?? [])
      .map((route) => route.endpoint),
    async listen(port) {
      const stopWorker = await startWorker(
        db,
        features.flatMap((feature) => feature.jobs ?? []),
        log,
      );
      stops.push(stopWorker, startSweeps(sweeps, log));
      await once(server.listen({ port, backlog: 4096 }), "listening");
    },
    async close() {
      closeSockets();
      await Promise.all(stops.map((stop) => stop()));
      await platform.sockets.close();
      await db.pool.end();
    },
  };
}

export function closeOnSignal(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => (closing ??= close().then(() => process.exit(0))));
  }
}
