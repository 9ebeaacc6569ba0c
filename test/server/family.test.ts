import { expect, test, vi } from "vitest";
import { postToWebhook } from "@/dev/server/stand-ins/whatsapp";
import { sql } from "@/server/platform/sql";
import { ok, times } from "../support/api-client";
import {
  sendTo,
  familyOf,
  METER,
  saveRelative,
  spaced,
} from "../support/family";
import { serveTests } from "../support/serve-tests";
import { chatWith, linkIn } from "../support/whatsapp-chat";

const server = await serveTests();

async function joinedRelative(fields = {}) {
  const payer = await server.signUp();
  const maman = await saveRelative(server, payer, fields);
  await maman.join();
  return { payer, maman };
}
const openRequest = async (payer) =>
  `/family-requests/${(await familyOf(payer)).requests[0].id}`;
const accept = async (payer) =>
  ok(payer.post(`${await openRequest(payer)}/accept`));

test("a relative is saved as typed, with what was already sent to them", async () => {
  const payer = await server.signUp();
  const earlier = await sendTo(payer, "+2250700000000", 1000, {
    operator: "mtn",
  });
  await ok(
    payer.post("/relatives", {
      name: " Maman ",
      phone: "00225 07 00 00 00 00",
      meter: "4200 0000 010",
    }),
  );
  expect((await familyOf(payer)).relatives).toMatchObject([
    {
      name: "Maman",
      phone: "+2250700000000",
      operator: "mtn",
      meter: METER,
      lastTopUp: { id: earlier.id, title: "Crédit MTN" },
    },
  ]);

  const later = await sendTo(payer, METER, 5000);
  await sendTo(payer, METER, 5044);
  expect((await familyOf(payer)).relatives[0]).toMatchObject({
    operator: "mtn",
    lastTopUp: { id: later.id },
  });
});

test("bad numbers, twins, a 21st relative and other users are refused", async () => {
  const [payer, other] = await times(2, () => server.signUp());
  const { id, phone } = await saveRelative(server, payer);
  const add = (fields) => payer.post("/relatives", { name: "Tata", ...fields });
  expect(
    Object.keys((await add({ phone: "48123456", meter: "12" })).body.fields),
  ).toEqual(["phone", "meter"]);
  expect((await add({ phone })).body.fields.phone).toContain("déjà ce numéro");
  await times(25, () => add({ phone: " " }));
  expect((await familyOf(payer)).relatives).toHaveLength(20);

  for (const call of [
    other.put(`/relatives/${id}`, { name: "Mine" }),
    other.put(`/relatives/${id}/delivery`, { delivery: null }),
    other.post(`/relatives/${id}/invitation`),
    other.delete(`/relatives/${id}`),
  ])
    expect((await call).status).toBe(404);
});

test("electricity tokens reach the relative by SMS, in order, once, even after an outage", async () => {
  const payer = await server.signUp();
  const maman = await saveRelative(server, payer, { meter: "04123456784" });
  await sendTo(payer, maman.phone, 1000);
  await sendTo(await server.signUp(), "04123456784", 5000);
  vi.spyOn(server.services.sms, "send").mockRejectedValueOnce(
    new Error("down"),
  );
  const { codes } = await sendTo(payer, "04123456784", 5000);
  await server.advance({ minutes: 2 });
  await server.advance({ minutes: 2 });
  expect(maman.received("sms")).toEqual([
    expect.stringContaining(
      codes.map((code, index) => `${index + 1}) ${spaced(code)}`).join("\n"),
    ),
  ]);
});

test("a request notifies the payer once, is paid once, and its token returns to the chat", async () => {
  const { payer, maman } = await joinedRelative();
  expect(await maman.say("Courant 5 000f")).toContain("envoyée à Aya Kouassi");
  expect(await maman.say("courant 5000")).toContain("déjà reçu");
  const path = await openRequest(payer);
  expect(
    (await payer.inbox()).filter(({ route }) => route.includes("/requests/")),
  ).toMatchObject([
    { title: "Maman demande 5\u00a0000\u00a0FCFA d’électricité" },
  ]);
  expect((await (await server.signUp()).post(`${path}/accept`)).status).toBe(
    404,
  );

  const { id } = await accept(payer);
  expect((await accept(payer)).id).toBe(id);
  const { codes } = await payer.pay(id);
  expect(maman.received()[0]).toContain(spaced(codes[0]));
  expect(maman.received("sms")).toEqual([]);
  expect((await ok(payer.get(path))).status).toBe("paid");
  expect((await payer.post(`${path}/accept`)).status).toBe(409);
});

test("a request stays open after a failed payment, and the retry answers it", async () => {
  const { payer, maman } = await joinedRelative();
  await maman.say("crédit 1000");
  const { id } = await accept(payer);
  await server.webhook(await payer.startPayment(id), { status: "failed" });
  expect((await familyOf(payer)).requests).toHaveLength(1);
  await payer.pay((await ok(payer.post(`/purchases/${id}/repeat`))).id);
  expect(maman.received()[0]).toContain("vous envoie 1 000 FCFA");
  expect((await familyOf(payer)).requests).toEqual([]);
});

