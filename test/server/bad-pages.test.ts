import { expect, test } from "vitest";
import { WHATSAPP_SETTINGS } from "@/dev/server/stand-ins/whatsapp";
import { WEBHOOK_BASE } from "@/server/platform/http-app";
import { ok } from "../support/api-client";
import { encodeForUrl } from "../support/examples/examples";
import { loggedErrors } from "../support/logged-errors";
import { uploadPhoto } from "../support/media";
import { serveTests } from "../support/serve-tests";
import { publishHome } from "../support/stays";
import { chatWith, linkIn } from "../support/whatsapp-chat";
import { wrongValues } from "../support/wrong-values";

const server = await serveTests();
const { host, path } = await publishHome(server);
const photo = await uploadPhoto(server, host);
const { exportUrl } = await ok(host.get(`${path}/sync`));
const chat = chatWith(server);
await chat.linkTo(host);
const paymentLink = linkIn(await chat.say("recharge 0700000000 1000"));
const lastPart = (url: string) => url.split("/").at(-1);

/** Each page's address, with a valid value for its `*`. */
const PAGES = {
  "/media/*/360.webp": photo.url.split("/")[2],
  [photo.url.replace("1600.webp", "*")]: "360.webp",
  "/calendars/*.ics": lastPart(exportUrl).replace(".ics", ""),
  "/open-app/*": "wallet",
  "/open-app/receipts/*": host.id,
  "/pay/*": lastPart(paymentLink),
  [`${WEBHOOK_BASE}/whatsapp?hub.mode=subscribe&hub.challenge=1&hub.verify_token=*`]:
    WHATSAPP_SETTINGS.verifyToken,
  [`${WEBHOOK_BASE}/whatsapp?hub.mode=subscribe&hub.challenge=*&hub.verify_token=${WHATSAPP_SETTINGS.verifyToken}`]:
    "1",
};

async function visit(url: string, request?: RequestInit) {
  const response = await fetch(url, { redirect: "manual", ...request });
  const text = await response.text();
  expect.soft(response.status, url.slice(0, 150)).toBeLessThan(500);
  if (response.headers.get("content-type")?.includes("html"))
    expect.soft(text).not.toContain("<script");
  return response;
}

test("a wrong address is refused, and never comes back as markup", async () => {
  for (const [index, [address, valid]] of Object.entries(PAGES).entries()) {
    const open = (value) =>
      visit(server.url + address.replace("*", () => encodeForUrl(value)));
    expect((await open(valid)).status, address).toBe(200);
    for (const value of wrongValues(`page ${index}`, valid, 8000))
      await open(value);
  }
  expect(await loggedErrors(server)).toEqual([]);
});

test("a wrong method on the payment page leads back to the page", async () => {
  for (const method of [...wrongValues("method", "wave", 900), "balance"]) {
    const { headers } = await visit(paymentLink, {
      method: "POST",
      headers: { "content-type": "application/x-www-form-urlencoded" },
      body: `method=${encodeForUrl(method)}`,
    });
    expect(server.url + headers.get("location")).toBe(paymentLink);
  }
});

test("a file's impossible range or condition is refused, and no cache keeps the refusal", async () => {
  for (const headers of [
    { range: "bytes=99999999-" },
    { "if-match": '"other"' },
  ]) {
    const refusal = await visit(server.url + photo.url, { headers });
    expect([412, 416]).toContain(refusal.status);
    expect(refusal.headers.get("content-type")).toContain("json");
    expect(refusal.headers.get("cache-control")).toBe("no-store");
  }
  expect(await loggedErrors(server)).toEqual([]);
});
