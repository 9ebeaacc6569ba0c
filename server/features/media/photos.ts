import sharp from "sharp";
import { MAX_PHOTO_MEGAPIXELS } from "@/contract/api/media.contract";
import { FULL_PICTURE_SIZE } from "@/contract/rules/media-urls";
import { notAPhoto, tooManyPixels } from "./media.texts";

const FORMATS = ["jpeg", "png", "webp"];

function refuse(): never {
  throw notAPhoto();
}

/** Encoding afresh leaves only pixels: no location, nor anything hidden in the file. */
export async function cleanPhoto(source: Buffer | string): Promise<Buffer> {
  const photo = sharp(source, { limitInputPixels: false, failOn: "error" });
  const { format, width, height } = await photo.metadata().catch(refuse);
  if (!FORMATS.includes(format)) refuse();
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) throw tooManyPixels();
  return photo
    .autoOrient()
    .resize(FULL_PICTURE_SIZE, FULL_PICTURE_SIZE, {
      fit: "inside",
      withoutEnlargement: true,
    })
    .webp({ quality: 86, effort: 1 })
    .toBuffer()
    .catch(refuse);
}

export function narrowPhoto(photo: Buffer, width: number): Promise<Buffer> {
  return sharp(photo)
    .resize({ width, withoutEnlargement: true })
    .webp({ quality: 76 })
    .toBuffer();
}

/** For a video that came with no poster. */
export function blankPoster(): Promise<Buffer> {
  return sharp({
    create: { width: 16, height: 9, channels: 3, background: "black" },
  })
    .webp()
    .toBuffer();
}
