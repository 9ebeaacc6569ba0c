import type { DevServer } from "../dev-server";
import { addSampleAccounts } from "./accounts.samples";
import { addSampleChat } from "./chat.samples";
import { addSampleFamily } from "./family.samples";
import { addSampleShop } from "./shop.samples";
import { addSampleStays } from "./stays.samples";

const SAMPLES: Record<string, (server: DevServer) => Promise<void>> = {
  accounts: addSampleAccounts,
  family: addSampleFamily,
  shop: addSampleShop,
  stays: addSampleStays,
  chat: addSampleChat,
};

/** Each set is added once to a database, so what a developer then changes stays changed. */
export async function addSamples(server: DevServer): Promise<void> {
  const added = server.records<number>("samples");
  for (const [name, add] of Object.entries(SAMPLES)) {
    const claim = Math.random();
    if ((await added.setOnce(name, claim)) === claim) await add(server);
  }
}
