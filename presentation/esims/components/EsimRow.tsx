import { router } from "expo-router";
import type { ReactNode } from "react";
import type { EsimOrder } from "@/contract/api/esims.contract";
import { formatDataSize } from "@/contract/rules/data-size";
import { formatPlan } from "@/contract/rules/esim";
import { productRoute } from "@/contract/rules/routes";
import { countryName } from "@/helpers/countries";
import { RowCard } from "@/presentation/components/RowCard";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { esimTexts } from "../esims.texts";
import { useEsimStatus } from "../hooks/useEsimStatus";
import { EsimStatusPill } from "./EsimStatusPill";
import { FlagDisc } from "./FlagDisc";

export function EsimRow({ esim }: { esim: EsimOrder }): ReactNode {
  const t = useTexts(esimTexts);
  const language = useLanguage();
  const status = useEsimStatus(esim);
  return (
    <RowCard
      leading={<FlagDisc country={esim.country} />}
      title={`eSIM ${countryName(esim.country, language)}`}
      detail={
        status === "installed"
          ? t.left(formatDataSize(esim.remainingMb ?? 0, language))
          : formatPlan(esim, language)
      }
      onPress={() => router.push(productRoute("esim", esim.id))}
    >
      <EsimStatusPill status={status} />
    </RowCard>
  );
}
