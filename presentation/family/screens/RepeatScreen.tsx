import { router } from "expo-router";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { checkoutRoute } from "@/contract/rules/routes";
import { repeatPurchase } from "@/core/purchases/purchases.actions";
import { checkoutTexts } from "@/presentation/checkout/checkout.texts";
import { QueryScreen } from "@/presentation/components/layout/QueryScreen";
import { useIsOnline } from "@/presentation/hooks/useIsOnline";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";

/** A reminder can be opened days late, so its top-up is reserved only now, on the way to Payment. */
export function RepeatScreen({ id }: { id: string }): ReactNode {
  const isOnline = useIsOnline();
  const repeat = useWrite(repeatPurchase, {
    keyed: true,
    onSuccess: (again) =>
      router.replace(checkoutRoute(again.purpose, again.id)),
  });
  const reserve = async (): Promise<void> => repeat.run({ id });
  const onConnected = useEffectEvent(reserve);
  useEffect(() => {
    if (isOnline) void onConnected();
  }, [isOnline]);

  return (
    <QueryScreen
      title={useTexts(checkoutTexts).title}
      query={{ data: undefined, error: repeat.error, refetch: reserve }}
    >
      {() => null}
    </QueryScreen>
  );
}
