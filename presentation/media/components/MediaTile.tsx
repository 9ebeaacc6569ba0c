import type { ReactNode } from "react";
import { Image, Pressable, StyleSheet, View } from "react-native";
import type { Media } from "@/contract/api/media.contract";
import { AppText } from "@/presentation/components/AppText";
import { Icon } from "@/presentation/components/Icon";
import { useTexts } from "@/presentation/hooks/useTexts";
import type { Upload } from "../hooks/useUploads";
import { mediaTexts } from "../media.texts";
import { Picture } from "./Picture";

export const TILE = "h-24 w-24 rounded-xl";
const VEIL = "absolute inset-0 items-center justify-center bg-ink/70";

function UploadVeil({
  name,
  upload,
}: {
  name: string;
  upload: Upload;
}): ReactNode {
  const t = useTexts(mediaTexts);
  const percent = Math.round(upload.progress * 100);
  return upload.error ? (
    <Pressable
      role="button"
      aria-label={t.sendAgain(name)}
      onPress={upload.retry}
      className={`${VEIL} active:opacity-70`}
    >
      <Icon name="refresh" color="failure" size={30} />
    </Pressable>
  ) : (
    <View
      role="progressbar"
      aria-label={t.sending(name)}
      aria-valuenow={percent}
      className={VEIL}
    >
      <AppText variant="label">{`${percent} %`}</AppText>
      <View
        className="absolute bottom-0 left-0 h-1 bg-accent"
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}

interface Props {
  item: Media;
  index: number;
  /** Set until the file is on the server. */
  upload: Upload | undefined;
  onMakeCover(): void;
  onRemove(): void;
}

export function MediaTile({
  item,
  index,
  upload,
  onMakeCover,
  onRemove,
}: Props): ReactNode {
  const t = useTexts(mediaTexts);
  const name = `${t.kinds[item.type]} ${index + 1}`;
  return (
    <Picture url={upload ? undefined : item.url} width={80} className={TILE}>
      {upload && item.type === "photo" && (
        <Image
          source={{ uri: item.url }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
      {upload ? (
        <UploadVeil name={name} upload={upload} />
      ) : (
        <Pressable
          role="button"
          aria-label={t.makeCover(name)}
          disabled={index === 0}
          onPress={onMakeCover}
          className="flex-1 justify-end active:opacity-70"
        >
          {(index === 0 || item.type === "video") && (
            <AppText
              variant="small"
              color="main"
              className="bg-ink/70 py-1 text-center"
            >
              {item.type === "video" ? t.kinds.video : t.cover}
            </AppText>
          )}
        </Pressable>
      )}
      <Pressable
        role="button"
        aria-label={t.remove(name)}
        onPress={onRemove}
        className="absolute right-0 top-0 h-11 w-11 items-end p-1 active:opacity-70"
      >
        <View className="rounded-full bg-ink/70 p-1">
          <Icon name="close" size={16} />
        </View>
      </Pressable>
    </Picture>
  );
}
