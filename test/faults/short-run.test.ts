import { expect, test } from "vitest";
import { PURPOSES } from "@/contract/api/payments.contract";
import { runFaults } from "./fault-run";

test(
  "through kills, cut connections and bad links, every franc is accounted for",
  { timeout: 300_000 },
  async () => {
    const run = await runFaults({ purchases: 200, seed: 1 });
    expect(run.differences).toEqual([]);

    // A run in which nothing happened would find no difference either.
    const sold = run.outcomes.filter(({ delivered }) => delivered > 0);
    expect(sold.map(({ purpose }) => purpose)).toEqual([...PURPOSES].sort());
    expect(run.money.refundedByProvider).toBeGreaterThan(0);
    expect(run.connectionsCut).toBeGreaterThan(0);
    expect(run.kills).toBe(3);
  },
);
