import { randomInt, randomUUID } from "node:crypto";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import net from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import {
  administer,
  DATABASE_URL,
  withDatabaseName,
} from "@/dev/server/database";
import {
  createDevServer,
  mediaFolderOf,
  type DevOptions,
} from "@/dev/server/dev-server";
import { sendWebhook } from "@/dev/server/stand-ins/payment-provider";
import { createSessions } from "@/server/features/auth/sessions.service";
import { createLogger } from "@/server/platform/log";
import { sql } from "@/server/platform/sql";
import { apiClient, ok } from "./api-client";

// Counted rather than drawn, so that no two of a benchmark's thousands of users share a number.
let lastNumber = randomInt(10_000_000, 90_000_000);

export async function freePort() {
  const probe = net.createServer().listen(0);
  await once(probe, "listening");
  const { port } = probe.address() as net.AddressInfo;
  await once(probe.close(), "close");
  return port;
}

export const newDatabaseUrl = () =>
  withDatabaseName(DATABASE_URL, `somogo_test_${randomUUID().slice(0, 8)}`);

export async function dropDatabase(url: string) {
  await administer(url, (client, name) =>
    client.query(`drop database if exists ${name} with (force)`),
  );
  await rm(mediaFolderOf(url), { recursive: true, force: true });
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer["signUp"]>>;

/** The development server on a database of its own, with a clock that tests can move. */
export async function startTestServer(options: Partial<DevOptions> = {}) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const databaseUrl = options.databaseUrl ?? newDatabaseUrl();
  const logLines: string[] = [];
  let clockOffset = 0;

  const server = await createDevServer({
    databaseUrl,
    port,
    publicUrl: url,
    databasePoolSize: 8,
    clock: { now: () => new Date(Date.now() + clockOffset) },
    log: createLogger("debug", {
      write(line) {
        logLines.push(line);
        if (JSON.parse(line).level >= 50) process.stderr.write(line);
      },
    }),
    ...options,
  });
  await server.listen(port);
  const { db, clock } = server.platform;
  const sessions = createSessions(server.platform);

  /** Waits until no job is due or running. */
  async function untilIdle() {
    while (
      await db.first(
        sql`select from graphile_worker.jobs where locked_at is not null or (run_at <= now() and attempts = 0)`,
      )
    ) {
      await sleep(10);
    }
  }

  /** Moves the clock forward, then runs all the work that has come due. */
  async function advance({ days = 0, hours = 0, minutes = 0 }) {
    clockOffset += ((days * 24 + hours) * 60 + minutes) * 60_000;
    await untilIdle();
    for (const sweep of server.sweeps) await sweep.run();
    await untilIdle();
  }

  /** A signed-in user whose token stays fresh however far the clock moves. */
  async function signUp({
    role = "customer",
    name = "Aya Kouassi",
    balance = 0,
    identifier = "",
  } = {}) {
    identifier ||= `+22505${++lastNumber}`;
    const { user, ...firstTokens } = await sessions.open(identifier, "fr");
    await db.run(
      sql`update users set name = ${name}, country = 'FR', role = ${role} where id = ${user.id}`,
    );

    let tokens = Promise.resolve(firstTokens);
    let issuedAtOffset: number | undefined;
    function freshTokens() {
      if (issuedAtOffset !== clockOffset) {
        tokens = tokens.then((old) =>
          sessions.refresh(old.refreshToken).catch(() => old),
        );
      }
      issuedAtOffset = clockOffset;
      return tokens;
    }
    const api = apiClient(url, async () => ({
      authorization: `Bearer ${(await freshTokens()).accessToken}`,
    }));

    /** Starts a payment for a reservation, and leaves a provider's page unanswered. */
    async function startPayment(id: string, method = "wave") {
      const { purpose, amount } = await ok(api.get(`/purchases/${id}`));
      return ok(
        api.post("/payments", { method, amount, purpose, targetId: id }),
      );
    }

    /** Pays for a reservation, waits for the jobs that follow, and gives the purchase. */
    async function pay(id: string, method = "wave") {
      const { checkoutUrl } = await startPayment(id, method);
      if (checkoutUrl)
        await (await fetch(checkoutUrl, { method: "POST" })).text();
      await untilIdle();
      return ok(api.get(`/purchases/${id}`));
    }

    if (balance)
      await pay((await ok(api.post("/wallet/loads", { amount: balance }))).id);
    return {
      ...api,
      id: user.id,
      identifier,
      name,
      freshTokens,
      startPayment,
      pay,
      balance: async () => (await ok(api.get("/me"))).balanceXof,
      inbox: async () =>
        (await ok(api.get("/notifications", { limit: 50 }))).items,
    };
  }

  return {
    ...server,
    url,
    port,
    databaseUrl,
    db,
    clock,
    logLines,
    api: apiClient(url),
    signUp,
    advance,
    untilIdle,
    forgetRateLimits: () => db.run(sql`delete from rate_limits`),
    /** Sends a signed webhook for a payment: paid in full, unless `changes` say otherwise. */
    webhook: ({ method, providerRef, amount }, changes = {}) =>
      sendWebhook(port, method, {
        providerRef,
        status: "paid",
        amount,
        currency: "XOF",
        ...changes,
      }),
    async close() {
      await server.close();
      if (!options.databaseUrl) await dropDatabase(databaseUrl);
    },
  };
}
