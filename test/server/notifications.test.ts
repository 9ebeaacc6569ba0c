import { expect, test } from "vitest";
import { notify } from "@/server/features/notifications/notifications.service";
import { sql } from "@/server/platform/sql";
import { ok } from "../support/api-client";
import { serveTests } from "../support/serve-tests";
import { openSocket } from "../support/socket-client";
import { startTestServer } from "../support/test-server";

const server = await serveTests();

function announce(user, { topic = "trips", body = "Corps" } = {}) {
  const text = { fr: { title: "Bonjour", body }, en: { title: "Hello", body } };
  return server.db.transaction((tx) =>
    notify(server.platform, tx, {
      userId: user.id,
      topic,
      text,
      route: "/wallet",
    }),
  );
}
const connect = async (user, url = server.url) =>
  openSocket(url, (await user.freshTokens()).accessToken);

test("a long notification reaches a socket on another process", async () => {
  const other = await startTestServer({ databaseUrl: server.databaseUrl });
  const user = await server.signUp();
  const socket = await connect(user, other.url);
  const body = "🎉é".repeat(4000);
  await announce(user, { body });
  await expect
    .poll(() => socket.received("notification.new"))
    .toMatchObject([{ notification: { body, route: "/wallet" } }]);
  await other.close();
});

test("the inbox follows the user's language and counts what is unread", async () => {
  const user = await server.signUp();
  await announce(user);
  await announce(user);
  await ok(user.patch("/me", { language: "en" }));
  const [latest] = await user.inbox();
  expect(latest.title).toBe("Hello");
  await ok(user.post("/notifications/read", { id: latest.id }));
  expect(await ok(user.get("/notifications/unread"))).toEqual({ count: 1 });
  await ok(user.post("/notifications/read"));
  expect(await ok(user.get("/notifications/unread"))).toEqual({ count: 0 });
});

test("a device gets a push with its route, unless the topic is muted", async () => {
  const user = await server.signUp();
  await ok(user.put("/device-token", { token: "device-1", platform: "ios" }));
  await ok(user.patch("/me", { mutedTopics: ["shop"] }));
  await announce(user, { topic: "shop" });
  await announce(user);
  await server.untilIdle();
  expect(server.outbox.list("device-1")).toMatchObject([
    { text: "Bonjour → /wallet" },
  ]);
});

test("a socket needs a live token, and closes on sign-out", async () => {
  expect(await (await openSocket(server.url, "nonsense")).closed).toBe(4401);
  const user = await server.signUp();
  const socket = await connect(user);
  await ok(user.post("/auth/sign-out", await user.freshTokens()));
  expect(await socket.closed).toBe(4401);
});

test("after the database link is cut, sockets are told to catch up and delivery resumes", async () => {
  const user = await server.signUp();
  const before = await connect(user);
  await server.db.run(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen somogo%'`);
  expect(await before.closed).toBe(1013);
  const after = await connect(user);
  await announce(user);
  await expect.poll(() => after.received("notification.new")).toHaveLength(1);
});
