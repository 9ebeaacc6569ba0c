import { createServer } from "./create-server";
import { readEnvironment } from "./environment";
import { createLogger } from "./platform/log";
import { closeOnSignal } from "./platform/server";
import { realServices } from "./real-services";

async function start(): Promise<void> {
  const env = readEnvironment(process.env);
  const server = await createServer(realServices(env));
  await server.listen(env.PORT);
  closeOnSignal(server.close);
  server.platform.log.info({ port: env.PORT }, "Somogo is listening");
}

start().catch((err: unknown) => {
  createLogger("error").fatal({ err }, "Somogo could not start");
  process.exit(1);
});
