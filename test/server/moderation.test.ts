import { expect, test, vi } from "vitest";
import { CLOSE_UNAUTHORIZED } from "@/contract/socket";
import { ok, times } from "../support/api-client";
import { historyOf, joinChat, openInquiry } from "../support/chat";
import { serveTests } from "../support/serve-tests";
import { inDays } from "../support/stays";

const server = await serveTests();
const staff = await server.signUp({ role: "staff" });
const itemsAt = async (user, path, query?) =>
  (await ok(user.get(path, query))).items;
const report = (user, targetType, targetId) =>
  ok(user.post("/reports", { targetType, targetId }));
const resolve = ({ id }, resolution, by = staff) =>
  by.post(`/admin/reports/${id}/resolve`, { resolution });

const night = (offset) => ({
  checkIn: inDays(server, 30 + offset),
  checkOut: inDays(server, 31 + offset),
  guests: 1,
});
const book = (guest, propertyId) =>
  ok(
    guest.post("/stay-bookings", {
      ...night(0),
      propertyId,
      rulesAccepted: true,
    }),
  );
const finds = async (user, propertyId) =>
  (
    await itemsAt(user, "/stays", { ...night(5), city: "Sassandra", limit: 50 })
  ).some(({ id }) => id === propertyId);

test("a blocked sender notices nothing, and nothing reaches the blocker, even after unblocking", async () => {
  const { id, guest, host, propertyId } = await openInquiry(server);
  const [blocker, blocked] = [
    await joinChat(server, guest, id),
    await joinChat(server, host, id),
  ];
  await blocker.say("Avant");
  await times(2, () => ok(guest.put(`/blocks/${host.id}`)));

  expect((await blocked.say("Pendant")).type).toBe("ack");
  expect(await blocker.say("Moi aussi", "c1")).toEqual({
    type: "message.blocked",
    conversationId: id,
    clientId: "c1",
  });
  await server.advance({ minutes: 1 });
  expect(await itemsAt(host, "/conversations")).toMatchObject([
    { isBlocked: false, lastText: "Pendant" },
  ]);
  expect([
    await itemsAt(guest, "/conversations"),
    await historyOf(guest, id),
    await guest.inbox(),
  ]).toEqual([[], [], []]);
  expect(await itemsAt(guest, "/blocks")).toEqual([
    { id: host.id, name: host.name },
  ]);
  expect(await finds(guest, propertyId)).toBe(false);

  await ok(guest.delete(`/blocks/${host.id}`));
  expect(await itemsAt(guest, "/conversations")).toMatchObject([
    { unreadCount: 0, lastText: "Avant" },
  ]);
  await blocked.say("Après");
  await vi.waitFor(() => expect(blocker.heard()).toEqual(["Avant", "Après"]));
  expect(await historyOf(guest, id)).toEqual(["Avant", "Après"]);
});

test("a reported message leaves the reporter's devices, and everyone's once staff remove it", async () => {
  const { id, guest, host } = await openInquiry(server);
  const [otherDevice, { say }] = [
    await joinChat(server, guest, id),
    await joinChat(server, host, id),
  ];
  await say("Bonjour");
  const { message } = await say("Payez-moi en direct");
  await server.advance({ minutes: 1 });
  const [first, second] = await times(2, () =>
    report(guest, "message", message.id),
  );
  expect(second).toEqual(first);
  expect([await historyOf(guest, id), await guest.inbox()]).toEqual([
    ["Bonjour"],
    [],
  ]);
  expect(await itemsAt(guest, "/conversations")).toMatchObject([
    { lastText: "Bonjour", unreadCount: 1 },
  ]);
  await vi.waitFor(() =>
    expect(otherDevice.received("view.changed")).not.toEqual([]),
  );

  expect(
    (await host.patch(`/reports/${first.id}`, { reason: "Rien" })).status,
  ).toBe(404);
  await ok(guest.patch(`/reports/${first.id}`, { reason: " Arnaque " }));
  expect(await ok(staff.get(`/admin/reports/${first.id}`))).toMatchObject({
    reason: "Arnaque",
    authorId: host.id,
    context: { messages: [{ text: "Bonjour" }, { id: message.id }] },
  });
  const answers = await times(2, () => resolve(first, "removed"));
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect(await historyOf(host, id)).toEqual(["Bonjour"]);
  expect(await host.inbox()).toMatchObject([{ title: "Message retiré" }]);
});

test("a reported home stays hidden from the reporter alone until staff remove it, and a paid trip stays", async () => {
  const { guest, propertyId } = await openInquiry(server);
  const other = await server.signUp();
  await guest.pay((await book(guest, propertyId)).id);
  await ok(resolve(await report(guest, "property", propertyId), "dismissed"));
  expect([
    await finds(guest, propertyId),
    await finds(other, propertyId),
  ]).toEqual([false, true]);
  expect((await guest.get(`/stays/${propertyId}`)).body.title).toBeUndefined();

  await ok(resolve(await report(other, "property", propertyId), "removed"));
  expect(await finds(staff, propertyId)).toBe(false);
  expect(await itemsAt(guest, "/stay-bookings")).toMatchObject([
    { propertyId, status: "confirmed" },
  ]);
});

test("suspension ends sessions, sockets and unpaid bookings at once, and can be lifted", async () => {
  const { id, guest, host, propertyId } = await openInquiry(server);
  const socket = await joinChat(server, host, id);
  await socket.say("Insulte");
  const hold = await book(guest, propertyId);
  const filed = await report(guest, "user", host.id);
  expect((await ok(guest.get("/me"))).blockedUserIds).toEqual([host.id]);
  expect(
    (await ok(staff.get(`/admin/reports/${filed.id}`))).context.messages,
  ).toMatchObject([{ text: "Insulte" }]);
  expect((await resolve(filed, "removed")).body.code).toBe("not_removable");

  await ok(resolve(filed, "suspended"));
  expect([await socket.closed, (await host.get("/me")).status]).toEqual([
    CLOSE_UNAUTHORIZED,
    401,
  ]);
  expect((await ok(guest.get(`/purchases/${hold.id}`))).state).toBe("failed");
  expect(await finds(staff, propertyId)).toBe(false);
  await ok(guest.delete(`/blocks/${host.id}`));
  expect((await (await joinChat(server, guest, id)).say("Allô")).code).toBe(
    "conversation_closed",
  );

  await ok(staff.post(`/admin/users/${host.id}/reinstate`));
  expect((await server.signUp({ identifier: host.identifier })).id).toBe(
    host.id,
  );
});

test("staff neither judge a report about themselves nor suspend each other", async () => {
  const colleague = await server.signUp({ role: "staff" });
  const filed = await report(await server.signUp(), "user", colleague.id);
  expect((await resolve(filed, "dismissed", colleague)).body.code).toBe(
    "own_report",
  );
  expect((await resolve(filed, "suspended")).body.code).toBe("staff_account");
  expect(await itemsAt(staff, "/admin/reports")).toMatchObject([
    { id: filed.id, status: "open" },
  ]);
});
