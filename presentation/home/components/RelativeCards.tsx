import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import type { Relative } from "@/contract/api/family.contract";
import { formatXof } from "@/contract/rules/money";
import { topUpRouteFor } from "@/core/family/relatives";
import { repeatPurchase } from "@/core/purchases/purchases.actions";
import { useReserve } from "@/presentation/checkout/hooks/useReserve";
import { AppText } from "@/presentation/components/AppText";
import { Avatar } from "@/presentation/components/Avatar";
import { commonTexts } from "@/presentation/components/common.texts";
import { Notice } from "@/presentation/components/feedback/Notice";
import { Icon } from "@/presentation/components/Icon";
import { Section } from "@/presentation/components/layout/Section";
import { useIsOffered } from "@/presentation/hooks/useIsOffered";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { homeTexts } from "../home.texts";

interface CardProps {
  relative: Relative;
  disabled: boolean;
  onPress(): void;
}

function RelativeCard({
  relative: { name, lastTopUp },
  disabled,
  onPress,
}: CardProps): ReactNode {
  const t = useTexts(homeTexts);
  const language = useLanguage();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      className="w-40 gap-2 rounded-2xl bg-card p-3 active:opacity-70"
    >
      <View className="flex-row items-center gap-2">
        <Avatar name={name} size={36} />
        <AppText variant="strong" numberOfLines={1} className="flex-1">
          {name}
        </AppText>
      </View>
      <View className="grow">
        <AppText variant="caption" numberOfLines={1}>
          {lastTopUp?.title ?? t.noTopUp}
        </AppText>
        {lastTopUp && (
          <AppText variant="strong">
            {formatXof(lastTopUp.amount, language)}
          </AppText>
        )}
      </View>
      <View
        className={`flex-row items-center gap-1.5 ${disabled ? "opacity-50" : ""}`}
      >
        <Icon name={lastTopUp ? "repeat" : "add"} color="accent" size={18} />
        <AppText variant="label" color="accent">
          {lastTopUp ? t.repeat : t.topUp}
        </AppText>
      </View>
    </Pressable>
  );
}

/** One tap on a relative goes to the payment for their last top-up. */
export function RelativeCards({
  relatives,
}: {
  relatives: Relative[];
}): ReactNode {
  const t = useTexts(homeTexts);
  const { seeAll } = useTexts(commonTexts);
  const repeat = useReserve("topup", repeatPurchase);
  const reachable = relatives.filter(({ phone, meter }) => phone ?? meter);
  if (!useIsOffered("topups") || reachable.length === 0) return null;

  return (
    <Section
      title={t.relatives}
      action={{ label: seeAll, onPress: () => router.push("/family") }}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {reachable.map((relative) => (
          <RelativeCard
            key={relative.id}
            relative={relative}
            disabled={repeat.isDisabled}
            onPress={() =>
              relative.lastTopUp
                ? repeat.run({ id: relative.lastTopUp.id })
                : router.push(topUpRouteFor(relative))
            }
          />
        ))}
      </ScrollView>
      {repeat.notice && <Notice {...repeat.notice} />}
    </Section>
  );
}
