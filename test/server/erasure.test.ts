import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { expect, test } from "vitest";
import { mediaFolderOf } from "@/dev/server/dev-server";
import { sql } from "@/server/platform/sql";
import { ok } from "../support/api-client";
import { joinChat } from "../support/chat";
import { deleteAccount, dueTransfers, sendByHand } from "../support/desk";
import { buyEsim } from "../support/esims";
import { saveRelative } from "../support/family";
import { flightsOn } from "../support/flights";
import { uploadPhoto } from "../support/media";
import { serveTests } from "../support/serve-tests";
import { line, publishDrop } from "../support/shop";
import {
  icsOf,
  lastCodeSentTo,
  publishHome,
  setPayoutNumber,
} from "../support/stays";
import { buyTopUp } from "../support/topups";
import { tracesOf } from "../support/traces";
import { chatWith, linkIn, payLink } from "../support/whatsapp-chat";

const server = await serveTests();

/** Whatever the user types carries this word, so one search finds any of it. */
const MARK = "Zohouri";
const secrets = [MARK];
function secret(text) {
  secrets.push(text);
  return text;
}
/** A number is searched as it is stored and as it is shown. */
function secretPhone(digits) {
  secret(digits.replace(/\d\d(?=\d)/g, "$& "));
  secret(digits.slice(2));
  return `+225${digits}`;
}

const mediaFiles = async () =>
  (
    await readdir(mediaFolderOf(server.databaseUrl), {
      recursive: true,
      withFileTypes: true,
    })
  )
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => `${parentPath}/${name}`)
    .sort();

const destination = {
  zone: "abidjan",
  address: {
    name: `Tante ${MARK}`,
    phone: secretPhone("0761524331"),
    commune: "Cocody",
    quartier: `Cité ${MARK}`,
    landmark: `Portail ${MARK}`,
  },
};

async function setUpProfile(user) {
  await ok(user.patch("/me", { name: `Prisca ${MARK}`, gender: "female" }));
  const identifier = `prisca.${MARK.toLowerCase()}@example.com`;
  const prove = async (call, path, headers?) =>
    ok(
      call(
        path,
        { identifier, code: await lastCodeSentTo(server, { identifier }) },
        headers,
      ),
    );
  await ok(user.post("/me/identifier/code", { identifier }));
  await prove(user.put, "/me/identifier");

  const device = { "somogo-device": `device-${MARK}` };
  await ok(server.api.post("/auth/code", { identifier }, device));
  await prove(server.api.post, "/auth/verify", device);
  await ok(server.api.post("/auth/code", { identifier }));
  await ok(
    user.put("/device-token", { token: `push-${MARK}`, platform: "android" }),
  );
}

async function hostAndStay(ownHome, otherHome, guest) {
  const user = ownHome.host;
  await setPayoutNumber(server, user, secretPhone("0761524332"));
  await ok(ownHome.importFile(`Agenda ${MARK}`, icsOf(ownHome.dates(40, 42))));
  await ok(
    user.put(`/host/properties/${randomUUID()}/draft`, {
      title: `Studio ${MARK}`,
      address: `Lot ${MARK}`,
    }),
  );
  await uploadPhoto(server, user);
  await ownHome.book(guest, 1, 2);
  await otherHome.book(user, 1, 2);
  const cancelled = await otherHome.book(user, 20, 22);
  await ok(user.post(`/stay-bookings/${cancelled.id}/cancel`));
  await server.advance({ days: 4 });
}

async function shop(user, staff, product, comingDrop) {
  await ok(user.put(`/drops/${comingDrop.id}/reminder`, { wanted: true }));
  const { id } = await ok(
    user.post(
      "/orders",
      { ...destination, items: [line(product)] },
      { "idempotency-key": `order-${MARK}` },
    ),
  );
  await user.pay(id);
  await ok(
    staff.post(`/admin/orders/${id}/ship`, { tracking: `Remis à ${MARK}` }),
  );
  await ok(staff.post(`/admin/orders/${id}/deliver`));
  const request = await ok(
    user.post(`/purchases/${id}/help`, { text: `Ici ${MARK}` }),
  );
  await ok(
    staff.post(`/admin/desk/help/${request.id}/answer`, {
      text: `Bonjour ${MARK}`,
    }),
  );
}

async function travel(user) {
  const flights = flightsOn(server);
  const passenger = {
    ...flights.adult,
    surname: MARK,
    passportNumber: secret("24ZH81736"),
    remember: true,
  };
  secret(passenger.birthDate);
  const { pnr, ticketNumbers } = await flights.book(user, {}, [passenger]);
  await ok(flights.reserve(user, await flights.findOffer(user), [passenger]));
  const { iccid, activationCode } = await buyEsim(user);
  secrets.push(pnr, ...ticketNumbers, iccid, activationCode);
}

