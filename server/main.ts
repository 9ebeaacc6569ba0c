import { createFolderMediaStore } from "./adapters/folder-media-store";
import { createSmtpMailer } from "./adapters/smtp-mailer";
import { createServer } from "./create-server";
import { readEnvironment } from "./environment";
import { systemClock } from "./platform/clock";
import { createLogger } from "./platform/log";
import { closeOnSignal } from "./platform/server";

async function start(): Promise<void> {
  const env = readEnvironment(process.env);
  const log = createLogger(env.LOG_LEVEL);
  const server = await createServer({
    settings: {
      databaseUrl: env.DATABASE_URL,
      databasePoolSize: env.DATABASE_POOL_SIZE,
      publicUrl: env.PUBLIC_URL,
      appUrl: env.PUBLIC_URL,
      sessionSecret: env.SESSION_SECRET,
      dataSecret: env.DATA_SECRET,
      trustedProxies: env.TRUSTED_PROXIES,
    },
    log,
    clock: systemClock,
    mediaStore: createFolderMediaStore(env.MEDIA_DIR),
    mailer: createSmtpMailer(env.SMTP_URL, env.MAIL_FROM),
    paymentProviders: {},
  });
  await server.listen(env.PORT);
  closeOnSignal(server.close);
  log.info({ port: env.PORT }, "Somogo is listening");
}

start().catch((err: unknown) => {
  createLogger("error").fatal({ err }, "Somogo could not start");
  process.exit(1);
});
