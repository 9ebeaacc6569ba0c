import { fork, type ChildProcess } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";
import type { Database } from "@/server/platform/database";
import { sql } from "@/server/platform/sql";
import { freePort } from "../support/test-server";

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Also the names of their database connections. */
export const PROCESS_NAMES = ["somogo-faults-a", "somogo-faults-b"];

/** Bundled once, as in production, so that each restart is quick. */
async function bundleServerProcess() {
  const outfile = path.resolve(`.cache/faults-${randomUUID()}.js`);
  await build({
    entryPoints: ["test/faults/server-process.ts"],
    outfile,
    bundle: true,
    platform: "node",
    packages: "external",
    define: { __dirname: JSON.stringify(path.resolve("server")) },
  });
  return outfile;
}

/** Also ends if the process does. */
const untilReady = (child: ChildProcess) =>
  new Promise<void>((resolve) => {
    const onMessage = (message) => message === "ready" && end();
    const end = () => {
      child.off("message", onMessage).off("exit", end);
      resolve();
    };
    child.on("message", onMessage).on("exit", end);
  });

/** Without its ids and counts, so that like errors add up. */
function kindOfError(logLine: string): string {
  const { err, msg } = JSON.parse(logLine);
  const message = err?.message ?? /with error '(.*)'/.exec(msg)?.[1] ?? msg;
  return message.replace(/[\w.-]*\d[\w.-]*/g, "…");
}

/** Two server processes on one database and one clock. Whichever dies is started again. */
export async function startCluster(
  db: Database,
  clock,
  { databaseUrl, seed, ...providers },
) {
  const program = await bundleServerProcess();
  const processes = new Map<string, ChildProcess>();
  const servingPorts = new Map<ChildProcess, number>();
  const starts = new Map<string, Promise<void>>();
  const tally = { kills: 0, connectionsCut: 0, crashes: [], logged: {} };
  let [isStopping, requests] = [false, 0];

  let turn = Promise.resolve();
  const inTurn = (step: () => Promise<void>) => (turn = turn.then(step));

  function tellTime(child: ChildProcess) {
    child.send(clock.time, () => null);
    return untilReady(child);
  }

  async function start(name: string) {
    const port = await freePort();
    const url = new URL(databaseUrl);
    url.searchParams.set("application_name", name);
    const settings = {
      ...providers,
      port,
      databaseUrl: url,
      seed: [seed, name, tally.kills],
    };
    const child = fork(program, [JSON.stringify(settings)], {
      execArgv: [],
      stdio: ["ignore", "ignore", "pipe", "ipc"],
    });
    processes.set(name, child);

    let lastWords = "";
    child.stderr.on("data", (text) => (lastWords += text));
    child.on("message", ({ logged }) => {
      const kind = logged && kindOfError(logged);
      if (kind) tally.logged[kind] = (tally.logged[kind] ?? 0) + 1;
    });
    child.once("exit", () => {
      if (!servingPorts.delete(child) || isStopping) return;
      if (!child.killed) tally.crashes.push(lastWords);
      launch(name);
    });

    await untilReady(child);
    await inTurn(async () => {
      if (child.connected) await tellTime(child);
      if (child.connected) servingPorts.set(child, port);
    });
    if (!servingPorts.has(child) && !isStopping)
      throw new Error(`A server could not start: ${lastWords}`);
  }

  /** A failed start is thrown by `untilBothServe`, where the run can still clean up. */
  function launch(name: string) {
    starts.set(name, start(name));
    starts.get(name).catch(() => null);
  }

  PROCESS_NAMES.forEach(launch);
  const untilBothServe = () => Promise.all(starts.values());

  return {
    tally,
    untilBothServe,

    /** Takes the serving processes in turn, as a load balancer does. */
    async nextPort() {
      if (servingPorts.size === 0) throw new Error("No process is serving");
      return [...servingPorts.values()][requests++ % servingPorts.size];
    },

    moveClock: (minutes: number) =>
      inTurn(async () => {
        clock.time += minutes * 60_000;
        await Promise.all([...servingPorts.keys()].map(tellTime));
      }),

    async kill(name: string) {
      const child = processes.get(name);
      if (!servingPorts.has(child)) return;
      tally.kills += 1;
      child.kill("SIGKILL");
      await once(child, "exit");
    },

    /** A process that is starting is spared: without its database, it rightly refuses to start. */
    async cutConnections(name: string) {
      if (!servingPorts.has(processes.get(name))) return;
      const cut = await db.run(sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = ${name}`);
      tally.connectionsCut += cut;
    },

    async stop() {
      isStopping = true;
      await Promise.all(
        [...processes.values()].map(
          (child) => child.kill("SIGKILL") && once(child, "exit"),
        ),
      );
      await rm(program);
    },
  };
}
