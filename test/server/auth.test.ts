import { expect, test } from "vitest";
import { apiClient, ok, times } from "../support/api-client";
import { serveTests } from "../support/serve-tests";

const server = await serveTests();
const { api } = server;
const onDevice = (device) =>
  apiClient(server.url, async () => ({ "somogo-device": device }));
const bearing = (token) =>
  apiClient(server.url, async () => ({ authorization: `Bearer ${token}` }));
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

async function requestCode(identifier, client = api) {
  await ok(client.post("/auth/code", { identifier }));
  return server.outbox.list(identifier)[0].text.match(/\d{6}/)[0];
}

async function signIn(identifier, client = api) {
  return ok(
    client.post("/auth/verify", {
      identifier,
      code: await requestCode(identifier, client),
    }),
  );
}

test("a newcomer signs up by phone and may leave gender out", async () => {
  const { accessToken, user } = await signIn("+2250700000000");
  expect(user).toMatchObject({
    phone: "+2250700000000",
    name: "",
    role: "customer",
    balanceXof: 0,
  });
  const saved = await ok(
    bearing(accessToken).patch("/me", {
      name: "  Aïcha   N’Dri ",
      country: "fr",
    }),
  );
  expect(saved).toMatchObject({
    name: "Aïcha N’Dri",
    country: "FR",
    gender: null,
  });
});

test("an e-mail code travels by SMTP, whatever the address's case", async () => {
  const first = await signIn(" Aya@Example.COM ");
  expect(server.outbox.list("aya@example.com")[0].channel).toBe("email");
  expect((await signIn("aya@example.com")).user.id).toBe(first.user.id);
});

test("every way of typing a number opens the same account", async () => {
  const ids = new Set();
  for (const typed of [
    "+2250102030405",
    "00225 01 02 03 04 05",
    "01.02.03.04.05",
    "2250102030405",
  ]) {
    ids.add((await signIn(typed)).user.id);
  }
  expect(ids.size).toBe(1);
});

test("a code works once, even when it is sent many times at once", async () => {
  const identifier = "+2250500000001";
  const code = await requestCode(identifier);
  const replies = await times(4, () =>
    api.post("/auth/verify", { identifier, code }),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([
    200, 422, 422, 422,
  ]);
});

test("a code dies after five wrong tries, and after ten minutes", async () => {
  const identifier = "+2250500000002";
  const guessed = await requestCode(identifier);
  await times(5, () =>
    api.post("/auth/verify", { identifier, code: otherThan(guessed) }),
  );
  expect(
    (await api.post("/auth/verify", { identifier, code: guessed })).body.code,
  ).toBe("code_expired");

  const stale = await requestCode(identifier);
  await server.advance({ minutes: 10 });
  expect(
    (await api.post("/auth/verify", { identifier, code: stale })).body.code,
  ).toBe("code_expired");
});

test("a resend does not void the code that is still on its way", async () => {
  const identifier = "+2250500000003";
  const code = await requestCode(identifier);
  await requestCode(identifier);
  expect((await api.post("/auth/verify", { identifier, code })).status).toBe(
    200,
  );
});

test("a stranger runs into the limit without locking the owner out", async () => {
  const identifier = "+2250500000004";
  const [owner, stranger] = [onDevice("owner"), onDevice("stranger")];
  await signIn(identifier, owner);
  const code = await requestCode(identifier, owner);

  const sends = await times(8, () =>
    stranger.post("/auth/code", { identifier }),
  );
  expect(sends.filter(({ status }) => status === 429)).toHaveLength(3);
  await times(10, () =>
    stranger.post("/auth/verify", { identifier, code: otherThan(code) }),
  );

  expect((await owner.post("/auth/verify", { identifier, code })).status).toBe(
    200,
  );
  expect((await owner.post("/auth/code", { identifier })).status).toBe(200);
});

test("a refresh survives a lost reply, and an outdated token ends the session", async () => {
  const { refreshToken, accessToken } = await signIn("+2250500000005");
  await server.advance({ minutes: 16 });
  expect((await bearing(accessToken).get("/me")).status).toBe(401);

  await ok(api.post("/auth/refresh", { refreshToken }));
  const second = await ok(api.post("/auth/refresh", { refreshToken }));
  expect(second.refreshToken).not.toBe(refreshToken);
  const third = await ok(api.post("/auth/refresh", second));
  expect((await bearing(third.accessToken).get("/me")).status).toBe(200);

  expect((await api.post("/auth/refresh", { refreshToken })).status).toBe(401);
  expect((await bearing(third.accessToken).get("/me")).status).toBe(401);
});

test("signing out ends both tokens, and one token cannot pass for the other", async () => {
  const { refreshToken, accessToken } = await signIn("+2250500000006");
  expect((await bearing(refreshToken).get("/me")).status).toBe(401);
  await ok(api.post("/auth/sign-out", { refreshToken }));
  expect((await bearing(accessToken).get("/me")).status).toBe(401);
  expect((await api.post("/auth/refresh", { refreshToken })).status).toBe(401);
});

test("the log holds no code or number", async () => {
  const code = await requestCode("+2250500000007");
  expect(server.logLines.join("")).not.toMatch(
    new RegExp(`\\b${code}\\b|0500000007`),
  );
});

test("a profile's country and gender can be given in words", async () => {
  const user = await server.signUp();
  const save = (changes) => ok(user.patch("/me", changes));
  expect((await save({ country: " cote d'ivoire" })).country).toBe("CI");
  expect((await save({ country: "Belgique" })).country).toBe("BE");
  expect((await save({ country: "GERMANY" })).country).toBe("DE");
  expect((await save({ gender: "Prefer not to say" })).gender).toBe(
    "prefer_not_to_say",
  );
  expect(
    (await user.patch("/me", { country: "Atlantide" })).body.fields,
  ).toEqual({ country: "Choisissez un pays." });
});
