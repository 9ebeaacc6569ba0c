import type { ReactNode } from "react";
import { View } from "react-native";
import type { EsimOrder } from "@/contract/api/esims.contract";
import { formatDataSize } from "@/contract/rules/data-size";
import { allowanceMb, formatPlan, isLowOnData } from "@/contract/rules/esim";
import { countryName } from "@/helpers/countries";
import { formatInstant } from "@/contract/rules/dates";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { Notice } from "@/presentation/components/feedback/Notice";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { esimTexts } from "../esims.texts";
import { useEsimStatus } from "../hooks/useEsimStatus";
import { EsimStatusPill } from "./EsimStatusPill";
import { FlagDisc } from "./FlagDisc";

function DataGauge({ esim }: { esim: EsimOrder }): ReactNode {
  const t = useTexts(esimTexts);
  const language = useLanguage();
  const { remainingMb, usageReadAt } = esim;
  if (remainingMb === null || !usageReadAt) return null;
  const percent = Math.min(
    100,
    Math.round((remainingMb * 100) / allowanceMb(esim)),
  );
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <AppText variant="title">
          {t.left(formatDataSize(remainingMb, language))}
        </AppText>
        <AppText variant="caption">
          {t.outOf(formatDataSize(allowanceMb(esim), language))}
        </AppText>
      </View>
      <View
        role="progressbar"
        aria-label={t.remaining}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-line"
      >
        <View
          className={`h-2 rounded-full ${isLowOnData(esim, remainingMb) ? "bg-waiting" : "bg-success"}`}
          style={{ width: `${percent}%` }}
        />
      </View>
      <AppText variant="small">
        {t.readAt(formatInstant(usageReadAt, language))}
      </AppText>
    </View>
  );
}

export function UsageCard({ esim }: { esim: EsimOrder }): ReactNode {
  const t = useTexts(esimTexts);
  const language = useLanguage();
  const status = useEsimStatus(esim);
  const end = esim.expiresAt && formatInstant(esim.expiresAt, language);
  const validity =
    status === "expired"
      ? end && t.expiredOn(end)
      : end
        ? t.validUntil(end)
        : t.validFrom[esim.validFrom];
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <FlagDisc country={esim.country} />
        <View className="flex-1">
          <AppText variant="cardTitle">
            {countryName(esim.country, language)}
          </AppText>
          <AppText variant="caption">{formatPlan(esim, language)}</AppText>
        </View>
        <EsimStatusPill status={status} />
      </View>
      {status === "pending" && <Notice tone="progress" text={t.preparing} />}
      {status !== "expired" && <DataGauge esim={esim} />}
      {validity ? (
        <AppText variant="caption" color="body">
          {validity}
        </AppText>
      ) : null}
    </Card>
  );
}
