import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { formatPlan } from "@/contract/rules/esim";
import { formatXof } from "@/contract/rules/money";
import { planForTrip } from "@/core/esims/esim-rules";
import { esimPlansQuery, reserveEsim } from "@/core/esims/esims.actions";
import { countryName } from "@/helpers/countries";
import { useReserve } from "@/presentation/checkout/hooks/useReserve";
import { AppText } from "@/presentation/components/AppText";
import { EmptyState } from "@/presentation/components/feedback/EmptyState";
import { Loaded } from "@/presentation/components/feedback/Loaded";
import { Notice } from "@/presentation/components/feedback/Notice";
import { ChoiceRow } from "@/presentation/components/forms/ChoiceRow";
import { Screen } from "@/presentation/components/layout/Screen";
import { WriteButton } from "@/presentation/components/WriteButton";
import { useRead } from "@/presentation/hooks/useRead";
import { useLanguage, useTexts } from "@/presentation/hooks/useTexts";
import { FlagDisc } from "../components/FlagDisc";
import { esimTexts } from "../esims.texts";

interface Props {
  country: string;
  /** The plan chosen at first lasts this long. */
  tripDays: number;
}

export function EsimPlansScreen({ country, tripDays }: Props): ReactNode {
  const t = useTexts(esimTexts);
  const language = useLanguage();
  const query = useRead(esimPlansQuery(country));
  const plans = query.data?.items ?? [];
  const [pickedId, setPickedId] = useState<string>();
  const chosen =
    plans.find(({ id }) => id === pickedId) ?? planForTrip(plans, tripDays);
  const reserve = useReserve("esim", reserveEsim);

  return (
    <Screen
      title={countryName(country, language)}
      footer={
        chosen && (
          <>
            <Notice tone="accent" text={t.compatibility} />
            <WriteButton
              write={reserve}
              label={t.confirmCompatible}
              onPress={() => reserve.run({ country, planId: chosen.id })}
            />
          </>
        )
      }
    >
      <Loaded query={query}>
        {() =>
          chosen ? (
            <>
              <View className="flex-row items-center gap-3">
                <FlagDisc country={country} />
                <AppText className="flex-1">{t.dataOnly}</AppText>
              </View>
              <View role="radiogroup" aria-label={t.plans} className="gap-2">
                {plans.map((plan) => (
                  <ChoiceRow
                    key={plan.id}
                    role="radio"
                    label={formatPlan(plan, language)}
                    detail={t.validFrom[plan.validFrom]}
                    trailing={
                      <AppText variant="label">
                        {formatXof(plan.priceXof, language)}
                      </AppText>
                    }
                    checked={plan === chosen}
                    onPress={() => setPickedId(plan.id)}
                  />
                ))}
              </View>
            </>
          ) : (
            <EmptyState
              icon="earth"
              title={t.noPlans}
              action={{
                label: t.otherDestination,
                onPress: () => router.replace("/esims/store"),
              }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
