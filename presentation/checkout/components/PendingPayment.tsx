import { openURL } from "expo-linking";
import type { ReactNode } from "react";
import {
  PAYMENT_METHOD_NAMES,
  type PaymentMethod,
} from "@/contract/api/payments.contract";
import type { Purchase } from "@/contract/api/purchases.contract";
import { fetchPayment } from "@/core/purchases/purchases.actions";
import { Button } from "@/presentation/components/Button";
import { Spinner } from "@/presentation/components/feedback/Spinner";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { checkoutTexts } from "../checkout.texts";
import { AbandonButton } from "./AbandonButton";
import { HoldCountdown } from "./HoldCountdown";
import { OutcomeLayout } from "./OutcomeLayout";

interface Props {
  purchase: Purchase;
  paymentId: string;
  method: PaymentMethod;
  onChangeMethod(): void;
}

export function PendingPayment({
  purchase,
  paymentId,
  method,
  onChangeMethod,
}: Props): ReactNode {
  const t = useTexts(checkoutTexts);
  const methodName = useTexts(PAYMENT_METHOD_NAMES[method]);
  const reopen = useWrite(fetchPayment, {
    onSuccess: ({ status, checkoutUrl }) =>
      status === "pending" && checkoutUrl && openURL(checkoutUrl),
  });

  return (
    <OutcomeLayout
      purchase={purchase}
      symbol={<Spinner size="large" />}
      heading={t.waiting}
      detail={t.waitingDetail(methodName)}
      footer={
        <>
          <HoldCountdown deadline={purchase.deadline} />
          <WriteButton
            write={reopen}
            icon="open-outline"
            label={t.reopen}
            onPress={() => reopen.run({ id: paymentId })}
          />
          <Button
            variant="link"
            label={t.changeMethod}
            onPress={onChangeMethod}
          />
        </>
      }
    >
      <AbandonButton id={purchase.id} />
    </OutcomeLayout>
  );
}
