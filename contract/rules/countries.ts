import { getCountries } from "libphonenumber-js/mobile";
import { LANGUAGES, type Language, type Localized } from "../language";
import { foldText } from "./text";

// Built on first use, and so only on the server: phones have no `Intl.DisplayNames`, and send codes.
const names: Partial<Localized<Intl.DisplayNames>> = {};
let codesByName: Map<string, string> | undefined;

export function nameOfCountry(code: string, language: Language): string {
  names[language] ??= new Intl.DisplayNames(language, { type: "region" });
  return names[language].of(code) ?? code;
}

/** Turns a French or English name into its code. Any other text is only put in capitals. */
export function readCountry(typed: string): string {
  if (typed.length <= 2) return typed.toUpperCase();
  codesByName ??= new Map(
    LANGUAGES.flatMap((language) =>
      getCountries().map(
        (code) => [foldText(nameOfCountry(code, language)), code] as const,
      ),
    ),
  );
  return codesByName.get(foldText(typed)) ?? typed.toUpperCase();
}
