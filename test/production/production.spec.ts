import { readFile } from "node:fs/promises";
import { expect, test } from "@playwright/test";
import { SAMPLE_ACCOUNTS } from "@/dev/server/samples/accounts.samples";
import { phoneOn } from "../e2e/support/phone";
import { apiClient, ok, times } from "../support/api-client";
import { startKannel } from "../support/loopback/kannel";
import { deliver } from "../support/loopback/loopback-server";
import { startOrangeMoney } from "../support/loopback/orange-money";
import { prepareDeployment, PUBLIC_URL } from "./deployment";

let deployment: Awaited<ReturnType<typeof prepareDeployment>>;
let first, second;

test.beforeAll(
  "two processes start together on an empty database",
  async () => {
    deployment = await prepareDeployment();
    [first, second] = await times(2, () => deployment.start());
  },
);
test.afterAll(() => deployment.close());

const codeIn = ({ text }) => text.match(/\d{6}/)[0];
const mailedCode = (to: string) => codeIn(deployment.outbox.list(to)[0]);

async function signIn({ url, api }, identifier: string, readCode = mailedCode) {
  await ok(api.post("/auth/code", { identifier }));
  const { accessToken } = await ok(
    api.post("/auth/verify", { identifier, code: readCode(identifier) }),
  );
  return apiClient(url, async () => ({
    authorization: `Bearer ${accessToken}`,
  }));
}

test("in the built app, a new user signs in by e-mail and loads a balance through Wave", async ({
  page,
}) => {
  const complaints = [];
  page.on("pageerror", (error) => complaints.push(error.message));
  page.on("console", (message) => {
    const isOurs = page.url().startsWith(first.url);
    if (isOurs && message.type() === "error") complaints.push(message.text());
  });
  const { wave } = deployment;
  const phone = phoneOn(page, first.url);

  await phone.open();
  await phone.type("Adresse e-mail", "aya@somogo.test");
  await phone.doesNotSee("Numéro de mobile");
  await phone.picture("production-sign-in");
  await phone.tap("Recevoir un code");
  await phone.sees("Code à 6 chiffres");
  await phone.type("Code à 6 chiffres", mailedCode("aya@somogo.test"));
  await phone.type("Prénom et nom", "Aya Kouassi");
  await phone.tap("Pays de résidence");
  await phone.tap(/Côte d’Ivoire/);
  await phone.tap("Commencer");

  await phone.sees("Aucune activité pour le moment");
  for (const service of ["Recharges & factures", "Vols", "eSIM"]) {
    await phone.sees(new RegExp(`${service}\\s*Indisponible`));
    await expect(phone.control(service)).toHaveCount(0);
  }
  await phone.picture("production-home");

  await phone.tap("Portefeuille");
  await phone.sees("Aucun mouvement");
  await phone.tap("Recharger");
  await phone.tap("50 000");
  await phone.tap("Continuer");
  await phone.tap("Wave");
  await phone.picture("production-payment");
  for (const method of ["Carte bancaire", "Orange Money"])
    await expect(
      page.getByRole("radio", { name: method, disabled: false }),
    ).toHaveCount(0);
  await phone.tap(/^Payer\s\d/);

  await page.waitForURL(`${wave.url}/c/*`);
  const session = wave.sessions.get(page.url().split("/").at(-1));
  expect(await deliver(second.url, wave.pay(session.id))).toBe(200);
  await page.goto(session.success_url.replace(PUBLIC_URL, first.url));
  await phone.sees("Paiement réussi");
  await phone.tap("Retour à l’accueil");
  await phone.tap("Portefeuille");
  await phone.sees("+50 000 FCFA");
  expect(complaints).toEqual([]);
});

test("nothing of development is there", async () => {
  const home = await (await fetch(first.url)).text();
  for (const path of ["/dev", "/dev/messages"])
    expect(await (await fetch(first.url + path)).text()).toBe(home);
  const pay = await fetch(`${first.url}/dev/checkout/any`, { method: "POST" });
  expect(pay.status).toBe(404);

  for (const { email } of Object.values(SAMPLE_ACCOUNTS)) {
    expect(await deployment.run(["run", "promote", email])).toEqual({
      code: 1,
      output: expect.stringContaining(`${email} has no account`),
    });
  }
  const config = await ok(first.api.get("/config"));
  expect(config).toMatchObject({
    paymentMethods: ["wave", "balance"],
    signInMethods: ["email"],
  });
  expect(config.services.sort()).toEqual(["shop", "stays", "wallet"]);
});

