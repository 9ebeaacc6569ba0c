import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "@/server/platform/sql";
import { PROCESS_NAMES } from "./cluster";
import { diceFor } from "./dice";
import { tryPurchase } from "./purchase";
import { UnderWay } from "./under-way";

const BUYING_AT_ONCE = 16;
const PURCHASES_PER_MINUTE = 10;
const PURCHASES_PER_CUT = 35;
const PURCHASES_PER_KILL = 100;
/** Two steps stay under the five minutes after which a request counts as never sent. */
const SETTLING_STEP_MINUTES = 2;
/** Six hours on the run's clock, where the longest wait between two tries is one. */
const STEPS_WITHOUT_PROGRESS = 180;

async function buy(run, index: number) {
  for (let attempt = 0; attempt < 200; attempt++) {
    const id = await tryPurchase(run, diceFor(run.seed, index, attempt), index);
    if (id) return void run.reserved.add(id);
  }
  throw new Error("Nothing can be reserved");
}

/** The clock and the faults follow the count of purchases, so a slow machine meets as many as a fast one. */
export async function trade(run, purchases: number) {
  const { cluster, post } = run;
  const dice = diceFor(run.seed, "trade");
  const buying = new UnderWay();
  const failures = [];
  let minute;

  for (let index = 0; index < purchases && failures.length === 0; index++) {
    const isEvery = (count: number, at = count - 1) => index % count === at;
    if (isEvery(PURCHASES_PER_MINUTE)) {
      await minute;
      minute = cluster.moveClock(1).then(post.release);
    }
    // Waiting for a restart lets the traffic drain, so it is done well before the kill.
    if (isEvery(PURCHASES_PER_KILL, 25)) await cluster.untilBothServe();
    if (isEvery(PURCHASES_PER_KILL, 75))
      await cluster.kill(dice.oneOf(PROCESS_NAMES));
    if (isEvery(PURCHASES_PER_CUT))
      await cluster.cutConnections(dice.oneOf(PROCESS_NAMES));

    if (buying.size >= BUYING_AT_ONCE) await buying.untilOneEnds();
    buying.add(buy(run, index).catch((error) => failures.push(error)));
  }
  await Promise.all([minute, buying.untilAllEnd()]);
  if (failures.length > 0) throw failures[0];
}

export async function unfinishedWork({ db, clock }) {
  const rows = await db.rows(sql`
    select purpose || ' ' || id || ' is still ' || state as work from purchases
    where state in ('awaiting_payment', 'paid', 'sending')
    union all select 'refund ' || payment_id || ' is still pending' from refunds where status = 'pending'
    union all select 'payout ' || id || ' is still ' || state from payouts
    where state in ('scheduled', 'sending', 'failed') and due_at <= ${clock.now()}
    union all select 'payment ' || id || ' has not been read since its page expired' from payments
    where watch_at < checkout_expires_at + interval '20 hours'`);
  return rows.map(({ work }) => work);
}

async function retryFailedPayouts({ db, people }) {
  for (const { id, hostId } of await db.rows(
    sql`select id, host_id from payouts where state = 'failed'`,
  ))
    await people.hosts[hostId]("POST", `/host/payouts/${id}/retry`);
}

/** Lets time pass until nothing is left to do, or nothing moves. Nothing is restarted or unlocked to help. */
export async function settle(run) {
  const { cluster, post } = run;
  let fewestLeft = Infinity;
  for (let idleSteps = 0; idleSteps < STEPS_WITHOUT_PROGRESS; idleSteps++) {
    await sleep(100);
    const left = post.count() + (await unfinishedWork(run)).length;
    if (left === 0) return true;
    if (left < fewestLeft) [fewestLeft, idleSteps] = [left, 0];
    await retryFailedPayouts(run);
    await cluster.moveClock(SETTLING_STEP_MINUTES).then(post.release);
  }
  return false;
}

/** Leaps past every stay, and strikes both processes as the hosts' payouts start to leave. */
export async function payHosts({ cluster, providers }) {
  await cluster.untilBothServe();
  const leap = cluster.moveClock(28 * 24 * 60);
  for (
    let waits = 0;
    providers.wave.payouts.size === 0 && waits < 3000;
    waits++
  )
    await sleep(10);
  await Promise.all([
    cluster.kill(PROCESS_NAMES[0]),
    cluster.cutConnections(PROCESS_NAMES[1]),
    leap,
  ]);
}
