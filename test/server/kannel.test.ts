import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { createKannelSms } from "@/server/adapters/kannel-sms";
import { ok } from "../support/api-client";
import { startKannel } from "../support/loopback/kannel";
import { OUTAGES, patiently, signalFor } from "../support/loopback/outages";
import { serveTests } from "../support/serve-tests";

const kannel = await startKannel();
afterAll(kannel.close);
const sms = createKannelSms(kannel.settings);
const server = await serveTests({ replace: () => ({ sms }) });
const to = "+2250700000000";

test("a sign-in code goes as one GSM-7 message that lasts as long as the code", async () => {
  const identifier = "07 48 12 34 56";
  await ok(server.api.post("/auth/code", { identifier }));
  expect(kannel.messages).toEqual([
    {
      from: "Somogo",
      to: "+2250748123456",
      text: expect.stringContaining("Ne le donnez à personne."),
      coding: "0",
      validity: "10",
    },
  ]);
  const [code] = kannel.messages[0].text.match(/\d{6}/);
  await ok(server.api.post("/auth/verify", { identifier, code }));
});

test("any text arrives as it was written", () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({
        unit: fc.constantFrom(
          ..."aZ0 \n&+%=#`{€éèàùÉÇçâêîôûëïœÀÈ’«»\u00a0\u202f🎉",
        ),
        maxLength: 4,
      }),
      async (text) => {
        await sms.send({ to, text }, patiently);
        expect(kannel.messages.at(-1).text).toBe(text);
      },
    ),
    { seed: 225, examples: [["Reçu : 5\u202f000 F, Côte d’Ivoire"]] },
  ));

test("a message queued while the operator's link is down counts as sent", async () => {
  kannel.failNext(/sendsms/, {
    status: 202,
    body: "3: Queued for later delivery",
  });
  await expect(
    sms.send({ to, text: "Bonjour" }, patiently),
  ).resolves.toBeUndefined();
});

test.each(OUTAGES)("%s is a failure", async (_name, fault) => {
  kannel.failNext(/sendsms/, fault);
  await expect(
    sms.send({ to, text: "Bonjour" }, signalFor(fault, kannel)),
  ).rejects.toThrow();
});

test.each([
  ["0701010101", { status: 403 }],
  ["0702020202", { status: 200 }],
  ["0703030303", { cut: true }],
])(
  "when the code for %s meets %o, the user is told and the log holds no secret",
  async (identifier, fault) => {
    kannel.failNext(/sendsms/, { ...fault, after: true });
    const { status } = await server.api.post("/auth/code", { identifier });
    expect(status).toBe(503);

    const [code] = kannel.messages.at(-1).text.match(/\d{6}/);
    const { err } = JSON.parse(
      server.logLines.findLast((line) =>
        line.includes("sending a code failed"),
      ),
    );
    expect(JSON.stringify(err)).not.toMatch(
      new RegExp(`${code}|${identifier}|password`),
    );
  },
);
