import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { ok } from "../support/api-client";
import { serveTests } from "../support/serve-tests";

const server = await serveTests();
const declared = Object.values(
  import.meta.glob("../../contract/api/*.contract.ts", { eager: true }),
)
  .flatMap(Object.entries)
  .filter(([name]) => name.endsWith("Endpoints"))
  .flatMap(([, group]) => Object.values(group));
const nameOf = ({ method, path }) => `${method} ${path}`;
const call = (client, { method, path }, id = randomUUID()) =>
  client.send(
    method,
    path.replace(/:\w+/g, id),
    method === "GET" ? undefined : {},
  );

test("every declared endpoint is served, once", () => {
  expect(server.endpoints.map(nameOf).sort()).toEqual(
    [...new Set(declared.map(nameOf))].sort(),
  );
});

test("only signing in and the server's status are open to strangers", async () => {
  const open = [];
  for (const endpoint of declared) {
    if ((await call(server.api, endpoint)).status !== 401)
      open.push(nameOf(endpoint));
  }
  expect(open.sort()).toEqual([
    "GET /config",
    "GET /health",
    "POST /auth/code",
    "POST /auth/refresh",
    "POST /auth/sign-out",
    "POST /auth/verify",
  ]);
});

test.each(["customer", "host"])(
  "a %s is refused on everything under /admin",
  async (role) => {
    const user = await server.signUp({ role });
    const underAdmin = declared.filter(({ path }) =>
      path.startsWith("/admin/"),
    );
    expect(declared.filter(({ access }) => access === "staff")).toEqual(
      underAdmin,
    );
    for (const endpoint of underAdmin)
      expect((await call(user, endpoint)).status, nameOf(endpoint)).toBe(403);
  },
);

test("no endpoint acts on another user's purchase or payment", async () => {
  const [owner, other] = [
    await server.signUp(),
    await server.signUp({ balance: 1000 }),
  ];
  const { id } = await ok(
    owner.post("/topups", {
      kind: "airtime",
      target: "0700000000",
      amount: 500,
    }),
  );
  const payment = await owner.startPayment(id);
  for (const endpoint of declared.filter(({ path }) => path.includes(":"))) {
    for (const foreignId of [id, payment.id]) {
      expect([204, 403, 404, 422], nameOf(endpoint)).toContain(
        (await call(other, endpoint, foreignId)).status,
      );
    }
  }
  expect(
    (
      await other.post("/payments", {
        method: "balance",
        amount: 500,
        purpose: "topup",
        targetId: id,
      })
    ).status,
  ).toBe(404);
  expect((await ok(owner.get(`/purchases/${id}`))).state).toBe(
    "awaiting_payment",
  );
});

test("unreadable and oversized requests get a refusal that says why", async () => {
  const user = await server.signUp();
  const broken = await fetch(`${server.url}/api/v1/auth/code`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: "{",
  });
  expect([broken.status, (await broken.json()).code]).toEqual([
    400,
    "unreadable_request",
  ]);
  expect(
    (await user.patch("/me", { name: "a".repeat(110_000) })).body.message,
  ).toContain("100 ko");
  expect((await user.get("/purchases", { limit: 51 })).body.fields).toEqual({
    limit: "Le maximum est 50.",
  });
  expect(
    (await user.post("/topups", {}, { "accept-language": "en-GB" })).body
      .fields,
  ).toEqual({
    kind: "This field is required.",
    target: "This field is required.",
  });
});
