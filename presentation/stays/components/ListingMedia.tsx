import { lazy, Suspense, useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { Media } from "@/contract/api/media.contract";
import type { Property } from "@/contract/api/properties.contract";
import { mediaAddress } from "@/core/media/media.actions";
import { AppText } from "@/presentation/components/AppText";
import { commonTexts } from "@/presentation/components/common.texts";
import { EmptyState } from "@/presentation/components/feedback/EmptyState";
import { Spinner } from "@/presentation/components/feedback/Spinner";
import { Icon, type IconName } from "@/presentation/components/Icon";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { useIsOnline } from "@/presentation/hooks/useIsOnline";
import { useTexts } from "@/presentation/hooks/useTexts";
import { MediaCarousel } from "@/presentation/media/components/MediaCarousel";
import { Picture } from "@/presentation/media/components/Picture";
import { listingTexts } from "../stays.texts";

function NotLoaded(): ReactNode {
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={useTexts(commonTexts).needsNetwork}
    />
  );
}

const VIEWERS = {
  video: lazy(() =>
    import("./VideoPlayer").catch(() => ({ default: NotLoaded })),
  ),
  tour: lazy(() => import("./TourView").catch(() => ({ default: NotLoaded }))),
};

interface TeaserProps {
  icon: IconName;
  label: string;
  picture: Media | undefined;
  onPress(): void;
}

function Teaser({ icon, label, picture, onPress }: TeaserProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Pressable
      role="button"
      disabled={!isOnline}
      onPress={() => onPress()}
      className={`flex-1 active:opacity-70 ${isOnline ? "" : "opacity-50"}`}
    >
      <Picture url={picture?.url} width={160} className="rounded-2xl">
        <View className="min-h-20 items-center justify-center gap-1 bg-ink/60 p-2">
          <Icon name={icon} />
          <AppText variant="label">{label}</AppText>
        </View>
      </Picture>
    </Pressable>
  );
}

/** The video and the tour cost data, so nothing of them loads before a tap. `children` follow the photos. */
export function ListingMedia({
  property: { title, media, tourUrl },
  children,
}: {
  property: Property;
  children: ReactNode;
}): ReactNode {
  const t = useTexts(listingTexts);
  const [shown, setShown] = useState<{
    kind: keyof typeof VIEWERS;
    url: string;
  }>();
  const Viewer = shown && VIEWERS[shown.kind];
  const video = media.find(({ type }) => type === "video");
  const play = ({ url }: Media): void =>
    setShown({ kind: "video", url: mediaAddress(url) });

  return (
    <>
      <MediaCarousel
        media={media}
        label={title}
        aspectRatio={3 / 2}
        onPlay={play}
      />
      {children}
      {(video ?? tourUrl) ? (
        <View className="flex-row gap-3">
          {video && (
            <Teaser
              icon="play-circle"
              label={t.video}
              picture={video}
              onPress={() => play(video)}
            />
          )}
          {tourUrl ? (
            <Teaser
              icon="scan"
              label={t.tour}
              picture={media[1] ?? media[0]}
              onPress={() => setShown({ kind: "tour", url: tourUrl })}
            />
          ) : null}
        </View>
      ) : null}
      {Viewer && (
        <Sheet tall title={t[shown.kind]} onClose={() => setShown(undefined)}>
          <View className="flex-1 justify-center bg-ink">
            <Suspense fallback={<Spinner size="large" />}>
              <Viewer url={shown.url} title={t[shown.kind]} />
            </Suspense>
          </View>
        </Sheet>
      )}
    </>
  );
}
