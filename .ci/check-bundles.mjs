// Fails if a production bundle holds anything from dev/ or test/.
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

for (const folder of process.argv.slice(2)) {
  const maps = readdirSync(folder, { recursive: true }).filter((file) =>
    file.endsWith(".map"),
  );
  const sources = maps.flatMap(
    (file) => JSON.parse(readFileSync(path.join(folder, file), "utf8")).sources,
  );
  const ours = sources.filter((source) => !source.includes("node_modules"));
  const strays = ours.filter((source) => /^[./]*(dev|test)\//.test(source));

  if (ours.length === 0)
    throw new Error(`${folder} has no source map to check`);
  if (strays.length > 0)
    throw new Error(`${folder} holds ${strays.join(", ")}`);
  process.stdout.write(
    `${folder}: ${ours.length} sources, none from dev/ or test/\n`,
  );
}
