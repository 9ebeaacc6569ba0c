import { randomUUID } from "node:crypto";
import { sql } from "@/server/platform/sql";
import { ok, times } from "../support/api-client";
import { flightsOn } from "../support/flights";
import { publishDrop } from "../support/shop";
import { startTestServer, type TestServer } from "../support/test-server";

export const PURCHASES_PER_DROP = 100;
export const PURCHASES_PER_HOME = 60;
export const PURCHASES_PER_LEAVER = 50;
export const UNITS_PER_SIZE = 3;
export const NIGHTLY_XOF = 20_000;

async function addHost(server: TestServer, method: string) {
  const host = await server.signUp({ role: "host" });
  await server.db.run(sql`
    insert into payout_accounts (host_id, method, phone) values (${host.id}, ${method}, ${host.identifier})`);
  return { id: host.id, tokens: await host.freshTokens() };
}

const addHome = ({ db, clock }: TestServer, hostId: string) =>
  db.one<{ id: string }>(sql`
    insert into properties (id, host_id, status, title, city, nightly_xof, verified_at, created_at)
    values (${randomUUID()}, ${hostId}, 'verified', 'Studio', 'Abidjan', ${NIGHTLY_XOF}, ${clock.now()}, ${clock.now()})
    returning id`);

/** Sets up few buyers and too little to sell, so that accounts, stock and nights are all fought over. */
export async function buildTown(databaseUrl: string, purchases: number) {
  const server = await startTestServer({ databaseUrl });
  const oneFor = (share: number, add) =>
    times(Math.ceil(purchases / share), add);
  const customer = async () =>
    (await server.signUp({ balance: 60_000 })).freshTokens();
  try {
    const staff = await server.signUp({ role: "staff" });
    const hosts = await Promise.all(
      ["wave", "wave", "orange_money"].map((method) => addHost(server, method)),
    );
    const sizes = { M: UNITS_PER_SIZE, L: UNITS_PER_SIZE };
    const { day, findOffer, adult } = flightsOn(server);
    return {
      hosts,
      staff: await staff.freshTokens(),
      buyers: await times(12 + Math.floor(purchases / 100), customer),
      leavers: await oneFor(PURCHASES_PER_LEAVER, customer),
      drops: await oneFor(PURCHASES_PER_DROP, () =>
        publishDrop(server, staff, [sizes, sizes]),
      ),
      homes: await oneFor(PURCHASES_PER_HOME, (index) =>
        addHome(server, hosts[index % hosts.length].id),
      ),
      nights: Array.from({ length: 14 }, (_, index) => day(10 + index)),
      offer: await findOffer(staff, {
        departDate: day(90),
        returnDate: day(100),
      }),
      passenger: adult,
      // The stand-in refuses Tuvalu's plans, and times out on Nauru's.
      plans: await Promise.all(
        ["CI", "FR", "SN", "MA", "TV", "NR"].map(
          async (country) =>
            (await ok(staff.get("/esim-plans", { country }))).items[0],
        ),
      ),
      openingLoads: await server.db.rows<{ id: string }>(
        sql`select id from purchases`,
      ),
    };
  } finally {
    await server.close();
  }
}
