import { lazy, Suspense, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { Media } from "@/contract/api/media.contract";
import { Icon } from "@/presentation/components/Icon";
import { useTexts } from "@/presentation/hooks/useTexts";
import { mediaTexts } from "../media.texts";
import { Picture } from "./Picture";

// If the network drops before the deck arrives, the first picture stays.
const SwipeDeck = lazy(() =>
  import("./SwipeDeck").catch(() => ({ default: (): ReactNode => null })),
);

interface Props {
  media: Media[];
  /** What the pictures show, for screen readers. */
  label: string;
  aspectRatio: number;
  /** As for `Picture`, and for the first one only. */
  previewWidth?: number;
  onPlay?(video: Media): void;
}

export function MediaCarousel({
  media,
  label,
  aspectRatio,
  previewWidth,
  onPlay,
}: Props): ReactNode {
  const t = useTexts(mediaTexts);
  const slides = media.map((item, index) => (
    <Picture
      key={item.url}
      url={item.url}
      width={400}
      previewWidth={index === 0 ? previewWidth : undefined}
      label={`${label}, ${index + 1} / ${media.length}`}
      className="flex-1 items-center justify-center"
    >
      {item.type === "video" && onPlay && (
        <Pressable
          role="button"
          aria-label={t.play}
          onPress={() => onPlay(item)}
          className="h-16 w-16 items-center justify-center rounded-full bg-ink/70 active:opacity-70"
        >
          <Icon name="play" size={30} />
        </Pressable>
      )}
    </Picture>
  ));
  const isDeck = slides.length > 1;

  return (
    <View
      className="overflow-hidden rounded-2xl bg-line"
      style={{ aspectRatio }}
    >
      {isDeck ? (
        <>
          <Picture
            url={media[0]?.url}
            width={400}
            previewWidth={previewWidth}
            className="flex-1"
          />
          <Suspense>
            <SwipeDeck key={slides.length} slides={slides} />
          </Suspense>
        </>
      ) : (
        slides
      )}
    </View>
  );
}
