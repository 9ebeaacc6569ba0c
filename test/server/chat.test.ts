import { expect, test, vi } from "vitest";
import { ok, times } from "../support/api-client";
import { historyOf, joinChat, openInquiry } from "../support/chat";
import { deleteAccount } from "../support/desk";
import { serveTests } from "../support/serve-tests";
import { inDays } from "../support/stays";
import { tracesOf } from "../support/traces";

const server = await serveTests();
const threadsOf = async (user) => (await ok(user.get("/conversations"))).items;
const unreadOf = async (user) =>
  (await ok(user.get("/conversations/unread"))).count;

test("a plain message.send is stored before its ack, and reaches the recipient", async () => {
  const { id, guest, host, propertyId } = await openInquiry(server);
  expect(await threadsOf(host)).toEqual([]);
  const [asking, answering] = [
    await joinChat(server, guest, id),
    await joinChat(server, host, id),
  ];
  const text = "Bonjour 👋\n<b>'; drop table messages;--";
  const { type, message } = await asking.say(
    ` ${text.replace("\n", "\0\r\n")}\n`,
  );

  expect([type, await historyOf(host, id)]).toEqual(["ack", [text]]);
  await vi.waitFor(() => expect(answering.heard()).toEqual([text]));
  expect(await threadsOf(host)).toMatchObject([
    {
      id,
      propertyId,
      participantIds: [guest.id, host.id],
      otherName: guest.name,
      unreadCount: 1,
      lastText: text,
    },
  ]);
  await asking.say("Vous êtes là ?");
  expect([await unreadOf(guest), await unreadOf(host)]).toEqual([0, 2]);
  await ok(host.post(`/conversations/${id}/read`, { seq: message.seq }));
  expect(await unreadOf(host)).toBe(1);
});

test("asking again reopens the thread until a stay there has ended, and a booking keeps its own", async () => {
  const { id, guest, host, propertyId } = await openInquiry(server);
  const { id: bookingId } = await ok(
    guest.post("/stay-bookings", {
      propertyId,
      checkIn: inDays(server, 1),
      checkOut: inDays(server, 2),
      guests: 1,
      rulesAccepted: true,
    }),
  );
  expect((await host.post("/conversations", { bookingId })).status).toBe(404);
  await guest.pay(bookingId);
  const open = async (user, inquiry) =>
    (await ok(user.post("/conversations", inquiry))).id;
  expect([
    await open(guest, { propertyId }),
    await open(host, { bookingId }),
  ]).toEqual([id, id]);

  await server.advance({ days: 3 });
  const later = new Set(await times(4, () => open(guest, { propertyId })));
  expect([later.size, later.has(id), await open(guest, { bookingId })]).toEqual(
    [1, false, id],
  );
  expect((await host.post("/conversations", { propertyId })).body.code).toBe(
    "own_property",
  );
});

test("nobody else can read, write in or report from a thread, staff included", async () => {
  const { id, guest } = await openInquiry(server);
  const { message } = await (await joinChat(server, guest, id)).say("Privé");
  const stranger = await server.signUp({ role: "staff" });
  const answers = await Promise.all([
    stranger.get(`/conversations/${id}`),
    stranger.get(`/conversations/${id}/messages`),
    stranger.post(`/conversations/${id}/read`, { seq: 1 }),
    stranger.post("/reports", { targetType: "message", targetId: message.id }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect(
    (await (await joinChat(server, stranger, id)).say("Coucou")).code,
  ).toBe("not_found");
});

test("length and rate are limited, but a resend is still acknowledged", async () => {
  const { id, guest } = await openInquiry(server);
  const { say } = await joinChat(server, guest, id);
  expect(await say("é".repeat(2001), "long")).toMatchObject({
    type: "error",
    clientId: "long",
    message: "2\u00a0000 caractères au plus.",
  });
  expect((await say(" \n ")).type).toBe("error");
  const first = await say("é".repeat(2000), "first");
  for (let count = 2; count <= 300; count++) await say(`${count}`);
  expect((await say("Un de trop")).code).toBe("too_many_requests");
  expect(await say("é".repeat(2000), "first")).toEqual(first);
  expect(await historyOf(guest, id)).toHaveLength(300);
});

test("an absent recipient has one notification for the thread, and one who reads has none", async () => {
  const { id, guest, host } = await openInquiry(server);
  const { say } = await joinChat(server, guest, id);
  for (const text of ["Bonjour", "Libre en août ?"]) {
    await say(text);
    await server.advance({ minutes: 1 });
  }
  expect(await host.inbox()).toMatchObject([
    { title: guest.name, body: "Libre en août ?", route: `/messages/${id}` },
  ]);

  const { seq } = (await say("Merci")).message;
  await ok(host.post(`/conversations/${id}/read`, { seq }));
  await server.advance({ minutes: 1 });
  expect([await host.inbox(), await guest.inbox()]).toEqual([[], []]);
});

test.each([
  ["guest", "host"],
  ["host", "guest"],
])(
  "erasing the %s removes their name and words from the %s's inbox and from reports",
  async (side, otherSide) => {
    const inquiry = await openInquiry(server, {
      [`${side}Name`]: "Zéphirine Gbaka",
    });
    const [leaver, other] = [inquiry[side], inquiry[otherSide]];
    await (await joinChat(server, other, inquiry.id)).say("Bonjour Zéphirine");
    const { say } = await joinChat(server, leaver, inquiry.id);
    const { message } = await say("Mon secret");
    const report = await ok(
      other.post("/reports", {
        targetType: "message",
        targetId: message.id,
        reason: "Zéphirine dit : mon secret",
      }),
    );
    await say("Encore mon secret");
    await server.advance({ minutes: 1 });
    expect(await tracesOf(server, ["mon secret"])).toHaveLength(3);

    await ok(deleteAccount(leaver));
    expect(await threadsOf(other)).toEqual([]);
    await server.advance({ minutes: 20 });
    expect(await tracesOf(server, ["Zéphirine", "mon secret"])).toEqual([]);
    const staff = await server.signUp({ role: "staff" });
    expect(await ok(staff.get(`/admin/reports/${report.id}`))).toMatchObject({
      authorName: "",
      context: { messages: [] },
    });
  },
);
