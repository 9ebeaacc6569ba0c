import type { ReactNode } from "react";
import { View } from "react-native";
import { PAYMENT_METHOD_NAMES } from "@/contract/api/payments.contract";
import type { Transfer } from "@/contract/api/transfers.contract";
import { formatXof } from "@/contract/rules/money";
import { claimTransfer } from "@/core/desk/desk.actions";
import { formatInstant } from "@/contract/rules/dates";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { ConfirmButton } from "@/presentation/components/ConfirmButton";
import { Notice } from "@/presentation/components/feedback/Notice";
import { IconButton } from "@/presentation/components/IconButton";
import { Pill } from "@/presentation/components/Pill";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { deskTexts } from "../desk.texts";
import { fileTexts } from "../purchase-file.texts";
import { transferTexts } from "../transfers.texts";
import { SentTransferForm } from "./SentTransferForm";

function ClaimControl({ id, claim, claimedBy }: Transfer): ReactNode {
  const t = useTexts(transferTexts);
  const write = useWrite(claimTransfer);

  if (claim === "free")
    return (
      <WriteButton
        write={write}
        variant="secondary"
        compact
        label={t.claim}
        onPress={() => write.run({ id })}
      />
    );
  if (claim === "taken")
    return <Pill tone="progress" label={t.takenBy(claimedBy ?? "")} />;
  return (
    <ConfirmButton
      variant="secondary"
      title={t.takeOver}
      detail={t.takeOverDetail}
      label={t.takeOver}
      action={() => claimTransfer({ id, takeOver: true })}
    />
  );
}

interface Props {
  transfer: Transfer;
  onOpenPurchase?(id: string): void;
}

export function TransferCard({ transfer, onOpenPurchase }: Props): ReactNode {
  const t = useTexts(transferTexts);
  const language = useLanguage();
  const { kind, purchaseId, method, name, destination } = transfer;
  const way = method
    ? `${t.kinds[kind]} · ${PAYMENT_METHOD_NAMES[method][language]}`
    : t.kinds[kind];

  return (
    <Card>
      <View className="flex-row items-start">
        <View className="flex-1">
          <AppText variant="section">
            {formatXof(transfer.amount, language)}
          </AppText>
          <AppText>{name || deskTexts[language].deletedAccount}</AppText>
          <AppText variant="caption">{`${way} · ${formatInstant(transfer.createdAt, language, "dayMonth")}`}</AppText>
        </View>
        {onOpenPurchase && purchaseId && (
          <IconButton
            icon="folder-open-outline"
            color="accent"
            label={fileTexts[language].title}
            onPress={() => onOpenPurchase(purchaseId)}
          />
        )}
      </View>
      {transfer.isSuspended && <Notice tone="waiting" text={t.suspended} />}
      {destination ? (
        <SentTransferForm {...transfer} destination={destination} />
      ) : (
        <ClaimControl {...transfer} />
      )}
    </Card>
  );
}
