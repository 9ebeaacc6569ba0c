import { useState, type ReactNode } from "react";
import type { PurchaseFile } from "@/contract/api/desk.contract";
import { formatXof } from "@/contract/rules/money";
import { refundPurchase } from "@/core/desk/desk.actions";
import { Button } from "@/presentation/components/Button";
import { Notice } from "@/presentation/components/feedback/Notice";
import { ConfirmSheet } from "@/presentation/components/layout/ConfirmSheet";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { fileTexts } from "../purchase-file.texts";
import { VerdictSheet } from "./VerdictSheet";

export function FileActions(file: PurchaseFile): ReactNode {
  const t = useTexts(fileTexts);
  const [sheet, setSheet] = useState<"refund" | "verdict">();
  const { id, sentAt } = file.purchase;
  const amount = formatXof(file.purchase.amount, useLanguage());
  const close = (): void => setSheet(undefined);
  if (file.isOwn) return <Notice text={t.own} />;

  return (
    <>
      {file.verdicts.length > 0 && (
        <Button
          variant="secondary"
          icon="call"
          label={t.verdict}
          onPress={() => setSheet("verdict")}
        />
      )}
      {file.isRefundable && (
        <Button
          variant="danger"
          label={t.refund}
          onPress={() => setSheet("refund")}
        />
      )}
      {sheet === "verdict" && <VerdictSheet file={file} onClose={close} />}
      {sheet === "refund" && (
        <ConfirmSheet
          title={t.refund}
          detail={`${t.refundDetail(amount)} ${sentAt ? t.deliveredWarning : ""}`}
          label={t.confirmRefund(amount)}
          action={() => refundPurchase({ id })}
          onClose={close}
        />
      )}
    </>
  );
}
