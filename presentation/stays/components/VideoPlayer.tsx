import { useVideoPlayer, VideoView } from "expo-video";
import { useEffect, type ReactNode } from "react";

export default function VideoPlayer({ url }: { url: string }): ReactNode {
  const player = useVideoPlayer(url);
  // In a browser, the player can start only once its view is mounted.
  useEffect(() => player.play(), [player]);
  return (
    <VideoView
      player={player}
      playsInline
      style={{ width: "100%", height: "100%" }}
    />
  );
}
