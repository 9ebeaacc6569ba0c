import { Database, openPool } from "@/server/platform/database";
import { createLogger } from "@/server/platform/log";
import { sql } from "@/server/platform/sql";
import { dropDatabase, newDatabaseUrl } from "../support/test-server";
import { audit } from "./audit";
import { startCluster, type Cluster } from "./cluster";
import { diceFor } from "./dice";
import { patientClient } from "./patient-client";
import { payHosts, settle, trade, unfinishedWork } from "./phases";
import { createPost } from "./post";
import { startProviders } from "./providers";
import { buildTown } from "./town";

function peopleOf(town, cluster: Cluster) {
  const clientFor = (tokens) => patientClient(cluster, tokens);
  return {
    staff: clientFor(town.staff),
    buyers: town.buyers.map(clientFor),
    leavers: town.leavers.map(clientFor),
    hosts: Object.fromEntries(
      town.hosts.map(({ id, tokens }) => [id, clientFor(tokens)]),
    ),
  };
}

async function summarise({ db, town, providers }) {
  const takings = await providers.takings();
  return {
    outcomes: await db.rows(sql`
      select purpose, count(*) as purchases,
        count(*) filter (where state = 'delivered') as delivered,
        count(*) filter (where state = 'failed') as failed,
        count(*) filter (where state in ('refunded', 'refunding')) as refunded
      from purchases where id <> all(${town.openingLoads.map(({ id }) => id)}) group by purpose order by purpose`),
    money: {
      takings: takings.length - town.openingLoads.length,
      refundedByProvider: takings.filter(({ isRefunded }) => isRefunded).length,
      payoutsByWave: providers.wave.payouts.size,
      ...(await db.one(sql`
        select (select count(*) from refunds where status = 'manual') as refunds_on_desk,
          (select count(*) from payouts where state = 'manual') as payouts_on_desk`)),
    },
  };
}

/** docs/faults.md gives the method. The run has passed when `differences` is empty. */
export async function runFaults({
  purchases,
  seed,
}: {
  purchases: number;
  seed: number;
}) {
  const databaseUrl = newDatabaseUrl();
  const clock = { time: 0, now: () => new Date(clock.time) };
  const db = new Database(
    openPool(databaseUrl, 3, createLogger("error")),
    clock,
  );
  const providers = await startProviders(db, clock, diceFor(seed, "providers"));
  let cluster;
  try {
    const town = await buildTown(databaseUrl, purchases);
    clock.time = Date.now();
    cluster = await startCluster(db, clock, {
      databaseUrl,
      seed,
      wave: providers.wave.settings,
      orange: providers.orange.settings,
    });
    await cluster.untilBothServe();

    const run = {
      seed,
      db,
      clock,
      town,
      providers,
      cluster,
      people: peopleOf(town, cluster),
      post: createPost(clock, cluster),
      reserved: new Set(town.openingLoads.map(({ id }) => id)),
    };
    await trade(run, purchases);
    const hasSettled = await settle(run);
    if (hasSettled) await payHosts(run).then(() => settle(run));

    const { crashes, ...faults } = cluster.tally;
    return {
      ...faults,
      ...(await summarise(run)),
      differences: [
        ...crashes.map((lastWords) => `a process died by itself: ${lastWords}`),
        ...(await unfinishedWork(run)),
        ...(await audit(run)),
      ],
    };
  } finally {
    await cluster?.stop();
    providers.close();
    await db.pool.end();
    await dropDatabase(databaseUrl);
  }
}
