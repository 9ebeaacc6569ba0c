export const MAX_UNITS_PER_DROP = 3;
export const ABIDJAN_DELIVERY_XOF = 2000;

export const DROP_STATUSES = ["upcoming", "live", "ended"] as const;
export type DropStatus = (typeof DROP_STATUSES)[number];

export interface DropDates {
  startsAt: string;
  /** Null for rare pieces, which stay on sale. */
  endsAt: string | null;
}

export function dropStatus(
  { startsAt, endsAt }: DropDates,
  now: Date,
): DropStatus {
  if (now < new Date(startsAt)) return "upcoming";
  return endsAt && new Date(endsAt) <= now ? "ended" : "live";
}

const LETTER_SIZES = [
  "XXS",
  "XS",
  "S",
  "M",
  "L",
  "XL",
  "XXL",
  "2XL",
  "3XL",
  "4XL",
];
const UNRANKED = 1000;

function sizeRank(size: string): number {
  const letter = LETTER_SIZES.indexOf(size);
  return letter >= 0
    ? letter - LETTER_SIZES.length
    : parseFloat(size) || UNRANKED;
}

/** Letters from small to large, then numbers, then anything else. */
export function compareSizes(a: string, b: string): number {
  return sizeRank(a) - sizeRank(b);
}

/** One size of one product. */
export interface Article {
  productId: string;
  size: string;
}

export function isSameArticle(a: Article, b: Article): boolean {
  return a.productId === b.productId && a.size === b.size;
}

export function countUnits(lines: { qty: number }[]): number {
  return lines.reduce((sum, { qty }) => sum + qty, 0);
}

export function subtotalOf(
  lines: { qty: number; unitPrice: number }[],
): number {
  return lines.reduce((sum, { qty, unitPrice }) => sum + qty * unitPrice, 0);
}
