/** A stored photo fits in a square of this many pixels. */
export const FULL_PICTURE_SIZE = 1600;
export const PICTURE_WIDTHS = [160, 360, 540, 800, 1080, FULL_PICTURE_SIZE];

export const MEDIA_FILES = {
  photo: `${FULL_PICTURE_SIZE}.webp`,
  video: "video.mp4",
};
type MediaType = keyof typeof MEDIA_FILES;

const MEDIA_FOLDER = /^\/media\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\//;

export function mediaUrl(type: MediaType, id: string): string {
  return `/media/${id}/${MEDIA_FILES[type]}`;
}

export function mediaIdOf(url: string): string | undefined {
  return MEDIA_FOLDER.exec(url)?.[1];
}

export function isMediaUrl(type: MediaType, url: string): boolean {
  const id = mediaIdOf(url);
  return id !== undefined && url === mediaUrl(type, id);
}

/** A photo, or a video's poster, in the smallest size that is at least `pixels` wide. */
export function pictureUrl(url: string, pixels: number): string {
  const width =
    PICTURE_WIDTHS.find((candidate) => candidate >= pixels) ??
    FULL_PICTURE_SIZE;
  return url.replace(/[^/]+$/, `${width}.webp`);
}
