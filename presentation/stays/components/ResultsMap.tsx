import { Suspense, useState, type ReactNode } from "react";
import { View } from "react-native";
import type { StayResult } from "@/contract/api/stays.contract";
import { formatNumber, formatXof } from "@/contract/rules/money";
import { stayWords } from "@/contract/rules/stay-words";
import { formatPlace } from "@/contract/rules/towns";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { RowCard } from "@/presentation/components/RowCard";
import { useDeviceServices } from "@/presentation/hooks/useDeviceServices";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { searchTexts } from "../stays.texts";
import { HomeThumbnail } from "./HomeThumbnail";

interface Props {
  stays: StayResult[];
  nights: number;
  onOpen(id: string): void;
  /** Absent once every result is shown. */
  onMore?(): void;
}

export function ResultsMap({
  stays,
  nights,
  onOpen,
  onMore,
}: Props): ReactNode {
  const t = useTexts(searchTexts);
  const words = useTexts(stayWords);
  const language = useLanguage();
  const { MapView } = useDeviceServices();
  const [selectedId, setSelectedId] = useState<string>();
  const selected = stays.find(({ id }) => id === selectedId) ?? stays[0];
  if (!MapView || !selected) return null;

  const pins = stays.map(({ id, lat, lng, title, total }) => ({
    id,
    lat,
    lng,
    label: formatNumber(total, language),
    name: `${formatXof(total, language)}, ${title}`,
  }));
  return (
    <>
      <View className="flex-1 items-center overflow-hidden rounded-2xl bg-card pt-2">
        <Suspense>
          <MapView
            pins={pins}
            selectedId={selected.id}
            onPressPin={setSelectedId}
          />
        </Suspense>
        {onMore && (
          <Button
            variant="secondary"
            compact
            label={t.showMore}
            onPress={onMore}
          />
        )}
      </View>
      <RowCard
        leading={<HomeThumbnail url={selected.media[0]?.url} />}
        title={selected.title}
        detail={formatPlace(selected)}
        onPress={() => onOpen(selected.id)}
      >
        <AppText variant="label">{`${formatXof(selected.total, language)} · ${words.nightCount(nights)}`}</AppText>
      </RowCard>
    </>
  );
}
