export async function toFormPart(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export async function captureFrame(videoUri: string): Promise<string> {
  const video = document.createElement("video");
  await new Promise((onseeked, onerror) =>
    Object.assign(video, {
      onseeked,
      onerror,
      muted: true,
      preload: "auto",
      src: videoUri,
      currentTime: 0.1,
    }),
  );
  const canvas = Object.assign(document.createElement("canvas"), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext("2d")?.drawImage(video, 0, 0);
  return canvas.toDataURL("image/jpeg", 0.7);
}
