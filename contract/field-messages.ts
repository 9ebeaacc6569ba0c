import type { z } from "zod";
import {
  defineTexts,
  inEachLanguage,
  type Language,
  type Localized,
} from "./language";
import { formatNumber } from "./rules/money";

const texts = defineTexts({
  fr: {
    required: "Ce champ est obligatoire.",
    invalid: "Cette valeur n’est pas valide.",
    wholeNumber: "Saisissez un nombre entier.",
    string: { min: "# caractères au moins.", max: "# caractères au plus." },
    array: {
      min: "Choisissez-en # au moins.",
      max: "Choisissez-en # au plus.",
    },
    number: { min: "Le minimum est #.", max: "Le maximum est #." },
  },
  en: {
    required: "This field is required.",
    invalid: "This value is not valid.",
    wholeNumber: "Enter a whole number.",
    string: { min: "At least # characters.", max: "At most # characters." },
    array: { min: "Choose at least #.", max: "Choose at most #." },
    number: { min: "The minimum is #.", max: "The maximum is #." },
  },
});

interface Problem {
  code: "custom";
  params: { text: Localized };
  path: (string | number)[];
}

/** A schema's own message, for `refine` and `addIssue`. */
export function problem(text: Localized, ...path: Problem["path"]): Problem {
  return { code: "custom", params: { text }, path };
}

function describeIssue(
  issue: z.ZodIssueOptionalMessage,
  language: Language,
): string {
  const t = texts[language];
  const bound = (type: string, side: "min" | "max", limit: number): string =>
    t[type === "string" || type === "array" ? type : "number"][side].replace(
      "#",
      formatNumber(limit, language),
    );

  switch (issue.code) {
    case "custom":
      return issue.params?.text?.[language] ?? t.invalid;
    case "invalid_type":
      if (["undefined", "null"].includes(issue.received)) return t.required;
      return issue.expected === "integer" ? t.wholeNumber : t.invalid;
    case "too_small":
      if (issue.type === "string" && issue.minimum === 1) return t.required;
      return bound(issue.type, "min", Number(issue.minimum));
    case "too_big":
      return bound(issue.type, "max", Number(issue.maximum));
    default:
      return t.invalid;
  }
}

/** Forms and the server parse with these, so both word a mistake alike. */
export const errorMaps: Localized<z.ZodErrorMap> = inEachLanguage(
  (language) => (issue, context) => ({
    message:
      context.data === undefined && issue.code !== "custom"
        ? texts[language].required
        : describeIssue(issue, language),
  }),
);
