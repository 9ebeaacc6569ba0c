import type { Router } from "express";
import type { Logger } from "pino";
import type { ServiceName } from "@/contract/api/system.contract";
import type { Clock } from "./clock";
import type { Database, Transaction } from "./database";
import type { JobHandler } from "./jobs";
import type { Digest } from "./keys";
import type { Refusal } from "./refusal";
import type { Route } from "./route";
import type { SocketHub } from "./socket-hub";
import type { SocketHandler } from "./socket-server";
import type { Sweep } from "./sweeps";

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  /** This server as providers and phones reach it, with no final slash. */
  publicUrl: string;
  /** The web app. When it is elsewhere, the API answers other origins too. */
  appUrl: string;
  /** Signs tokens and hashes codes. Changing it signs everyone out. */
  sessionSecret: string;
  /** Encrypts stored personal data. Changing it makes that data unreadable. */
  dataSecret: string;
  /** How many reverse proxies stand before this server. */
  trustedProxies: number;
}

/** What every feature is given. */
export interface Platform {
  settings: Settings;
  db: Database;
  clock: Clock;
  log: Logger;
  digest: Digest;
  sockets: SocketHub;
}

type AccountHook<Result> = (tx: Transaction, userId: string) => Result;

/** A feature's part in deleting an account. */
export interface AccountHooks {
  /** Why the account must stay for now. Asked after every `close`, which a refusal undoes. */
  blocker?: AccountHook<Promise<Refusal | undefined>>;
  /** Money that the feature has yet to send to the user. */
  owed?: AccountHook<Promise<{ kind: "refund" | "payout"; amount: number }>>;
  /** Runs in the deleting transaction: end what is under way. */
  close?: AccountHook<Promise<unknown> | void>;
  /** While true, for 30 days at most, the feature's `erase` waits and the contact is kept. */
  isBusy?: AccountHook<Promise<boolean>>;
  /** Removes or anonymises the feature's personal data once no purchase awaits a supplier. Runs several times. */
  erase?: AccountHook<Promise<unknown> | void>;
}

/** What a feature adds to the server. */
export interface Feature {
  /** The service that it lists in `GET /config`. */
  offers?: ServiceName;
  routes?: Route[];
  /** Calls from providers, which sign their raw bodies. Mounted at `/api/v1/webhooks`. */
  webhooks?: Router;
  /** Pages and files. Mounted at the root. */
  pages?: Router;
  socketHandlers?: SocketHandler[];
  jobs?: JobHandler[];
  sweeps?: Sweep[];
  account?: AccountHooks;
}
