import { cp, rm } from "node:fs/promises";
import { build } from "esbuild";

await rm("dist", { recursive: true, force: true });
await build({
  entryPoints: ["server/main.ts"],
  outdir: "dist/server",
  bundle: true,
  platform: "node",
  packages: "external",
  sourcemap: true,
});
await cp("server/migrations", "dist/server/migrations", { recursive: true });
