import { router } from "expo-router";
import type { ReactNode } from "react";
import type { EsimOrder } from "@/contract/api/esims.contract";
import { AppText } from "@/presentation/components/AppText";
import { MenuRow } from "@/presentation/components/MenuRow";
import { useTexts } from "@/presentation/hooks/useTexts";
import { PurchaseMenu } from "@/presentation/receipts/components/PurchaseMenu";
import { esimTexts } from "../esims.texts";
import { useEsimStatus } from "../hooks/useEsimStatus";
import { ActivationCard } from "./ActivationCard";
import { InstallGuide } from "./InstallGuide";
import { UsageCard } from "./UsageCard";

export function EsimDetails({ esim }: { esim: EsimOrder }): ReactNode {
  const t = useTexts(esimTexts);
  const status = useEsimStatus(esim);
  return (
    <>
      <UsageCard esim={esim} />
      <ActivationCard esim={esim} />
      {(status === "issued" || status === "installed") && <InstallGuide />}
      <PurchaseMenu id={esim.id}>
        <MenuRow
          icon="add-circle"
          label={t.buyAgain}
          onPress={() => router.push(`/esims/store/${esim.country}`)}
        />
      </PurchaseMenu>
      {esim.iccid ? (
        <AppText
          variant="caption"
          className="text-center"
          selectable
        >{`ICCID ${esim.iccid}`}</AppText>
      ) : null}
    </>
  );
}
