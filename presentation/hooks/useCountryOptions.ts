import type { CountryCode } from "libphonenumber-js/mobile";
import { useMemo } from "react";
import { countryFlag, countryName, listCountries } from "@/helpers/countries";
import { useLanguage } from "./useTexts";

/** Every country, for a `PickerField`. */
export function useCountryOptions(): { value: CountryCode; label: string }[] {
  const language = useLanguage();
  return useMemo(
    () =>
      listCountries(language).map((value) => ({
        value,
        label: `${countryFlag(value)}  ${countryName(value, language)}`,
      })),
    [language],
  );
}
