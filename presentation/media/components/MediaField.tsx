import { useEffect, useRef, useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Pressable, View } from "react-native";
import { MAX_VIDEO_MB, type Media } from "@/contract/api/media.contract";
import { RefusalError } from "@/core/api/api-error";
import { AppText } from "@/presentation/components/AppText";
import {
  FieldFrame,
  type FieldBinding,
} from "@/presentation/components/forms/FieldFrame";
import { Icon } from "@/presentation/components/Icon";
import { useIsOnline } from "@/presentation/hooks/useIsOnline";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useUploads } from "../hooks/useUploads";
import { mediaTexts } from "../media.texts";
import { MediaTile, TILE } from "./MediaTile";

interface Props<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output
> {
  max: number;
  withVideos?: boolean;
}

/** Edits a `mediaListField`. A file keeps its local address until it is uploaded, so the form cannot leave without it. */
export function MediaField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  max,
  withVideos = false,
}: Props<Values, Output>): ReactNode {
  const t = useTexts(mediaTexts);
  const isOnline = useIsOnline();
  const { field, fieldState } = useController({ control, name });
  const [pickProblem, setPickProblem] = useState<string>();
  const items: Media[] = field.value;

  // Uploads end long after the render that started them.
  const latest = useRef(items);
  useEffect(() => void (latest.current = items), [items]);
  function change(edit: (list: Media[]) => Media[]): void {
    latest.current = edit(latest.current);
    field.onChange(latest.current);
  }
  const { uploads, start } = useUploads((localUrl, stored) =>
    change((list) =>
      list.map((item) => (item.url === localUrl ? stored : item)),
    ),
  );

  async function add(): Promise<void> {
    const { pickMedia } =
      await import("@/helpers/adapters/media-picker.adapter");
    const room = max - items.length;
    const picked = await pickMedia(room, withVideos);
    const light = picked.filter(
      ({ type, bytes }) => type === "photo" || bytes <= MAX_VIDEO_MB * 2 ** 20,
    );
    if (light.length < picked.length) setPickProblem(t.videoTooLarge);
    else setPickProblem(light.length > room ? t.tooMany(max) : undefined);
    const added = light.slice(0, room);
    added.forEach(start);
    change((list) => [
      ...list,
      ...added.map(({ type, url }) => ({ type, url })),
    ]);
  }

  const without = ({ url }: Media, list: Media[]): Media[] =>
    list.filter((other) => other.url !== url);
  const failure = items.map(({ url }) => uploads[url]?.error).find(Boolean);
  const failureText =
    failure instanceof RefusalError ? failure.message : failure && t.sendFailed;

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={failureText ?? pickProblem ?? fieldState.error?.message}
    >
      <View className="flex-row flex-wrap gap-2">
        {items.map((item, index) => (
          <MediaTile
            key={item.url}
            item={item}
            index={index}
            upload={uploads[item.url]}
            onMakeCover={() => change((list) => [item, ...without(item, list)])}
            onRemove={() => {
              uploads[item.url]?.cancel();
              setPickProblem(undefined);
              change((list) => without(item, list));
            }}
          />
        ))}
        {items.length < max && (
          <Pressable
            role="button"
            aria-label={withVideos ? t.addPhotosOrVideos : t.addPhotos}
            disabled={!isOnline}
            onPress={() => add().catch(() => setPickProblem(t.unreadable))}
            className={`${TILE} items-center justify-center gap-1 border-2 border-dashed border-line active:opacity-70 ${isOnline ? "" : "opacity-50"}`}
          >
            <Icon name="images-outline" color="accent" />
            <AppText variant="small" color="accent">
              {t.add}
            </AppText>
          </Pressable>
        )}
      </View>
    </FieldFrame>
  );
}
