export const LANGUAGES = ["fr", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

export type Localized<Value = string> = Record<Language, Value>;

/** French gives the shape, so a missing or extra English entry fails the type check. */
export function defineTexts<Texts>(texts: {
  fr: Texts;
  en: NoInfer<Texts>;
}): Localized<Texts> {
  return texts;
}

export function inEachLanguage<Value>(
  write: (language: Language) => Value,
): Localized<Value> {
  return { fr: write("fr"), en: write("en") };
}
