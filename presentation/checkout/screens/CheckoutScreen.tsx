import { useEffect, useState, type ReactNode } from "react";
import type { Purchase } from "@/contract/api/purchases.contract";
import { accountQuery } from "@/core/auth/auth.actions";
import { useCheckoutStore } from "@/core/purchases/checkout.store";
import { configQuery } from "@/core/system/system.actions";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { bothOf, useRead } from "@/presentation/hooks/useRead";
import { useTexts } from "@/presentation/hooks/useTexts";
import { usePurchase } from "@/presentation/receipts/hooks/usePurchase";
import { checkoutTexts } from "../checkout.texts";
import { MethodChooser } from "../components/MethodChooser";
import { PaymentOutcome } from "../components/PaymentOutcome";
import { PendingPayment } from "../components/PendingPayment";

function forgetUnfinished(): void {
  useCheckoutStore.setState({ unfinishedRoute: undefined });
}

/** The one Payment screen. It shows only what the server says, so reopening it resumes the payment. */
export function CheckoutScreen({ id }: { id: string }): ReactNode {
  const { title } = useTexts(checkoutTexts);
  const query = usePurchase(id);
  const account = useRead(accountQuery, { staleTime: 0 });
  const config = useRead(configQuery);
  const [isChangingMethod, setIsChangingMethod] = useState(false);

  const isOver = Boolean(query.data?.deliveredAt ?? query.data?.endedAt);
  useEffect(() => {
    if (isOver) forgetUnfinished();
    return forgetUnfinished;
  }, [isOver]);

  function renderStep(purchase: Purchase): ReactNode {
    const { state, paymentId, method } = purchase;
    if (state !== "awaiting_payment")
      return <PaymentOutcome purchase={purchase} />;
    if (paymentId && method && !isChangingMethod) {
      return (
        <PendingPayment
          purchase={purchase}
          paymentId={paymentId}
          method={method}
          onChangeMethod={() => setIsChangingMethod(true)}
        />
      );
    }
    return (
      <QueryScreen title={title} query={bothOf(account, config)}>
        {([user, { paymentMethods }]) => (
          <MethodChooser
            purchase={purchase}
            user={user}
            offered={paymentMethods}
            onStarted={() => setIsChangingMethod(false)}
          />
        )}
      </QueryScreen>
    );
  }

  return (
    <QueryScreen title={title} query={query}>
      {renderStep}
    </QueryScreen>
  );
}
