import { useState, type ReactNode } from "react";
import type { PurchaseFile } from "@/contract/api/desk.contract";
import { formatXof } from "@/contract/rules/money";
import { refundPurchase } from "@/core/desk/desk.actions";
import { Button } from "@/presentation/components/Button";
import { ConfirmButton } from "@/presentation/components/ConfirmButton";
import { Notice } from "@/presentation/components/feedback/Notice";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { fileTexts } from "../purchase-file.texts";
import { VerdictSheet } from "./VerdictSheet";

export function FileActions(file: PurchaseFile): ReactNode {
  const t = useTexts(fileTexts);
  const [isSettling, setIsSettling] = useState(false);
  const { id, sentAt } = file.purchase;
  const amount = formatXof(file.purchase.amount, useLanguage());
  if (file.isOwn) return <Notice text={t.own} />;

  return (
    <>
      {file.verdicts.length > 0 && (
        <Button
          variant="secondary"
          icon="call"
          label={t.verdict}
          onPress={() => setIsSettling(true)}
        />
      )}
      {isSettling && (
        <VerdictSheet file={file} onClose={() => setIsSettling(false)} />
      )}
      {file.isRefundable && (
        <ConfirmButton
          title={t.refund}
          detail={`${t.refundDetail(amount)} ${sentAt ? t.deliveredWarning : ""}`}
          label={t.confirmRefund(amount)}
          action={() => refundPurchase({ id })}
        />
      )}
    </>
  );
}
