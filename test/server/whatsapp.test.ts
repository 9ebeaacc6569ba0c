import { expect, test, vi } from "vitest";
import {
  postToWebhook,
  WHATSAPP_SETTINGS,
} from "@/dev/server/stand-ins/whatsapp";
import { sql } from "@/server/platform/sql";
import { ok, times } from "../support/api-client";
import { serveTests } from "../support/serve-tests";
import { chatWith, linkIn, payLink } from "../support/whatsapp-chat";

const server = await serveTests();
const ORDER = "recharge 0700000000 500";
const NOT_LINKED = "liez d’abord votre compte";

async function linkedChat(options = {}) {
  const user = await server.signUp(options);
  const chat = chatWith(server);
  await chat.linkTo(user);
  return { user, chat };
}
const reservations = (user) =>
  server.db.rows(
    sql`select amount, state from purchases where user_id = ${user.id} and purpose = 'topup' order by seq`,
  );
const page = async (url) => (await fetch(url)).text();

test("a top-up shows only once paid, and its receipt returns to the chat", async () => {
  const { user, chat } = await linkedChat();
  const link = linkIn(await chat.say(ORDER));
  expect((await ok(user.get("/topups"))).items).toEqual([]);

  await payLink(link);
  await server.untilIdle();
  const { items } = await ok(user.get("/topups"));
  expect(items).toMatchObject([
    { channel: "whatsapp", status: "success", amount: 500 },
  ]);
  expect(chat.received()[0]).toContain(items[0].receiptNo);

  await payLink(link, "card");
  expect(
    await server.db.rows(
      sql`select method from payments where user_id = ${user.id}`,
    ),
  ).toEqual([{ method: "wave" }]);
});

test("the payment page is light, names nobody, and never touches the balance", async () => {
  const { user, chat } = await linkedChat({ balance: 5000 });
  const link = linkIn(await chat.say(ORDER));
  const html = await page(link);
  expect(Buffer.byteLength(html)).toBeLessThan(30_000);
  expect(html).not.toMatch(/<script|Solde|Kouassi/);
  await payLink(link, "balance");
  expect(await user.balance()).toBe(5000);
  for (const wrong of [link.slice(0, -22), `${link.slice(0, -1)}!`])
    expect((await fetch(wrong)).status).toBe(404);
});

test("an unused link lapses in silence after 15 minutes", async () => {
  const { user, chat } = await linkedChat();
  const offer = await chat.say(ORDER);
  await server.advance({ minutes: 15 });
  await payLink(linkIn(offer));
  expect(await page(linkIn(offer))).toContain("plus valable");
  expect(await reservations(user)).toEqual([{ amount: 500, state: "failed" }]);
  expect(chat.received()[0]).toBe(offer);
});

test.each([
  [513, "rien n’a été débité", "Paiement échoué"],
  [544, "Nous vous remboursons", "n’a pas abouti"],
])(
  "a top-up of %i that goes wrong is explained",
  async (amount, inChat, onPage) => {
    const { chat } = await linkedChat();
    const link = linkIn(await chat.say(`recharge 0700000000 ${amount}`));
    await payLink(link);
    await server.untilIdle();
    expect(chat.received()[0]).toContain(inChat);
    expect(await page(link)).toContain(onPage);
  },
);

test("it asks for what is missing or unclear, and forgets an abandoned request", async () => {
  const { user, chat } = await linkedChat();
  expect(await chat.say("recharge")).toContain("Quel numéro");
  expect(await chat.say("48 12 34 56")).toContain("maintenant 10 chiffres");
  expect(await chat.say("05 48 12 34 56")).toContain("Quel montant");
  expect(await chat.say("2 mille")).toContain("pas sûr du montant");
  expect(await chat.say("60 000")).toContain("de 100 à 50 000 FCFA");
  expect(await reservations(user)).toEqual([]);
  expect(await chat.say("2.000 f")).toContain("Crédit MTN · 2 000 FCFA");

  await chat.say("recharge 5000");
  expect(await chat.say("recharge 0700000000")).toContain("Quel montant");
  await server.advance({ minutes: 15 });
  expect(await chat.say("500")).toContain(ORDER);
  expect(await reservations(user)).toHaveLength(1);
});

test("a bundle is chosen from a list, in the language that the user writes", async () => {
  const { user, chat } = await linkedChat();
  expect(await chat.say("bundle for 0100000000")).toContain("Which bundle");
  await payLink(linkIn(await chat.choose(/1\.5\sGB/)));
  await server.untilIdle();
  expect(chat.received()[0]).toContain("Moov data · 1,000 XOF");
  expect((await ok(user.get("/topups"))).items).toMatchObject([
    { bundleId: "moov-1536", channel: "whatsapp" },
  ]);
});

test("help, a voice note, a late message and a stranger each get a useful reply", async () => {
  const { user, chat } = await linkedChat();
  expect(await chat.say("Aide")).toContain(ORDER);
  expect(await chat.say({ type: "audio", audio: { id: "1" } })).toContain(
    "messages écrits",
  );
  expect(await chat.say({ type: "reaction" })).toBeUndefined();
  const timestamp = String(Math.floor(+server.clock.now() / 1000) - 7200);
  expect(await chat.say(ORDER, { timestamp })).toContain("en retard");
  expect(await chatWith(server, user.identifier).say(ORDER)).toContain(
    NOT_LINKED,
  );
  expect(await reservations(user)).toEqual([]);
});

