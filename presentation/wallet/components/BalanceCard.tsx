import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatAsEuros, formatXof } from "@/contract/rules/money";
import { accountQuery } from "@/core/auth/auth.actions";
import { AppText } from "@/presentation/components/AppText";
import { Button } from "@/presentation/components/Button";
import { useIsOffered } from "@/presentation/hooks/useIsOffered";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { walletTexts } from "../wallet.texts";

export function BalanceCard(): ReactNode {
  const t = useTexts(walletTexts);
  const language = useLanguage();
  const balance = useRead(accountQuery).data?.balanceXof;
  const canLoad = useIsOffered("wallet");

  return (
    <View className="overflow-hidden rounded-3xl bg-brand pb-3 pl-5 pr-3 pt-4">
      {/* The roof of the Somogo mark. */}
      <View className="absolute -right-6 top-10 h-48 w-48 rotate-45 rounded-3xl border-[20px] border-ink/10" />
      <AppText variant="label">{t.balance}</AppText>
      <AppText variant="headline">
        {balance === undefined ? "…" : formatXof(balance, language)}
      </AppText>
      <View className="mt-1 min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="caption" color="main">
          {balance === undefined
            ? " "
            : `≈ ${formatAsEuros(balance, language)}`}
        </AppText>
        {canLoad && (
          <Button
            variant="light"
            compact
            icon="add"
            label={t.load}
            onPress={() => router.push("/wallet/load")}
          />
        )}
      </View>
    </View>
  );
}
