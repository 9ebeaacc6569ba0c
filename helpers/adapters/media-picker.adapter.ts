import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchImageLibraryAsync,
  VideoExportPreset,
  type ImagePickerAsset,
} from "expo-image-picker";
import type { Media } from "@/contract/api/media.contract";
import { FULL_PICTURE_SIZE } from "@/contract/rules/media-urls";
import { captureFrame, toFormPart } from "./local-file.adapter";

/** A file on the phone, whose `url` is its local address. */
export interface PickedMedia extends Media {
  bytes: number;
  /** The body of its upload. */
  toForm(): Promise<FormData>;
}

/** Also turns HEIC, which the server cannot read, into JPEG. */
async function shrink({
  uri,
  width,
  height,
}: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > FULL_PICTURE_SIZE)
    context.resize({
      [width > height ? "width" : "height"]: FULL_PICTURE_SIZE,
    });
  const image = await context.renderAsync();
  const saved = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.85,
  });
  context.release();
  image.release();
  return saved.uri;
}

async function toForm(asset: ImagePickerAsset): Promise<FormData> {
  const form = new FormData();
  if (asset.type === "video") {
    // A video that this device cannot draw may still play on others.
    const poster = await captureFrame(asset.uri).catch(() => undefined);
    if (poster) form.append("poster", await toFormPart(poster, "image/jpeg"));
    form.append("file", await toFormPart(asset.uri, "video/mp4"));
  } else {
    form.append("file", await toFormPart(await shrink(asset), "image/jpeg"));
  }
  return form;
}

export async function pickMedia(
  limit: number,
  withVideos: boolean,
): Promise<PickedMedia[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: withVideos ? ["images", "videos"] : ["images"],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: limit,
    // An iPhone films in HEVC, which many Android phones cannot play.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
  return (assets ?? []).map((asset) => ({
    type: asset.type === "video" ? "video" : "photo",
    url: asset.uri,
    bytes: asset.fileSize ?? 0,
    toForm: () => toForm(asset),
  }));
}
