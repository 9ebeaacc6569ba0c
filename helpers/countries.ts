import english from "cldr-localenames-full/main/en/territories.json";
import french from "cldr-localenames-full/main/fr/territories.json";
import { getCountries, type CountryCode } from "libphonenumber-js/mobile";
import type { Language, Localized } from "@/contract/language";

const NAMES: Localized<Record<string, string>> = {
  fr: french.main.fr.localeDisplayNames.territories,
  en: english.main.en.localeDisplayNames.territories,
};

const COMMON_COUNTRIES: CountryCode[] = [
  "CI",
  "FR",
  "BE",
  "IT",
  "DE",
  "GB",
  "CH",
];

export function countryName(code: string, language: Language): string {
  return NAMES[language][code] ?? code;
}

export function countryFlag(code: string): string {
  return String.fromCodePoint(
    ...Array.from(code, (letter) => 0x1f1a5 + letter.charCodeAt(0)),
  );
}

/** Where most users live comes first, then the rest by name. */
export function listCountries(language: Language): CountryCode[] {
  const { compare } = new Intl.Collator(language);
  const byName = getCountries().sort((a, b) =>
    compare(countryName(a, language), countryName(b, language)),
  );
  return [...new Set([...COMMON_COUNTRIES, ...byName])];
}
