import type { ReactNode } from "react";
import { View } from "react-native";
import type { FlightOffer } from "@/contract/api/flights.contract";
import { journeysOf } from "@/contract/rules/itinerary";
import { formatAsEuros, formatXof } from "@/contract/rules/money";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { Icon } from "@/presentation/components/Icon";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { airlinesOf } from "../flight-wording";
import { flightTexts } from "../flights.texts";
import { JourneyLine } from "./JourneyLine";

interface Props {
  offer: FlightOffer;
  onPress?(): void;
}

export function OfferCard({
  offer: { segments, bags, total },
  onPress,
}: Props): ReactNode {
  const t = useTexts(flightTexts);
  const language = useLanguage();
  return (
    <Card onPress={onPress}>
      <AppText variant="strong">{airlinesOf(segments)}</AppText>
      {journeysOf(segments).map((journey) => (
        <JourneyLine key={journey.direction} journey={journey} />
      ))}
      <View className="flex-row items-center gap-2 border-t border-line pt-3">
        <Icon name="briefcase-outline" color="muted" size={16} />
        <AppText variant="caption" className="flex-1">
          {t.checkedBags(bags.checked, bags.checkedKg)}
        </AppText>
        <View className="items-end">
          <AppText variant="cardTitle" color="accent">
            {formatXof(total, language)}
          </AppText>
          <AppText variant="small">{formatAsEuros(total, language)}</AppText>
        </View>
      </View>
    </Card>
  );
}
