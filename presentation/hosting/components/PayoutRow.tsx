import type { ReactNode } from "react";
import { View } from "react-native";
import type { Payout } from "@/contract/api/payouts.contract";
import { formatInstant } from "@/contract/rules/dates";
import { formatXof } from "@/contract/rules/money";
import { retryPayout } from "@/core/hosting/hosting.actions";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { commonTexts } from "@/presentation/components/common.texts";
import { Pill } from "@/presentation/components/Pill";
import { RowCard } from "@/presentation/components/RowCard";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { payoutTexts } from "../payouts.texts";

const TONES = {
  scheduled: "waiting",
  underWay: "progress",
  sent: "success",
  failed: "failure",
} as const;

export function PayoutRow({ payout }: { payout: Payout }): ReactNode {
  const t = useTexts(payoutTexts);
  const common = useTexts(commonTexts);
  const language = useLanguage();
  const retry = useWrite(retryPayout);
  const stage = payout.underWay ? "underWay" : payout.status;

  return (
    <Card className="">
      <RowCard
        title={payout.title}
        detail={formatInstant(payout.sentAt ?? payout.dueAt, language, "date")}
        trailing={
          <>
            <AppText variant="strong">
              {formatXof(payout.amount, language)}
            </AppText>
            <Pill label={t.statuses[stage]} tone={TONES[stage]} />
          </>
        }
      />
      {payout.failure && (
        <View className="gap-3 px-3 pb-3">
          <AppText variant="caption" color="failure">
            {t.failures[payout.failure]}
          </AppText>
          <WriteButton
            write={retry}
            variant="secondary"
            compact
            label={common.retry}
            onPress={() => retry.run({ id: payout.id })}
          />
        </View>
      )}
    </Card>
  );
}
