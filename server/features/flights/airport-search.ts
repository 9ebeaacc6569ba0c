import type { Airport } from "@/contract/api/flights.contract";
import { LANGUAGES } from "@/contract/language";
import { nameOfCountry } from "@/contract/rules/countries";
import { foldText } from "@/contract/rules/text";
import { knownAirports, type KnownAirport } from "./airport-directory";

const MAX_RESULTS = 15;

/** Where our users fly most. They win ties, and show before anything is typed. */
const FAVOURITES =
  `ABJ PAR CDG ORY BRU LYS MRS GVA LON LHR MIL MXP DSS CMN ACC ROM FCO FRA MAD LIS AMS LGW IST BKO
  OUA LFW COO LOS CKY DLA NSI LBV TUN ADD NBO JNB RAK BYK HGO SPY`.split(/\s+/);

interface Entry {
  airport: KnownAirport;
  code: string;
  cities: string[];
  /** Every searched word, each after a space. */
  words: string;
}

function prominence({ code, isLarge }: KnownAirport): number {
  const place = FAVOURITES.indexOf(code);
  return place < 0 ? FAVOURITES.length + Number(!isLarge) : place;
}

/** `Aéroport d'Orly` is `orly`, and `St Exupéry` is `saint exupery`. */
function foldName(name: string): string {
  return foldText(name)
    .replace(/\b(aeroport|airport|international)( de?)?\b ?/g, "")
    .replace(/\bst /g, "saint ")
    .trim();
}

const squeeze = (folded: string): string => folded.replaceAll(" ", "");

function buildIndex(): Entry[] {
  return [...knownAirports().values()]
    .filter(({ isSearchable }) => isSearchable)
    .sort((a, b) => prominence(a) - prominence(b))
    .map((airport) => {
      const { code, name, city, country, keywords } = airport;
      const countryNames = LANGUAGES.map((language) =>
        nameOfCountry(country, language),
      );
      return {
        airport,
        code: code.toLowerCase(),
        cities: [city.fr, city.en].map((one) => squeeze(foldName(one))),
        words: ` ${foldName([code, city.fr, city.en, name, keywords, ...countryNames].join(" "))}`,
      };
    });
}

let index: Entry[] | undefined;

export function searchAirports(typed: string): Airport[] {
  const entries = (index ??= buildIndex());
  const folded = foldName(typed);
  if (typed && !folded) return [];
  const whole = squeeze(folded);
  const wordStarts = folded.split(" ").map((word) => ` ${word}`);
  const startsCity = ({ cities }: Entry): boolean =>
    cities.some((city) => city.startsWith(whole));

  // Best first. Three letters are more often the start of a big city than a small airport's code.
  const matches: ((entry: Entry) => boolean)[] = [
    ({ code, airport }) =>
      code === whole && prominence(airport) <= FAVOURITES.length,
    (entry) => startsCity(entry) && FAVOURITES.includes(entry.airport.code),
    ({ code, cities }) => code === whole || cities.includes(whole),
    startsCity,
    ({ words }) => wordStarts.every((start) => words.includes(start)),
  ];
  return [...new Set(matches.flatMap((match) => entries.filter(match)))]
    .slice(0, MAX_RESULTS)
    .map(({ airport }) => airport);
}
