import { expect, test } from "vitest";
import { ok } from "../support/api-client";
import { serveTests } from "../support/serve-tests";

const server = await serveTests();
const lastCode = (to) =>
  server.outbox
    .list(to)
    .map(({ text }) => text.match(/\d{6}/)?.[0])
    .find(Boolean);

async function adopt(user, typed, identifier = typed) {
  await ok(user.post("/me/identifier/code", { identifier: typed }));
  return user.put("/me/identifier", {
    identifier: typed,
    code: lastCode(identifier),
  });
}

async function accountOf(identifier) {
  await ok(server.api.post("/auth/code", { identifier }));
  return (
    await ok(
      server.api.post("/auth/verify", {
        identifier,
        code: lastCode(identifier),
      }),
    )
  ).user.id;
}

test("an added address signs in to the same account, and the number is warned", async () => {
  const user = await server.signUp();
  expect(
    await ok(adopt(user, " Aya@Example.com ", "aya@example.com")),
  ).toMatchObject({
    phone: user.identifier,
    email: "aya@example.com",
  });
  expect(server.outbox.list(user.identifier)[0].text).toContain(
    "Un nouveau numéro ou e-mail",
  );
  expect(await accountOf("aya@example.com")).toBe(user.id);
  expect(await accountOf(user.identifier)).toBe(user.id);
});

test("a replaced number no longer opens the account", async () => {
  const user = await server.signUp();
  await ok(adopt(user, "00225 07 11 22 33 44", "+2250711223344"));
  expect(await accountOf("+2250711223344")).toBe(user.id);
  expect(await accountOf(user.identifier)).not.toBe(user.id);
});

test("a code proves one identifier, for one user, and does not sign in", async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  const identifier = "kofi@example.com";
  await ok(user.post("/me/identifier/code", { identifier }));
  const code = lastCode(identifier);
  for (const misuse of [
    user.put("/me/identifier", { identifier: "else@example.com", code }),
    other.put("/me/identifier", { identifier, code }),
    server.api.post("/auth/verify", { identifier, code }),
  ])
    expect((await misuse).status).toBe(422);
  expect(
    (await ok(user.put("/me/identifier", { identifier, code }))).email,
  ).toBe(identifier);
});

test("another account's identifier is refused, and only once its code is given", async () => {
  const [user, owner] = [await server.signUp(), await server.signUp()];
  expect((await adopt(user, owner.identifier)).body.code).toBe(
    "identifier_taken",
  );
  expect((await ok(user.get("/me"))).phone).toBe(user.identifier);
  expect(server.outbox.list(user.identifier)).toEqual([]);
});

test("the last identifier cannot be removed, even by two requests at once", async () => {
  const user = await server.signUp();
  await ok(adopt(user, "fanta@example.com"));
  const removals = await Promise.all(
    ["phone", "email"].map((method) =>
      user.delete("/me/identifier", { method }),
    ),
  );
  expect(removals.map(({ status }) => status).sort()).toEqual([200, 409]);
});
