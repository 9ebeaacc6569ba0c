import { randomUUID } from "node:crypto";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import type { MediaStore } from "../features/media/media-store.interface";

const isMissing = (error: NodeJS.ErrnoException): boolean =>
  error.code === "ENOENT";

/** Several machines can mount the same folder. */
export function createFolderMediaStore(folder: string): MediaStore {
  const root = path.resolve(folder);
  return {
    async save(id, name, content) {
      const draft = path.join(root, id, `${randomUUID()}.part`);
      await mkdir(path.dirname(draft), { recursive: true });
      await writeFile(draft, content);
      await rename(draft, path.join(root, id, name));
    },
    read: (id, name) =>
      readFile(path.join(root, id, name)).catch((error) => {
        if (isMissing(error)) return undefined;
        throw error;
      }),
    send: (id, name, response) =>
      new Promise((resolve, reject) =>
        response.sendFile(
          `${id}/${name}`,
          { root, immutable: true, maxAge: "1y" },
          (error?: NodeJS.ErrnoException) => {
            // A player drops its request each time it seeks.
            if (!error || response.destroyed) resolve(true);
            else if (isMissing(error)) resolve(false);
            else reject(error);
          },
        ),
      ),
    remove: (id) => rm(path.join(root, id), { recursive: true, force: true }),
  };
}
