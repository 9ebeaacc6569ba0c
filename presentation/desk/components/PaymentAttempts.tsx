import { useState, type ReactNode } from "react";
import type {
  ProviderAnswer,
  PurchaseFile,
} from "@/contract/api/desk.contract";
import { recheckPurchase } from "@/core/desk/desk.actions";
import { showToast } from "@/core/notifications/toast.store";
import { Section } from "@/presentation/components/layout/Section";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { fileTexts } from "../purchase-file.texts";
import { PaymentAttemptCard } from "./PaymentAttemptCard";

export function PaymentAttempts({
  purchase,
  payments,
}: PurchaseFile): ReactNode {
  const t = useTexts(fileTexts);
  const [answers, setAnswers] = useState<ProviderAnswer[]>([]);
  const recheck = useWrite(recheckPurchase, {
    onSuccess(result) {
      setAnswers(result.answers);
      showToast({ title: t.rechecked });
    },
  });
  if (payments.length === 0) return null;

  return (
    <Section title={t.payments}>
      {payments.map((payment) => (
        <PaymentAttemptCard
          key={payment.id}
          payment={payment}
          answer={
            answers.find(({ paymentId }) => paymentId === payment.id)?.status
          }
        />
      ))}
      <WriteButton
        write={recheck}
        variant="secondary"
        icon="refresh"
        label={t.recheck}
        onPress={() => recheck.run({ id: purchase.id })}
      />
    </Section>
  );
}
