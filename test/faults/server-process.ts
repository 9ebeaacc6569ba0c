// One of the processes that the run kills. It gets its time from the run, by message.
import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from "node:timers/promises";
import { createDevServer } from "@/dev/server/dev-server";
import { createOrangePayments } from "@/server/adapters/orange-money/orange-payments";
import { createWavePayments } from "@/server/adapters/wave/wave-payments";
import { createWavePayouts } from "@/server/adapters/wave/wave-payouts";
import { createLogger } from "@/server/platform/log";
import { diceFor } from "./dice";
import { UnderWay } from "./under-way";

const LATE_BY_MS = 2 * 60_000;

const { seed, port, databaseUrl, wave, orange } = JSON.parse(process.argv[2]);
const dice = diceFor(seed);
let time = Date.now();
const clock = { now: () => new Date(time) };
const [transactions, calls] = [new UnderWay(), new UnderWay()];
let lateRequests = [];

const around = (adapter: object, wrap) =>
  Object.fromEntries(
    Object.entries(adapter).map(([name, method]) => [
      name,
      (...args) => calls.add(wrap(() => method(...args))),
    ]),
  );

async function overBadLink(request: () => Promise<unknown>) {
  const fate = dice.weighted({
    answered: 85,
    requestLost: 4,
    requestLate: 4,
    replyLost: 7,
  });
  if (fate === "requestLate")
    lateRequests.push({ request, at: time + LATE_BY_MS });
  await sleep(dice.between(0, 30));
  if (fate === "answered" || fate === "replyLost") {
    const reply = await request();
    await sleep(dice.between(0, 60));
    if (fate === "answered") return reply;
  }
  throw new Error("The supplier timed out");
}

/** Once this ends, no request from before the last move is still on its way, late ones aside. */
async function catchUp() {
  await transactions.untilAllEnd();
  await nextTurn();
  const arriving = lateRequests.filter(({ at }) => at <= time);
  lateRequests = lateRequests.filter(({ at }) => at > time);
  for (const { request } of arriving) calls.add(request());
  await calls.untilAllEnd();
}

function die(error: Error) {
  console.error(error);
  process.exit(1);
}

async function serve() {
  const server = await createDevServer({
    port,
    databaseUrl,
    clock,
    publicUrl: "https://somogo.test",
    databasePoolSize: 8,
    log: createLogger("error", {
      write: (line) => process.send({ logged: line }),
    }),
    replace: (standIns) => ({
      topUpSupplier: around(standIns.topUpSupplier, overBadLink),
      flightSupplier: around(standIns.flightSupplier, overBadLink),
      esimSupplier: around(standIns.esimSupplier, overBadLink),
      paymentProviders: {
        card: around(standIns.paymentProviders.card, overBadLink),
        wave: createWavePayments(wave, clock),
        orange_money: createOrangePayments(orange, clock),
      },
      payoutSenders: {
        wave: around(createWavePayouts(wave, clock), (request) => request()),
      },
    }),
  });
  const { db, log } = server.platform;
  const transaction = db.transaction.bind(db);
  db.transaction = (work) => transactions.add(transaction(work));

  let listening;
  const sweeping = new UnderWay();
  process.on("message", async (newTime: number) => {
    time = newTime;
    await (listening ??= server.listen(port).catch(die));
    // Sweeps pause in real seconds, and the clock runs far faster than that.
    await sweeping.untilAllEnd();
    for (const sweep of server.sweeps)
      sweeping.add(
        sweep.run().catch((err) => log.error({ err }, "sweep failed")),
      );
    await catchUp();
    process.send("ready");
  });
  process.send("ready");
}

process.on("disconnect", () => process.exit());
serve().catch(die);
