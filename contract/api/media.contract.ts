import { z } from "zod";
import { defineEndpoints, noInput } from "../endpoint";
import { problem } from "../field-messages";
import { isMediaUrl } from "../rules/media-urls";

export const MAX_PHOTO_MB = 15;
export const MAX_PHOTO_MEGAPIXELS = 64;
export const MAX_VIDEO_MB = 100;

export const mediaSchema = z.object({
  type: z.enum(["photo", "video"]),
  /** A path on the server. `pictureUrl` gives a photo's smaller sizes, and a video's poster. */
  url: z.string(),
});
export type Media = z.infer<typeof mediaSchema>;

/** What the upload endpoints gave, in the order of display. */
export function mediaListField(min: number, max: number): z.ZodType<Media[]> {
  return z
    .array(mediaSchema)
    .min(min)
    .max(max)
    .refine(
      (list) => list.every(({ type, url }) => isMediaUrl(type, url)),
      problem({
        fr: "Un fichier n’est pas encore envoyé. Attendez la fin de l’envoi, ou retirez-le.",
        en: "A file is not uploaded yet. Wait for it, or remove it.",
      }),
    );
}

export const mediaEndpoints = defineEndpoints({
  uploadPhoto: {
    method: "POST",
    path: "/media/photos",
    access: "user",
    upload: { parts: ["file"] },
    summary: "Upload a JPEG, PNG or WebP photo",
    input: noInput,
    output: mediaSchema,
  },
  uploadVideo: {
    method: "POST",
    path: "/media/videos",
    access: "user",
    upload: { parts: ["file", "poster"] },
    summary: "Upload an MP4 or MOV video, with an optional `poster` photo",
    input: noInput,
    output: mediaSchema,
  },
});
