import type { EsimOrder, EsimPlan } from "@/contract/api/esims.contract";
import type { PurchaseDescription } from "@/contract/api/purchases.contract";
import {
  defineTexts,
  inEachLanguage,
  type Language,
  type Localized,
} from "@/contract/language";
import { nameOfCountry } from "@/contract/rules/countries";
import { formatDataSize } from "@/contract/rules/data-size";
import { formatPlan } from "@/contract/rules/esim";
import type { Notice } from "../notifications/notifications.queries";

const texts = defineTexts({
  fr: {
    plan: "Forfait",
    lowData: "Bientôt à court de données",
    noData: "Données épuisées",
    left: (name: string, data: string) => `${name} : il vous reste ${data}.`,
  },
  en: {
    plan: "Plan",
    lowData: "Running low on data",
    noData: "Out of data",
    left: (name, data) => `${name}: you have ${data} left.`,
  },
});

const nameOf = (country: string, language: Language): string =>
  `eSIM ${nameOfCountry(country, language)}`;

export function describeEsim(plan: EsimPlan): Localized<PurchaseDescription> {
  return inEachLanguage((language) => ({
    title: nameOf(plan.country, language),
    detail: formatPlan(plan, language),
    lines: [{ label: texts[language].plan, value: formatPlan(plan, language) }],
  }));
}

export function lowDataText(
  { country }: EsimOrder,
  remainingMb: number,
): Notice["text"] {
  return inEachLanguage((language) => {
    const t = texts[language];
    return {
      title: remainingMb > 0 ? t.lowData : t.noData,
      body: t.left(
        nameOf(country, language),
        formatDataSize(remainingMb, language),
      ),
    };
  });
}
