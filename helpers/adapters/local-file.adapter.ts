import { getThumbnailAsync } from "expo-video-thumbnails";

/** React Native streams a form's file from disk, given its address. */
export async function toFormPart(uri: string, type: string): Promise<Blob> {
  return { uri, type, name: "upload" } as unknown as Blob;
}

/** Gives the address of a picture from the video's start. */
export async function captureFrame(videoUri: string): Promise<string> {
  return (await getThumbnailAsync(videoUri, { quality: 0.7 })).uri;
}
