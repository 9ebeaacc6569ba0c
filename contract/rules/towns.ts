import { foldText } from "./text";

export const ABIDJAN = "Abidjan";

export const ABIDJAN_COMMUNES = [
  "Abobo",
  "Adjamé",
  "Anyama",
  "Attécoubé",
  "Bingerville",
  "Cocody",
  "Koumassi",
  "Marcory",
  "Plateau",
  "Port-Bouët",
  "Songon",
  "Treichville",
  "Yopougon",
];

/** Offered first when searching or listing. Any other town can be typed. */
export const MAIN_TOWNS = [
  ABIDJAN,
  "Assinie",
  "Grand-Bassam",
  "Yamoussoukro",
  "San-Pédro",
  "Bouaké",
  "Jacqueville",
  "Sassandra",
  "Grand-Lahou",
  "Korhogo",
  "Man",
  "Daloa",
];

/** The same for every spelling of a name: `San-Pédro`, `san pedro`, `SANPEDRO`. */
export function placeKey(name: string): string {
  return foldText(name).replace(/ /g, "");
}

export interface Place {
  city: string;
  /** Empty for the whole town. */
  commune: string;
}

const spellings = new Map([
  ...[...MAIN_TOWNS, ...ABIDJAN_COMMUNES].map(
    (name) => [placeKey(name), name] as const,
  ),
  ["assiniemafia", "Assinie"],
  ["bassam", "Grand-Bassam"],
  ["yakro", "Yamoussoukro"],
  ["leplateau", "Plateau"],
]);

const spell = (typed: string): string =>
  spellings.get(placeKey(typed)) ?? typed;

/** Gives known places their usual spelling. A commune of Abidjan given as the town is read as such. */
export function readPlace(city: string, commune = ""): Place {
  const town = spell(city);
  return ABIDJAN_COMMUNES.includes(town)
    ? { city: ABIDJAN, commune: town }
    : { city: town, commune: spell(commune) };
}

export function formatPlace({ city, commune }: Place): string {
  return commune ? `${commune}, ${city}` : city;
}
