import type { Localized } from "@/contract/language";

/** The data gives the town in which the runway lies, or a local spelling. Travellers know these. */
const CITY_SERVED: Record<string, string> = {
  ACE: "Lanzarote",
  ANE: "Angers",
  BRN: "Bern",
  BRU: "Brussels",
  BSL: "Basel-Mulhouse",
  BVA: "Paris-Beauvais",
  BVC: "Boa Vista",
  CGN: "Cologne",
  DJE: "Djerba",
  FEZ: "Fez",
  FLR: "Florence",
  FRA: "Frankfurt",
  FUE: "Fuerteventura",
  GLA: "Glasgow",
  GNB: "Grenoble",
  GOA: "Genoa",
  IST: "Istanbul",
  SAW: "Istanbul",
  JIB: "Djibouti",
  KBP: "Kyiv",
  LPA: "Gran Canaria",
  MRU: "Mauritius",
  NAP: "Naples",
  NDR: "Nador",
  OUD: "Oujda",
  RUN: "Réunion",
  SEZ: "Mahé",
  SID: "Sal",
  SPY: "San-Pédro",
  TRN: "Turin",
  URO: "Rouen",
  VRN: "Verona",
  VXE: "São Vicente",
};

const FRENCH_NAMES: Record<string, string> = {
  "Addis Ababa": "Addis-Abeba",
  Alexandria: "Alexandrie",
  Algiers: "Alger",
  Antwerp: "Anvers",
  Athens: "Athènes",
  Barcelona: "Barcelone",
  "Basel-Mulhouse": "Bâle-Mulhouse",
  Bern: "Berne",
  Bologna: "Bologne",
  Bremen: "Brême",
  Brussels: "Bruxelles",
  Bucharest: "Bucarest",
  Cairo: "Le Caire",
  "Cape Town": "Le Cap",
  Catania: "Catane",
  Copenhagen: "Copenhague",
  Dresden: "Dresde",
  Dubai: "Dubaï",
  Edinburgh: "Édimbourg",
  Fez: "Fès",
  Frankfurt: "Francfort",
  Geneva: "Genève",
  Genoa: "Gênes",
  Gothenburg: "Göteborg",
  "Gran Canaria": "Grande Canarie",
  Hamburg: "Hambourg",
  Hannover: "Hanovre",
  Kraków: "Cracovie",
  Kyiv: "Kiev",
  Lisbon: "Lisbonne",
  London: "Londres",
  Mauritius: "Maurice",
  Mogadishu: "Mogadiscio",
  Moscow: "Moscou",
  Ostend: "Ostende",
  Palermo: "Palerme",
  "Palma de Mallorca": "Palma de Majorque",
  Parma: "Parme",
  Pisa: "Pise",
  Réunion: "La Réunion",
  Salzburg: "Salzbourg",
  Sevilla: "Séville",
  Seville: "Séville",
  "Sharm El Sheikh": "Charm el-Cheikh",
  "St. Petersburg": "Saint-Pétersbourg",
  Tangier: "Tanger",
  Thessaloniki: "Thessalonique",
  Valencia: "Valence",
  Valletta: "La Valette",
  Venice: "Venise",
  Verona: "Vérone",
  Vienna: "Vienne",
  Warsaw: "Varsovie",
};

/** `municipality` can read `Bordeaux/Mérignac` or `Freetown (Lungi-Town)`. */
export function cityNames(code: string, municipality: string): Localized {
  const en = CITY_SERVED[code] ?? municipality.replace(/\s*[,(/].*/, "");
  return { en, fr: FRENCH_NAMES[en] ?? en };
}

/** IATA's codes for cities with several airports, the main one first. */
export const CITY_AIRPORTS: Record<
  string,
  [main: string, ...others: string[]]
> = {
  PAR: ["CDG", "ORY", "BVA"],
  LON: ["LHR", "LGW", "STN", "LTN", "LCY"],
  MIL: ["MXP", "LIN", "BGY"],
  ROM: ["FCO", "CIA"],
};

export const airportsBehind = (code: string): string[] =>
  CITY_AIRPORTS[code] ?? [code];
