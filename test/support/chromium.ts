import { existsSync } from "node:fs";
import path from "node:path";

export function chromiumPath() {
  const found =
    process.env.CHROMIUM_PATH ??
    process.env.PATH.split(path.delimiter)
      .flatMap((dir) =>
        ["chromium", "chromium-browser", "google-chrome"].map((name) =>
          path.join(dir, name),
        ),
      )
      .find(existsSync);
  if (!found)
    throw new Error(
      "Chromium is not on PATH. Set CHROMIUM_PATH to its executable.",
    );
  return found;
}
