import express, { type Router } from "express";
import {
  MAX_PHOTO_MB,
  MAX_VIDEO_MB,
  mediaEndpoints,
} from "@/contract/api/media.contract";
import {
  MEDIA_FILES,
  mediaIdOf,
  PICTURE_WIDTHS,
} from "@/contract/rules/media-urls";
import { enqueueClaimed, handleJob, type Job } from "@/server/platform/jobs";
import type { Feature, Platform } from "@/server/platform/platform.interface";
import { createRateLimit } from "@/server/platform/rate-limit";
import { found, notFound } from "@/server/platform/refusal";
import { route } from "@/server/platform/route";
import type { MediaStore } from "./media-store.interface";
import { deleteDiscarded, discardMediaOf } from "./media.queries";
import { createMediaLibrary, type MediaLibrary } from "./media.service";
import { receiveFiles } from "./uploads";

const removeFilesJob: Job<{ id: string }> = { name: "media_remove_files" };

/** Open to anyone who holds the address, which cannot be guessed. */
function serveFiles(library: MediaLibrary, store: MediaStore): Router {
  return express.Router().get("/media/:id/:name", async (request, response) => {
    const id = found(mediaIdOf(request.path));
    const { name } = request.params;
    const width = PICTURE_WIDTHS.find((size) => name === `${size}.webp`);
    if (!width && name !== MEDIA_FILES.video) throw notFound();

    response.setHeader("Cross-Origin-Resource-Policy", "cross-origin");
    if (await store.send(id, name, response)) return;
    await library.addSize(id, found(width));
    if (!(await store.send(id, name, response))) throw notFound();
  });
}

export function mediaFeature(platform: Platform, store: MediaStore): Feature {
  const library = createMediaLibrary(platform, store);
  const perMinutes = 24 * 60;
  const photos = createRateLimit(platform, "photos", {
    times: 300,
    perMinutes,
  });
  const videos = createRateLimit(platform, "videos", { times: 30, perMinutes });

  return {
    routes: [
      route(mediaEndpoints.uploadPhoto, async (call) => {
        await photos.spend(call.user.id);
        return receiveFiles(call, MAX_PHOTO_MB, (file) =>
          library.addPhoto(call.user.id, file),
        );
      }),
      route(mediaEndpoints.uploadVideo, async (call) => {
        await videos.spend(call.user.id);
        return receiveFiles(call, MAX_VIDEO_MB, (file, poster) =>
          library.addVideo(call.user.id, file, poster),
        );
      }),
    ],
    pages: serveFiles(library, store),
    jobs: [handleJob(removeFilesJob, ({ id }) => store.remove(id))],
    sweeps: [
      {
        name: "discarded media",
        everySeconds: 600,
        run: () => enqueueClaimed(platform.db, removeFilesJob, deleteDiscarded),
      },
    ],
    account: { erase: discardMediaOf },
  };
}
