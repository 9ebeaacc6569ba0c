import { mediaEndpoints, type Media } from "@/contract/api/media.contract";
import type { PickedMedia } from "@/helpers/adapters/media-picker.adapter";
import { SERVER_URL } from "../api/address";
import { sendSignedRequest } from "../api/http-client";

const UPLOADS = {
  photo: { endpoint: mediaEndpoints.uploadPhoto, minutes: 3 },
  video: { endpoint: mediaEndpoints.uploadVideo, minutes: 30 },
};

/** Where a player or an image finds a file that the API named. */
export const mediaAddress = (url: string): string => `${SERVER_URL}${url}`;

export async function uploadMedia(
  picked: PickedMedia,
  signal: AbortSignal,
  onProgress: (share: number) => void,
): Promise<Media> {
  const { endpoint, minutes } = UPLOADS[picked.type];
  return sendSignedRequest({
    method: endpoint.method,
    url: endpoint.path,
    headers: { "Content-Type": "multipart/form-data" },
    data: await picked.toForm(),
    timeout: minutes * 60_000,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
