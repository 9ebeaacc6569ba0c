import type { ReactNode } from "react";
import { View } from "react-native";
import type { StayResult } from "@/contract/api/stays.contract";
import { formatXof } from "@/contract/rules/money";
import { stayWords } from "@/contract/rules/stay-words";
import { formatPlace } from "@/contract/rules/towns";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { Icon } from "@/presentation/components/Icon";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { Picture } from "@/presentation/media/components/Picture";
import { PriceBadge } from "@/presentation/media/components/PriceBadge";
import { searchTexts } from "../stays.texts";

interface Props {
  stay: StayResult;
  nights: number;
  onPress(): void;
}

export function StayCard({ stay, nights, onPress }: Props): ReactNode {
  const t = useTexts(searchTexts);
  const words = useTexts(stayWords);
  const language = useLanguage();
  const facts = [formatPlace(stay), words.guestCount(stay.capacity)];
  if (stay.distanceKm !== null) facts.push(t.distance(stay.distanceKm));
  const averageNight = Math.round((stay.total - stay.fee) / nights);

  // Reversed, so that a screen reader starts with the title.
  return (
    <Card onPress={onPress} className="mb-1 flex-col-reverse">
      <View className="gap-0.5 px-4 py-3">
        <AppText variant="cardTitle" numberOfLines={2}>
          {stay.title}
        </AppText>
        <AppText variant="caption">{facts.join(" · ")}</AppText>
        <View className="flex-row flex-wrap items-baseline gap-x-1.5 pt-1">
          <AppText variant="strong">{formatXof(stay.total, language)}</AppText>
          <AppText variant="caption">
            {t.totalFor(words.nightCount(nights))}
          </AppText>
        </View>
      </View>
      <Picture url={stay.media[0]?.url} width={400} className="h-52">
        <PriceBadge label={t.perNight(formatXof(averageNight, language))} />
        <View className="absolute bottom-2.5 right-2.5 flex-row items-center gap-1 rounded-full bg-page px-2.5 py-1">
          <Icon name="shield-checkmark" color="success" size={14} />
          <AppText variant="small" color="main">
            {t.verified}
          </AppText>
        </View>
      </Picture>
    </Card>
  );
}
