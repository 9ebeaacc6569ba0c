import { MAX_PRODUCTS_PER_DROP } from "@/contract/api/drop-editor.contract";
import { inEachLanguage } from "@/contract/language";
import { nameOfCountry } from "@/contract/rules/countries";
import { Refusal } from "@/server/platform/refusal";

export function countryInAnotherZone(code: string, zone: string): Refusal {
  const country = inEachLanguage((language) => nameOfCountry(code, language));
  return new Refusal(
    409,
    "country_in_another_zone",
    {
      fr: `${country.fr} : ce pays est déjà dans la zone « ${zone} ».`,
      en: `${country.en} is already in the zone “${zone}”.`,
    },
    { field: "countries" },
  );
}

export function supplyBelowSales(
  size: string,
  taken: number,
  field: string | undefined,
): Refusal {
  return new Refusal(
    409,
    "supply_below_sales",
    {
      fr: `Taille ${size} : gardez au moins ${taken}, la quantité déjà vendue ou réservée.`,
      en: `Size ${size}: keep at least ${taken}, the number already sold or held.`,
    },
    { field },
  );
}

export function dropIsFull(): Refusal {
  return new Refusal(409, "drop_full", {
    fr: `Un drop compte ${MAX_PRODUCTS_PER_DROP} articles au plus.`,
    en: `A drop has at most ${MAX_PRODUCTS_PER_DROP} products.`,
  });
}

export function dropIsEmpty(): Refusal {
  return new Refusal(409, "drop_empty", {
    fr: "Ajoutez un article avant de publier ce drop.",
    en: "Add a product before publishing this drop.",
  });
}