test("a service with no adapter takes no money", async () => {
  const user = await signIn(first, "kofi@somogo.test");
  const { id } = await ok(user.post("/wallet/loads", { amount: 5000 }));
  for (const refused of [
    await user.post("/topups", {
      kind: "airtime",
      target: "0700000000",
      amount: 500,
    }),
    await user.post("/payments", {
      method: "card",
      amount: 5000,
      purpose: "wallet",
      targetId: id,
    }),
  ]) {
    expect(refused).toMatchObject({
      status: 409,
      body: { code: "service_unavailable" },
    });
  }
});

test("the app is compressed, cached and under security headers", async () => {
  const page = await fetch(`${first.url}/receipts`);
  expect(Object.fromEntries(page.headers)).toMatchObject({
    "cache-control": expect.stringContaining("max-age=0"),
    "content-security-policy": expect.stringContaining("script-src 'self';"),
    "strict-transport-security": expect.stringContaining("max-age="),
    "x-content-type-options": "nosniff",
  });

  const [script] = (await page.text()).match(/\/_expo\/[^"]+index[^"]+\.js/);
  for (const encoding of ["br", "gzip"]) {
    const reply = await fetch(first.url + script, {
      headers: { "accept-encoding": encoding },
    });
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      "content-encoding": encoding,
      "content-type": expect.stringContaining("javascript"),
      "cache-control": expect.stringContaining("immutable"),
      vary: "Accept-Encoding",
    });
    // Only a copy made by the build has a length that is known in advance.
    expect(reply.headers.has("content-length")).toBe(encoding === "br");
    expect(await reply.text()).toBe(
      await readFile(`dist/web${script}`, "utf8"),
    );
  }
  expect((await fetch(`${first.url}/_expo/gone.js`)).status).toBe(404);
});

test("a weak secret and a half-configured provider stop the start, by name", async () => {
  const { code, output } = await deployment.run(["start"], {
    SESSION_SECRET: "change-me",
    WAVE_WEBHOOK_SECRETS: "",
  });
  expect(code).toBe(1);
  expect(output).toContain(
    "SESSION_SECRET must be at least 32 random characters; WAVE_WEBHOOK_SECRETS is missing",
  );
  expect(output).not.toContain("change-me");
});

test("with Kannel and Orange Money set, a user signs in by SMS, pays, and is promoted", async () => {
  const [kannel, orange] = [await startKannel(), await startOrangeMoney()];
  const server = await deployment.start({
    KANNEL_URL: kannel.url,
    KANNEL_USERNAME: kannel.settings.username,
    KANNEL_PASSWORD: kannel.settings.password,
    KANNEL_FROM: "Somogo",
    ORANGE_MONEY_API_URL: orange.settings.apiUrl,
    ORANGE_MONEY_TOKEN_URL: orange.settings.tokenUrl,
    ORANGE_MONEY_CLIENT_ID: orange.settings.clientId,
    ORANGE_MONEY_CLIENT_SECRET: orange.settings.clientSecret,
    ORANGE_MONEY_MERCHANT_KEY: orange.settings.merchantKey,
  });
  const user = await signIn(server, "+2250748123456", () =>
    codeIn(kannel.messages[0]),
  );
  const { id } = await ok(user.post("/wallet/loads", { amount: 5000 }));
  const { providerRef } = await ok(
    user.post("/payments", {
      method: "orange_money",
      amount: 5000,
      purpose: "wallet",
      targetId: id,
    }),
  );
  await deliver(server.url, orange.pay(providerRef));
  kannel.close();
  orange.close();

  const promote = ["run", "promote", "--", ..."07 48 12 34 56".split(" ")];
  expect((await deployment.run(promote)).code).toBe(0);
  expect(await ok(user.get("/me"))).toMatchObject({
    role: "staff",
    balanceXof: 5000,
  });
  await deployment.run([...promote, "--role", "customer"]);
  expect((await ok(user.get("/me"))).role).toBe("customer");
});
