import { z } from "zod";
import { MAX_PUBLIC_URL_LENGTH } from "./adapters/orange-money/orange-payments";
import {
  address,
  addressOf,
  count,
  credential,
  internationalNumber,
  listOf,
  secret,
  secureAddress,
  settingsReader,
} from "./platform/setting-fields";

const databaseSettings = z.object({
  DATABASE_URL: addressOf("postgres", "postgresql"),
});

const serverSettings = databaseSettings.extend({
  DATABASE_POOL_SIZE: count.min(4).default(16),
  PORT: count.max(65_535).default(3000),
  PUBLIC_URL: secureAddress.refine(
    (url) => url.split("/").length <= 3,
    "must have no path",
  ),
  SESSION_SECRET: secret,
  DATA_SECRET: secret,
  TRUSTED_PROXIES: count.default(0),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .regex(/^(debug|info|warn|error)$/, "must be debug, info, warn or error")
    .default("info"),
  MEDIA_DIR: z.string().default("media"),
  SMTP_URL: addressOf("smtp", "smtps"),
  MAIL_FROM: z.string().regex(/\S@\S/, "must hold an e-mail address"),
});

/** Each is left out altogether, or set in full. */
const providerSettings = {
  wave: z.object({
    WAVE_API_URL: secureAddress.default("https://api.wave.com"),
    WAVE_API_KEY: credential,
    WAVE_SIGNING_SECRET: credential.optional(),
    WAVE_WEBHOOK_SECRETS: listOf(secret),
  }),
  orangeMoney: z.object({
    ORANGE_MONEY_API_URL: secureAddress.default(
      "https://api.orange.com/orange-money-webpay/ci/v1",
    ),
    ORANGE_MONEY_TOKEN_URL: secureAddress.default(
      "https://api.orange.com/oauth/v3/token",
    ),
    ORANGE_MONEY_CLIENT_ID: credential,
    ORANGE_MONEY_CLIENT_SECRET: credential,
    ORANGE_MONEY_MERCHANT_KEY: credential,
    ORANGE_MONEY_CURRENCY: z
      .enum(["XOF", "OUV"], { message: "must be XOF or OUV" })
      .default("XOF"),
  }),
  kannel: z.object({
    KANNEL_URL: address,
    KANNEL_USERNAME: z.string(),
    KANNEL_PASSWORD: z.string(),
    KANNEL_FROM: z.string(),
  }),
  whatsApp: z.object({
    WHATSAPP_API_URL: secureAddress.default("https://graph.facebook.com/v26.0"),
    WHATSAPP_NUMBER: internationalNumber,
    WHATSAPP_PHONE_NUMBER_ID: credential,
    WHATSAPP_ACCESS_TOKEN: credential,
    WHATSAPP_APP_SECRET: credential,
    WHATSAPP_VERIFY_TOKEN: secret,
  }),
};

export const SETTING_NAMES = [
  serverSettings,
  ...Object.values(providerSettings),
].flatMap((group) => Object.keys(group.shape));

const readSettings = settingsReader(serverSettings, providerSettings);
export type Environment = ReturnType<typeof readSettings>;

export const readDatabaseSettings = settingsReader(databaseSettings, {});

export function readEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const env = readSettings(variables);
  if (env.orangeMoney && env.PUBLIC_URL.length > MAX_PUBLIC_URL_LENGTH) {
    throw new Error(
      `PUBLIC_URL must have ${MAX_PUBLIC_URL_LENGTH} characters at most for Orange Money`,
    );
  }
  return env;
}
