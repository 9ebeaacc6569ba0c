import { afterAll, expect, test, vi } from "vitest";
import { topUpCatalogue } from "@/dev/server/stand-ins/topup-supplier";
import { postToWebhook, tappedRow } from "@/dev/server/stand-ins/whatsapp";
import { createCloudApi } from "@/server/adapters/whatsapp/cloud-api";
import { OUTAGES, patiently, signalFor } from "../support/loopback/outages";
import {
  cloudError,
  startWhatsAppCloud,
} from "../support/loopback/whatsapp-cloud";
import { serveTests } from "../support/serve-tests";
import { chatWith, payLink } from "../support/whatsapp-chat";

const cloud = await startWhatsAppCloud();
afterAll(() => cloud.close());
const whatsApp = createCloudApi(cloud.settings);
const server = await serveTests({ replace: () => ({ whatsApp }) });

const contact = { senderId: "CI.1", waId: "2250700000000" };
const hello = { text: "Bonjour" };
const last = () => cloud.messages.at(-1);
const sentTo = ({ phone }) => cloud.messages.filter(({ to }) => to === phone);

test.each(["aide", "help"])(
  "after “%s”, a whole purchase keeps within WhatsApp's limits",
  async (greeting) => {
    const bundles = Array.from({ length: 15 }, (_, index) => ({
      ...topUpCatalogue.bundles[5],
      id: `pass ${index}`,
      priceXof: 1000 + index * 100,
    }));
    vi.spyOn(server.services.topUpSupplier, "catalogue").mockResolvedValue({
      ...topUpCatalogue,
      bundles,
    });
    const chat = chatWith(server);
    const rows = () => last().interactive.action.sections[0].rows;
    await chat.linkTo(await server.signUp());
    await chat.say(greeting);
    await chat.say("internet 0700000000");
    await chat.say(tappedRow(rows()[9]));
    expect(rows()).toHaveLength(6);
    await chat.say(tappedRow(rows()[5]));
    await payLink(last().interactive.action.parameters.url);
    await server.untilIdle();
    expect(sentTo(chat)).toHaveLength(6);
    expect(last().text.body).toMatch(/2.400.*SMG-/s);
  },
);

test("a short id is answered as received, and a hidden number by its scoped id", async () => {
  const chat = chatWith(server, "+22548123456");
  await chat.linkTo(await server.signUp());
  await chat.say("recharge 0700000000 500");
  expect(last()).toMatchObject({
    to: "+22548123456",
    interactive: { type: "cta_url" },
  });
  await chat.say("aide", { from: undefined, from_user_id: "CI.hidden" });
  expect([last().recipient, last().to]).toEqual(["CI.hidden", undefined]);
});

test("long labels are shortened, not refused", async () => {
  const long = "😀".repeat(60);
  const list = {
    label: long,
    rows: [{ id: "1", title: long, description: long }],
  };
  await whatsApp.send(contact, { ...hello, list }, patiently);
  expect(last().interactive.action.button).toBe(`${"😀".repeat(9)}…`);
});

test.each([
  ...OUTAGES,
  ["an empty 200", { status: 200, body: "" }],
  ["throttling as a 400", cloudError(131056)],
])("%s is worth another try", async (_name, fault) => {
  cloud.failNext(/messages/, fault);
  const error = await whatsApp
    .send(contact, hello, signalFor(fault, cloud))
    .catch((thrown) => thrown);
  expect(error.message).not.toMatch(/access token|Bonjour/);
});

test("a throttled reply is sent later, once", async () => {
  const chat = chatWith(server);
  cloud.failNext(/messages/, cloudError(130429));
  cloud.failNext(/messages/, cloudError(131000, 500));
  await chat.say("aide");
  expect(sentTo(chat)).toEqual([]);
  for (let round = 0; round < 4; round++) await server.advance({ minutes: 1 });
  expect(sentTo(chat)).toHaveLength(1);
});

test("an expired token is logged and not tried again", async () => {
  const expired = createCloudApi({ ...cloud.settings, accessToken: "old" });
  expect(await expired.send(contact, hello, patiently)).toEqual({
    status: "refused",
    reason: "code 190",
  });

  const chat = chatWith(server);
  cloud.failNext(/messages/, cloudError(190, 401));
  await chat.say("aide");
  await server.advance({ minutes: 5 });
  expect(sentTo(chat)).toEqual([]);
  expect(server.logLines.join()).toContain("code 190");
  expect(server.logLines.join()).not.toContain(chat.phone.slice(1));
});

test.each([
  [131016, 2],
  [131026, 1],
])(
  "failure %i, reported twice by webhook, makes %i sends in all",
  async (code, sends) => {
    const chat = chatWith(server);
    await chat.say("aide");
    const statuses = [{ id: last().id, status: "failed", errors: [{ code }] }];
    for (let round = 0; round < 2; round++) {
      await postToWebhook(server.port, [{ statuses }]);
      await server.advance({ minutes: 1 });
    }
    expect(sentTo(chat)).toHaveLength(sends);
  },
);
