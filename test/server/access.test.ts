import { expect, test } from "vitest";
import { sql } from "@/server/platform/sql";
import {
  endpointNameOf,
  EXAMPLE_NAMES,
  nameOf,
  prepare,
  send,
} from "../support/examples/examples";
import { setScene, type Call } from "../support/examples/scene";
import { serveTests } from "../support/serve-tests";
import type { TestUser } from "../support/test-server";
import { storedRows } from "../support/traces";

// The clock stands still, so no sweep changes a row.
const now = new Date();
const server = await serveTests({ clock: { now: () => now } });
const scene = await setScene(server);
const calls = new Map<string, Call>();
for (const name of EXAMPLE_NAMES) calls.set(name, await prepare(scene, name));

const AN_ID = /[\da-f-]{36}/;

/** Sends each example as someone else, with its rightful caller's ids or with `otherId` for the first. */
async function replay(
  names: string[],
  caller: () => Promise<TestUser | null>,
  otherId?: string,
) {
  const replies = [];
  for (const name of names) {
    const [, input = {}, file] = calls.get(name);
    const sent = JSON.stringify(input).replace(AN_ID, (id) => otherId ?? id);
    const { status, bytes } = await send(server.port, name, [
      await caller(),
      JSON.parse(sent),
      file,
    ]);
    replies.push({ name, status, sent, text: String(bytes) });
  }
  return replies;
}

const signedIn = EXAMPLE_NAMES.filter((name) => calls.get(name)[0]);
const underAdmin = EXAMPLE_NAMES.filter((name) => name.includes(" /admin/"));
const endpointsFor = (access: string) =>
  server.endpoints
    .filter((endpoint) => endpoint.access === access)
    .map(nameOf)
    .sort();

test("only signing in and the server's status are open to strangers", async () => {
  expect(endpointsFor("public")).toEqual([
    "GET /config",
    "GET /health",
    "POST /auth/code",
    "POST /auth/refresh",
    "POST /auth/sign-out",
    "POST /auth/verify",
  ]);
  const replies = await replay(signedIn, async () => null);
  expect(replies.filter(({ status }) => status !== 401)).toEqual([]);
});

test.each(["customer", "host"])(
  "a %s is refused on everything under /admin",
  async (role) => {
    const user = await server.signUp({ role });
    expect(endpointsFor("staff")).toEqual(
      [...new Set(underAdmin.map(endpointNameOf))].sort(),
    );
    const replies = await replay(underAdmin, async () => user);
    expect(replies.filter(({ status }) => status !== 403)).toEqual([]);
  },
);

async function expectNothingReadOrChanged(
  intrude: () => ReturnType<typeof replay>,
) {
  await server.advance({});
  // A delayed job would leave the queue by itself, and look like the intruder's doing.
  await expect
    .poll(() => server.db.run(sql`select from graphile_worker.jobs`))
    .toBe(0);
  const before = await storedRows(server);
  const replies = await intrude();
  await server.advance({});

  expect(replies.filter(({ status }) => status >= 500)).toEqual([]);

  const leaks = replies.flatMap(({ name, sent, text }) =>
    scene.secrets
      .filter((secret) => text.includes(secret) && !sent.includes(secret))
      .map((secret) => `${name}: ${secret}`),
  );
  expect(leaks).toEqual([]);

  // Buyers share the stock, and callers the limit of their network address.
  const after = new Set(await storedRows(server));
  expect(
    before.filter(
      (row) => !after.has(row) && !/^(stock|rate_limits):/.test(row),
    ),
  ).toEqual([]);
  return replies;
}

test("another user who has the owner's ids reads nothing and changes nothing", async () => {
  const replies = await expectNothingReadOrChanged(() =>
    replay(signedIn, () => server.signUp()),
  );
  const answeredWith = (wanted: number) =>
    replies
      .filter(({ sent, status }) => status === wanted && AN_ID.test(sent))
      .map(({ name }) => name);
  expect(answeredWith(200), "what is on sale to everyone").toEqual([
    "GET /products/:id",
    "POST /orders",
    "POST /orders to go abroad",
    "GET /stays/:id",
    "POST /stay-bookings",
    "POST /conversations",
  ]);
  expect(answeredWith(204), "what touches only the caller's own rows").toEqual([
    "POST /notifications/read",
    "DELETE /monthly-topups/:id",
    "PUT /drops/:id/reminder",
    "DELETE /travellers/:id",
    "PUT /blocks/:id",
    "DELETE /blocks/:id",
  ]);
  expect(
    answeredWith(409),
    "a conflict would show that the record exists",
  ).toEqual([]);
});

test("nor does the id of one kind of record open anything when it is given for another", async () => {
  const {
    owner,
    home,
    drop,
    product,
    order,
    topUp,
    stay,
    flight,
    esim,
    thread,
    message,
  } = scene;
  const records = [
    owner,
    home,
    drop,
    product,
    order,
    topUp,
    stay,
    flight,
    esim,
    thread,
    message,
  ];
  const withIds = signedIn.filter(
    (name) =>
      !underAdmin.includes(name) &&
      AN_ID.test(JSON.stringify(calls.get(name)[1])),
  );
  await expectNothingReadOrChanged(async () => {
    const replies = [];
    for (const id of [...records.map(({ id }) => id), topUp.paymentId]) {
      const user = await server.signUp();
      replies.push(...(await replay(withIds, async () => user, id)));
    }
    return replies;
  });
});
