import { once } from "node:events";
import https from "node:https";
import { inspect } from "node:util";
import { gzipSync } from "node:zlib";
import express from "express";
import { RequestFilteringHttpsAgent } from "request-filtering-agent";
import { afterAll, expect, test } from "vitest";
import { createCalendarDownloader } from "@/server/adapters/calendar-downloader";

// A shared key gives real TLS on loopback with no certificate to make.
const psk = Buffer.alloc(32, 7);
const tls = {
  ciphers: "PSK-AES256-GCM-SHA384",
  maxVersion: "TLSv1.2",
} as const;

const app = express()
  .get("/feed.ics", (_request, response) => response.send("BEGIN:VCALENDAR"))
  .get("/moved", (request, response) =>
    response.redirect(String(request.query.to)),
  )
  .get("/huge", (_request, response) =>
    response
      .set("Content-Encoding", "gzip")
      .send(gzipSync(Buffer.alloc(3_000_000))),
  );
let connections = 0;
const site = https
  .createServer({ ...tls, pskCallback: () => psk }, app)
  .on("connection", () => connections++);
await once(site.listen(0, "127.0.0.1"), "listening");
afterAll(() => site.close());

const { port } = site.address();
const origin = `https://127.0.0.1:${port}`;
const signal = () => AbortSignal.timeout(10_000);

test("production's downloader never connects to a loopback server", async () => {
  for (const start of [
    origin,
    `https://localhost:${port}`,
    `http://127.0.0.1:${port}`,
  ])
    await expect(
      createCalendarDownloader()(`${start}/feed.ics`, signal()),
    ).rejects.toThrow(/not allowed|Only https/);
  expect(connections).toBe(0);
});

// Here the site counts as public by its number, and as private by its name.
const download = (path) =>
  createCalendarDownloader(
    new RequestFilteringHttpsAgent({
      ...tls,
      pskCallback: () => ({ psk, identity: "test" }),
      checkServerIdentity: () => undefined,
      allowIPAddressList: ["127.0.0.1"],
      filter: (_address, { host }) => host !== "localhost",
    }),
  )(origin + path, signal());

test("a redirect is followed, and guarded like the first link", async () => {
  expect(String(await download(`/moved?to=${origin}/feed.ics`))).toBe(
    "BEGIN:VCALENDAR",
  );
  await expect(
    download(`/moved?to=https://localhost:${port}/feed.ics`),
  ).rejects.toThrow("not allowed");
  await expect(
    download(`/moved?to=http://127.0.0.1:${port}/feed.ics`),
  ).rejects.toThrow("Only https");
});

test("the size limit counts the bytes once unpacked", async () => {
  expect(await download("/huge")).toBe("too_large");
});

test("a failure does not repeat the link", async () => {
  const failure = inspect(
    await download("/gone?s=secret").catch((error) => error),
    { depth: 9 },
  );
  expect(failure).toContain("404");
  expect(failure).not.toContain("secret");
});
