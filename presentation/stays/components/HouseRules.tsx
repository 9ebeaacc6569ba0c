import type { ReactNode } from "react";
import { CHECK_IN_TIME, CHECK_OUT_TIME } from "@/contract/rules/nights";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { useTexts } from "@/presentation/hooks/useTexts";
import { listingTexts } from "../stays.texts";

export function HouseRules({ rules }: { rules: string }): ReactNode {
  return (
    <Card>
      <AppText variant="label">
        {useTexts(listingTexts).hours(CHECK_IN_TIME, CHECK_OUT_TIME)}
      </AppText>
      <AppText>{rules}</AppText>
    </Card>
  );
}
