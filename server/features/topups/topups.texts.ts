import type { PurchaseDescription } from "@/contract/api/purchases.contract";
import type { DataBundle, TopUpKind } from "@/contract/api/topups.contract";
import {
  defineTexts,
  inEachLanguage,
  type Localized,
} from "@/contract/language";
import { formatAllowance } from "@/contract/rules/data-size";
import { formatPhone } from "@/contract/rules/phone";

const texts = defineTexts({
  fr: {
    title: {
      airtime: "Crédit #",
      data: "Forfait internet #",
      electricity: "Électricité #",
      bill: "Facture #",
    },
    target: {
      airtime: "Numéro",
      data: "Numéro",
      electricity: "Compteur",
      bill: "Référence client",
    },
    holder: "Titulaire",
    bundle: "Forfait",
    energy: (kwh: number) => ({
      label: "Énergie",
      value: `${String(kwh).replace(".", ",")} kWh`,
    }),
  },
  en: {
    title: {
      airtime: "# airtime",
      data: "# data",
      electricity: "# electricity",
      bill: "# bill",
    },
    target: {
      airtime: "Number",
      data: "Number",
      electricity: "Meter",
      bill: "Customer number",
    },
    holder: "Holder",
    bundle: "Bundle",
    energy: (kwh) => ({ label: "Energy", value: `${kwh} kWh` }),
  },
});

interface TopUpFacts {
  kind: TopUpKind;
  target: string;
  operatorName: string;
  holder?: string;
  bundle?: DataBundle;
}

export function describeTopUp({
  kind,
  target,
  operatorName,
  holder,
  bundle,
}: TopUpFacts): Localized<PurchaseDescription> {
  const shownTarget = target.startsWith("+") ? formatPhone(target) : target;
  return inEachLanguage((language) => {
    const t = texts[language];
    const lines = [{ label: t.target[kind], value: shownTarget }];
    if (holder) lines.push({ label: t.holder, value: holder });
    if (bundle)
      lines.push({ label: t.bundle, value: formatAllowance(bundle, language) });
    return {
      title: t.title[kind].replace("#", () => operatorName),
      detail: holder ?? shownTarget,
      lines,
    };
  });
}

export function withEnergy(
  description: Localized<PurchaseDescription>,
  kwh: number,
): Localized<PurchaseDescription> {
  return inEachLanguage((language) => ({
    ...description[language],
    lines: [...description[language].lines, texts[language].energy(kwh)],
  }));
}
