import type { ReactNode } from "react";
import { abandonPurchase } from "@/core/purchases/purchases.actions";
import { goBack } from "@/presentation/components/layout/ScreenFrame";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useTexts } from "@/presentation/hooks/useTexts";
import { useWrite } from "@/presentation/hooks/useWrite";
import { checkoutTexts } from "../checkout.texts";

export function AbandonButton({ id }: { id: string }): ReactNode {
  const t = useTexts(checkoutTexts);
  // If the payment got there first, the screen stays to show it.
  const abandon = useWrite(abandonPurchase, {
    onSuccess: ({ state }) => state === "failed" && goBack(),
  });
  return (
    <WriteButton
      write={abandon}
      variant="link"
      label={t.abandon}
      onPress={() => abandon.run({ id })}
    />
  );
}
