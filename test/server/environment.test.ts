import { randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { expect, test } from "vitest";
import { readEnvironment, SETTING_NAMES } from "@/server/environment";

const newSecret = () => randomBytes(32).toString("base64url");
const example = readFileSync(".env.example", "utf8");
const least = {
  PUBLIC_URL: "https://somogo.test",
  DATABASE_URL: "postgres://somogo@localhost/somogo",
  SESSION_SECRET: newSecret(),
  DATA_SECRET: newSecret(),
  SMTP_URL: "smtps://mail.somogo.test",
  MAIL_FROM: "Somogo <bonjour@somogo.test>",
};
const orangeMoney = {
  ORANGE_MONEY_CLIENT_ID: "id",
  ORANGE_MONEY_CLIENT_SECRET: "secret",
  ORANGE_MONEY_MERCHANT_KEY: "key",
};

test("the example file starts nothing until its secrets are filled in, and then turns no provider on", () => {
  expect(() => readEnvironment(parseEnv(example))).toThrow(
    "SESSION_SECRET is missing; DATA_SECRET is missing",
  );
  const env = readEnvironment({ ...parseEnv(example), ...least });
  expect(
    Object.keys(env).filter((name) => !SETTING_NAMES.includes(name)),
  ).toEqual([]);
});

test("the example file and the deployment page list every setting", () => {
  const page = readFileSync("docs/deployment.md", "utf8");
  expect(
    SETTING_NAMES.filter(
      (name) => !example.includes(`${name}=`) || !page.includes(`\`${name}\``),
    ),
  ).toEqual([]);
});

test.each([
  [{ SESSION_SECRET: " " }, "SESSION_SECRET is missing"],
  [
    { SESSION_SECRET: "change-me" },
    "SESSION_SECRET must be at least 32 random characters",
  ],
  [
    { DATA_SECRET: "secret".repeat(10) },
    "DATA_SECRET must be at least 32 random characters",
  ],
  [{ PORT: "eighty" }, "PORT must be a whole number"],
  [{ DATABASE_POOL_SIZE: "1" }, "DATABASE_POOL_SIZE must be at least 4"],
  [
    { PUBLIC_URL: "http://somogo.test" },
    "PUBLIC_URL must start with https://, unless it is this machine",
  ],
  [{ PUBLIC_URL: "https://somogo.test/app" }, "PUBLIC_URL must have no path"],
  [
    { SMTP_URL: "user:password@mail.test" },
    "SMTP_URL must start with smtp:// or smtps://",
  ],
  [{ WAVE_API_KEY: "key" }, "WAVE_WEBHOOK_SECRETS is missing"],
  [
    { WAVE_API_KEY: "key", WAVE_WEBHOOK_SECRETS: " , " },
    "WAVE_WEBHOOK_SECRETS is missing",
  ],
  [{ WAVE_WEBHOOK_SECRETS: newSecret() }, "WAVE_API_KEY is missing"],
  [
    { WAVE_API_KEY: "two\nlines", WAVE_WEBHOOK_SECRETS: newSecret() },
    "WAVE_API_KEY must have no space or accented letter",
  ],
  [
    { ORANGE_MONEY_CLIENT_ID: "id" },
    "ORANGE_MONEY_CLIENT_SECRET is missing; ORANGE_MONEY_MERCHANT_KEY is missing",
  ],
  [
    { ...orangeMoney, PUBLIC_URL: `https://${"s".repeat(42)}.test` },
    "PUBLIC_URL must have 54 characters at most for Orange Money",
  ],
  [
    {
      KANNEL_URL: "http://a:b@sms.test",
      KANNEL_USERNAME: "a",
      KANNEL_PASSWORD: "b",
    },
    "KANNEL_URL must have no login or query; KANNEL_FROM is missing",
  ],
])("%o stops the start with names and no values", (changes, message) => {
  expect(() => readEnvironment({ ...least, ...changes })).toThrow(
    new Error(message),
  );
});

test("spaces, line ends, case and final slashes make no difference", () => {
  const secrets = [newSecret(), newSecret()];
  expect(
    readEnvironment({
      ...least,
      PUBLIC_URL: " HTTPS://Somogo.test/\r\n",
      LOG_LEVEL: "WARN",
      WAVE_API_KEY: "key\n",
      WAVE_WEBHOOK_SECRETS: `${secrets.join(" , ")},`,
    }),
  ).toMatchObject({
    PUBLIC_URL: "https://somogo.test",
    LOG_LEVEL: "warn",
    wave: { WAVE_API_KEY: "key", WAVE_WEBHOOK_SECRETS: secrets },
  });
});
