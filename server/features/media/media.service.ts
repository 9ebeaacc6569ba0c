import { randomUUID } from "node:crypto";
import { createReadStream } from "node:fs";
import type { Media } from "@/contract/api/media.contract";
import { MEDIA_FILES, mediaUrl } from "@/contract/rules/media-urls";
import type { Platform } from "@/server/platform/platform.interface";
import { found } from "@/server/platform/refusal";
import type { MediaStore } from "./media-store.interface";
import { insertUpload } from "./media.queries";
import { blankPoster, cleanPhoto, narrowPhoto } from "./photos";
import { cleanVideo } from "./videos";

/** A photo's bytes, or the path of its file. */
type PhotoSource = Buffer | string;

export interface MediaLibrary {
  addPhoto(userId: string, photo: PhotoSource): Promise<Media>;
  /** Rewrites the file at `path`. */
  addVideo(userId: string, path: string, poster?: PhotoSource): Promise<Media>;
  /** Stores a photo or a poster at one more width. */
  addSize(id: string, width: number): Promise<void>;
}

export function createMediaLibrary(
  { db, clock }: Platform,
  store: MediaStore,
): MediaLibrary {
  // When a drop opens, everyone asks for the same new size at once.
  const resizing = new Map<string, Promise<void>>();

  async function add(
    userId: string,
    picture: Buffer,
    videoPath?: string,
  ): Promise<Media> {
    const id = randomUUID();
    const type = videoPath ? "video" : "photo";
    const url = mediaUrl(type, id);
    // The row comes first, so that a crash leaves no file that the sweep cannot find.
    await insertUpload(db, { id, url, userId }, clock.now());
    await store.save(id, MEDIA_FILES.photo, picture);
    if (videoPath)
      await store.save(id, MEDIA_FILES.video, createReadStream(videoPath));
    return { type, url };
  }

  async function resize(id: string, width: number): Promise<void> {
    const full = found(await store.read(id, MEDIA_FILES.photo));
    await store.save(id, `${width}.webp`, await narrowPhoto(full, width));
  }

  return {
    addPhoto: async (userId, photo) => add(userId, await cleanPhoto(photo)),
    async addVideo(userId, path, poster) {
      await cleanVideo(path);
      const picture = await (poster ? cleanPhoto(poster) : blankPoster());
      return add(userId, picture, path);
    },
    addSize(id, width) {
      const key = `${id}/${width}`;
      const work =
        resizing.get(key) ??
        resize(id, width).finally(() => resizing.delete(key));
      resizing.set(key, work);
      return work;
    },
  };
}
