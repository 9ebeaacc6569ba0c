import { router } from "expo-router";
import { useEffect, type ReactNode } from "react";
import type { Purchase } from "@/contract/api/purchases.contract";
import { checkoutRoute, productRoute } from "@/contract/rules/routes";
import { refreshQueries } from "@/core/api/query-client";
import { repeatPurchase } from "@/core/purchases/purchases.actions";
import { syncOfflineLists } from "@/core/system/offline-sync";
import { Button } from "@/presentation/components/Button";
import { commonTexts } from "@/presentation/components/common.texts";
import { Spinner } from "@/presentation/components/feedback/Spinner";
import { IconDisc } from "@/presentation/components/Icon";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { receiptTexts } from "@/presentation/receipts/receipts.texts";
import { checkoutTexts } from "../checkout.texts";
import { OutcomeLayout } from "./OutcomeLayout";

/** Clears the forms that led here, so that Back goes Home and nothing is bought twice. */
function leaveCheckout(route?: string): void {
  router.dismissTo("/");
  if (route) router.push(route);
}

export function PaymentOutcome({
  purchase,
}: {
  purchase: Purchase;
}): ReactNode {
  const t = useTexts(checkoutTexts);
  const common = useTexts(commonTexts);
  const { open, states, endings } = useTexts(receiptTexts);
  const { id, purpose, state, endReason } = purchase;
  const retry = useWrite(repeatPurchase, {
    keyed: true,
    onSuccess: (again) => router.replace(checkoutRoute(purpose, again.id)),
  });

  useEffect(() => {
    // The socket may be down, and what was bought must reach the phone all the same.
    void refreshQueries();
    if (state === "delivered") void syncOfflineLists();
  }, [state]);

  // Keyed, or a delivery would turn it into the main button under the user's thumb.
  const goHome = (
    <Button
      key="home"
      variant="link"
      label={common.goHome}
      onPress={leaveCheckout}
    />
  );

  if (state === "failed") {
    return (
      <OutcomeLayout
        purchase={purchase}
        symbol={<IconDisc name="close" color="failure" size={88} />}
        heading={endReason === "abandoned" ? endings.cancelled : t.failed}
        detail={t[endReason ?? "declined"]}
        footer={
          <>
            <WriteButton
              write={retry}
              label={common.retry}
              onPress={() => retry.run({ id })}
            />
            {goHome}
          </>
        }
      />
    );
  }
  const paid = { purchase, footer: goHome, onBack: leaveCheckout };
  if (endReason) {
    return (
      <OutcomeLayout
        {...paid}
        symbol={<IconDisc name="arrow-undo" color="progress" size={88} />}
        heading={states[state]}
        detail={t[endReason]}
      />
    );
  }
  if (state !== "delivered") {
    return (
      <OutcomeLayout
        {...paid}
        symbol={<Spinner size="large" />}
        heading={t.delivering}
        detail={common.inProgress}
      />
    );
  }
  return (
    <OutcomeLayout
      {...paid}
      symbol={<IconDisc name="checkmark" color="success" size={88} />}
      heading={t.succeeded}
      detail={t.succeededDetail}
      footer={
        <>
          <Button
            label={open[purpose]}
            onPress={() => leaveCheckout(productRoute(purpose, id))}
          />
          {goHome}
        </>
      }
    />
  );
}
