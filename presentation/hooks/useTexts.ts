import type { Language, Localized } from "@/contract/language";
import { useLanguageStore } from "@/core/language/language.store";

export function useLanguage(): Language {
  return useLanguageStore((state) => state.language);
}

export function useTexts<Texts>(texts: Localized<Texts>): Texts {
  return texts[useLanguage()];
}
