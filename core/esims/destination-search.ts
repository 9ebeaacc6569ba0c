import Fuse from "fuse.js";
import { LANGUAGES } from "@/contract/language";
import { foldText } from "@/contract/rules/text";
import { countryName } from "@/helpers/countries";

/** What travellers type in place of a country's official name. */
const OTHER_NAMES: Record<string, string[]> = {
  AE: ["Dubaï", "Abu Dhabi", "UAE"],
  BE: ["Bruxelles", "Brussels"],
  BF: ["Ouagadougou"],
  BJ: ["Cotonou"],
  CD: ["RDC", "DRC", "République démocratique du Congo"],
  CF: ["Centrafrique"],
  CI: ["Ivory Coast", "Abidjan", "RCI"],
  CM: ["Douala", "Yaoundé"],
  CZ: ["République tchèque", "Czech Republic"],
  FR: ["Paris"],
  GB: [
    "UK",
    "Angleterre",
    "England",
    "Écosse",
    "Scotland",
    "Londres",
    "London",
  ],
  GH: ["Accra"],
  GN: ["Conakry"],
  MA: ["Casablanca", "Marrakech"],
  ML: ["Bamako"],
  NG: ["Lagos"],
  NL: ["Hollande", "Amsterdam"],
  SA: ["La Mecque", "Mecca"],
  SN: ["Dakar"],
  TG: ["Lomé"],
  TR: ["Turkey", "Istanbul"],
  US: ["USA", "Amérique", "America", "New York"],
};

/** Beside a good match, distant ones are only noise. Scores run from 0 (exact) to 1. */
const SCORE_SPREAD = 0.15;

/** Searches both languages at once. Equal matches keep the order of `destinations`. */
export function createDestinationSearch<
  Destination extends { country: string },
>(destinations: Destination[]): (typed: string) => Destination[] {
  const entries = destinations.flatMap((destination) =>
    [
      ...LANGUAGES.map((language) =>
        countryName(destination.country, language),
      ),
      ...(OTHER_NAMES[destination.country] ?? []),
      destination.country,
    ].map((name) => ({ name: foldText(name), destination })),
  );
  const index = new Fuse(entries, {
    keys: ["name"],
    threshold: 0.4,
    ignoreFieldNorm: true,
    includeScore: true,
  });

  return (typed) => {
    const wanted = foldText(typed);
    const matches = wanted ? index.search(wanted) : [];
    const worstScore = (matches[0]?.score ?? 0) + SCORE_SPREAD;
    return [
      ...new Set(
        matches
          .filter(({ score = 0 }) => score <= worstScore)
          .map(({ item }) => item.destination),
      ),
    ];
  };
}
