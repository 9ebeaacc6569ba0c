import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createDatabaseIfMissing } from "@/dev/server/database";
import { catchMail, Outbox } from "@/dev/server/stand-ins/outbox";
import { SETTING_NAMES } from "@/server/environment";
import { apiClient } from "../support/api-client";
import { startWave } from "../support/loopback/wave";
import { dropDatabase, freePort, newDatabaseUrl } from "../support/test-server";

export const PUBLIC_URL = "https://somogo.test";

/** An empty variable outranks `.env`, so a developer's real providers are never called. */
const NO_SETTINGS = Object.fromEntries(SETTING_NAMES.map((name) => [name, ""]));

/** What an operator has before the first start: an empty database, a mail server and a Wave account. */
export async function prepareDeployment() {
  const outbox = new Outbox();
  const [smtp, wave] = [await catchMail(outbox), await startWave()];
  const settings = {
    PUBLIC_URL,
    DATABASE_URL: newDatabaseUrl(),
    SESSION_SECRET: randomBytes(32).toString("hex"),
    DATA_SECRET: randomBytes(32).toString("hex"),
    SMTP_URL: smtp.url,
    MAIL_FROM: "Somogo <bonjour@somogo.test>",
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), "somogo-media-")),
    WAVE_API_URL: wave.url,
    WAVE_API_KEY: wave.settings.apiKey,
    WAVE_WEBHOOK_SECRETS: wave.settings.webhookSecrets.join(),
  };
  await createDatabaseIfMissing(settings.DATABASE_URL);
  const stops = [];

  function npm(args: string[], changes = {}) {
    const child = spawn("npm", ["--silent", ...args], {
      env: { ...process.env, ...NO_SETTINGS, ...settings, ...changes },
      detached: true,
    });
    let output = "";
    for (const stream of [child.stdout, child.stderr])
      stream.on("data", (chunk) => (output += chunk));
    const ended = once(child, "close").then(([code]) => ({ code, output }));
    stops.push(() => {
      if (child.exitCode === null) process.kill(-child.pid);
      return ended;
    });
    return { child, ended };
  }

  return {
    outbox,
    wave,
    settings,
    run: (args: string[], changes?: object) => npm(args, changes).ended,

    async start(changes = {}) {
      const port = await freePort();
      const { child, ended } = npm(["start"], { PORT: port, ...changes });
      await new Promise((resolve, reject) => {
        child.stdout.on(
          "data",
          (line) => line.includes("is listening") && resolve(null),
        );
        ended.then(({ output }) => reject(new Error(output)));
      });
      const url = `http://127.0.0.1:${port}`;
      return { url, api: apiClient(url) };
    },

    async close() {
      await Promise.all(stops.map((stop) => stop()));
      smtp.close();
      wave.close();
      await dropDatabase(settings.DATABASE_URL);
      await rm(settings.MEDIA_DIR, { recursive: true });
    },
  };
}
