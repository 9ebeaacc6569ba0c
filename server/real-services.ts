import path from "node:path";
import { createCalendarDownloader } from "./adapters/calendar-downloader";
import { createFolderMediaStore } from "./adapters/folder-media-store";
import { createKannelSms } from "./adapters/kannel-sms";
import { createOrangePayments } from "./adapters/orange-money/orange-payments";
import { createSmtpMailer } from "./adapters/smtp-mailer";
import { createWavePayments } from "./adapters/wave/wave-payments";
import { createWavePayouts } from "./adapters/wave/wave-payouts";
import { createCloudApi } from "./adapters/whatsapp/cloud-api";
import type { Environment } from "./environment";
import { systemClock as clock } from "./platform/clock";
import { createLogger } from "./platform/log";
import { serveWebApp } from "./platform/web-app";
import type { Services } from "./services.interface";

/** The adapters for which the operator has given settings. A new supplier is added here. */
export function realServices(env: Environment): Services {
  const wave = env.wave && {
    apiUrl: env.wave.WAVE_API_URL,
    apiKey: env.wave.WAVE_API_KEY,
    signingSecret: env.wave.WAVE_SIGNING_SECRET,
    webhookSecrets: env.wave.WAVE_WEBHOOK_SECRETS,
  };
  const orangeMoney = env.orangeMoney && {
    apiUrl: env.orangeMoney.ORANGE_MONEY_API_URL,
    tokenUrl: env.orangeMoney.ORANGE_MONEY_TOKEN_URL,
    clientId: env.orangeMoney.ORANGE_MONEY_CLIENT_ID,
    clientSecret: env.orangeMoney.ORANGE_MONEY_CLIENT_SECRET,
    merchantKey: env.orangeMoney.ORANGE_MONEY_MERCHANT_KEY,
    currency: env.orangeMoney.ORANGE_MONEY_CURRENCY,
  };
  const kannel = env.kannel && {
    url: env.kannel.KANNEL_URL,
    username: env.kannel.KANNEL_USERNAME,
    password: env.kannel.KANNEL_PASSWORD,
    from: env.kannel.KANNEL_FROM,
  };
  const whatsApp = env.whatsApp && {
    apiUrl: env.whatsApp.WHATSAPP_API_URL,
    number: env.whatsApp.WHATSAPP_NUMBER,
    phoneNumberId: env.whatsApp.WHATSAPP_PHONE_NUMBER_ID,
    accessToken: env.whatsApp.WHATSAPP_ACCESS_TOKEN,
    appSecret: env.whatsApp.WHATSAPP_APP_SECRET,
    verifyToken: env.whatsApp.WHATSAPP_VERIFY_TOKEN,
  };

  return {
    settings: {
      databaseUrl: env.DATABASE_URL,
      databasePoolSize: env.DATABASE_POOL_SIZE,
      publicUrl: env.PUBLIC_URL,
      appUrl: env.PUBLIC_URL,
      sessionSecret: env.SESSION_SECRET,
      dataSecret: env.DATA_SECRET,
      trustedProxies: env.TRUSTED_PROXIES,
    },
    log: createLogger(env.LOG_LEVEL),
    clock,
    pages: serveWebApp(path.join(__dirname, "../web")),
    mediaStore: createFolderMediaStore(env.MEDIA_DIR),
    mailer: createSmtpMailer(env.SMTP_URL, env.MAIL_FROM),
    sms: kannel && createKannelSms(kannel),
    whatsApp: whatsApp && createCloudApi(whatsApp),
    downloadCalendar: createCalendarDownloader(),
    payoutSenders: { wave: wave && createWavePayouts(wave, clock) },
    paymentProviders: {
      wave: wave && createWavePayments(wave, clock),
      orange_money: orangeMoney && createOrangePayments(orangeMoney, clock),
    },
  };
}