test("a code links one chat, once, for 15 minutes; Settings and “stop” unlink", async () => {
  const user = await server.signUp();
  const [chat, other] = [chatWith(server), chatWith(server)];
  const newCode = async () => (await ok(user.post("/whatsapp/link-code"))).code;
  const old = await newCode();
  await server.advance({ minutes: 15 });
  expect(await chat.say(old)).toContain("a expiré");

  const code = await newCode();
  expect(await chat.say(code.toLowerCase())).toContain("Aya Kouassi");
  expect(await other.say(code)).toContain("déjà servi");
  expect((await ok(user.get("/whatsapp/link"))).link.phone).toBe(chat.phone);

  await other.linkTo(user);
  expect(await chat.say(ORDER)).toContain(NOT_LINKED);
  await ok(user.delete("/whatsapp/link"));
  expect(await other.say(ORDER)).toContain(NOT_LINKED);
  await chat.linkTo(user);
  await chat.say("STOP");
  expect((await ok(user.get("/whatsapp/link"))).link).toBeNull();
});

test("a number that passes to someone else does not bring the link with it", async () => {
  const { chat } = await linkedChat();
  expect(await chat.say(ORDER, { from_user_id: "CI.newcomer" })).toContain(
    NOT_LINKED,
  );
  expect(linkIn(await chat.say(ORDER, { from: undefined }))).toBeDefined();
});

test("the subscription check needs our token, and a forged call changes nothing", async () => {
  const check = (token) =>
    fetch(
      `${server.url}/api/v1/webhooks/whatsapp?${new URLSearchParams({ "hub.mode": "subscribe", "hub.verify_token": token, "hub.challenge": "42" })}`,
    );
  expect(await (await check(WHATSAPP_SETTINGS.verifyToken)).text()).toBe("42");
  expect((await check("guess")).status).toBe(403);

  const { user, chat } = await linkedChat();
  const batch = [{ messages: [chat.message(ORDER)] }];
  expect(await postToWebhook(server.port, batch, "another secret")).toBe(401);
  expect(
    await postToWebhook(server.port, [{ padding: "x".repeat(3_200_000) }]),
  ).toBe(413);
  await server.untilIdle();
  expect(await reservations(user)).toEqual([]);
});

test("a batch that comes three times at once is answered once, in order", async () => {
  const people = await times(8, () => linkedChat());
  const batch = [
    {
      padding: "x".repeat(500_000),
      statuses: [{ id: "wamid.x", status: "read" }],
      messages: [{ odd: true }],
    },
    {
      metadata: { phone_number_id: "another" },
      messages: [people[0].chat.message(ORDER)],
    },
    ...people.map(({ chat }) => ({
      messages: ["crédit\u0000", "0700000000", "1 000"].map((text) =>
        chat.message(text),
      ),
    })),
  ];
  const statuses = await times(3, (index) =>
    postToWebhook(server.port, index ? batch : batch.toReversed()),
  );
  await server.untilIdle();
  expect(statuses).toEqual([200, 200, 200]);
  for (const { user, chat } of people) {
    expect(await reservations(user)).toMatchObject([{ amount: 1000 }]);
    expect(chat.received()).toHaveLength(4);
  }
});

test("dying between the reservation and the reply neither loses nor doubles the order", async () => {
  const { user, chat } = await linkedChat();
  await server.db.run(
    sql`alter table outgoing_messages add constraint dies check (false) not valid`,
  );
  expect(await chat.say(ORDER)).toBeUndefined();
  await server.db.run(sql`alter table outgoing_messages drop constraint dies`);
  const jobs = await server.db.rows(
    sql`delete from graphile_worker._private_jobs returning payload`,
  );
  expect(jobs).toEqual([
    { payload: { id: expect.stringMatching(/^[\da-f-]{36}$/) } },
  ]);

  await server.advance({ minutes: 1 });
  expect(chat.received().filter(linkIn)).toHaveLength(1);
  expect(await reservations(user)).toHaveLength(1);
});

test("a supplier that is down is reported, and a flood stops being answered", async () => {
  const { chat } = await linkedChat();
  vi.spyOn(server.services.topUpSupplier, "catalogue").mockRejectedValueOnce(
    new Error("down"),
  );
  expect(await chat.say(ORDER)).toContain("Rien n’a été débité");

  const messages = Array.from({ length: 40 }, () => chat.message("aide"));
  await postToWebhook(server.port, [{ messages }]);
  await server.untilIdle();
  expect(chat.received()).toHaveLength(30);
});

test("a link outlives its chat, and both go with the account", async () => {
  const { user, chat } = await linkedChat();
  const stored = () =>
    server.db.rows(sql`
      select from whatsapp_chats union all select from whatsapp_inbox union all select from outgoing_messages`);
  await server.advance({ days: 9 });
  expect(await stored()).toEqual([]);
  await payLink(linkIn(await chat.say(ORDER)));
  await server.untilIdle();

  await ok(user.delete("/me", { confirmation: "SUPPRIMER" }));
  await server.advance({});
  expect(await stored()).toEqual([]);
  expect(await chat.say(ORDER)).toContain(NOT_LINKED);
});
