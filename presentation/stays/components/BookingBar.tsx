import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { RULES_NOT_ACCEPTED, type Stay } from "@/contract/api/stays.contract";
import { formatXof } from "@/contract/rules/money";
import type { TripPlan } from "@/core/stays/search-criteria";
import { reserveStay } from "@/core/stays/stays.actions";
import { useReserve } from "@/presentation/checkout/hooks/useReserve";
import { Button } from "@/presentation/components/Button";
import { Notice } from "@/presentation/components/feedback/Notice";
import { ChoiceRow } from "@/presentation/components/forms/ChoiceRow";
import { Sheet } from "@/presentation/components/layout/Sheet";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { listingTexts } from "../stays.texts";
import { HouseRules } from "./HouseRules";

export function BookingBar({
  stay,
  plan,
  total,
}: {
  stay: Stay;
  plan: TripPlan;
  total: number;
}): ReactNode {
  const t = useTexts(listingTexts);
  const language = useLanguage();
  const [tick, setTick] = useState<"off" | "on" | "missed">("off");
  const [isReading, setIsReading] = useState(false);
  const reserve = useReserve("stay", reserveStay);
  const rulesAccepted = tick === "on";

  return (
    <>
      {tick === "missed" && (
        <Notice tone="failure" text={RULES_NOT_ACCEPTED[language]} />
      )}
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <ChoiceRow
            role="checkbox"
            label={t.acceptRules}
            checked={rulesAccepted}
            onPress={() => setTick(rulesAccepted ? "off" : "on")}
          />
        </View>
        <Button
          variant="link"
          compact
          label={t.readRules}
          onPress={() => setIsReading(true)}
        />
      </View>
      <WriteButton
        write={reserve}
        label={t.book(formatXof(total, language))}
        onPress={() =>
          rulesAccepted
            ? reserve.run({ propertyId: stay.id, ...plan, rulesAccepted })
            : setTick("missed")
        }
      />
      {isReading && (
        <Sheet title={t.rules} onClose={() => setIsReading(false)}>
          <HouseRules rules={stay.rules} />
        </Sheet>
      )}
    </>
  );
}
