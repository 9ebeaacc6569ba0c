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
  className: string;
  /** Leave out when the text beside it says the same. */
  label?: string;
  /** Drawn over the picture. */
  children?: ReactNode;
}

export function Picture({
  url,
  width,
  className,
  label = "",
  children,
}: Props): ReactNode {
  const pixels = width * Math.min(PixelRatio.get(), MAX_DENSITY);
  return (
    <View className={`overflow-hidden bg-line ${className}`}>
      <View className="absolute inset-0 items-center justify-center">
        <Icon name="image-outline" color="muted" />
      </View>
      {url ? (
        <Image
          source={mediaAddress(pictureUrl(url, pixels))}
          recyclingKey={url}
          accessible={label !== ""}
          accessibilityLabel={label}
          cachePolicy="memory-disk"
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </View>
  );
}
