import { execFileSync } from "node:child_process";
import { cp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { brotliCompressSync } from "node:zlib";
import { build } from "esbuild";

await rm("dist", { recursive: true, force: true });
await build({
  entryPoints: ["server/main.ts", "server/promote.ts"],
  outdir: "dist/server",
  bundle: true,
  platform: "node",
  packages: "external",
  sourcemap: true,
});
await cp("server/migrations", "dist/server/migrations", { recursive: true });

const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
execFileSync(
  process.execPath,
  [expo, "export", "--platform", "web", "--output-dir", "dist/web"],
  {
    stdio: "inherit",
    // The web app talks to the server that served it, whatever address the phones are built with.
    env: { ...process.env, EXPO_NO_DOTENV: "1", EXPO_PUBLIC_API_URL: "" },
  },
);

for (const name of await readdir("dist/web", { recursive: true })) {
  const file = `dist/web/${name}`;
  if (/\.(js|css|ttf)$/.test(name))
    await writeFile(`${file}.br`, brotliCompressSync(await readFile(file)));
}
