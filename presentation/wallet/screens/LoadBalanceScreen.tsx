import type { ReactNode } from "react";
import { walletEndpoints } from "@/contract/api/wallet.contract";
import { reserveLoad } from "@/core/wallet/wallet.actions";
import { useReserve } from "@/presentation/checkout/hooks/useReserve";
import { commonTexts } from "@/presentation/components/common.texts";
import { Notice } from "@/presentation/components/feedback/Notice";
import { AmountField } from "@/presentation/components/forms/AmountField";
import { Screen } from "@/presentation/components/layout/Screen";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useSchemaForm } from "@/presentation/hooks/useSchemaForm";
import { useTexts } from "@/presentation/hooks/useTexts";
import { walletTexts } from "../wallet.texts";

const SUGGESTED_LOADS = [5000, 10_000, 25_000, 50_000];

export function LoadBalanceScreen(): ReactNode {
  const t = useTexts(walletTexts);
  const common = useTexts(commonTexts);
  const form = useSchemaForm(walletEndpoints.load.input, { amount: "" });
  const reserve = useReserve("wallet", reserveLoad, form);

  return (
    <Screen
      title={t.loadTitle}
      footer={
        <WriteButton
          write={reserve}
          label={common.continue}
          onPress={form.handleSubmit(reserve.run)}
        />
      }
    >
      <AmountField
        control={form.control}
        name="amount"
        label={t.amount}
        suggestions={SUGGESTED_LOADS}
      />
      <Notice text={t.loadDetail} />
    </Screen>
  );
}
