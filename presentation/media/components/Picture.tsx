import { Image } from "expo-image";
import type { ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { pictureUrl } from "@/contract/rules/media-urls";
import { mediaAddress } from "@/core/media/media.actions";
import { Icon } from "@/presentation/components/Icon";

/** Denser pictures look no sharper in the hand, and cost twice the data. */
const MAX_DENSITY = 2;

interface Props {
  /** A photo's or a video's `url`. A video shows its poster. */
  url: string | null | undefined;
  /** About how wide it is drawn, in points. This picks the file; `className` sets the box. */
  width: number;
  /** The width at which the screen before drew it: that file shows until the sharper one arrives. */
  previewWidth?: number;
  className: string;
  /** Leave out when the text beside it says the same. */
  label?: string;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export function Picture({
  url,
  width,
  previewWidth,
  className,
  label = "",
  children,
}: Props): ReactNode {
  const density = Math.min(PixelRatio.get(), MAX_DENSITY);
  const renderAt = (points: number | undefined, alt: string): ReactNode =>
    url && points ? (
      <Image
        source={mediaAddress(pictureUrl(url, points * density))}
        recyclingKey={url}
        accessible={alt !== ""}
        accessibilityLabel={alt}
        cachePolicy="memory-disk"
        draggable={false}
        style={StyleSheet.absoluteFill}
      />
    ) : null;
  return (
    <View className={`overflow-hidden bg-line ${className}`}>
      <View className="absolute inset-0 items-center justify-center">
        <Icon name="image-outline" color="muted" />
      </View>
      {renderAt(previewWidth, "")}
      {renderAt(width, label)}
      {children}
    </View>
  );
}
