// Runs in a process of its own, since Jest's phone presets cannot load the server.
import { addSamples } from "@/dev/server/samples/add-samples";
import { livedInAccount } from "../../support/lived-in-account";
import { startTestServer } from "../../support/test-server";

async function serve() {
  const server = await startTestServer();
  process.once("disconnect", () => server.close().then(() => process.exit()));
  await addSamples(server);
  const { user, records } = await livedInAccount(server);
  const newcomer = await server.signUp({ name: "" });
  process.send({
    url: server.url,
    records,
    tokens: await user.freshTokens(),
    newcomerTokens: await newcomer.freshTokens(),
  });
}

void serve();
