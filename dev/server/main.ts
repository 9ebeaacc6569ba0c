import { spawn } from "node:child_process";
import { createLogger } from "@/server/platform/log";
import { closeOnSignal } from "@/server/platform/server";
import { DATABASE_URL } from "./database";
import { createDevServer } from "./dev-server";
import { addSamples } from "./samples/add-samples";

const withApp = process.argv.includes("--with-app");
const port = Number(process.env.PORT || 3000);
const appPort = process.env.APP_PORT || "8081";
const publicUrl = process.env.PUBLIC_URL || `http://localhost:${port}`;
const appUrl = withApp
  ? Object.assign(new URL(publicUrl), { port: appPort }).origin
  : publicUrl;

function startExpo(): () => void {
  const expo = spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), "start", "dev/app", "--port", appPort],
    {
      stdio: "inherit",
      env: {
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
        EXPO_NO_METRO_LAZY: "1",
        ...process.env,
        EXPO_PUBLIC_API_URL: publicUrl,
      },
    },
  );
  expo.once("exit", () => process.emit("SIGTERM"));
  return () => expo.kill();
}

async function start(): Promise<void> {
  const server = await createDevServer({
    databaseUrl: DATABASE_URL,
    port,
    publicUrl,
    appUrl,
    log: createLogger("info"),
    onMessage: ({ channel, to, text }) =>
      console.log(`[${channel} to ${to}] ${text}`),
  });
  await addSamples(server);
  await server.listen(port);
  const stopExpo = withApp ? startExpo() : undefined;
  closeOnSignal(() => {
    stopExpo?.();
    return server.close();
  });

  if (withApp) console.log(`App:                    ${appUrl}`);
  console.log(`Test logins and codes:  ${publicUrl}/dev`);
  console.log(`API:                    ${publicUrl}/api/v1`);
}

start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