test("after 24 hours, the token and a refusal go by SMS", async () => {
  const { payer, maman } = await joinedRelative();
  await maman.say("courant 5000");
  const lastInChat = await maman.say("crédit 1000");
  await server.advance({ hours: 24 });
  const { codes } = await payer.pay((await accept(payer)).id);
  const unpaid = await accept(payer);
  await ok(payer.post(`${await openRequest(payer)}/decline`));
  await server.untilIdle();
  expect(maman.received("sms")).toEqual([
    expect.stringContaining("ne peut pas payer 1 000 FCFA de crédit"),
    expect.stringContaining(spaced(codes[0])),
  ]);
  expect(maman.received()[0]).toBe(lastInChat);
  expect((await ok(payer.get(`/purchases/${unpaid.id}`))).state).toBe("failed");
});

test("a token that WhatsApp takes and then cannot deliver goes by SMS", async () => {
  const { payer, maman } = await joinedRelative();
  await maman.say("courant 5000");
  await payer.pay((await accept(payer)).id);
  const [{ key }] = await server.records("whatsapp").list(1);
  await postToWebhook(server.port, [
    { statuses: [{ id: key, status: "failed", errors: [{ code: 131047 }] }] },
  ]);
  await server.advance({ minutes: 1 });
  expect(maman.received("sms")).toEqual([maman.received()[0]]);
});

test("unclear requests are questioned, a new one replaces the last, and five a day is the limit", async () => {
  const { payer, maman } = await joinedRelative({ meter: "" });
  expect(await maman.say("bonjour")).toContain("courant 5000");
  expect(await maman.say("courant 5000")).toContain("ajouter votre compteur");
  expect(await maman.say("crédit 0500000000 500")).toContain(
    "seulement le montant",
  );
  expect(await maman.say("crédit 2 mille")).toContain("pas sûr du montant");
  expect(await maman.say("2000")).toContain("2 000 FCFA de crédit");
  for (const amount of [200, 300, 400, 500])
    await maman.say(`crédit ${amount}`);
  expect(await maman.say("crédit 600")).toContain("5 demandes par jour");
  expect((await familyOf(payer)).requests).toMatchObject([{ amount: 500 }]);
  await server.advance({ days: 7 });
  expect((await familyOf(payer)).requests).toEqual([]);
});

test("only a fresh code lets someone ask, until the payer or they put a stop to it", async () => {
  const payer = await server.signUp();
  const maman = await saveRelative(server, payer);
  expect(await maman.say("courant 5000")).toContain(
    "Un proche vous a donné un code",
  );
  const old = await maman.invite();
  await server.advance({ days: 7 });
  expect(await maman.say(old)).toContain("a expiré");
  const code = await maman.invite();
  expect(await maman.say(code)).toContain("Bienvenue");
  expect(await chatWith(server).say(code)).toContain("déjà servi");

  await maman.say("courant 5000");
  await ok(payer.delete(`/relatives/${maman.id}/invitation`));
  await maman.say("courant 6000");
  await maman.join();
  await maman.say("stop");
  await maman.say("courant 7000");
  expect(await familyOf(payer)).toMatchObject({
    relatives: [{ canAsk: false }],
    requests: [],
  });
});

test("correcting the meter ends the request for the old one", async () => {
  const { payer, maman } = await joinedRelative();
  await maman.say("courant 5000");
  await maman.say("crédit 500");
  await ok(
    payer.put(`/relatives/${maman.id}`, {
      name: "Maman",
      phone: maman.phone,
      meter: "04123456784",
    }),
  );
  expect((await familyOf(payer)).requests).toMatchObject([{ kind: "airtime" }]);
});

test("someone with two payers chooses whom to ask, and still tops up on their own account", async () => {
  const { payer, maman } = await joinedRelative();
  const brother = await server.signUp({ name: "Koffi Kouassi" });
  await (await saveRelative(server, brother, {}, maman)).join();
  await maman.linkTo(await server.signUp());

  expect(linkIn(await maman.say("recharge 0700000000 500"))).toBeDefined();
  await maman.say("courant");
  expect(await maman.say("5000")).toContain("À qui demander");
  await maman.choose(/Koffi/);
  expect((await familyOf(brother)).requests).toMatchObject([{ amount: 5000 }]);
  expect((await familyOf(payer)).requests).toEqual([]);
});

test("everything is erased with the account", async () => {
  const { payer, maman } = await joinedRelative();
  await maman.say("crédit 1000");
  const { id } = await sendTo(payer, METER, 5000);
  await ok(payer.post("/monthly-topups", { topUpId: id, dayOfMonth: 1 }));
  const traces = () =>
    server.db.rows(sql`
      select 'relative' from relatives where user_id = ${payer.id}
      union select 'request' from family_requests where relative_id = ${maman.id}
      union select 'monthly' from monthly_topups where user_id = ${payer.id}
      union select 'chat' from whatsapp_chats where '+' || wa_id = ${maman.phone}
      union select 'message' from outgoing_messages sent where sent::text like ${`%${maman.phone.slice(1)}%`}`);
  expect(await traces()).toHaveLength(5);
  await ok(payer.delete("/me", { confirmation: "SUPPRIMER" }));
  await server.advance({});
  expect(await traces()).toEqual([]);
});
