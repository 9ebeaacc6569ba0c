import { parseArgs } from "node:util";
import { z } from "zod";
import { countField } from "@/contract/fields";
import { runFaults } from "./fault-run";

const MAX_LISTED = 30;

const { values } = parseArgs({
  options: {
    purchases: { type: "string", default: "5000" },
    seed: { type: "string", default: "1" },
  },
});
const options = z
  .object({ purchases: countField(100, 15_000), seed: countField(0, 2 ** 32) })
  .parse(values);

void runFaults(options).then(
  ({ outcomes, money, kills, connectionsCut, logged, differences }) => {
    console.table(outcomes);
    console.table({
      ...options,
      kills,
      connectionsCut,
      ...money,
      seconds: Math.round(process.uptime()),
    });
    console.log("Errors that the servers logged:");
    for (const [message, count] of Object.entries(logged))
      console.log(`  ${count} × ${message}`);
    console.log(`${differences.length} differences`);
    for (const difference of differences.slice(0, MAX_LISTED))
      console.log(`  ${difference}`);
    process.exitCode = differences.length > 0 ? 1 : 0;
  },
);
