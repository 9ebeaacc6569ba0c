export interface Pin {
  lat: number;
  lng: number;
}

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`([+-]?) ?(${NUMBER}) ?(?:[°º] ?(?:(${NUMBER}) ?['′’] ?(?:(${NUMBER}) ?(?:["″”]|''))?)?)? ?([NSEWO]?)`;
const PAIR = new RegExp(`^\\(? ?${ANGLE}(?: ?[,;/] ?| )${ANGLE} ?\\)?$`);

function toDegrees([sign, degrees, minutes, seconds, side]: (
  string | undefined
)[]): number {
  const read = (part = "0"): number => Number(part.replace(",", "."));
  const angle = read(degrees) + read(minutes) / 60 + read(seconds) / 3600;
  return sign === "-" || /[SWO]/.test(side ?? "") ? -angle : angle;
}

/** Reads what map apps copy: `5.354, -4.002`, `5,354 ; -4,002` or `5°21'14.4"N 4°00'07.2"W`. */
export function readPin(typed: string): Pin | undefined {
  const parts = PAIR.exec(
    typed.trim().toUpperCase().replace(/\s+/g, " ").replace(/[−–]/g, "-"),
  );
  return parts
    ? { lat: toDegrees(parts.slice(1, 6)), lng: toDegrees(parts.slice(6)) }
    : undefined;
}

export function formatPin({ lat, lng }: Pin): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** A box around the country: enough to catch swapped numbers, a lost minus sign or a host who is abroad. */
export function isInIvoryCoast({ lat, lng }: Pin): boolean {
  return lat >= 4.1 && lat <= 10.8 && lng >= -8.7 && lng <= -2.4;
}