async function topUpFamily(user) {
  const load = await ok(user.post("/wallet/loads", { amount: 9000 }));
  await ok(
    user.post(
      "/payments",
      { method: "wave", amount: 9000, purpose: "wallet", targetId: load.id },
      { "idempotency-key": `load-${MARK}` },
    ),
  );
  await user.pay(load.id);
  await buyTopUp(
    user,
    { target: secretPhone("0761524333"), amount: 1044 },
    "orange_money",
  );

  const meter = secret("42000000036");
  const mother = await saveRelative(
    server,
    user,
    { name: `Maman ${MARK}`, meter },
    chatWith(server, "+2250761524334"),
  );
  await ok(
    user.put(`/relatives/${mother.id}/delivery`, { delivery: destination }),
  );
  await saveRelative(
    server,
    user,
    { name: `Frère ${MARK}`, meter: null },
    chatWith(server, secretPhone("0761524335")),
  );
  await mother.join();
  const { id, codes } = await buyTopUp(user, {
    kind: "electricity",
    target: meter,
  });
  secrets.push(...codes, codes[0].replace(/\d{4}(?=\d)/g, "$& "));
  await ok(user.post("/monthly-topups", { topUpId: id, dayOfMonth: 5 }));
  await mother.say("crédit 1000");

  const chat = chatWith(server, secretPhone("0761524336"));
  await chat.linkTo(user);
  await payLink(
    linkIn(await chat.say(`recharge ${secretPhone("0761524337")} 500`)),
  );
  await chat.say(`recharge ${secretPhone("0761524338")}`);
  await ok(user.post("/whatsapp/link-code"));
}

async function talk(user, asker, propertyId) {
  const { id } = await ok(asker.post("/conversations", { propertyId }));
  const chat = await joinChat(server, user, id);
  expect((await chat.say(`Je suis ${MARK}`)).type).toBe("ack");
  chat.socket.close();
}

/** Only deletion and staff write to these. */
const FILLED_BY_OTHERS = [
  "erasures",
  "debts",
  "transfer_claims",
  "supplier_verdicts",
];

/** The tables that point to a user or to a purchase, as the database lists them. */
async function personalTables() {
  const tables = await server.db.rows(sql`
    select distinct conrelid::regclass::text as name from pg_constraint
    where confrelid in ('users'::regclass, 'purchases'::regclass)`);
  return tables
    .map(({ name }) => name)
    .filter((name) => !FILLED_BY_OTHERS.includes(name));
}

test("someone who has used every feature leaves no trace, and the books keep every franc", async () => {
  const otherHome = await publishHome(server);
  const { staff } = otherHome;
  const guest = await server.signUp();
  const { products } = await publishDrop(server, staff, [{ M: 1 }]);
  const comingDrop = await publishDrop(server, staff, [{ M: 1 }], {
    startsAt: `${otherHome.day(60)}T12:00:00Z`,
  });
  const filesOfOthers = await mediaFiles();

  const ownHome = await publishHome(server, {
    title: `Chez ${MARK}`,
    description: `La maison de la famille ${MARK}`,
    address: `12 rue ${MARK}, portail bleu`,
    arrivalNotes: `Sonnez chez ${MARK}`,
    rules: `Prévenez Mme ${MARK}`,
    pin: `${secret("5.36417")}, -3.97123`,
  });
  const user = ownHome.host;
  secretPhone(user.identifier.slice(4));
  await setUpProfile(user);
  await hostAndStay(ownHome, otherHome, guest);
  await shop(user, staff, products[0], comingDrop);
  await travel(user);
  await topUpFamily(user);
  await talk(user, user, otherHome.id);
  await talk(user, guest, ownHome.id);
  await server.advance({ minutes: 2 });
  await ok(
    user.post("/reports", {
      targetType: "user",
      targetId: otherHome.host.id,
      reason: `Il m’appelle ${MARK}`,
    }),
  );
  await ok(
    guest.post("/reports", {
      targetType: "property",
      targetId: ownHome.id,
      reason: `Mme ${MARK} ment`,
    }),
  );

  // A feature that adds a table must add its use above, or this test would prove nothing of it.
  for (const table of await personalTables())
    expect
      .soft(
        (await server.db.pool.query(`select from ${table}`)).rowCount,
        table,
      )
      .toBeGreaterThan(0);
  expect((await tracesOf(server, [MARK])).length).toBeGreaterThan(12);
  expect((await mediaFiles()).length).toBeGreaterThan(filesOfOthers.length);
  const receipts = sql`select receipt_no, amount from purchases where user_id = ${user.id} order by seq`;
  const receiptsBefore = await server.db.rows(receipts);

  await ok(deleteAccount(user));
  for (const kind of ["refund", "debt"])
    await sendByHand(staff, (await dueTransfers(staff, kind))[0].id);
  // The second round deletes the files that the first one gave up.
  await server.advance({ minutes: 15 });
  await server.advance({});

  expect.soft(await tracesOf(server, secrets)).toEqual([]);
  expect
    .soft(
      await server.db.run(
        sql`select from flight_bookings where sealed_passports is not null union all select from travellers`,
      ),
    )
    .toBe(0);
  expect.soft(await mediaFiles()).toEqual(filesOfOthers);
  expect(await server.db.rows(receipts)).toEqual(receiptsBefore);
  for (const path of ["/stay-bookings", "/receipts", "/conversations"])
    await ok(guest.get(path));
  for (const path of ["/admin/orders?status=delivered", "/admin/reports"])
    await ok(staff.get(path));
}, 120_000);
