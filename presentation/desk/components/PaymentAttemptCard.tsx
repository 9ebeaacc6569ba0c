import type { ReactNode } from "react";
import { View } from "react-native";
import type {
  ProviderAnswer,
  PurchaseFile,
} from "@/contract/api/desk.contract";
import { PAYMENT_METHOD_NAMES } from "@/contract/api/payments.contract";
import { formatXof } from "@/contract/rules/money";
import { formatInstant } from "@/contract/rules/dates";
import { AppText } from "@/presentation/components/AppText";
import { Card } from "@/presentation/components/Card";
import { CopyRow } from "@/presentation/components/CopyRow";
import { Notice } from "@/presentation/components/feedback/Notice";
import { Pill } from "@/presentation/components/Pill";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { fileTexts } from "../purchase-file.texts";

const TONES = {
  pending: "waiting",
  succeeded: "success",
  failed: "failure",
  refunded: "body",
  manual: "waiting",
  done: "body",
} as const;

interface Props {
  payment: PurchaseFile["payments"][number];
  /** What the provider said at the last recheck. */
  answer: ProviderAnswer["status"] | undefined;
}

export function PaymentAttemptCard({ payment, answer }: Props): ReactNode {
  const t = useTexts(fileTexts);
  const language = useLanguage();
  const { method, amount, status, refundStatus, refundReference } = payment;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View>
          <AppText variant="strong">{`${PAYMENT_METHOD_NAMES[method][language]} · ${formatXof(amount, language)}`}</AppText>
          <AppText variant="caption">
            {formatInstant(payment.createdAt, language)}
          </AppText>
        </View>
        <Pill
          tone={TONES[refundStatus ?? status]}
          label={
            refundStatus ? t.refundStatuses[refundStatus] : t.statuses[status]
          }
        />
      </View>
      {answer && <Notice tone="accent" text={t.providerSays[answer]} />}
      {answer === "paid" && status === "pending" && (
        <Notice tone="waiting" text={t.unconfirmedMoney} />
      )}
      {method !== "balance" && (
        <CopyRow label={t.providerRef} value={payment.providerRef} />
      )}
      {payment.transactionId && (
        <CopyRow label={t.transactionId} value={payment.transactionId} />
      )}
      {refundReference && (
        <CopyRow label={t.refundReference} value={refundReference} />
      )}
    </Card>
  );
}
